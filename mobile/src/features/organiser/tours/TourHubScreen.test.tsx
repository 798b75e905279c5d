import { createApiError, createUnreachableError } from '@dev/api/errors';
import { buildOrganiserTour } from '@dev/api/fixtures/organiser';
import type { Handlers } from '@dev/api/types';
import { pickDate, pressControl, renderAsOrganiser } from '@dev/testing/organiserActions';
import { screen } from '@testing-library/react-native';

import type { TourStatus } from '@/lib/api/generated';

function openHub(status: TourStatus, handlers: Handlers = {}) {
  return renderAsOrganiser('/organiser/tours/tour-1', {
    getOrganiserTour: ({ tourId }) => buildOrganiserTour({ id: tourId, status }),
    ...handlers,
  });
}

test.each([
  ['draft', 'Publish', 'Publish now', 'publishTour'],
  ['open', 'Close registration', 'Close now', 'closeTour'],
  ['closed', 'Reopen registration', 'Reopen now', 'reopenTour'],
  ['open', 'Cancel tour', 'Cancel this tour', 'cancelTour'],
] as const)(
  'in status %s, %s is sent after its confirmation',
  async (status, label, confirmLabel, endpoint) => {
    const app = await openHub(status, { [endpoint]: () => buildOrganiserTour() });

    await pressControl(label);
    expect(app.api.getRequests(endpoint)).toEqual([]);
    await pressControl(confirmLabel);

    expect(app.api.getRequests(endpoint)).toEqual([{ tourId: 'tour-1' }]);
  },
);

test('counts of one have singular labels', async () => {
  const counts = { draftCount: 1, waitlistedCount: 0, placesLeft: 1 };

  await openHub('open', { getOrganiserTour: () => buildOrganiserTour(counts) });

  expect(screen.getByText('Draft')).toBeOnTheScreen();
  expect(screen.getByText('Place left')).toBeOnTheScreen();
});

test('a completed tour takes no more golfers', async () => {
  await openHub('completed');

  expect(screen.queryByRole('button', { name: 'Add a golfer' })).toBeNull();
});

test('cancelling says how many golfers are notified', async () => {
  await openHub('open');

  await pressControl('Cancel tour');

  expect(screen.getByText(/^15 golfers are notified/)).toBeOnTheScreen();
});

test('a refused reopening leads to the section that needs a change', async () => {
  const fieldErrors = [{ field: 'registrationClosesAt', message: 'The deadline has passed.' }];
  await openHub('closed', {
    reopenTour: () => Promise.reject(createApiError(400, { fieldErrors })),
  });
  await pressControl('Reopen registration');
  await pressControl('Reopen now');

  await pressControl('Edit the dates');

  expect(screen.getByRole('tab', { name: 'Dates', selected: true })).toBeOnTheScreen();
});

test('deleting a draft returns to the list of tours', async () => {
  await openHub('draft', { deleteDraftTour: () => undefined });

  await pressControl('Delete draft');
  await pressControl('Delete this draft');

  expect(screen).toHavePathname('/organise');
});

test('a cancelled tour cannot be edited', async () => {
  await openHub('cancelled');

  expect(screen.queryByRole('button', { name: /^Edit tour/ })).toBeNull();
});

test('duplicating opens the copy', async () => {
  const app = await openHub('completed', {
    duplicateTour: () => buildOrganiserTour({ id: 'copy' }),
  });

  await pressControl('Duplicate to new dates');
  await pickDate('New first day', '2099-03-12');
  await pressControl('Create the copy');

  expect(app.api.getRequests('duplicateTour')[0]?.body.startDate).toBe('2099-03-12');
  expect(screen).toHavePathname('/organiser/tours/copy');
});

test('the preview shows a draft as golfers will see it', async () => {
  await openHub('draft');

  await pressControl('Preview as a golfer');

  expect(screen.getByText('Open')).toBeOnTheScreen();
  expect(screen.getByText('Soft spikes only.')).toBeOnTheScreen();
});

test('a status action is disabled while offline, and says why', async () => {
  const app = await openHub('open');

  await app.setOnline(false);

  const row = screen.getByRole('button', { name: /^Close registration/ });
  expect(row).toBeDisabled();
  expect(row).toHaveTextContent(/Needs a connection/);
});

test.each([
  ['Share XLSX', 'Margalla-Spring-Tour-registrations.xlsx'],
  ['Share CSV', 'Margalla-Spring-Tour-registrations.csv'],
])('%s hands %s to the share sheet', async (label, expectedFileName) => {
  const sendFile = () => new Blob();
  const app = await openHub('open', {
    exportOrganiserXlsx: sendFile,
    exportOrganiserCsv: sendFile,
  });

  await pressControl('Export');
  await pressControl(label);

  expect(app.sharedFiles).toMatchObject([{ fileName: expectedFileName }]);
});

test('a failed export is explained in its sheet', async () => {
  await openHub('open', { exportOrganiserCsv: () => Promise.reject(createUnreachableError()) });

  await pressControl('Export');
  await pressControl('Share CSV');

  expect(screen.getByText(/We cannot reach Karwan/)).toBeOnTheScreen();
});
