import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button, type ButtonProps } from '../controls/Button';
import { TourCover } from '../cover/TourCover';
import { Card } from '../display/Card';
import { DiamondDivider } from '../display/Divider';
import { IconDisc } from '../display/IconDisc';
import type { IconName } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import type { Tone } from '../primitives/tones';
import { useAnnouncement } from '../primitives/useAnnouncement';

interface EmptyStateProps {
  title: string;
  message: string;
  /** Without an icon, a landscape is drawn above the title. */
  icon?: IconName;
  iconTone?: Tone;
  action?: ButtonProps;
  /** Further actions, shown under `action`. */
  children?: ReactNode;
}

export function EmptyState({ title, message, icon, iconTone, action, children }: EmptyStateProps) {
  return (
    <Card flush>
      {icon ? (
        <View className="items-center pt-7">
          <IconDisc large icon={icon} tone={iconTone} />
        </View>
      ) : (
        <TourCover seed={title} height={172} />
      )}
      <View className="gap-3 p-gutter">
        <View className="gap-1.5 pb-1">
          <Text role="heading" variant="heading" className="text-center">
            {title}
          </Text>
          <Text variant="secondary" className="text-center">
            {message}
          </Text>
        </View>
        {(!!action || !!children) && <DiamondDivider />}
        {action && <Button variant="outline" {...action} />}
        {children}
      </View>
    </Card>
  );
}

interface ErrorStateProps {
  title?: string;
  message: string;
  icon?: IconName;
  onRetry: () => unknown;
}

export function ErrorState({
  title = 'That did not load',
  message,
  icon = 'alert-circle-outline',
  onRetry,
}: ErrorStateProps) {
  useAnnouncement(`${title}. ${message}`);

  return (
    <EmptyState
      title={title}
      message={message}
      icon={icon}
      iconTone="danger"
      action={{ label: 'Retry', icon: 'refresh', onPress: onRetry }}
    />
  );
}
