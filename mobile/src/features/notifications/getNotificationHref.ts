import type { Href } from 'expo-router';

import type { Notification, NotificationScreen } from '@/lib/api/generated';

export function isConnectTab(screen: NotificationScreen) {
  return screen === 'carpool' || screen === 'flights' || screen === 'rooms';
}

/** Returns the screen of the notification's subject. That screen says so when the subject is gone. */
export function getNotificationHref({ type, screen, tourId, refId }: Notification): Href {
  if (screen === 'flights' && (type === 'accepted' || type === 'flightChange')) {
    return `/connect?tourId=${tourId}&tab=flights&stopId=${refId}`;
  }
  if (isConnectTab(screen)) return `/connect?tourId=${tourId}&tab=${screen}`;

  switch (screen) {
    case 'tour':
      return `/tours/${tourId}`;
    case 'summary':
    case 'invoice':
    case 'group':
      return `/tours/${tourId}/${screen}`;
    case 'wizard':
      return `/tours/${tourId}/register`;
    case 'invite':
      return `/join/${refId}`;
    case 'organiserRegistration':
      return `/organiser/tours/${tourId}/registrations/${refId}`;
  }
}
