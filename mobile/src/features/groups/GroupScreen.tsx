import { router, useLocalSearchParams } from 'expo-router';

import {
  Badge,
  Button,
  ScreenHeading,
  SegmentedTabs,
  Skeleton,
  SkeletonCard,
  SkeletonHeading,
  SkeletonRows,
} from '@/components';
import { GroupTravelPanel } from '@/features/matches/group/GroupTravelPanel';
import { PlayTogetherCard } from '@/features/matches/group/PlayTogetherCard';
import { isRefusal } from '@/lib/api/errors';
import { useGetGroupQuery, type Group } from '@/lib/api/generated';
import { QueryScreen } from '@/lib/query/QueryScreen';
import { useCurrentUser } from '@/lib/session/useCurrentUser';

import { GroupMenu } from './GroupMenu';
import { MembersPanel } from './members/MembersPanel';
import { getNextRegistrationStep } from './membership';
import { NoGroupState } from './NoGroupState';

const SKELETON = (
  <Skeleton>
    <SkeletonHeading />
    <SkeletonRows rowCount={3} />
    <SkeletonCard />
  </Skeleton>
);

const TABS = [
  { value: 'members', label: 'Members' },
  { value: 'cars', label: 'Cars' },
  { value: 'rooms', label: 'Rooms' },
] as const;

function GroupContent({ group }: { group: Group }) {
  const params = useLocalSearchParams<{ tab?: string }>();
  const tab = TABS.find(({ value }) => value === params.tab)?.value ?? 'members';

  return (
    <>
      <ScreenHeading
        title="Your group"
        trailing={<Badge tone="accent" label={`${group.members.length} of ${group.capacity}`} />}
      />
      <SegmentedTabs
        options={TABS}
        value={tab}
        onChange={(value) => router.setParams({ tab: value })}
      />
      {tab === 'members' && <MembersPanel group={group} />}
      {tab === 'members' && <PlayTogetherCard tourId={group.tour.id} />}
      {tab !== 'members' && <GroupTravelPanel tourId={group.tour.id} tab={tab} />}
    </>
  );
}

export function GroupScreen() {
  const { tourId } = useLocalSearchParams<{ tourId: string }>();
  const user = useCurrentUser();
  const groupQuery = useGetGroupQuery({ tourId });
  const currentGroup = isRefusal(groupQuery.error) ? undefined : groupQuery.currentData;

  function renderFooter(group: Group) {
    const step = group.tour.status === 'open' && getNextRegistrationStep(group, user.id);
    return step && <Button label={step.label} onPress={() => router.dismissTo(step.href)} />;
  }

  return (
    <QueryScreen
      query={groupQuery}
      title={currentGroup?.tour.title ?? 'Group'}
      headerRight={currentGroup && <GroupMenu group={currentGroup} />}
      skeleton={SKELETON}
      renderError={({ code }) =>
        code === 'group_not_found' ? <NoGroupState tourId={tourId} /> : undefined
      }
      renderFooter={renderFooter}
    >
      {(group) => <GroupContent group={group} />}
    </QueryScreen>
  );
}
