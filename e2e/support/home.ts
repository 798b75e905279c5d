import { expect, type Page } from '@playwright/test';

const SCROLL_DISTANCE = 3_000;

/** Opens a tour from Home, whose virtualised list also holds the tours of earlier tests. */
export async function openTourFromHome(page: Page, tourTitle: string): Promise<void> {
  const card = page.getByRole('button', { name: tourTitle }).first();
  await page.getByRole('heading', { name: 'Upcoming tours' }).hover();
  await expect(async () => {
    if (!(await card.isVisible())) await page.mouse.wheel(0, SCROLL_DISTANCE);
    await expect(card).toBeVisible({ timeout: 1_000 });
  }).toPass();
  await card.click();
}
