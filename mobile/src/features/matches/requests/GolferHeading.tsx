import { View } from 'react-native';

import { Avatar, Text } from '@/components';

interface GolferHeadingProps {
  name: string;
  title?: string;
  details: string;
}

export function GolferHeading({ name, title = name, details }: GolferHeadingProps) {
  return (
    <View className="flex-row items-center gap-3">
      <Avatar name={name} />
      <View className="flex-1">
        <Text variant="strong">{title}</Text>
        <Text variant="secondary">{details}</Text>
      </View>
    </View>
  );
}
