import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { Badge, Card, Icon, Text, TextSpan } from '@/components';
import type { BillEffect } from '@/lib/api/generated';
import { formatMoney } from '@/lib/formatting';

/** The words between a subject and the new amount, such as `drops from PKR 6,000 to`. */
function describeChange({ currentAmount, newAmount }: BillEffect): string {
  if (currentAmount === newAmount) return 'stays at';
  if (currentAmount === 0) return 'will be';
  return `${newAmount < currentAmount ? 'drops' : 'rises'} from ${formatMoney(currentAmount)} to`;
}

export function describeBillEffect(subject: string, effect: BillEffect): string {
  return `${subject} ${describeChange(effect)} ${formatMoney(effect.newAmount)}`;
}

interface BillEffectProps {
  subject: string;
  effect: BillEffect;
}

export function BillEffectText({ subject, effect }: BillEffectProps) {
  return (
    <Text variant="secondary">
      {subject} {describeChange(effect)}{' '}
      <TextSpan bold color="text">
        {formatMoney(effect.newAmount)}
      </TextSpan>
    </Text>
  );
}

function DifferenceBadge({ effect }: { effect: BillEffect }) {
  const saving = effect.currentAmount - effect.newAmount;
  if (saving > 0) return <Badge tone="success" label={`${formatMoney(saving)} less`} />;
  if (saving < 0) return <Badge tone="accent" label={`${formatMoney(-saving)} more`} />;
  return <Badge tone="neutral" label="No change" />;
}

/** One invoice line before and after an action. */
export function BillEffectCard({ subject, effect, children }: PropsWithChildren<BillEffectProps>) {
  return (
    <Card>
      <View
        accessible
        role="img"
        aria-label={describeBillEffect(subject, effect)}
        className="gap-2"
      >
        <View className="flex-row flex-wrap items-center justify-between gap-2">
          <Text variant="label">{subject}</Text>
          <DifferenceBadge effect={effect} />
        </View>
        <View className="flex-row flex-wrap items-center gap-x-2">
          {effect.currentAmount !== effect.newAmount && (
            <>
              <Text color="textMuted">{formatMoney(effect.currentAmount)}</Text>
              <Icon name="arrow-forward" size={16} color="textMuted" />
            </>
          )}
          <Text variant="heading" color="accent">
            {formatMoney(effect.newAmount)}
          </Text>
        </View>
      </View>
      {children}
    </Card>
  );
}
