import type { MenuAction } from '@/components';
import { openConnect } from '@/features/tours/summary/connectLinks';
import type { GroupTravel } from '@/lib/api/generated';

import { MATCH_TYPE_ICONS } from '../matchTypes';

/** The way from a card of the group to the board on which the user manages their own arrangement. */
export function buildConnectAction({ tour }: GroupTravel, tab: 'carpool' | 'rooms'): MenuAction {
  return {
    label: 'Open in Match & Connect',
    description: 'Change or cancel it there',
    icon: MATCH_TYPE_ICONS[tab],
    onPress: () => openConnect({ tourId: tour.id, tab }),
  };
}
