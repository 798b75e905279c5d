import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { EmptyState, IconButton, navigateBack, ScreenHeading } from '@/components';
import { useGetOrganiserDrawPreviewQuery } from '@/lib/api/generated';
import { QueryListScreen } from '@/lib/query/QueryListScreen';
import { useIsOnline } from '@/lib/store/useIsOnline';

import { DrawFooter } from './DrawFooter';
import { DrawSummary } from './DrawSummary';
import { findSheet, getSheetItemKey, listSheetItems } from './sheetItems';
import { SheetListItem } from './SheetListItem';
import { SheetChips, SheetSkeleton, StopHeading } from './StopHeading';

const SEED_COUNT = 2 ** 31;

function createSeed(): number {
  return Math.floor(Math.random() * SEED_COUNT);
}

export function DrawPreviewScreen() {
  const { tourId } = useLocalSearchParams<{ tourId: string }>();
  const [seed, setSeed] = useState(createSeed);
  const [stopId, setStopId] = useState<string>();
  const isOnline = useIsOnline();
  const query = useGetOrganiserDrawPreviewQuery({ tourId, seed });
  const preview = query.currentData?.changes.length ? query.currentData : undefined;
  const sheet = preview && findSheet(preview.result.sheets, stopId ?? preview.changes[0]?.stopId);
  const changes = preview?.changes.filter((change) => change.stopId === sheet?.stopId);

  return (
    <QueryListScreen
      query={query}
      title={query.data?.result.tourTitle}
      headerRight={
        preview && (
          <IconButton
            icon="shuffle"
            label="Draw again"
            disabled={!isOnline}
            onPress={() => setSeed(createSeed())}
          />
        )
      }
      skeleton={<SheetSkeleton />}
      listHeader={
        <>
          <ScreenHeading title="Draw preview" />
          {sheet && (
            <>
              <DrawSummary preview={preview} />
              <SheetChips sheets={preview.result.sheets} sheet={sheet} onStopChange={setStopId} />
              <StopHeading sheet={sheet} />
            </>
          )}
        </>
      }
      getItems={() => listSheetItems(sheet)}
      getItemKey={getSheetItemKey}
      renderItem={(item) => <SheetListItem item={item} changes={changes} />}
      emptyState={
        <EmptyState
          icon="checkmark-done"
          iconTone="success"
          title="Nothing to draw"
          message="Every golfer has a flight, and the draw would move nobody. You can still move golfers yourself."
          action={{ label: 'Back to the tee sheets', onPress: navigateBack }}
        />
      }
      footer={preview && <DrawFooter tourId={tourId} preview={preview} />}
    />
  );
}
