import { useState } from 'react';

import {
  EmptyState,
  ListCard,
  ListRow,
  SearchField,
  Sheet,
  Skeleton,
  SkeletonRows,
} from '@/components';
import { describeOption } from '@/features/matches/requests/optionTexts';
import type { MatchOption } from '@/lib/api/generated';
import { getFirstName } from '@/lib/formatting';
import { getPagingProps } from '@/lib/query/getPagingProps';
import { listDistinctResults } from '@/lib/query/listDistinctResults';
import { useQueryView } from '@/lib/query/useQueryView';
import { useDebouncedValue } from '@/lib/useDebouncedValue';

import {
  useListOrganiserAssignmentPagesInfiniteQuery,
  type AssignmentKind,
} from './assignmentPages';
import type { GolferSheetProps } from './types';

const WORDING = {
  car: {
    title: 'A seat',
    searchLabel: 'Search by driver',
    empty: {
      icon: 'car-outline',
      title: 'No free seats',
      message: 'No listed car has room. You can change their choices to organiser transport.',
    },
  },
  room: {
    title: 'A room-mate',
    searchLabel: 'Search by name',
    empty: {
      icon: 'bed-outline',
      title: 'Nobody to pair with',
      message: 'You can pair two women or two men. The other golfer must want a shared room.',
    },
  },
} as const;

const NO_MATCH = { icon: 'search', title: 'No match', message: 'Try part of the name.' } as const;

const SKELETON = (
  <Skeleton>
    <SkeletonRows rowCount={4} />
  </Skeleton>
);

interface OptionPickerSheetProps extends GolferSheetProps {
  kind: AssignmentKind;
  onSelect: (option: MatchOption) => void;
}

/** Lists the cars or room-mates that the golfer can be given, best fit first. */
export function OptionPickerSheet({
  kind,
  registration: { tour, user },
  onSelect,
  onClose,
}: OptionPickerSheetProps) {
  const { title, searchLabel, empty } = WORDING[kind];
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim()) || undefined;
  const query = useListOrganiserAssignmentPagesInfiniteQuery({
    kind,
    tourId: tour.id,
    userId: user.id,
    search,
  });
  const view = useQueryView({ query, skeleton: SKELETON, keepPreviousData: true });

  function renderOptions(options: MatchOption[]) {
    if (options.length === 0) return <EmptyState {...(search ? NO_MATCH : empty)} />;
    return (
      <ListCard>
        {options.map((option) => (
          <ListRow
            key={option.id}
            avatarName={option.golfer.name}
            title={option.golfer.name}
            subtitle={describeOption(option)}
            onPress={() => onSelect(option)}
          />
        ))}
      </ListCard>
    );
  }

  return (
    <Sheet
      visible
      fullHeight
      title={`${title} for ${getFirstName(user.name)}`}
      header={<SearchField label={searchLabel} value={searchText} onChangeText={setSearchText} />}
      onClose={onClose}
    >
      {view.banner}
      {view.data ? renderOptions(listDistinctResults(view.data.pages)) : view.placeholder}
      {getPagingProps(query).listFooter}
    </Sheet>
  );
}
