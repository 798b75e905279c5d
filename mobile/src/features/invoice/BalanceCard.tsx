import { View } from 'react-native';

import { Badge, Card, Divider, ProgressTrack, Text, ValueRow } from '@/components';
import type { Invoice } from '@/lib/api/generated';
import { formatMoney } from '@/lib/formatting';

function BalanceRow({ balanceAmount }: { balanceAmount: number }) {
  const isRefundDue = balanceAmount < 0;

  return (
    <View accessible className="flex-row flex-wrap items-center justify-between gap-x-3">
      <Text variant="strong">{isRefundDue ? 'Refund due' : 'Balance'}</Text>
      {balanceAmount === 0 ? (
        <Badge tone="success" icon="checkmark" label="Nothing to pay" />
      ) : (
        <Text variant="heading" color={isRefundDue ? 'success' : 'accent'}>
          {formatMoney(Math.abs(balanceAmount))}
        </Text>
      )}
    </View>
  );
}

/** What is due to the organiser, what has been paid, and the difference. */
export function BalanceCard({ invoice }: { invoice: Invoice }) {
  const { isPayable, organiserAmount, paidAmount, balanceAmount } = invoice;

  return (
    <Card>
      {isPayable && <ValueRow label="Due to the organiser" value={formatMoney(organiserAmount)} />}
      <ValueRow label="Paid" value={formatMoney(paidAmount)} />
      {isPayable && paidAmount > 0 && organiserAmount > 0 ? (
        <ProgressTrack fraction={paidAmount / organiserAmount} />
      ) : (
        <Divider />
      )}
      <BalanceRow balanceAmount={balanceAmount} />
    </Card>
  );
}
