import { buildNotification } from '@dev/api/fixtures/notifications';

import { getNotificationHref } from './getNotificationHref';

test.each([
  ['tour', '/tours/t1'],
  ['wizard', '/tours/t1/register'],
  ['summary', '/tours/t1/summary'],
  ['invoice', '/tours/t1/invoice'],
  ['group', '/tours/t1/group'],
  ['invite', '/join/r1'],
  ['carpool', '/connect?tourId=t1&tab=carpool'],
  ['flights', '/connect?tourId=t1&tab=flights'],
  ['rooms', '/connect?tourId=t1&tab=rooms'],
  ['organiserRegistration', '/organiser/tours/t1/registrations/r1'],
] as const)('screen %s opens %s', (screen, expectedHref) => {
  const notification = buildNotification({ type: 'request', screen, tourId: 't1', refId: 'r1' });

  expect(getNotificationHref(notification)).toBe(expectedHref);
});

test.each(['accepted', 'flightChange'] as const)('type %s opens the stop of the flight', (type) => {
  const notification = buildNotification({ type, screen: 'flights', tourId: 't1', refId: 's1' });

  expect(getNotificationHref(notification)).toBe('/connect?tourId=t1&tab=flights&stopId=s1');
});
