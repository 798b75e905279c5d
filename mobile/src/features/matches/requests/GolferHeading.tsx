import { View } from 'react-native';

import { Avatar, Text } from '@/components';

export function GolferHeading({ name, details }: { name: string; details: string }) {
  return (
    <View className="flex-row items-center gap-3">
      <Avatar name={name} />
      <View className="flex-1">
        <Text variant="strong">{name}</Text>
        <Text variant="secondary">{details}</Text>
      </View>
    </View>
  );
}
