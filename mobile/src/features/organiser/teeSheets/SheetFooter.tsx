import { router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';

import { Button, FooterNote } from '@/components';
import type { TeeSheet, TourTeeSheets } from '@/lib/api/generated';
import { useIsOnline } from '@/lib/store/useIsOnline';

import { PublishSheet } from './PublishSheet';
import { hasUnpublishedFlights } from './sheetItems';

interface SheetFooterProps {
  tourId: string;
  overview: TourTeeSheets;
  sheet: TeeSheet;
  onShare: () => void;
}

/** Offers the next steps: draw, then publish, then share. */
export function SheetFooter({ tourId, overview, sheet, onShare }: SheetFooterProps) {
  const isOnline = useIsOnline();
  const [isPublishing, setIsPublishing] = useState(false);
  const hasLoneGolfer = sheet.flights.some((flight) => flight.players.length === 1);
  const canDraw = overview.unplacedGolferCount > 0 || hasLoneGolfer;
  const canPublish = hasUnpublishedFlights(sheet);

  if (!canDraw && !canPublish && !isPublishing) {
    return <Button icon="logo-whatsapp" label="Share on WhatsApp" onPress={onShare} />;
  }
  return (
    <>
      <View className="flex-row flex-wrap gap-2">
        {canPublish && (
          <Button
            label="Publish"
            variant={overview.unplacedGolferCount > 0 ? 'outline' : 'primary'}
            className="grow"
            disabled={!isOnline}
            onPress={() => setIsPublishing(true)}
          />
        )}
        {canDraw && (
          <Button
            icon="shuffle"
            label="Draw flights"
            variant={overview.unplacedGolferCount > 0 ? 'primary' : 'outline'}
            className="grow"
            disabled={!isOnline}
            onPress={() => router.push(`/organiser/tours/${tourId}/tee-sheets/draw`)}
          />
        )}
      </View>
      {!isOnline && <FooterNote text="Reconnect to change the tee sheet." />}
      {isPublishing && (
        <PublishSheet
          tourId={tourId}
          sheets={overview.sheets}
          initialStopId={sheet.stopId}
          onClose={() => setIsPublishing(false)}
        />
      )}
    </>
  );
}
