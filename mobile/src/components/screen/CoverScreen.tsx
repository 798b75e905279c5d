import { clsx } from 'clsx';
import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { TourCover } from '../cover/TourCover';
import {
  ScreenFooter,
  useRefreshControl,
  type RefreshProps,
  type ScreenFrameProps,
} from './ScreenFrame';
import { ScreenHeader } from './ScreenHeader';

const COVER_HEIGHT = 200;
const HEADER_HEIGHT = 60;

interface CoverScreenProps extends Omit<ScreenFrameProps, 'hideHeader'>, RefreshProps {
  coverSeed: string;
  children: ReactNode;
}

/** A screen that opens with a full-bleed cover. The header turns solid once it has scrolled away. */
export function CoverScreen({
  coverSeed,
  title,
  banner,
  footer,
  onRefresh,
  children,
  ...headerProps
}: CoverScreenProps) {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const refreshControl = useRefreshControl(onRefresh);
  const [isCoverVisible, setIsCoverVisible] = useState(true);

  return (
    <View className="flex-1 bg-background">
      {isFocused && isCoverVisible && <StatusBar style="light" />}
      <View
        className={clsx(
          'absolute inset-x-0 top-0 z-10',
          !isCoverVisible && 'border-b border-border bg-bar',
        )}
        style={{ paddingTop: insets.top }}
      >
        <ScreenHeader title={isCoverVisible ? undefined : title} {...headerProps} />
      </View>
      <ScrollView
        refreshControl={refreshControl}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={32}
        onScroll={(event) =>
          setIsCoverVisible(event.nativeEvent.contentOffset.y < COVER_HEIGHT - HEADER_HEIGHT)
        }
        contentContainerStyle={{ paddingBottom: footer ? 0 : insets.bottom }}
      >
        <TourCover seed={coverSeed} height={COVER_HEIGHT + insets.top} />
        <View className="gap-3 px-gutter pb-6 pt-4">
          {banner}
          {children}
        </View>
      </ScrollView>
      {!!footer && <ScreenFooter>{footer}</ScreenFooter>}
    </View>
  );
}
