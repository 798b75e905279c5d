import { router } from 'expo-router';

import { Button, EmptyState, ScreenHeading } from '@/components';
import type { Summary } from '@/lib/api/generated';

import { getRegistrationPath } from '../tourPaths';
import { TourStatusNotice } from '../TourStatusNotice';

const WORDING = {
  draft: {
    icon: 'create-outline',
    title: 'Not submitted yet',
    message: 'You have no place on this tour until you submit your registration.',
    openLabel: 'Continue',
  },
  cancelled: {
    icon: 'close-circle-outline',
    title: 'You are no longer registered',
    message: 'Your place is released, along with any seat, flight, room and group.',
    openLabel: 'Register again',
  },
} as const;

/** Takes the place of the summary for a draft or a cancelled registration. */
export function InactiveRegistration({ summary: { tour, registration } }: { summary: Summary }) {
  const isDraft = registration.status === 'draft';
  const { openLabel, ...wording } = WORDING[isDraft ? 'draft' : 'cancelled'];
  const registrationPath = getRegistrationPath({
    ...tour,
    registration: isDraft ? registration : null,
  });
  const action =
    tour.status === 'open'
      ? { label: openLabel, onPress: () => router.replace(registrationPath) }
      : { label: 'Browse tours', onPress: () => router.dismissTo('/') };

  return (
    <>
      <ScreenHeading title={tour.title} />
      <EmptyState {...wording} action={action}>
        {registration.invoice.payments.length > 0 && (
          <Button
            variant="text"
            label="View payments"
            onPress={() => router.push(`/tours/${tour.id}/invoice`)}
          />
        )}
      </EmptyState>
      <TourStatusNotice tour={tour} />
    </>
  );
}
