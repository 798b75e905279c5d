import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { useState } from 'react';

import { ConfirmSheet, useToast } from '@/components';
import { toRequestError } from '@/lib/api/errors';
import { useDuplicateTourMutation } from '@/lib/api/generated';
import { formatIsoDate } from '@/lib/formatting';

import { DateTimeField } from '../DateTimeField';

export function DuplicateTourSheet({ tourId, onClose }: { tourId: string; onClose: () => void }) {
  const [copyId] = useState(randomUUID);
  const [startDate, setStartDate] = useState('');
  const [duplicateTour, { error }] = useDuplicateTourMutation();
  const showToast = useToast();

  async function createCopy(): Promise<void> {
    const result = await duplicateTour({ tourId, body: { id: copyId, startDate } });
    if (result.error) return;
    onClose();
    showToast('Copied as a new draft');
    router.replace(`/organiser/tours/${result.data.id}`);
  }

  return (
    <ConfirmSheet
      visible
      title="Duplicate to new dates"
      message="The copy is a draft with the same stops, fees and notes. Every date moves with the first day."
      confirmLabel="Create the copy"
      confirmDisabled={!startDate}
      error={error && toRequestError(error).message}
      onConfirm={createCopy}
      onClose={onClose}
    >
      <DateTimeField
        mode="date"
        label="New first day"
        value={startDate}
        minimumDate={formatIsoDate(new Date())}
        onChange={setStartDate}
      />
    </ConfirmSheet>
  );
}
