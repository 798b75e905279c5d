import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useWindowDimensions, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Banner, DiamondDivider, Text, TourCover } from '@/components';
import { selectHasSessionExpired } from '@/lib/session/sessionSlice';
import { useAppSelector } from '@/lib/store/hooks';

import { PhoneNumberForm } from './PhoneNumberForm';

const MAX_COVER_HEIGHT = 320;
/** The height of everything under the cover, which a small phone shows without scrolling. */
const CONTENT_HEIGHT = 400;
const MIN_COVER_HEIGHT = 120;
/** Keeps the button under the focused field above the keyboard. */
const FOCUSED_FIELD_MARGIN = 120;

export function SignInScreen() {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const hasSessionExpired = useAppSelector(selectHasSessionExpired);
  const freeHeight = useWindowDimensions().height - CONTENT_HEIGHT;
  const coverHeight = Math.max(
    MIN_COVER_HEIGHT,
    Math.min(freeHeight, MAX_COVER_HEIGHT + insets.top),
  );

  return (
    <KeyboardAwareScrollView
      bottomOffset={FOCUSED_FIELD_MARGIN}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingBottom: insets.bottom }}
    >
      {isFocused && <StatusBar style="light" />}
      <TourCover seed="Karwan" sceneName="golden" height={coverHeight} />
      <View className="-mt-6 gap-4 rounded-t-sheet bg-background p-gutter">
        <View className="items-center gap-2">
          <Text role="heading" variant="display" color="accent">
            Karwan
          </Text>
          <Text variant="label" className="text-center">
            Golf tours across Pakistan
          </Text>
          <DiamondDivider />
        </View>
        {hasSessionExpired && (
          <Banner message="Your session has ended. Sign in again to carry on where you left off." />
        )}
        <PhoneNumberForm />
      </View>
    </KeyboardAwareScrollView>
  );
}
