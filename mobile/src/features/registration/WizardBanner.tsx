import type { ReactNode } from 'react';

import { Banner } from '@/components';
import type { Tour } from '@/lib/api/generated';
import { formatPhone } from '@/lib/formatting';
import { useAppDispatch } from '@/lib/store/hooks';
import { useIsOnline } from '@/lib/store/useIsOnline';
import { replayRequested } from '@/lib/sync/queueSlice';
import type { SaveStatus } from '@/lib/sync/selectors';

interface WizardBannerProps {
  tour: Tour;
  saveStatus: SaveStatus;
  /** The summary query's own banner, shown when nothing more specific applies. */
  queryBanner: ReactNode;
}

export function WizardBanner({ tour, saveStatus, queryBanner }: WizardBannerProps) {
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();

  if (tour.status !== 'open') {
    const contact = tour.contactPhone
      ? ` Call the organiser on ${formatPhone(tour.contactPhone)} for help.`
      : '';
    return (
      <Banner
        icon="lock-closed-outline"
        title={tour.status === 'cancelled' ? 'Tour cancelled' : 'Registration closed'}
        message={`Your choices can no longer be changed.${contact}`}
      />
    );
  }
  if (!isOnline) {
    return (
      <Banner
        icon="cloud-offline-outline"
        message="You are offline. Your choices are saved on this phone."
      />
    );
  }
  if (saveStatus === 'local') {
    return (
      <Banner
        icon="cloud-offline-outline"
        message="We cannot reach Karwan. Your choices are saved on this phone."
        action={{ label: 'Retry', onPress: () => dispatch(replayRequested()) }}
      />
    );
  }
  return queryBanner;
}
