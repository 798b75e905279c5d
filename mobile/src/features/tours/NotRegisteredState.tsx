import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { EmptyState } from '@/components';
import type { RequestError } from '@/lib/api/errors';

export function NotRegisteredState({ tourId }: { tourId: string }) {
  return (
    <EmptyState
      icon="golf-outline"
      title="You are not registered"
      message="Open the tour to see its details and register."
      action={{ label: 'View tour', onPress: () => router.dismissTo(`/tours/${tourId}`) }}
    />
  );
}

/** The `renderError` of a screen that needs a registration. */
export function renderNotRegistered(error: RequestError, tourId: string): ReactNode {
  return error.code === 'registration_not_found' ? (
    <NotRegisteredState tourId={tourId} />
  ) : undefined;
}
