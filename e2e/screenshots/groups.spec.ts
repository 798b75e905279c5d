import {
  callApi,
  createGolfer,
  createTour,
  expireDeadline,
  startRegistration,
} from '../support/api';
import { openApp, test } from '../support/app';
import { addGroupMember, createLedGroup } from '../support/groups';
import { captureQueryStates, captureScreen, captureWhenVisible } from '../support/screenshots';
import { pressButton } from '../support/tourEditor';

async function createSampleGroup(invitedPhone = '0321 5550142') {
  const tour = await createTour({ title: 'Margalla Spring Tour' });
  const { leader, group } = await createLedGroup(tour);
  const member = await addGroupMember(group, { name: 'Sana Malik', handicap: 14 });
  await startRegistration(member, tour, { currentStep: 2 });
  await callApi(leader, 'inviteGroupMember', { tourId: tour.id, body: { phone: invitedPhone } });
  return { tour, leader, member, group, groupPath: `/tours/${tour.id}/group` };
}

test('group as its leader', async ({ page }) => {
  const { leader, groupPath } = await createSampleGroup();
  await openApp(page, leader, groupPath);
  await captureWhenVisible(page, 'Sana Malik', 'group');

  await pressButton(page, 'Show QR code');
  await captureScreen(page, 'group-qr-code');
  await pressButton(page, 'Close');

  await pressButton(page, 'Add from contacts by phone');
  await page.getByLabel('Mobile number').fill('042 35761234');
  await pressButton(page, 'Add to group');
  await captureWhenVisible(page, 'Enter a Pakistani mobile number', 'group-add-member');
  await pressButton(page, 'Close');

  await pressButton(page, /Sana Malik/);
  await captureScreen(page, 'group-member-menu');
  await pressButton(page, 'Remove from group');
  await captureScreen(page, 'group-remove-member');
  await pressButton(page, 'Not now');

  await pressButton(page, 'Group options');
  await pressButton(page, /Reset invite code/);
  await captureScreen(page, 'group-reset-code');
  await pressButton(page, 'Not now');

  await pressButton(page, 'Group options');
  await pressButton(page, 'Leave group');
  await captureScreen(page, 'group-leave');
});

test('group states', async ({ page }) => {
  const { tour, leader, member, group, groupPath } = await createSampleGroup();
  await captureQueryStates(page, leader, groupPath, 'group');

  await addGroupMember(group, { name: 'صاحبزادہ محمد علی خان یوسفزئی' });
  await openApp(page, member, groupPath);
  await captureWhenVisible(page, 'Continue your registration', 'group-as-member');

  const soloGolfer = await createGolfer();
  await startRegistration(soloGolfer, tour);
  await openApp(page, soloGolfer, groupPath);
  await captureWhenVisible(page, 'You are not in a group', 'group-none');

  await expireDeadline(tour);
  await openApp(page, leader, groupPath);
  await captureWhenVisible(page, 'Registration closed', 'group-closed');
});

test('invite', async ({ page }) => {
  const invitee = await createGolfer({ name: 'Omar Raza' });
  const { group } = await createSampleGroup(invitee.user.phone);
  const invitePath = `/join/${group.inviteCode}`;
  await openApp(page, null, invitePath);
  await captureWhenVisible(page, 'You are invited to', 'invite-signed-out');

  await openApp(page, invitee);
  await captureWhenVisible(page, 'Waiting for your answer', 'invite-on-home');
  await pressButton(page, 'I have an invite code');
  await page.getByRole('textbox', { name: 'Invite code' }).fill('k7qm 4txd');
  await pressButton(page, 'Find group');
  await captureWhenVisible(page, 'Invite no longer valid', 'invite-code-entry');

  await addGroupMember(group);
  await openApp(page, null, invitePath);
  await captureWhenVisible(page, 'This group is full', 'invite-full');

  await openApp(page, invitee, '/join/K7QM4TXD');
  await captureWhenVisible(page, 'Invite no longer valid', 'invite-invalid');

  await captureQueryStates(page, invitee, invitePath, 'invite');
});

test('invite web page', async ({ page }) => {
  const { group } = await createSampleGroup();
  await page.goto(group.inviteUrl);
  await captureWhenVisible(page, 'Open in Karwan', 'web-page');

  await page.goto(group.inviteUrl.replace(group.inviteCode, 'K7QM4TXD'));
  await captureWhenVisible(page, 'Invite no longer valid', 'web-page-invalid');
});
