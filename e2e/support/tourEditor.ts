/** Drives the tour editor's screens. */
import type { Page } from '@playwright/test';

export async function pressButton(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole('button', { name, exact: true }).last().click();
}

export async function pickDate(page: Page, fieldLabel: string, isoDate: string): Promise<void> {
  await pressButton(page, new RegExp(`^${fieldLabel}:`));
  await page.getByRole('textbox', { name: 'Date', exact: true }).fill(isoDate);
  await pressButton(page, 'Done');
}

/** Adds a stop at a suggested course, and leaves its sheet open. */
export async function startStop(page: Page, courseName: string): Promise<void> {
  await pressButton(page, 'Add a stop');
  await pressButton(page, new RegExp(`^${courseName}`));
}
