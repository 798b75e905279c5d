import { router } from 'expo-router';

import type { Summary } from '@/lib/api/generated';

/** Whether Match & Connect takes new requests from this golfer. */
export function canArrange({ tour, registration }: Summary): boolean {
  return tour.status === 'open' && registration.status === 'submitted';
}

interface ConnectParams {
  tourId: string;
  tab: 'carpool' | 'flights' | 'rooms';
  stopId?: string;
}

/** Returns to the tabs under the current screen, instead of pushing a second copy of them. */
export function openConnect(params: ConnectParams): void {
  router.dismissTo({ pathname: '/connect', params: { ...params } });
}
