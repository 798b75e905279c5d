import { clsx } from 'clsx';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from '../controls/IconButton';
import { Text } from '../primitives/Text';

/** Goes back one screen, or to Home when a deep link opened the app on this one. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export interface ScreenHeaderProps {
  title?: string;
  headerRight?: ReactNode;
  onBack?: () => void;
}

export function ScreenHeader({ title, headerRight, onBack = navigateBack }: ScreenHeaderProps) {
  // The two sides grow equally, which centres the title whenever it fits.
  return (
    <View className="flex-row items-center gap-2 px-gutter py-2">
      <View className="min-w-touch grow basis-0 items-start">
        <IconButton icon="chevron-back" label="Back" onPress={onBack} />
      </View>
      {!!title && (
        <Text
          role="heading"
          variant="strong"
          numberOfLines={1}
          maxFontSizeMultiplier={1.4}
          className={clsx('shrink', !!headerRight && 'max-w-[56%]')}
        >
          {title}
        </Text>
      )}
      <View className="min-w-touch grow basis-0 items-end">{headerRight}</View>
    </View>
  );
}

interface ScreenHeadingProps {
  title: string;
  /** A short line above the title. */
  overline?: string;
  subtitle?: string;
  trailing?: ReactNode;
}

/** The serif heading that starts a screen's content. */
export function ScreenHeading({ title, overline, subtitle, trailing }: ScreenHeadingProps) {
  return (
    <View className="flex-row items-center gap-3">
      <View className="flex-1">
        {!!overline && <Text variant="secondary">{overline}</Text>}
        <Text role="heading" variant="title">
          {title}
        </Text>
        {!!subtitle && <Text variant="secondary">{subtitle}</Text>}
      </View>
      {trailing}
    </View>
  );
}
