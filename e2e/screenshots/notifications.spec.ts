import { callApi, createGolfer, createTour } from '../support/api';
import { openApp, test } from '../support/app';
import { addGroupMember, createLedGroup } from '../support/groups';
import { createCarpool, createFlight, createParticipant } from '../support/matches';
import { captureQueryStates, captureWhenVisible } from '../support/screenshots';

/** Returns a golfer with two unread notifications and several read ones. */
async function createNotifiedGolfer() {
  const tour = await createTour();
  const { leader, group } = await createLedGroup(tour);
  const omar = await createParticipant(tour, { name: 'Omar Raza' });
  await addGroupMember(group, { name: 'صاحبزادہ محمد علی خان یوسفزئی' });
  await createFlight(tour, omar, [leader]);
  await callApi(leader, 'markAllNotificationsRead', undefined);

  const carId = await createCarpool(tour, leader, []);
  await callApi(omar, 'createCarSeat', { carId, body: {} });
  const otherTour = await createTour({ title: 'Lahore Classic' });
  const { leader: friend } = await createLedGroup(otherTour, 'Sana Malik');
  const body = { phone: leader.user.phone };
  await callApi(friend, 'inviteGroupMember', { tourId: otherTour.id, body });
  return leader;
}

test('notifications', async ({ page }) => {
  await openApp(page, await createGolfer(), '/notifications');
  await captureWhenVisible(page, 'No notifications yet', 'notifications-empty');

  const golfer = await createNotifiedGolfer();
  await openApp(page, golfer, '/notifications');
  await captureWhenVisible(page, '2 unread', 'notifications');

  await captureQueryStates(page, golfer, '/notifications', 'notifications');

  await openApp(page, golfer, '/notifications?push=denied');
  await captureWhenVisible(page, 'Push alerts are off', 'notifications-push-banner');
});
