import { View } from 'react-native';

import { AvatarStack, Text } from '@/components';
import type { BillEffect, MatchOption, OptionKind } from '@/lib/api/generated';
import { formatMoney } from '@/lib/formatting';

function describePrice(kind: OptionKind, { currentAmount, newAmount }: BillEffect) {
  if (kind === 'car') return { amount: formatMoney(newAmount), condition: 'if you join' };
  const saving = currentAmount - newAmount;
  return {
    amount: saving > 0 ? `Save ${formatMoney(saving)}` : formatMoney(newAmount),
    condition: 'if they accept',
  };
}

/** What an option costs or saves. A flight costs nothing, so it shows its players instead. */
export function OptionPrice({ option }: { option: MatchOption }) {
  if (!option.billEffect) {
    return <AvatarStack names={option.players.map(({ golfer }) => golfer.name)} />;
  }
  const { amount, condition } = describePrice(option.kind, option.billEffect);
  return (
    <View accessible className="shrink">
      <Text variant="strong">{amount}</Text>
      <Text variant="secondary">{condition}</Text>
    </View>
  );
}
