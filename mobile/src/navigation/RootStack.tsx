import { Stack } from 'expo-router';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect } from 'react';

import { selectUser } from '@/lib/session/sessionSlice';
import { useAppSelector } from '@/lib/store/hooks';
import { useThemeColors } from '@/lib/theme';

import { useStackOptions } from './useStackOptions';

/** Opens one group of routes for the session's state. Routes that are not listed here are public. */
export function RootStack() {
  const user = useAppSelector(selectUser);
  const { background } = useThemeColors();

  // The window shows behind screens during transitions.
  useEffect(() => {
    void setBackgroundColorAsync(background);
  }, [background]);

  return (
    <Stack screenOptions={useStackOptions()}>
      <Stack.Protected guard={user?.isProfileComplete === true}>
        <Stack.Screen name="(app)" />
      </Stack.Protected>
      <Stack.Protected guard={user?.isProfileComplete === false}>
        <Stack.Screen name="profile-setup" />
      </Stack.Protected>
      <Stack.Protected guard={user === null}>
        <Stack.Screen name="(auth)" />
      </Stack.Protected>
    </Stack>
  );
}
