import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { EmptyState } from '@/components';
import type { RequestError } from '@/lib/api/errors';

/** The `renderError` of a screen that shows one tour. */
export function renderTourNotFound(error: RequestError): ReactNode {
  if (error.status !== 404) return undefined;

  return (
    <EmptyState
      icon="golf-outline"
      title="Tour not available"
      message="The organiser may have removed it, or the link may be incomplete."
      action={{ label: 'Browse tours', onPress: () => router.dismissTo('/') }}
    />
  );
}
