import type { Page } from '@playwright/test';
import readXlsxFile from 'read-excel-file/node';

import type { OrganiserTour, User } from '../mobile/src/lib/api/generated';
import {
  createGolfer,
  createOrganiser,
  createTour,
  expireDeadline,
  submitRegistration,
} from './support/api';
import { expect, openApp, restartApp, test, waitForStoredResponse } from './support/app';
import { registerSampleGolfers } from './support/sampleGolfers';
import { readSignInCode } from './support/signInCodes';
import { pressButton } from './support/tourEditor';

const CAPACITY = 80;

/** A row of the export's first sheet, by column header. */
type ExportRow = Record<string, unknown>;

function formatRupees(amount: unknown): string {
  return `PKR ${Number(amount).toLocaleString('en-US')}`;
}

async function goBack(page: Page, screenCount = 1): Promise<void> {
  for (let index = 0; index < screenCount; index += 1) await pressButton(page, 'Back');
}

async function openRegistration(page: Page, { name, phone }: User): Promise<void> {
  await pressButton(page, /Registrations/);
  await page.getByRole('textbox', { name: 'Search by name or number' }).fill(phone);
  await expect(page.getByRole('button', { name: /PKR|Waitlist \d|waitlist/ })).toHaveCount(1);
  await pressButton(page, new RegExp(name));
}

async function drawAndPublishFlights(page: Page): Promise<void> {
  await pressButton(page, new RegExp(`${CAPACITY} without a flight`));
  await pressButton(page, 'Draw flights');
  await pressButton(page, 'Apply draw');
  await pressButton(page, /First tee 7:00 am/);
  await pressButton(page, 'First tee time: 7:00 am');
  await page.getByRole('textbox', { name: 'Time' }).fill('08:20');
  await pressButton(page, 'Done');
  await pressButton(page, 'Save tee times');
  await pressButton(page, 'Publish');
  for (const checkbox of await page.getByRole('checkbox').all()) await checkbox.check();
  await pressButton(page, 'Publish 4 stops');
  await expect(page.getByRole('button', { name: 'Share on WhatsApp' })).toBeVisible();
}

async function downloadExportRows(page: Page): Promise<ExportRow[]> {
  await pressButton(page, 'Export');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, 'Share XLSX'),
  ]);
  const [headers = [], ...rows] = await readXlsxFile(await download.path());
  return rows.map((row) =>
    Object.fromEntries(headers.map((header, index) => [header, row[index]])),
  );
}

async function expectItineraryToMatch(page: Page, tour: OrganiserTour, row: ExportRow) {
  for (const { order, courseName } of tour.stops) {
    const getCell = (header: string) => String(row[`${order}. ${courseName}: ${header}`]);
    const stopPlan = page.getByText(`${courseName} · ${getCell('tee time')}`).locator('..');
    await expect(stopPlan).toContainText(`${getCell('holes')} holes`);
    for (const name of getCell('flightmates').split(', ')) {
      await expect(stopPlan).toContainText(name);
    }
  }
}

function locateValueRow(page: Page, label: string) {
  return page.getByText(label, { exact: true }).locator('..');
}

test('a full tour is run to a payment, and the golfer’s screens agree with the export', async ({
  page,
}) => {
  test.slow();
  const organiser = await createOrganiser();
  const tour = await createTour(
    { title: 'Potohar Grand Tour', capacity: CAPACITY, stops: [{}, {}, {}, {}] },
    organiser,
  );
  const withdrawingUser = (await registerSampleGolfers(tour, CAPACITY))[0]!;
  const golfer = await createGolfer({ name: 'Ayesha Khan' });
  const summaryPath = `/tours/${tour.id}/summary`;

  await test.step('the 81st golfer is waitlisted', async () => {
    await submitRegistration(golfer, tour);
    await openApp(page, golfer, summaryPath);
    await expect(page.getByText('You are number 1 on the waitlist')).toBeVisible();
  });

  await test.step('after the deadline, a withdrawal frees a place for that golfer', async () => {
    await expireDeadline(tour);
    await openApp(page, organiser, `/organiser/tours/${tour.id}`);
    await openRegistration(page, withdrawingUser);
    await pressButton(page, 'Cancel registration');
    await pressButton(page, 'Yes, cancel it');
    await expect(page.getByText('Registration cancelled')).toBeVisible();
    await goBack(page, 2);

    await pressButton(page, /1 waiting for a place/);
    await pressButton(page, /Ayesha Khan/);
    await pressButton(page, 'Give a place');
    await pressButton(page, 'Yes, give the place');
    await expect(page.getByRole('button', { name: 'Record a payment' })).toBeVisible();
    await goBack(page, 2);
  });

  await test.step('the flights are drawn and published', async () => {
    await drawAndPublishFlights(page);
    await goBack(page);
  });

  await test.step('a part payment is recorded', async () => {
    await openRegistration(page, golfer.user);
    await pressButton(page, 'Record a payment');
    await page.getByRole('textbox', { name: 'Amount' }).fill('Rs 20,000');
    await page.getByRole('radio', { name: 'JazzCash' }).click();
    await pressButton(page, 'Save payment');
    await expect(page.getByText('Payment of PKR 20,000 recorded')).toBeVisible();
    await goBack(page, 2);
  });

  const rows = await downloadExportRows(page);
  const row = rows.find(({ Phone }) => Phone === golfer.user.phone) ?? {};

  await test.step('the export has the promoted golfer instead of the withdrawn one', () => {
    expect(rows.map(({ Status }) => Status)).toEqual(Array(CAPACITY).fill('Registered'));
    expect(rows.map(({ Phone }) => Phone)).not.toContain(withdrawingUser.phone);
    expect(row).toMatchObject({ 'Total (PKR)': 50_000, 'Paid (PKR)': 20_000 });
    const firstTeeTimes = rows.map((cells) => cells['1. Islamabad Golf Club: tee time']);
    expect(firstTeeTimes).toContain('8:20 am');
    expect(firstTeeTimes).not.toContain('7:00 am');
  });

  await test.step('the invoice has the exported amounts', async () => {
    await openApp(page, golfer, `/tours/${tour.id}/invoice`);
    for (const [label, header] of [
      ['Estimated total', 'Total (PKR)'],
      ['Paid', 'Paid (PKR)'],
      ['Balance', 'Balance (PKR)'],
    ] as const) {
      await expect(locateValueRow(page, label)).toContainText(formatRupees(row[header]));
    }
  });

  await test.step('the summary has the exported flights, also offline', async () => {
    await openApp(page, golfer, summaryPath);
    await waitForStoredResponse(page, 'getSummary');
    await page.context().setOffline(true);
    await restartApp(page, summaryPath);
    await expectItineraryToMatch(page, tour, row);
    // Fonts may still be loading through the route that restartApp added.
    await page.unrouteAll({ behavior: 'wait' });
  });
});

test('a golfer whom the organiser added gets Profile setup and the notes', async ({ page }) => {
  const organiser = await createOrganiser();
  const tour = await createTour({ title: 'Phoned-in Tour' }, organiser);
  await expireDeadline(tour);

  await openApp(page, organiser, `/organiser/tours/${tour.id}`);
  await pressButton(page, /Add a golfer/);
  await page.getByLabel('Full name').fill('Tariq Mehmood');
  await page.getByLabel('Mobile number').fill('0345-7770123');
  await page.getByRole('radio', { name: 'Male', exact: true }).click();
  await pressButton(page, 'Next');
  await pressButton(page, /^Departure city/);
  await pressButton(page, 'Lahore');
  await page.getByRole('radio', { name: /^Own car/ }).click();
  await pressButton(page, 'Next');
  await expect(page.getByText('How will Tariq play?')).toBeVisible();
  await pressButton(page, 'Next');
  await page.getByRole('radio', { name: /^Single room/ }).click();
  await pressButton(page, 'Next');
  await pressButton(page, 'Submit');
  await expect(page.getByRole('button', { name: 'Record a payment' })).toBeVisible();

  await openApp(page, null);
  await page.getByLabel('Mobile number').fill('0345 7770123');
  await pressButton(page, 'Send code');
  await expect(page.getByRole('heading', { name: 'Enter your code' })).toBeVisible();
  await page.getByLabel('6-digit code').fill(readSignInCode('+923457770123'));

  await expect(page.getByRole('heading', { name: 'Set up your profile' })).toBeVisible();
  await expect(page.getByLabel('Full name')).toHaveValue('Tariq Mehmood');
  await page.getByRole('radio', { name: 'Male', exact: true }).click();
  await page.getByRole('radio', { name: 'No', exact: true }).click();
  await pressButton(page, 'Continue');

  await expect(page.getByRole('heading', { name: 'Important notes' })).toBeVisible();
  await page.getByRole('checkbox', { name: 'I have read the important notes' }).click();
  await pressButton(page, 'Continue');
  await expect(page).toHaveURL(`/tours/${tour.id}/summary`);
});
