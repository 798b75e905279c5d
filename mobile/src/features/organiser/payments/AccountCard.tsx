import { View } from 'react-native';

import { Card, Divider, Text, ValueRow } from '@/components';
import type { GolferAccount } from '@/lib/api/generated';
import { formatMoney } from '@/lib/formatting';

export function AccountCard({
  account: { paidAmount, balanceAmount },
}: {
  account: GolferAccount;
}) {
  return (
    <Card>
      <View accessible>
        <Text variant="secondary">{balanceAmount < 0 ? 'Refund due' : 'Balance'}</Text>
        <Text variant="title" color={balanceAmount === 0 ? 'success' : 'accent'}>
          {balanceAmount === 0 ? 'Nothing to pay' : formatMoney(Math.abs(balanceAmount))}
        </Text>
      </View>
      <Divider />
      <ValueRow label="Paid so far" value={formatMoney(paidAmount)} />
    </Card>
  );
}
