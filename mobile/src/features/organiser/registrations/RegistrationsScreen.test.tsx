import { buildUser } from '@dev/api/fixtures/accounts';
import { buildRegistrationPage, buildRegistrationRow } from '@dev/api/fixtures/organiser';
import { fillField, pressControl, renderAsOrganiser } from '@dev/testing/organiserActions';
import { advanceTime } from '@dev/testing/renderApp';
import { screen, userEvent } from '@testing-library/react-native';

const PATH = '/organiser/tours/tour-1/registrations';
const SEARCH_LABEL = 'Search by name or number';

test.each([
  [{ balanceAmount: 37000 }, 'Lahore · PKR 37,000 due'],
  [{ balanceAmount: 0 }, 'Lahore · Paid'],
  [{ status: 'cancelled', balanceAmount: -5000 }, 'Lahore · PKR 5,000 to refund'],
  [{ status: 'draft', currentStep: 2 }, 'Step 2 of 5'],
  [{ status: 'waitlisted', waitlistPosition: 3 }, 'Waitlist no. 3'],
] as const)('the row for %j shows "%s"', async (overrides, expectedText) => {
  await renderAsOrganiser(PATH, {
    listOrganiserRegistrations: () => buildRegistrationPage([buildRegistrationRow(overrides)]),
  });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('a row opens its registration', async () => {
  await renderAsOrganiser(PATH);

  await pressControl(/Ayesha Khan/);

  expect(screen).toHavePathname(`${PATH}/registration-1`);
});

test('a link selects its filter', async () => {
  await renderAsOrganiser(`${PATH}?filter=needsRoomMate`);

  expect(screen.getByRole('radio', { name: 'Need a room-mate' })).toBeChecked();
});

test('a chip filters the list on the server', async () => {
  const app = await renderAsOrganiser(PATH);

  await pressControl(/^Drafts/, 'radio');

  expect(app.api.getRequests('listOrganiserRegistrations').at(-1)?.filter).toBe('draft');
});

test('typing a search sends one request after the last key', async () => {
  const app = await renderAsOrganiser(PATH);

  await userEvent.type(screen.getByLabelText(SEARCH_LABEL), '0300');
  await advanceTime(500);

  const searches = app.api.getRequests('listOrganiserRegistrations').map(({ search }) => search);
  expect(searches.filter(Boolean)).toEqual(['0300']);
});

test('a search without a match offers the whole list again', async () => {
  await renderAsOrganiser(PATH, {
    listOrganiserRegistrations: ({ search }) =>
      buildRegistrationPage(search ? [] : [buildRegistrationRow()]),
  });
  await fillField(SEARCH_LABEL, 'Zara');
  await advanceTime(500);
  await advanceTime();

  await pressControl('Show everyone');
  await advanceTime(500);

  expect(screen.getByText('Ayesha Khan')).toBeOnTheScreen();
});

test('the next page is added below the first', async () => {
  const secondRow = buildRegistrationRow({ id: 'second', user: buildUser({ name: 'Sana Malik' }) });
  await renderAsOrganiser(PATH, {
    listOrganiserRegistrations: ({ page }) =>
      page === 1
        ? buildRegistrationPage([buildRegistrationRow()], 2)
        : buildRegistrationPage([secondRow]),
  });

  await pressControl('Show more');

  expect(screen.getAllByText(/^(Ayesha Khan|Sana Malik)$/)).toHaveLength(2);
});

test('a tour without golfers has an empty state', async () => {
  await renderAsOrganiser(PATH, { listOrganiserRegistrations: () => buildRegistrationPage([]) });

  expect(screen.getByText('No registrations yet')).toBeOnTheScreen();
});
