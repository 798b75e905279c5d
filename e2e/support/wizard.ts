import { expect, type Locator, type Page } from '@playwright/test';

export async function expectStep(page: Page, step: number): Promise<void> {
  await expect(page.getByRole('progressbar', { name: `Step ${step} of 5` })).toBeVisible();
}

export async function expectSaved(page: Page): Promise<void> {
  await expect(page.getByText('Saved', { exact: true })).toBeVisible();
}

export async function goToNextStep(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Next', exact: true }).click();
}

/** Returns the card of the stop at `position`, counted from 1. */
export function getStopCard(page: Page, position: number): Locator {
  return page.getByRole('group', { name: `Stop ${position}:` });
}
