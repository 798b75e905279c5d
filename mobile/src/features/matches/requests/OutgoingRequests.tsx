import { useState } from 'react';

import { Button, ListCard, ListRow, Section } from '@/components';
import type { PendingRequest } from '@/lib/api/generated';
import { joinDetails } from '@/lib/formatting';
import { useIsOnline } from '@/lib/store/useIsOnline';

import { MatchActionSheet } from '../MatchActionSheet';
import { useRequestMutations } from './useRequestMutations';

function OutgoingRequestRow({ request }: { request: PendingRequest }) {
  const isOnline = useIsOnline();
  const { answerRequest } = useRequestMutations();
  const [isConfirming, setIsConfirming] = useState(false);
  const { name } = request.golfer;

  return (
    <>
      <ListRow
        title={name}
        subtitle={joinDetails(request.description, request.stop?.courseName)}
        avatarName={name}
        action={
          <Button
            compact
            variant="dangerText"
            label="Cancel"
            accessibilityLabel={`Cancel request to ${name}`}
            disabled={!isOnline}
            onPress={() => setIsConfirming(true)}
          />
        }
      />
      {isConfirming && (
        <MatchActionSheet
          destructive
          title="Cancel this request?"
          message={`We will tell ${name}. Your bill stays the same.`}
          confirmLabel="Cancel request"
          cancelLabel="Keep waiting"
          successMessage="Request cancelled."
          onConfirm={() => answerRequest(request, 'cancel')}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

export function OutgoingRequests({ requests }: { requests: readonly PendingRequest[] }) {
  if (requests.length === 0) return null;

  return (
    <Section title="Waiting for their answer">
      <ListCard>
        {requests.map((request) => (
          <OutgoingRequestRow key={request.id} request={request} />
        ))}
      </ListCard>
    </Section>
  );
}
