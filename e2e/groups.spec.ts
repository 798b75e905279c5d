import type { Page } from '@playwright/test';

import { createGolfer, createTour } from './support/api';
import { expect, openApp, restartApp, test } from './support/app';
import { addGroupMember, createLedGroup } from './support/groups';
import { readSignInCode } from './support/signInCodes';

function isWhatsAppUrl(url: URL): boolean {
  return url.origin === 'https://wa.me';
}

/** Presses "Share on WhatsApp" and returns the message. The request never leaves the browser. */
async function shareOnWhatsApp(page: Page): Promise<string> {
  // After a 204 response, the browser stays on the current page.
  await page.context().route(isWhatsAppUrl, (route) => route.fulfill({ status: 204 }));
  const request = page.waitForRequest((candidate) => isWhatsAppUrl(new URL(candidate.url())));
  await page.getByRole('button', { name: 'Share on WhatsApp' }).click();
  return new URL((await request).url()).searchParams.get('text') ?? '';
}

test('check 5: a fifth golfer sees that the group is full', async ({ page }) => {
  const { group } = await createLedGroup(await createTour({ title: 'Full Group Tour' }));
  for (const name of ['Sana Malik', 'Omar Raza', 'Bilal Ahmed'])
    await addGroupMember(group, { name });

  await openApp(page, await createGolfer(), `/join/${group.inviteCode}`);

  await expect(page.getByRole('heading', { name: 'This group is full' })).toBeVisible();
});

test('check 6: an invitee joins by the link, and the leader is told live', async ({
  page: leaderPage,
  browser,
}) => {
  const tour = await createTour({ title: 'Pines & Peaks #2' });
  const { leader } = await createLedGroup(tour);
  await openApp(leaderPage, leader, `/tours/${tour.id}/group`);
  const message = await shareOnWhatsApp(leaderPage);
  expect(message).toContain('Pines & Peaks #2');
  const inviteUrl = new URL(/^http\S+$/m.exec(message)?.[0] ?? '');

  await using inviteeContext = await browser.newContext();
  const inviteePage = await inviteeContext.newPage();
  await openApp(inviteePage, await createGolfer({ name: 'Sana Malik' }), inviteUrl.pathname);
  await inviteePage.getByRole('button', { name: 'Join', exact: true }).click();
  await inviteePage.getByRole('checkbox', { name: /I have read/ }).click();
  await inviteePage.getByRole('button', { name: 'Continue' }).click();
  await expect(inviteePage.getByRole('radio', { name: /Ayesha’s group/ })).toBeChecked();

  // The leader's page gets no input in between, so only the socket can have updated it.
  await expect(leaderPage.getByRole('button', { name: /Sana Malik/ })).toContainText('Step 1 of 5');
  await leaderPage.getByRole('button', { name: 'Back' }).click();
  await leaderPage.getByRole('button', { name: 'Notifications, 1 unread' }).click();
  await expect(
    leaderPage.getByText('Sana Malik joined your group for Pines & Peaks #2.'),
  ).toBeVisible();
});

test('an invite survives sign-in, a restart and profile setup', async ({ page }) => {
  const tour = await createTour({ title: 'Deferred Invite Tour' });
  const { group } = await createLedGroup(tour);
  await openApp(page, null, `/join/${group.inviteCode}`);
  await page.getByRole('button', { name: 'Join', exact: true }).click();
  await page.getByLabel('Mobile number').fill('0345 5550164');
  await page.getByRole('button', { name: 'Send code' }).click();
  await expect(page.getByLabel('6-digit code')).toBeVisible();
  await page.getByLabel('6-digit code').fill(readSignInCode('+923455550164'));
  await page.getByLabel('Full name').fill('Hamza');

  await restartApp(page);
  await page.getByLabel('Full name').fill('Hamza Sheikh');
  await page.getByRole('radio', { name: 'Male', exact: true }).click();
  await page.getByRole('radio', { name: 'No', exact: true }).click();
  await page.getByRole('button', { name: 'Continue' }).click();

  await expect(page.getByText('You are invited to')).toBeVisible();
  await expect(page).toHaveURL(`/join/${group.inviteCode}`);
});
