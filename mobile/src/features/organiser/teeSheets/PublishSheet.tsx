import { useState } from 'react';

import { Banner, Checkbox, ConfirmSheet, playSuccessHaptic, useToast } from '@/components';
import { toRequestError } from '@/lib/api/errors';
import { usePublishTeeSheetsMutation, type TeeSheet } from '@/lib/api/generated';
import { formatCount, formatDate, formatTimeOfDay, joinDetails } from '@/lib/formatting';

import { hasUnpublishedFlights } from './sheetItems';
import { useStoreSheets } from './useStoreSheets';

interface PublishSheetProps {
  tourId: string;
  sheets: readonly TeeSheet[];
  initialStopId: string;
  onClose: () => void;
}

export function PublishSheet({ tourId, sheets, initialStopId, onClose }: PublishSheetProps) {
  const [stopIds, setStopIds] = useState([initialStopId]);
  const [publishTeeSheets, { error, isLoading }] = usePublishTeeSheetsMutation();
  const storeSheets = useStoreSheets(tourId);
  const showToast = useToast();
  const unplacedUserIds = new Set(
    sheets
      .filter((sheet) => stopIds.includes(sheet.stopId))
      .flatMap((sheet) => sheet.unplacedPlayers.map((player) => player.userId)),
  );

  async function publishSheets() {
    const { data } = await publishTeeSheets({ tourId, body: { stopIds } });
    if (!data) return;
    storeSheets(data);
    onClose();
    playSuccessHaptic();
    showToast(`${formatCount(stopIds.length, 'tee sheet')} published`, 'success');
  }

  function setIncluded(stopId: string, isIncluded: boolean) {
    setStopIds(isIncluded ? [...stopIds, stopId] : stopIds.filter((id) => id !== stopId));
  }

  return (
    <ConfirmSheet
      visible
      title="Publish tee times?"
      message="Each golfer is sent their tee time, and is told if you change it later."
      confirmLabel={stopIds.length > 1 ? `Publish ${stopIds.length} stops` : 'Publish this stop'}
      confirmDisabled={stopIds.length === 0}
      loading={isLoading}
      error={error && toRequestError(error).message}
      onConfirm={publishSheets}
      onClose={onClose}
    >
      {unplacedUserIds.size > 0 && (
        <Banner
          tone="accent"
          icon="alert-circle-outline"
          message={`${formatCount(unplacedUserIds.size, 'golfer')} without a flight will get no tee time.`}
        />
      )}
      {sheets.filter(hasUnpublishedFlights).map((sheet) => (
        <Checkbox
          key={sheet.stopId}
          label={sheet.courseName}
          description={joinDetails(
            formatDate(sheet.date),
            `${formatCount(sheet.flights.length, 'flight')} from ${formatTimeOfDay(sheet.firstTeeTime)}`,
          )}
          value={stopIds.includes(sheet.stopId)}
          onChange={(isIncluded) => setIncluded(sheet.stopId, isIncluded)}
        />
      ))}
    </ConfirmSheet>
  );
}
