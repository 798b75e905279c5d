import { useEffect, useRef } from 'react';
import { TextInput, type ScrollView, type ScrollViewProps, type View } from 'react-native';
import { KeyboardEvents } from 'react-native-keyboard-controller';

import { FOCUSED_FIELD_MARGIN } from '../forms/FieldFrame';

/**
 * Scrolls the focused field back into view after the keyboard has shortened its scroll view, which
 * iOS does not do. `KeyboardAwareScrollView` does not suit a sheet, since the sheet itself moves.
 */
export function useScrollToFocusedField() {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const viewportRef = useRef({ offset: 0, height: 0 });

  useEffect(() => {
    const subscription = KeyboardEvents.addListener('keyboardDidShow', () => {
      const content = contentRef.current;
      if (!content) return;

      TextInput.State.currentlyFocusedInput()?.measureLayout(content, (_x, y, _width, height) => {
        const minOffset = y + height + FOCUSED_FIELD_MARGIN - viewportRef.current.height;
        if (minOffset > viewportRef.current.offset) {
          scrollViewRef.current?.scrollTo({ y: Math.min(minOffset, y) });
        }
      });
    });
    return () => subscription.remove();
  }, []);

  const scrollViewProps: ScrollViewProps = {
    scrollEventThrottle: 32,
    onScroll: ({ nativeEvent }) => {
      viewportRef.current.offset = nativeEvent.contentOffset.y;
    },
    onLayout: ({ nativeEvent }) => {
      viewportRef.current.height = nativeEvent.layout.height;
    },
  };

  return { scrollViewRef, contentRef, scrollViewProps };
}
