import { buildNotification } from '@dev/api/fixtures/notifications';

import { groupByDay } from './groupByDay';

test('labels the first notification of each day in Pakistan time', () => {
  jest.useFakeTimers({ now: new Date('2027-03-12T09:00:00+05:00') });
  const notifications = [
    '2027-03-12T03:00:00Z',
    '2027-03-11T19:05:00Z',
    '2027-03-11T18:55:00Z',
    '2027-03-09T10:00:00Z',
  ].map((createdAt) => buildNotification({ createdAt }));

  const dayLabels = groupByDay(notifications).map(({ dayLabel }) => dayLabel);

  expect(dayLabels).toEqual(['Today', null, 'Yesterday', 'Tue 9 Mar']);
});
