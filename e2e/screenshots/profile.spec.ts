import { callApi, createGolfer, createOrganiser } from '../support/api';
import { expect, openApp, test } from '../support/app';
import { captureScreen, failRequests } from '../support/screenshots';

test('profile setup', async ({ page }) => {
  await openApp(page, await createGolfer({ name: '' }));
  await expect(page.getByLabel('Full name')).toBeVisible();
  await captureScreen(page, 'profile-setup');

  await page.getByRole('radio', { name: 'Yes' }).click();
  await page.getByLabel('Handicap').fill('72');
  await page.getByRole('button', { name: 'Continue' }).click();
  await expect(page.getByText('Enter your full name')).toBeVisible();
  await captureScreen(page, 'profile-setup-errors');
});

test('profile', async ({ page }) => {
  const golfer = await createGolfer({
    name: 'Ayesha Khan',
    gender: 'female',
    handicap: 12.4,
    clubName: 'Lahore Gymkhana',
  });
  await openApp(page, golfer, '/profile');
  await expect(page.getByText('Lahore Gymkhana')).toBeVisible();
  await captureScreen(page, 'profile');
  await captureScreen(page, 'profile-end', { scrollToEnd: true });

  await page.getByRole('button', { name: 'Sign out' }).click();
  await captureScreen(page, 'sign-out');
  await page.getByRole('button', { name: 'Stay signed in' }).click();

  await page.getByRole('button', { name: 'Delete account' }).click();
  await captureScreen(page, 'delete-account');
  await page.getByRole('button', { name: 'Keep my account' }).click();

  await page.getByRole('button', { name: 'Edit profile' }).click();
  await page.getByRole('textbox', { name: 'Email' }).fill('ayesha.khan@example.com');
  await captureScreen(page, 'edit-profile', { scrollToEnd: true });

  await page.getByRole('button', { name: 'Back' }).click();
  await captureScreen(page, 'edit-profile-discard');
});

test('profile with long and Urdu names, offline', async ({ page }) => {
  const organiser = await createOrganiser({
    name: 'صاحبزادہ محمد عبدالرحمٰن خان یوسفزئی',
    clubName: 'Defence Authority Country and Golf Club, Karachi',
    handicap: -2,
  });
  await callApi(organiser, 'updateMe', {
    body: {
      email: 'sahibzada.abdur.rehman.yousafzai@example.com',
      emergencyContactName: 'Begum Shahnaz Yousafzai',
      emergencyContactPhone: '0321 5550188',
    },
  });
  await openApp(page, organiser, '/profile');
  await expect(page.getByText('Begum Shahnaz')).toBeVisible();
  await page.context().setOffline(true);
  await captureScreen(page, 'profile-offline');
});

test('sign-out with unsynced edits', async ({ page }) => {
  const golfer = await createGolfer({ name: 'Ayesha Khan' });
  const edit = {
    id: 'edit',
    userId: golfer.user.id,
    tourId: 'tour',
    tourTitle: 'Margalla Spring Tour',
    description: 'Room',
    changes: { roomType: 'shared' },
  };
  const storedQueue = JSON.stringify({ edits: JSON.stringify([edit]), _persist: '{"version":1}' });
  await failRequests(page);
  await openApp(page, golfer, '/metadata.json');
  await page.evaluate((value) => localStorage.setItem('persist:queue', value), storedQueue);
  await page.goto('/profile');

  await page.getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByText('Some changes have not been sent')).toBeVisible();
  await captureScreen(page, 'sign-out-unsynced');
});

test('unknown link', async ({ page }) => {
  await openApp(page, await createGolfer(), '/no-such-screen');
  await expect(page.getByText('Out of bounds')).toBeVisible();
  await captureScreen(page, 'not-found');
});
