import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Modal, Pressable, ScrollView, useWindowDimensions, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ThemeScope } from '@/lib/theme';

import { IconButton } from '../controls/IconButton';
import { Banner } from '../feedback/Banner';
import { SlideIn } from '../primitives/SlideIn';
import { Text } from '../primitives/Text';
import { useScrollToFocusedField } from './useScrollToFocusedField';

const MIN_TOP_MARGIN = 24;

export interface SheetProps {
  visible: boolean;
  title: string;
  onClose: () => void;
  /** Stays fixed between the title and the scrolling content. */
  header?: ReactNode;
  /** Stays fixed under the scrolling content, above the keyboard. */
  footer?: ReactNode;
  /** Shown in a banner above the footer. */
  error?: string;
  /** Keeps the sheet at full height while its content changes. */
  fullHeight?: boolean;
  children?: ReactNode;
}

function SheetPanel({ title, onClose, header, footer, error, fullHeight, children }: SheetProps) {
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const { scrollViewRef, contentRef, scrollViewProps } = useScrollToFocusedField();

  return (
    <View
      className="shrink rounded-t-sheet border border-b-0 border-border bg-bar"
      style={{ paddingBottom: insets.bottom, height: fullHeight ? windowHeight : undefined }}
    >
      <View className="flex-row items-center gap-3 px-gutter pb-2 pt-4">
        <Text role="heading" variant="heading" className="flex-1">
          {title}
        </Text>
        <IconButton icon="close" label="Close" onPress={onClose} />
      </View>
      {!!header && <View className="px-gutter py-2">{header}</View>}
      <ScrollView
        ref={scrollViewRef}
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
        {...scrollViewProps}
      >
        <View ref={contentRef} className={clsx('gap-4 px-gutter pt-1', footer ? 'pb-2' : 'pb-4')}>
          {children}
        </View>
      </ScrollView>
      {(!!footer || !!error) && (
        <View className="gap-2 px-gutter py-3">
          {!!error && <Banner tone="danger" message={error} />}
          {footer}
        </View>
      )}
    </View>
  );
}

/** A modal panel at the bottom of the screen. Its content is mounted only while it is visible. */
export function Sheet(props: SheetProps) {
  const insets = useSafeAreaInsets();
  if (!props.visible) return null;

  // The modal itself is not animated: iOS refuses to present one while another is animating out.
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={props.title}
      onRequestClose={props.onClose}
    >
      <ThemeScope>
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-insets.bottom}
          style={{ flex: 1 }}
        >
          <View className="flex-1 justify-end bg-scrim/70">
            <Pressable
              aria-hidden
              tabIndex={-1}
              className="grow"
              style={{ minHeight: insets.top + MIN_TOP_MARGIN }}
              onPress={props.onClose}
            />
            <SlideIn offset={160}>
              <SheetPanel {...props} />
            </SlideIn>
          </View>
        </KeyboardAvoidingView>
      </ThemeScope>
    </Modal>
  );
}
