import { router } from 'expo-router';

import { IconButton, ScreenHeading } from '@/components';
import { countDaysUntil, getFirstName } from '@/lib/formatting';
import { useCurrentUser } from '@/lib/session/useCurrentUser';

export function HomeHeading({ unreadCount }: { unreadCount: number }) {
  const user = useCurrentUser();
  const hasJoinedToday = countDaysUntil(user.createdAt) >= 0;

  return (
    <ScreenHeading
      overline={hasJoinedToday ? 'Welcome,' : 'Welcome back,'}
      title={getFirstName(user.name)}
      trailing={
        <IconButton
          icon="notifications-outline"
          label={unreadCount > 0 ? `Notifications, ${unreadCount} unread` : 'Notifications'}
          badgeCount={unreadCount}
          onPress={() => router.push('/notifications')}
        />
      }
    />
  );
}
