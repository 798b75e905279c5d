import { View } from 'react-native';

import { Icon, Text } from '@/components';
import type { SaveStatus } from '@/lib/sync/selectors';

/** The header has no room for more. */
const MAX_FONT_SCALE = 1.2;

const INDICATORS = {
  saved: { label: 'Saved', icon: 'checkmark-circle', color: 'success' },
  saving: { label: 'Saving', icon: 'sync', color: 'textMuted' },
  unsaved: { label: 'Not saved', icon: 'alert-circle', color: 'danger' },
} as const;

export function SaveIndicator({ saveStatus }: { saveStatus: SaveStatus | 'unsaved' }) {
  if (saveStatus === 'local') {
    return (
      <Text
        variant="caption"
        color="info"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        className="max-w-20 text-right"
      >
        Saved on this phone
      </Text>
    );
  }

  const { label, icon, color } = INDICATORS[saveStatus];
  return (
    <View className="flex-row items-center gap-1">
      <Icon name={icon} color={color} size={16} />
      <Text variant="secondary" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {label}
      </Text>
    </View>
  );
}
