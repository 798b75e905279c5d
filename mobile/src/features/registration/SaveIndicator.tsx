import { View } from 'react-native';

import { Icon, Text } from '@/components';
import type { SaveStatus } from '@/lib/sync/selectors';

const INDICATORS = {
  saved: { label: 'Saved', icon: 'checkmark-circle', color: 'success' },
  saving: { label: 'Saving', icon: 'sync', color: 'textMuted' },
  local: { label: 'Saved on this phone', icon: 'phone-portrait-outline', color: 'info' },
  unsaved: { label: 'Not saved', icon: 'alert-circle', color: 'danger' },
} as const;

export function SaveIndicator({ saveStatus }: { saveStatus: SaveStatus | 'unsaved' }) {
  const { label, icon, color } = INDICATORS[saveStatus];

  return (
    <View className="max-w-24 flex-row items-center gap-1">
      <Icon name={icon} color={color} size={16} />
      <Text
        variant={saveStatus === 'local' ? 'caption' : 'secondary'}
        maxFontSizeMultiplier={1.2}
        className="shrink"
      >
        {label}
      </Text>
    </View>
  );
}
