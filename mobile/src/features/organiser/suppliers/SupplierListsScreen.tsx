import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import {
  EmptyState,
  ScreenHeading,
  SegmentedTabs,
  Skeleton,
  SkeletonCard,
  SkeletonRows,
} from '@/components';
import { useGetOrganiserSupplierListsQuery, type SupplierLists } from '@/lib/api/generated';
import { QueryListScreen } from '@/lib/query/QueryListScreen';

import { StopChips } from '../StopChips';
import { ShareListFooter } from './ShareListFooter';
import { flattenSections, SupplierListItem } from './SupplierListItem';
import { SupplierTotals } from './SupplierTotals';

const TABS = [
  { value: 'courses', label: 'Courses' },
  { value: 'rooming', label: 'Rooms' },
  { value: 'transport', label: 'Transport' },
] as const;

type Tab = (typeof TABS)[number]['value'];

const SKELETON = (
  <Skeleton>
    <SkeletonCard />
    <SkeletonRows />
  </Skeleton>
);

function selectList(lists: SupplierLists, tab: Tab, stopIndex: number) {
  return tab === 'courses' ? (lists.courses[stopIndex] ?? lists.courses[0]) : lists[tab];
}

export function SupplierListsScreen() {
  const params = useLocalSearchParams<{ tourId: string; stopIndex?: string }>();
  const { tourId } = params;
  const query = useGetOrganiserSupplierListsQuery({ tourId });
  const [tab, setTab] = useState<Tab>('courses');
  const [stopIndex, setStopIndex] = useState(Number(params.stopIndex ?? 0));
  const lists = query.currentData;
  const list = lists?.golferCount ? selectList(lists, tab, stopIndex) : undefined;

  return (
    <QueryListScreen
      query={query}
      title={lists?.tour.title}
      skeleton={SKELETON}
      listHeader={
        <>
          <ScreenHeading title="Supplier lists" />
          {lists && list && (
            <>
              <SegmentedTabs options={TABS} value={tab} onChange={setTab} />
              {tab === 'courses' && (
                <StopChips stops={lists.courses} stopIndex={stopIndex} onChange={setStopIndex} />
              )}
              <SupplierTotals list={list} golferCount={lists.golferCount} />
            </>
          )}
        </>
      }
      emptyState={!list && <NoGolfers tourId={tourId} />}
      footer={list && <ShareListFooter text={list.shareText} />}
      getItems={() => flattenSections(list?.sections ?? [])}
      getItemKey={(item) => item.key}
      renderItem={(item) => <SupplierListItem item={item} />}
    />
  );
}

function NoGolfers({ tourId }: { tourId: string }) {
  return (
    <EmptyState
      icon="clipboard-outline"
      title="Nothing to order yet"
      message="The lists for courses, hotels and transport fill in as golfers register."
      action={{
        label: 'See registrations',
        variant: 'outline',
        onPress: () => router.push(`/organiser/tours/${tourId}/registrations`),
      }}
    />
  );
}
