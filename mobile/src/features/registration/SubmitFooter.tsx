import { router } from 'expo-router';

import { Banner, Button, FooterNote, playSuccessHaptic } from '@/components';
import { toRequestError } from '@/lib/api/errors';
import { useSubmitRegistrationMutation, type Tour } from '@/lib/api/generated';
import { useIsOnline } from '@/lib/store/useIsOnline';
import type { SaveStatus } from '@/lib/sync/selectors';

interface SubmitFooterProps {
  tour: Tour;
  willBeWaitlisted: boolean;
  saveStatus: SaveStatus;
  /** The first missing or invalid choice. */
  choiceError: string | undefined;
}

export function SubmitFooter({
  tour,
  willBeWaitlisted,
  saveStatus,
  choiceError,
}: SubmitFooterProps) {
  const isOnline = useIsOnline();
  const [submitRegistration, { error }] = useSubmitRegistrationMutation();

  function getDisabledReason(): string | undefined {
    if (tour.status !== 'open') return 'It is too late to submit this draft';
    if (!isOnline) return 'Connect to the internet to submit';
    if (saveStatus === 'local') return 'Your choices must reach Karwan first';
    if (saveStatus === 'saving') return 'Saving your choices…';
    return choiceError;
  }

  async function handleSubmit(): Promise<void> {
    const result = await submitRegistration({ tourId: tour.id });
    if (!result.error) playSuccessHaptic();
  }

  const disabledReason = getDisabledReason();
  const submitNote = willBeWaitlisted
    ? 'The tour is full, so you will join the waitlist'
    : 'You can edit until registration closes';

  return (
    <>
      {error && !disabledReason && <Banner tone="danger" message={toRequestError(error).message} />}
      <Button label="Submit" disabled={!!disabledReason} onPress={handleSubmit} />
      <FooterNote text={disabledReason ?? submitNote} />
      {tour.status !== 'open' && (
        <Button compact variant="text" label="Back to Home" onPress={() => router.dismissTo('/')} />
      )}
    </>
  );
}
