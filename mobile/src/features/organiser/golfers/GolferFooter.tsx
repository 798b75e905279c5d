import { useState } from 'react';

import { Button } from '@/components';
import { isTourActive } from '@/features/tours/tourStatus';
import type { OrganiserRegistration } from '@/lib/api/generated';

import { RecordPaymentButton } from '../payments/RecordPaymentButton';
import { openGolferWizard } from './navigation';
import { PromoteGolferSheet } from './statusSheets';

function PromoteButton({ registration }: { registration: OrganiserRegistration }) {
  const [isConfirming, setIsConfirming] = useState(false);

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
    return <PromoteButton registration={registration} />;
  }
  return (
    <RecordPaymentButton
      tourId={tour.id}
      userId={user.id}
      account={{ ...invoice, name: user.name }}
    />
  );
}
