import { router } from 'expo-router';
import { useState } from 'react';

import { Banner, Button, Checkbox, FooterNote } from '@/components';
import { toRequestError } from '@/lib/api/errors';
import { useStartRegistrationMutation, type TourDetails } from '@/lib/api/generated';
import { useIsOnline } from '@/lib/store/useIsOnline';

import { getRegistrationPath, hasSubmitted } from '../tourPaths';

/** Records that the golfer has read the notes, which also creates a draft if there is none. */
export function NotesFooter({ tour }: { tour: TourDetails }) {
  const isOnline = useIsOnline();
  const [hasRead, setHasRead] = useState(false);
  const [startRegistration, { error }] = useStartRegistrationMutation();

  async function acceptNotes(): Promise<void> {
    const { data: registration } = await startRegistration({
      tourId: tour.id,
      body: { notesAccepted: true },
    });
    if (registration) router.replace(getRegistrationPath({ ...tour, registration }));
  }

  /** Never empty, so that the footer keeps its height when the box is ticked. */
  function getNote(): string {
    if (!isOnline) return 'Connect to the internet to continue';
    if (!hasRead) return 'Tick the box to continue';
    return hasSubmitted(tour) ? 'Next: your tour summary' : 'Your choices are saved as you go';
  }

  return (
    <>
      {error && <Banner tone="danger" message={toRequestError(error).message} />}
      <Checkbox label="I have read the important notes" value={hasRead} onChange={setHasRead} />
      <Button label="Continue" disabled={!hasRead || !isOnline} onPress={acceptNotes} />
      <FooterNote text={getNote()} />
    </>
  );
}
