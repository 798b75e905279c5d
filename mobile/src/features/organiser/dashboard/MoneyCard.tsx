import { View } from 'react-native';

import { Card, ProgressTrack, Text, ValueRow } from '@/components';
import type { Dashboard } from '@/lib/api/generated';
import { formatMoney } from '@/lib/formatting';

export function MoneyCard({ dashboard }: { dashboard: Dashboard }) {
  const { paidAmount, unpaidAmount, refundDueAmount } = dashboard;

  return (
    <Card>
      <View accessible>
        <Text variant="secondary">Collected</Text>
        <Text variant="title" color="accent">
          {formatMoney(paidAmount)}
        </Text>
      </View>
      <ProgressTrack fraction={paidAmount > 0 ? paidAmount / (paidAmount + unpaidAmount) : 0} />
      <ValueRow label="Still to collect" value={formatMoney(unpaidAmount)} />
      {refundDueAmount > 0 && <ValueRow label="To pay back" value={formatMoney(refundDueAmount)} />}
    </Card>
  );
}
