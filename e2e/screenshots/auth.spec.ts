import type { Page } from '@playwright/test';

import { expect, openApp, test } from '../support/app';
import { captureScreen, failRequests, restoreRequests } from '../support/screenshots';
import { readSignInCode } from '../support/signInCodes';

async function sendCodeTo(page: Page, phone: string) {
  await page.getByLabel('Mobile number').fill(phone);
  await page.getByRole('button', { name: 'Send code' }).click();
}

test('sign-in', async ({ page }) => {
  await openApp(page, null);
  await page.getByLabel('Mobile number').fill('0300 1234567');
  await captureScreen(page, 'sign-in');

  await sendCodeTo(page, '042 35761234');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'sign-in-invalid-number', { scrollToEnd: true });

  await page.context().setOffline(true);
  await sendCodeTo(page, '0300 1234567');
  await expect(page.getByText('We cannot reach Karwan')).toBeVisible();
  await captureScreen(page, 'sign-in-offline', { scrollToEnd: true });
});

test('code entry', async ({ page }) => {
  await openApp(page, null);
  await sendCodeTo(page, '0321 5550188');
  const codeInput = page.getByLabel('6-digit code');
  await codeInput.fill('482');
  await captureScreen(page, 'code');

  const wrongCode = readSignInCode('+923215550188') === '482913' ? '482914' : '482913';
  await failRequests(page);
  await codeInput.fill(wrongCode);
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreen(page, 'code-error');

  await restoreRequests(page);
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(page.getByText('4 attempts left')).toBeVisible();
  await captureScreen(page, 'code-wrong');

  for (const message of ['3 attempts left', '2 attempts left', '1 attempt left', 'try again in']) {
    await codeInput.fill(wrongCode);
    await expect(page.getByText(message)).toBeVisible();
  }
  await captureScreen(page, 'code-locked-out');
});
