// The file name sorts first, because this test needs a database without tours.
import { expectAccessible } from './support/accessibility';
import { expect, openApp, test } from './support/app';
import { readSignInCode } from './support/signInCodes';

test('check 1: a new user signs in, sets up a profile and sees an empty Home', async ({ page }) => {
  await openApp(page, null);
  await page.getByLabel('Mobile number').fill('0300 1234567');
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Send code' }).click();

  await expect(page.getByRole('heading', { name: 'Enter your code' })).toBeVisible();
  await expectAccessible(page);
  await page.getByLabel('6-digit code').fill(readSignInCode('+923001234567'));

  await expect(page.getByRole('heading', { name: 'Set up your profile' })).toBeVisible();
  await page.getByLabel('Full name').fill('Ayesha Khan');
  await page.getByRole('radio', { name: 'Female' }).click();
  await page.getByRole('radio', { name: 'Yes' }).click();
  await page.getByLabel('Club name').fill('Lahore Gymkhana');
  await page.getByLabel('Handicap').fill('12,4');
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Continue' }).click();

  await expect(page.getByText('No upcoming tours')).toBeVisible();
});
