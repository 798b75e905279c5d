import { useState } from 'react';

import { ConfirmSheet, NumberStepper, useToast } from '@/components';
import { toRequestError } from '@/lib/api/errors';
import { useSetTeeTimesMutation, type TeeSheet } from '@/lib/api/generated';

import { DateTimeField } from '../DateTimeField';
import { useStoreSheets } from './useStoreSheets';

const MIN_INTERVAL_MINUTES = 5;
const MAX_INTERVAL_MINUTES = 30;

interface TeeTimesSheetProps {
  tourId: string;
  sheet: TeeSheet;
  onClose: () => void;
}

export function TeeTimesSheet({ tourId, sheet, onClose }: TeeTimesSheetProps) {
  const [firstTeeTime, setFirstTeeTime] = useState(sheet.firstTeeTime.slice(0, 'HH:mm'.length));
  const [intervalMinutes, setIntervalMinutes] = useState(sheet.intervalMinutes);
  const [setTeeTimes, { error, isLoading }] = useSetTeeTimesMutation();
  const storeSheets = useStoreSheets(tourId);
  const showToast = useToast();

  async function saveTimes() {
    const body = { firstTeeTime, intervalMinutes };
    const { data } = await setTeeTimes({ tourId, stopId: sheet.stopId, body });
    if (!data) return;
    storeSheets(data);
    onClose();
    showToast('Tee times saved', 'success');
  }

  return (
    <ConfirmSheet
      visible
      title="Tee times"
      message={
        sheet.isPublished
          ? 'This tee sheet is published. Golfers whose time changes are told as soon as you save.'
          : 'Golfers see their times once you publish.'
      }
      confirmLabel="Save tee times"
      cancelLabel="Cancel"
      loading={isLoading}
      error={error && toRequestError(error).message}
      onConfirm={saveTimes}
      onClose={onClose}
    >
      <DateTimeField
        mode="time"
        label="First tee time"
        value={firstTeeTime}
        onChange={setFirstTeeTime}
      />
      <NumberStepper
        label="Interval"
        description="Minutes between flights"
        value={intervalMinutes}
        min={MIN_INTERVAL_MINUTES}
        max={MAX_INTERVAL_MINUTES}
        onChange={setIntervalMinutes}
      />
    </ConfirmSheet>
  );
}
