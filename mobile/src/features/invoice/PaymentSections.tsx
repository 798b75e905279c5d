import * as Clipboard from 'expo-clipboard';

import {
  Badge,
  Button,
  Card,
  ListCard,
  ListRow,
  Section,
  Text,
  useToast,
  ValueRow,
} from '@/components';
import type { Invoice, InvoicePayment } from '@/lib/api/generated';
import { formatDate, formatMoney, joinDetails, PAYMENT_METHOD_LABELS } from '@/lib/formatting';

/** The carpool share, which changes hands between golfers and never reaches the organiser. */
export function CarpoolShareCard({ invoice }: { invoice: Invoice }) {
  const driverName = invoice.carpoolDriverName;

  return (
    <Card>
      <ValueRow
        label={driverName ? 'Due to the driver' : 'Your share of your car'}
        value={formatMoney(invoice.carpoolAmount)}
      />
      <Text variant="secondary">
        {driverName
          ? `Pay ${driverName} directly. It is not part of the balance above.`
          : 'Passengers pay their shares to you directly. It is not part of the balance above.'}
      </Text>
    </Card>
  );
}

export function PaymentInstructions({ instructions }: { instructions: string }) {
  const showToast = useToast();

  async function copyInstructions(): Promise<void> {
    await Clipboard.setStringAsync(instructions);
    showToast('Payment details copied');
  }

  return (
    <Section title="How to pay">
      <Card>
        <Text selectable>
          {instructions ||
            'Ask the organiser how to pay. Your payment appears here once they record it.'}
        </Text>
        {instructions !== '' && (
          <Button
            compact
            variant="outline"
            icon="copy-outline"
            label="Copy payment details"
            onPress={copyInstructions}
          />
        )}
      </Card>
    </Section>
  );
}

function PaymentRow({ payment }: { payment: InvoicePayment }) {
  const isRefund = payment.kind === 'refund';
  const isVoided = payment.voidedAt !== null;
  const kindIcon = isRefund ? 'return-down-back' : 'checkmark';

  return (
    <ListRow
      icon={isVoided ? 'close' : kindIcon}
      iconTone={isRefund ? 'info' : 'success'}
      disabled={isVoided}
      title={`${formatMoney(payment.amount)} ${isRefund ? 'refunded' : 'paid'}`}
      subtitle={joinDetails(
        formatDate(payment.date),
        PAYMENT_METHOD_LABELS[payment.method],
        payment.reference,
      )}
      trailing={isVoided && <Badge label="Voided" />}
    />
  );
}

export function PaymentHistory({ payments }: { payments: InvoicePayment[] }) {
  return (
    <Section title="Payments">
      <ListCard>
        {payments.map((payment) => (
          <PaymentRow key={payment.id} payment={payment} />
        ))}
      </ListCard>
    </Section>
  );
}
