import { View } from 'react-native';

import { ListCard, Text } from '@/components';
import type { Stop } from '@/lib/api/generated';
import { formatNumber } from '@/lib/formatting';

function FeeCell({ label, fee }: { label: string; fee: number }) {
  return (
    <View accessible className="min-w-[30%] grow rounded-control bg-surfaceRaised px-1 py-2">
      <Text variant="caption" className="text-center">
        {label}
      </Text>
      <Text variant="secondaryStrong" className="text-center">
        {fee === 0 ? 'Free' : formatNumber(fee)}
      </Text>
    </View>
  );
}

/** Each row labels its own fees, so it still reads when a long table's top has scrolled away. */
export function FeeTable({ stops }: { stops: Stop[] }) {
  return (
    <ListCard>
      {stops.map((stop) => (
        <View
          key={stop.id}
          role="group"
          aria-label={`Fees at ${stop.courseName}`}
          className="gap-2 py-3"
        >
          <Text variant="strong">{stop.courseName}</Text>
          <View className="flex-row flex-wrap gap-1.5">
            <FeeCell label="9 holes" fee={stop.fee9} />
            <FeeCell label="18 holes" fee={stop.fee18} />
            <FeeCell label="Cart" fee={stop.cartFee} />
          </View>
        </View>
      ))}
    </ListCard>
  );
}
