import { router } from 'expo-router';
import { View } from 'react-native';

import {
  Badge,
  Button,
  EmptyState,
  SectionLabel,
  Skeleton,
  SkeletonRows,
  useToast,
} from '@/components';
import { toRequestError } from '@/lib/api/errors';
import { useMarkAllNotificationsReadMutation } from '@/lib/api/generated';
import { QueryListScreen } from '@/lib/query/QueryListScreen';
import { useIsOnline } from '@/lib/store/useIsOnline';

import { groupByDay, type NotificationItem } from './groupByDay';
import { NotificationCard } from './NotificationCard';
import { useListNotificationPagesInfiniteQuery } from './notificationPages';
import { PushBanner } from './PushBanner';

const SKELETON = (
  <Skeleton>
    {[1, 2, 3, 4].map((key) => (
      <SkeletonRows key={key} rowCount={1} />
    ))}
  </Skeleton>
);

const EMPTY_STATE = (
  <EmptyState
    icon="notifications-outline"
    title="No notifications yet"
    message="Invitations, requests and changes to your group or flight will appear here."
    action={{ label: 'Browse tours', onPress: () => router.dismissTo('/') }}
  />
);

function UnreadSummary({ unreadCount }: { unreadCount: number }) {
  const showToast = useToast();
  const isOnline = useIsOnline();
  const [markAllRead] = useMarkAllNotificationsReadMutation();

  async function handleMarkAllRead() {
    const { error } = await markAllRead();
    if (error) showToast(toRequestError(error).message, 'danger');
  }

  return (
    <View className="-mb-3 flex-row flex-wrap items-center justify-between gap-x-3">
      <View>
        <Badge tone="accent" label={`${unreadCount} unread`} />
      </View>
      <Button
        compact
        variant="text"
        icon="checkmark-done"
        label="Mark all read"
        disabled={!isOnline}
        onPress={handleMarkAllRead}
      />
    </View>
  );
}

function renderItem({ notification, dayLabel }: NotificationItem) {
  return (
    <>
      {dayLabel && <SectionLabel title={dayLabel} />}
      <NotificationCard notification={notification} />
    </>
  );
}

export function NotificationsScreen() {
  const query = useListNotificationPagesInfiniteQuery();
  const { hasNextPage, isFetching, isError, isFetchingNextPage, fetchNextPage } = query;
  const unreadCount = query.data?.pages[0]?.unreadCount ?? 0;

  return (
    <QueryListScreen
      query={query}
      title="Notifications"
      skeleton={SKELETON}
      emptyState={EMPTY_STATE}
      getItems={({ pages }) => groupByDay(pages.flatMap((page) => page.results))}
      getItemKey={({ notification }) => notification.id}
      renderItem={renderItem}
      listHeader={
        <>
          <PushBanner />
          {unreadCount > 0 && <UnreadSummary unreadCount={unreadCount} />}
        </>
      }
      listFooter={
        hasNextPage && (
          <Button
            variant="outline"
            label="Show older"
            loading={isFetchingNextPage}
            onPress={() => void fetchNextPage()}
          />
        )
      }
      onEndReached={() => {
        if (hasNextPage && !isFetching && !isError) void fetchNextPage();
      }}
    />
  );
}
