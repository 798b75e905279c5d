import { View } from 'react-native';

import { Button, Card, IconDisc, Text, type ButtonProps, type IconName } from '@/components';

interface PromptCardProps {
  icon: IconName;
  title: string;
  message: string;
  action?: ButtonProps;
}

/** Something that is not arranged yet, and the way to arrange it. */
export function PromptCard({ icon, title, message, action }: PromptCardProps) {
  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <IconDisc icon={icon} />
        <View className="flex-1">
          <Text variant="strong">{title}</Text>
          <Text variant="secondary">{message}</Text>
        </View>
      </View>
      {action && <Button compact variant="outline" {...action} />}
    </Card>
  );
}
