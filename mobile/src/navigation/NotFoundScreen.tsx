import { router } from 'expo-router';

import { EmptyState, Screen } from '@/components';

export function NotFoundScreen() {
  return (
    <Screen>
      <EmptyState
        title="Out of bounds"
        message="This link does not lead anywhere in Karwan. It may be incomplete or out of date."
        action={{ label: 'Go to Home', onPress: () => router.dismissTo('/') }}
      />
    </Screen>
  );
}
