import { useState } from 'react';

import { Banner, ListCard, ListRow, Text } from '@/components';
import type { TeeSheet } from '@/lib/api/generated';
import { formatTimeOfDay } from '@/lib/formatting';

import { hasUnpublishedFlights } from './sheetItems';
import { StopHeading } from './StopHeading';
import { TeeTimesSheet } from './TeeTimesSheet';

const PUBLISHED_BADGE = { label: 'Published', tone: 'success' } as const;
const UNPUBLISHED_BADGE = { label: 'Not published' };

interface SheetHeaderProps {
  tourId: string;
  sheet: TeeSheet;
  isEditable: boolean;
}

export function SheetHeader({ tourId, sheet, isEditable }: SheetHeaderProps) {
  const [isEditingTimes, setIsEditingTimes] = useState(false);

  return (
    <>
      <StopHeading sheet={sheet} badge={sheet.isPublished ? PUBLISHED_BADGE : UNPUBLISHED_BADGE} />
      <ListCard>
        <ListRow
          icon="time-outline"
          title={`First tee ${formatTimeOfDay(sheet.firstTeeTime)}`}
          subtitle={`A flight every ${sheet.intervalMinutes} minutes`}
          onPress={isEditable ? () => setIsEditingTimes(true) : undefined}
        />
      </ListCard>
      {sheet.isPublished && hasUnpublishedFlights(sheet) && (
        <Banner message="Some flights have no published time yet. Publish again to tell their golfers." />
      )}
      {isEditable && sheet.flights.length > 0 && (
        <Text variant="secondary">Tap a golfer or a tee time to move or swap it.</Text>
      )}
      {isEditingTimes && (
        <TeeTimesSheet tourId={tourId} sheet={sheet} onClose={() => setIsEditingTimes(false)} />
      )}
    </>
  );
}
