import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { EmptyState } from '@/components';
import type { RequestError } from '@/lib/api/errors';

/** The `renderError` of a screen that needs a registration. */
export function renderNotRegistered(error: RequestError, tourId: string): ReactNode {
  if (error.code !== 'registration_not_found') return undefined;

  return (
    <EmptyState
      icon="golf-outline"
      title="You are not registered"
      message="Register for this tour to see your summary and invoice."
      action={{ label: 'View tour', onPress: () => router.replace(`/tours/${tourId}`) }}
    />
  );
}
