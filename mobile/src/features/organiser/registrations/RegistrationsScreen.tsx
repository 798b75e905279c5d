import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import {
  EmptyState,
  FilterChips,
  navigateBack,
  ScreenHeading,
  SearchField,
  Skeleton,
  SkeletonRows,
} from '@/components';
import type { RegistrationCounts } from '@/lib/api/generated';
import { getPagingProps } from '@/lib/query/getPagingProps';
import { listDistinctResults } from '@/lib/query/listDistinctResults';
import { QueryListScreen } from '@/lib/query/QueryListScreen';
import { useDebouncedValue } from '@/lib/useDebouncedValue';

import { ExportButton } from '../exports/ExportButton';
import { useListOrganiserRegistrationPagesInfiniteQuery } from '../tours/pagedQueries';
import { FILTER_NAMES, FILTERS, type RegistrationFilter } from './filters';
import { RegistrationListRow } from './RegistrationListRow';

const SEARCH_DELAY_MS = 250;

const SKELETON = (
  <Skeleton>
    <SkeletonRows rowCount={6} />
  </Skeleton>
);

export function RegistrationsScreen() {
  const params = useLocalSearchParams<{ tourId: string; filter?: string }>();
  const { tourId } = params;
  const linkedFilter = FILTER_NAMES.find((name) => name === params.filter);
  const [filter, setFilter] = useState(linkedFilter);
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim(), SEARCH_DELAY_MS) || undefined;
  const query = useListOrganiserRegistrationPagesInfiniteQuery({ tourId, filter, search });
  const firstPage = query.data?.pages[0];

  function showEveryone(): void {
    setFilter(undefined);
    setSearchText('');
  }

  return (
    <QueryListScreen
      joined
      keepPreviousData
      query={query}
      title={firstPage?.tour.title}
      headerRight={firstPage && <ExportButton tour={firstPage.tour} />}
      skeleton={SKELETON}
      listHeader={
        <>
          <ScreenHeading title="Registrations" />
          <SearchField
            label="Search by name or number"
            value={searchText}
            onChangeText={setSearchText}
          />
          <FilterChips
            label="Show"
            options={buildFilterOptions(firstPage?.counts, linkedFilter)}
            value={filter ?? null}
            onChange={(value) => setFilter(value ?? undefined)}
          />
        </>
      }
      emptyState={<NoRegistrations filter={filter} search={search} onShowEveryone={showEveryone} />}
      getItems={({ pages }) => listDistinctResults(pages)}
      getItemKey={(row) => row.id}
      renderItem={(row) => <RegistrationListRow tourId={tourId} row={row} />}
      {...getPagingProps(query)}
    />
  );
}

/** `linkedFilter` comes first, so that the chip of a filter opened by a link is on screen. */
function buildFilterOptions(
  counts: RegistrationCounts | undefined,
  linkedFilter: RegistrationFilter | undefined,
) {
  const countByFilter: Partial<Record<RegistrationFilter, number>> = counts ?? {};
  const names = linkedFilter ? [...new Set([linkedFilter, ...FILTER_NAMES])] : FILTER_NAMES;
  return [
    {
      value: null,
      label: 'All',
      count: counts && counts.submitted + counts.draft + counts.waitlisted,
    },
    ...names.map((name) => ({
      value: name,
      label: FILTERS[name].label,
      count: countByFilter[name],
    })),
  ];
}

interface NoRegistrationsProps {
  filter: RegistrationFilter | undefined;
  search: string | undefined;
  onShowEveryone: () => void;
}

function NoRegistrations({ filter, search, onShowEveryone }: NoRegistrationsProps) {
  const action = { label: 'Show everyone', variant: 'outline', onPress: onShowEveryone } as const;

  if (search) {
    return (
      <EmptyState
        icon="search"
        title="No match"
        message={`Nobody in this list matches “${search}”.`}
        action={action}
      />
    );
  }
  if (filter) {
    return (
      <EmptyState
        icon="checkmark-done"
        title={FILTERS[filter].emptyTitle}
        message="This list updates as golfers register."
        action={action}
      />
    );
  }
  return (
    <EmptyState
      icon="people-outline"
      title="No registrations yet"
      message="Golfers appear here as soon as they start registering."
      action={{ label: 'Back to the tour', variant: 'outline', onPress: navigateBack }}
    />
  );
}
