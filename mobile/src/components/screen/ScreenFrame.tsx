import type { ReactNode } from 'react';
import { RefreshControl, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useThemeColors } from '@/lib/theme';

import { useExclusivePress } from '../controls/useExclusivePress';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

export interface ScreenFrameProps extends ScreenHeaderProps {
  /** Omits the bar with the back button, for tabs and other root screens. */
  hideHeader?: boolean;
  /** Stays fixed under the header: an offline banner, a progress bar. */
  banner?: ReactNode;
  /** Stays fixed at the bottom, and moves up with the keyboard. */
  footer?: ReactNode;
}

export interface RefreshProps {
  /** Enables pull to refresh. The spinner shows until the returned promise settles. */
  onRefresh?: () => unknown;
}

export function useRefreshControl(onRefresh: RefreshProps['onRefresh']) {
  const colors = useThemeColors();
  const { isPending, handlePress } = useExclusivePress(async () => onRefresh?.());
  if (!onRefresh) return undefined;

  return (
    <RefreshControl
      refreshing={isPending}
      onRefresh={handlePress}
      tintColor={colors.accent}
      colors={[colors.accent]}
      progressBackgroundColor={colors.card}
    />
  );
}

interface ScreenFooterProps {
  onHeightChange?: (height: number) => void;
  children: ReactNode;
}

export function ScreenFooter({ onHeightChange, children }: ScreenFooterProps) {
  const insets = useSafeAreaInsets();

  return (
    <KeyboardStickyView offset={{ opened: insets.bottom }}>
      <View className="border-t border-border bg-bar" style={{ paddingBottom: insets.bottom }}>
        <View
          className="gap-2 px-gutter py-3"
          onLayout={(event) => onHeightChange?.(event.nativeEvent.layout.height)}
        >
          {children}
        </View>
      </View>
    </KeyboardStickyView>
  );
}

/** The fixed parts around a scrolling body. Screens use `Screen` or `ListScreen`. */
export function ScreenFrame({
  hideHeader = false,
  banner,
  footer,
  onFooterHeightChange,
  children,
  ...headerProps
}: ScreenFrameProps & { onFooterHeightChange?: (height: number) => void; children: ReactNode }) {
  const insets = useSafeAreaInsets();

  return (
    <View className="flex-1 bg-background" style={{ paddingTop: insets.top }}>
      {hideHeader ? <View className="h-3" /> : <ScreenHeader {...headerProps} />}
      {!!banner && <View className="gap-3 px-gutter pb-2 pt-1">{banner}</View>}
      {children}
      {!!footer && <ScreenFooter onHeightChange={onFooterHeightChange}>{footer}</ScreenFooter>}
    </View>
  );
}
