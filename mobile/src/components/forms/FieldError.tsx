import { View } from 'react-native';

import { Icon } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { useAnnouncement } from '../primitives/useAnnouncement';

/** Shows and announces `message`, and renders nothing without one. */
export function FieldError({ message }: { message: string | undefined }) {
  useAnnouncement(message);
  if (!message) return null;

  return (
    <View className="flex-row gap-1.5">
      <View className="pt-0.5">
        <Icon name="alert-circle" size={16} color="danger" />
      </View>
      <Text role="alert" variant="secondary" color="danger" className="flex-1">
        {message}
      </Text>
    </View>
  );
}
