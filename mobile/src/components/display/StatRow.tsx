import { View } from 'react-native';

import { Text } from '../primitives/Text';

interface StatRowProps {
  stats: readonly { label: string; value: number | string }[];
}

export function StatRow({ stats }: StatRowProps) {
  return (
    <View className="flex-row flex-wrap justify-around gap-x-3 gap-y-2">
      {stats.map(({ label, value }) => (
        <View key={label} accessible className="min-w-16 items-center">
          <Text variant="title" color="accent">
            {value}
          </Text>
          <Text variant="secondary">{label}</Text>
        </View>
      ))}
    </View>
  );
}
