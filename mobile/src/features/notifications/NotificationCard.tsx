import { router } from 'expo-router';
import { View } from 'react-native';

import { Card, IconDisc, Text, Touchable, type IconName, type Tone } from '@/components';
import {
  useMarkNotificationReadMutation,
  type Notification,
  type NotificationType,
} from '@/lib/api/generated';
import { formatTime, joinDetails } from '@/lib/formatting';

import { getNotificationHref, isConnectTab } from './getNotificationHref';

const APPEARANCES: Record<NotificationType, { label: string; icon: IconName; tone: Tone }> = {
  invite: { label: 'Invitation', icon: 'mail-open-outline', tone: 'accent' },
  request: { label: 'Request', icon: 'hand-left-outline', tone: 'accent' },
  accepted: { label: 'Accepted', icon: 'checkmark-circle-outline', tone: 'success' },
  declined: { label: 'Declined', icon: 'close-circle-outline', tone: 'danger' },
  cancelled: { label: 'Cancelled', icon: 'remove-circle-outline', tone: 'danger' },
  groupChange: { label: 'Group', icon: 'people-outline', tone: 'info' },
  flightChange: { label: 'Flight', icon: 'golf-outline', tone: 'success' },
  carChange: { label: 'Carpool', icon: 'car-outline', tone: 'info' },
  tourChange: { label: 'Tour', icon: 'map-outline', tone: 'accent' },
  registrationChange: { label: 'Registration', icon: 'document-text-outline', tone: 'info' },
  payment: { label: 'Payment', icon: 'wallet-outline', tone: 'success' },
  announcement: { label: 'Announcement', icon: 'megaphone-outline', tone: 'accent' },
  reminder: { label: 'Reminder', icon: 'alarm-outline', tone: 'accent' },
};

const LEFT_TO_RIGHT_MARK = '\u200e';

/** The first letter sets a paragraph's direction, so a leading Urdu name would reverse the sentence. */
function forceLeftToRight(sentence: string): string {
  return /^[\u0600-\u06ff]/.test(sentence) ? `${LEFT_TO_RIGHT_MARK}${sentence}` : sentence;
}

export function NotificationCard({ notification }: { notification: Notification }) {
  const [markRead] = useMarkNotificationReadMutation();
  const { id, type, text, read, createdAt } = notification;
  const { label, icon, tone } = APPEARANCES[type];
  const details = joinDetails(label, formatTime(createdAt));

  function openSubject() {
    // The screen opens offline too; the notification then stays unread.
    if (!read) void markRead({ notificationId: id });
    const href = getNotificationHref(notification);
    // The tabs are already underneath this screen, and pushing them would mount a second copy.
    if (isConnectTab(notification.screen)) router.dismissTo(href);
    else router.push(href);
  }

  return (
    <Touchable aria-label={joinDetails(!read && 'Unread', text, details)} onPress={openSubject}>
      <Card highlighted={!read}>
        <View className="flex-row gap-3">
          <IconDisc icon={icon} tone={tone} />
          <View className="flex-1 gap-0.5">
            <Text variant={read ? 'body' : 'strong'}>{forceLeftToRight(text)}</Text>
            <Text variant="secondary">{details}</Text>
          </View>
          {!read && <View className="mt-2 h-2.5 w-2.5 rounded-full bg-primary" />}
        </View>
      </Card>
    </Touchable>
  );
}
