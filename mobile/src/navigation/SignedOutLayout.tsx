import { Stack } from 'expo-router';

import { useStackOptions } from './useStackOptions';

export function SignedOutLayout() {
  return <Stack screenOptions={useStackOptions()} />;
}
