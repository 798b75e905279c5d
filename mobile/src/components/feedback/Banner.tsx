import { clsx } from 'clsx';
import { View } from 'react-native';

import { Button } from '../controls/Button';
import { IconButton } from '../controls/IconButton';
import { Icon, type IconName } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { TONES, type Tone } from '../primitives/tones';
import { useAnnouncement } from '../primitives/useAnnouncement';

const DEFAULT_ICONS: Record<Tone, IconName> = {
  neutral: 'information-circle-outline',
  info: 'information-circle-outline',
  accent: 'time-outline',
  success: 'checkmark-circle-outline',
  danger: 'alert-circle-outline',
};

/** A banner is often fixed, so a higher scale would leave little room for the content. */
const MAX_BANNER_FONT_SCALE = 1.5;

interface BannerProps {
  message: string;
  title?: string;
  /** A `danger` banner is an alert, and is announced. */
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress: () => unknown };
  onDismiss?: () => void;
}

export function Banner({ message, title, tone = 'info', icon, action, onDismiss }: BannerProps) {
  const { color, backgroundClass } = TONES[tone];
  const isAlert = tone === 'danger';
  useAnnouncement(isAlert ? message : undefined);

  return (
    <View className={clsx('flex-row gap-2.5 rounded-control px-3.5 py-3', backgroundClass)}>
      <Icon name={icon ?? DEFAULT_ICONS[tone]} color={color} />
      <View className="flex-1">
        {!!title && (
          <Text
            variant="secondaryStrong"
            color={color}
            maxFontSizeMultiplier={MAX_BANNER_FONT_SCALE}
          >
            {title}
          </Text>
        )}
        <Text
          role={isAlert ? 'alert' : undefined}
          variant="secondary"
          color="text"
          maxFontSizeMultiplier={MAX_BANNER_FONT_SCALE}
        >
          {message}
        </Text>
        {action && <Button compact variant="text" className="-mb-2 self-start" {...action} />}
      </View>
      {onDismiss && (
        <View className="-my-3 -mr-3">
          <IconButton plain icon="close" label="Dismiss" onPress={onDismiss} />
        </View>
      )}
    </View>
  );
}
