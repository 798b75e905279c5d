import type { Href } from 'expo-router';

import type { Notification } from '@/lib/api/generated';

/** Returns the screen of the notification's subject. That screen says so when the subject is gone. */
export function getNotificationHref({ screen, tourId, refId }: Notification): Href {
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
    case 'carpool':
    case 'flights':
    case 'rooms':
      return `/connect?tourId=${tourId}&tab=${screen}`;
    case 'organiserRegistration':
      return `/organiser/tours/${tourId}/registrations/${refId}`;
  }
}
