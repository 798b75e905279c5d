import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import {
  Banner,
  EmptyState,
  getWhatsAppShareUrl,
  IconButton,
  navigateBack,
  ScreenHeading,
  useOpenUrl,
} from '@/components';
import { useGetOrganiserTeeSheetsQuery, type TourStatus } from '@/lib/api/generated';
import { QueryListScreen } from '@/lib/query/QueryListScreen';
import { useIsOnline } from '@/lib/store/useIsOnline';

import { SelectionFooter } from './SelectionFooter';
import { SheetFooter } from './SheetFooter';
import { SheetHeader } from './SheetHeader';
import { findSheet, getSheetItemKey, listSheetItems } from './sheetItems';
import { SheetListItem } from './SheetListItem';
import { buildShareText } from './sheetText';
import { SheetChips, SheetSkeleton } from './StopHeading';
import { useSheetEditor } from './useSheetEditor';

const READ_ONLY_MESSAGES: Partial<Record<TourStatus, string>> = {
  completed: 'This tour is over, so its tee sheets can no longer be changed.',
  cancelled: 'This tour was cancelled, so its tee sheets can no longer be changed.',
};

export function TeeSheetsScreen() {
  const { tourId } = useLocalSearchParams<{ tourId: string }>();
  const query = useGetOrganiserTeeSheetsQuery({ tourId });
  const [stopId, setStopId] = useState<string>();
  const overview = query.currentData;
  const sheet = findSheet(overview?.sheets, stopId);
  const editor = useSheetEditor(tourId, sheet?.stopId ?? '');
  const openUrl = useOpenUrl();
  const readOnlyMessage = overview && READ_ONLY_MESSAGES[overview.tourStatus];
  const isEditable = useIsOnline() && !readOnlyMessage;
  const items = listSheetItems(sheet);

  function changeStop(nextStopId: string) {
    editor.clearSelection();
    setStopId(nextStopId);
  }

  function shareSheet() {
    if (overview && sheet) openUrl(getWhatsAppShareUrl(buildShareText(overview.tourTitle, sheet)));
  }

  function renderFooter() {
    if (!overview || !sheet || items.length === 0 || readOnlyMessage) return null;
    if (editor.selection && isEditable) {
      return <SelectionFooter selection={editor.selection} editor={editor} />;
    }
    return <SheetFooter tourId={tourId} overview={overview} sheet={sheet} onShare={shareSheet} />;
  }

  return (
    <QueryListScreen
      query={query}
      title={overview?.tourTitle}
      headerRight={
        !!sheet?.flights.length && (
          <IconButton icon="logo-whatsapp" label="Share this tee sheet" onPress={shareSheet} />
        )
      }
      skeleton={<SheetSkeleton />}
      listHeader={
        <>
          <ScreenHeading title="Tee sheets" />
          {overview && sheet && (
            <>
              {!!readOnlyMessage && <Banner icon="lock-closed-outline" message={readOnlyMessage} />}
              <SheetChips sheets={overview.sheets} sheet={sheet} onStopChange={changeStop} />
              <SheetHeader tourId={tourId} sheet={sheet} isEditable={isEditable} />
            </>
          )}
        </>
      }
      getItems={() => items}
      getItemKey={getSheetItemKey}
      renderItem={(item) => <SheetListItem item={item} editor={isEditable ? editor : undefined} />}
      emptyState={
        <EmptyState
          icon="flag-outline"
          title="No golfers yet"
          message="Once golfers have registered, you can draw their flights here."
          action={{ label: 'Back to the tour', onPress: navigateBack }}
        />
      }
      footer={renderFooter()}
    />
  );
}
