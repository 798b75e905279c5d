import { createApiError, createTimeoutError } from '@dev/api/errors';
import { buildOrganiserTour } from '@dev/api/fixtures/organiser';
import type { Handlers } from '@dev/api/types';
import {
  fillField,
  pickDate,
  pressControl,
  renderAsOrganiser,
} from '@dev/testing/organiserActions';
import { renderApp } from '@dev/testing/renderApp';
import { screen } from '@testing-library/react-native';

const PATH = '/organiser/tours/new';

/** Enters a name and a first day, and stays on the Dates section. */
async function startTour(handlers: Handlers = {}) {
  const app = await renderAsOrganiser(PATH, {
    createTour: ({ body }) => buildOrganiserTour({ id: body.id, status: 'draft', stops: [] }),
    ...handlers,
  });
  await fillField('Tour name', 'Pines & Peaks #2');
  await pressControl('Next');
  await pickDate('First day', '2099-03-12');
  return app;
}

async function chooseFirstCourse() {
  await pressControl('Next');
  await pressControl('Add a stop');
  await pressControl(/^Chinar Golf Club/);
}

test('a golfer who follows a link to the editor lands on Home', async () => {
  await renderApp({ path: PATH });

  expect(screen).toHavePathname('/');
});

test('Next stays on a section that has an error', async () => {
  await renderAsOrganiser(PATH);

  await pressControl('Next');

  expect(screen.getByText('Give the tour a name')).toBeOnTheScreen();
});

test('a name and a first day are enough to save a draft', async () => {
  const app = await startTour();

  await pressControl('Save draft');

  const [request] = app.api.getRequests('createTour');
  expect(request?.body).toMatchObject({
    title: 'Pines & Peaks #2',
    startDate: '2099-03-12',
    endDate: '2099-03-15',
    registrationClosesAt: '2099-03-05T18:00:00+05:00',
  });
  expect(screen).toHavePathname(`/organiser/tours/${request?.body.id}`);
});

test('a suggested course fills in its city', async () => {
  await startTour();

  await chooseFirstCourse();

  expect(screen.getByRole('button', { name: 'City: Bhurban' })).toBeOnTheScreen();
});

test('a stop without fees cannot be finished', async () => {
  await startTour();
  await chooseFirstCourse();

  await pressControl('Done');

  expect(screen.getAllByHintText('Enter an amount')).toHaveLength(2);
});

test('a retry after a timeout sends the same tour with the same id', async () => {
  const app = await startTour({ createTour: () => Promise.reject(createTimeoutError()) });

  await pressControl('Save draft');
  expect(screen.getByText(/taking too long/)).toBeOnTheScreen();
  await pressControl('Save draft');

  const [firstRequest, secondRequest] = app.api.getRequests('createTour');
  expect(secondRequest).toEqual(firstRequest);
});

test('publishing without a stop opens the Stops section with the reason', async () => {
  const fieldErrors = [{ field: 'stops', message: 'Add at least one stop.' }];
  await startTour({ publishTour: () => Promise.reject(createApiError(400, { fieldErrors })) });
  await pressControl('Fees', 'tab');

  await pressControl('Publish');
  await pressControl('Publish now');

  expect(screen.getByRole('tab', { name: 'Stops', selected: true })).toBeOnTheScreen();
  expect(screen.getByText('Add at least one stop.')).toBeOnTheScreen();
});

test('a name over the limit is refused and kept', async () => {
  await renderAsOrganiser(PATH);
  await fillField('Tour name', 'x'.repeat(101));

  await pressControl('Save draft');

  expect(screen.getByHintText('The limit is 100 characters')).toHaveDisplayValue('x'.repeat(101));
});

test('saving is disabled while offline, and says why', async () => {
  const app = await renderAsOrganiser(PATH);

  await app.setOnline(false);

  expect(screen.getByRole('button', { name: 'Save draft' })).toBeDisabled();
  expect(screen.getByText(/save when you reconnect/)).toBeOnTheScreen();
});
