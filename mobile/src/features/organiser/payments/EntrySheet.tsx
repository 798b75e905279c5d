import { router } from 'expo-router';
import { useState } from 'react';

import { Button, Card, Divider, Sheet, ValueRow } from '@/components';
import { MatchActionSheet } from '@/features/matches/MatchActionSheet';
import { useVoidPaymentMutation, type Payment } from '@/lib/api/generated';
import {
  formatDateTime,
  formatDateWithYear,
  formatMoney,
  formatPhone,
  PAYMENT_METHOD_LABELS,
} from '@/lib/formatting';

import { describeEntry } from './descriptions';

function EntryDetails({ payment }: { payment: Payment }) {
  const { golferPhone, reference, voidedAt, voidedByName } = payment;

  return (
    <Card>
      <ValueRow label="Golfer" value={payment.golferName} />
      {!!golferPhone && <ValueRow label="Number" value={formatPhone(golferPhone)} />}
      <ValueRow label="Date" value={formatDateWithYear(payment.date)} />
      <ValueRow label="Method" value={PAYMENT_METHOD_LABELS[payment.method]} />
      {!!reference && <ValueRow label="Reference" value={reference} />}
      <Divider />
      <ValueRow label="Recorded by" value={payment.recordedByName} />
      <ValueRow label="Recorded on" value={formatDateTime(payment.createdAt)} />
      {!!voidedByName && <ValueRow label="Voided by" value={voidedByName} valueColor="danger" />}
      {!!voidedAt && (
        <ValueRow label="Voided on" value={formatDateTime(voidedAt)} valueColor="danger" />
      )}
    </Card>
  );
}

function VoidEntrySheet({ payment, onClose }: { payment: Payment; onClose: () => void }) {
  const [voidPayment] = useVoidPaymentMutation();
  const { id, kind, amount, golferName } = payment;

  return (
    <MatchActionSheet
      destructive
      title={`Void this ${kind}?`}
      message={`${golferName}’s balance goes ${kind === 'payment' ? 'up' : 'down'} by ${formatMoney(amount)}, and they are told. The entry stays in the list, marked as voided by you. This cannot be undone.`}
      confirmLabel="Yes, void it"
      cancelLabel="Keep it"
      successMessage="Entry voided"
      onConfirm={() => voidPayment({ paymentId: id })}
      onClose={onClose}
    />
  );
}

interface EntrySheetProps {
  tourId: string;
  payment: Payment;
  linksToGolfer: boolean;
  onClose: () => void;
}

export function EntrySheet({ tourId, payment, linksToGolfer, onClose }: EntrySheetProps) {
  const [isVoiding, setIsVoiding] = useState(false);
  if (isVoiding) return <VoidEntrySheet payment={payment} onClose={onClose} />;

  function openGolferLedger(): void {
    onClose();
    router.push(`/organiser/tours/${tourId}/payments?userId=${payment.userId}`);
  }

  return (
    <Sheet visible title={describeEntry(payment)} onClose={onClose}>
      <EntryDetails payment={payment} />
      {linksToGolfer && (
        <Button variant="outline" label="This golfer’s payments" onPress={openGolferLedger} />
      )}
      {payment.voidedAt === null && (
        <Button
          compact
          variant="dangerText"
          label={`Void this ${payment.kind}`}
          onPress={() => setIsVoiding(true)}
        />
      )}
    </Sheet>
  );
}
