import { router } from 'expo-router';
import { useState } from 'react';

import { Button, FooterNote } from '@/components';
import { isTourActive } from '@/features/tours/tourStatus';
import { useGetOrganiserTourQuery, type OrganiserRegistration } from '@/lib/api/generated';
import { useFreshQuery } from '@/lib/query/useFreshQuery';

import { RecordPaymentButton } from '../payments/RecordPaymentButton';
import { openGolferWizard } from './navigation';
import { PromoteGolferSheet } from './statusSheets';

function WaitlistAction({ registration }: { registration: OrganiserRegistration }) {
  const tourId = registration.tour.id;
  const { data: tour } = useFreshQuery(useGetOrganiserTourQuery({ tourId }));
  const [isConfirming, setIsConfirming] = useState(false);

  if (tour?.placesLeft === 0 && !isConfirming) {
    return (
      <>
        <Button
          label="Add more places"
          variant="outline"
          onPress={() => router.push(`/organiser/tours/${tourId}/edit?section=dates`)}
        />
        <FooterNote text="Every place on the tour is taken." />
      </>
    );
  }
  return (
    <>
      <Button label="Give a place" onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <PromoteGolferSheet registration={registration} onClose={() => setIsConfirming(false)} />
      )}
    </>
  );
}

/** The next step for a registration: finish it, give it a place, or settle its balance. */
export function GolferFooter({ registration }: { registration: OrganiserRegistration }) {
  const { tour, user, status, invoice } = registration;

  if (isTourActive(tour) && status === 'draft') {
    return <Button label="Finish registration" onPress={() => openGolferWizard(registration)} />;
  }
  if (isTourActive(tour) && status === 'waitlisted') {
    return <WaitlistAction registration={registration} />;
  }
  return (
    <RecordPaymentButton
      tourId={tour.id}
      userId={user.id}
      account={{ ...invoice, name: user.name }}
    />
  );
}
