import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FOCUSED_FIELD_MARGIN } from '../forms/FieldFrame';
import {
  ScreenFrame,
  useRefreshControl,
  type RefreshProps,
  type ScreenFrameProps,
} from './ScreenFrame';

export interface ScreenProps extends ScreenFrameProps, RefreshProps {
  /** Changing it remounts the content at the top, as between wizard steps. */
  scrollKey?: string | number;
  children?: ReactNode;
}

/** A screen whose content scrolls and keeps the focused field above the keyboard and footer. */
export function Screen({ onRefresh, scrollKey, children, ...frameProps }: ScreenProps) {
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(onRefresh);
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <ScreenFrame onFooterHeightChange={setFooterHeight} {...frameProps}>
      <KeyboardAwareScrollView
        key={scrollKey}
        bottomOffset={footerHeight + FOCUSED_FIELD_MARGIN}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        style={{ flex: 1 }}
        contentContainerStyle={{
          flexGrow: 1,
          paddingBottom: frameProps.footer ? 0 : insets.bottom,
        }}
      >
        <View className="grow gap-3 px-gutter pb-6 pt-2">{children}</View>
      </KeyboardAwareScrollView>
    </ScreenFrame>
  );
}
