import type { NativeStackNavigationOptions } from 'expo-router';

import { useThemeColors } from '@/lib/theme';

/** Returns the `screenOptions` of every stack. Screens draw their own headers. */
export function useStackOptions(): NativeStackNavigationOptions {
  const { background } = useThemeColors();
  return { headerShown: false, contentStyle: { backgroundColor: background } };
}
