import { View } from 'react-native';

import { Badge, ListRow, Text } from '@/components';
import type { Payment } from '@/lib/api/generated';
import {
  formatNumber,
  formatWithPattern,
  getFirstName,
  joinDetails,
  PAYMENT_METHOD_LABELS,
} from '@/lib/formatting';

import { PAYMENT_KIND_LABELS } from './descriptions';

function EntryAmount({ payment: { kind, amount, voidedAt } }: { payment: Payment }) {
  const isRefund = kind === 'refund';
  const amountText = `${isRefund ? '−' : '+'}${formatNumber(amount)}`;

  if (voidedAt === null) {
    return (
      <Text variant="strong" color={isRefund ? 'info' : 'success'}>
        {amountText}
      </Text>
    );
  }
  return (
    <View className="items-end gap-1">
      <Text variant="strong" color="textMuted" className="line-through">
        {amountText}
      </Text>
      <Badge label="Voided" />
    </View>
  );
}

interface EntryRowProps {
  payment: Payment;
  showsGolfer: boolean;
  onPress: () => void;
}

export function EntryRow({ payment, showsGolfer, onPress }: EntryRowProps) {
  const { kind, golferName } = payment;
  const titleProps = showsGolfer
    ? { title: golferName, avatarName: golferName }
    : ({
        title: PAYMENT_KIND_LABELS[kind],
        icon: kind === 'refund' ? 'return-down-back' : 'wallet',
        iconTone: payment.voidedAt === null ? 'accent' : 'neutral',
      } as const);

  return (
    <ListRow
      {...titleProps}
      subtitle={joinDetails(
        formatWithPattern(payment.date, 'd MMM'),
        PAYMENT_METHOD_LABELS[payment.method],
        `by\u00a0${getFirstName(payment.recordedByName)}`,
      )}
      trailing={<EntryAmount payment={payment} />}
      onPress={onPress}
    />
  );
}
