import { createApiError } from '@dev/api/errors';
import { buildOrganiserTourCard } from '@dev/api/fixtures/organiser';
import { pressControl, renderAsOrganiser } from '@dev/testing/organiserActions';
import { renderApp } from '@dev/testing/renderApp';
import { screen } from '@testing-library/react-native';

test('a golfer has no Organise tab', async () => {
  await renderApp();

  expect(screen.queryByRole('tab', { name: 'Organise' })).toBeNull();
});

test('a card shows how full the tour is', async () => {
  const results = [buildOrganiserTourCard({ capacity: 12, waitlistedCount: 2, draftCount: 1 })];
  await renderAsOrganiser('/organise', { listOrganiserTours: () => ({ results, nextPage: null }) });

  expect(screen.getByText('12 of 12 registered · 2 waiting · 1 draft')).toBeOnTheScreen();
});

test('a card opens its tour', async () => {
  await renderAsOrganiser('/organise');

  await pressControl(/Margalla Spring Tour/);

  expect(screen).toHavePathname('/organiser/tours/tour-1');
});

test('the empty state leads to the editor', async () => {
  await renderAsOrganiser('/organise', {
    listOrganiserTours: () => ({ results: [], nextPage: null }),
  });

  await pressControl('Create a tour');

  expect(screen).toHavePathname('/organiser/tours/new');
});

test('a failed load offers Retry', async () => {
  await renderAsOrganiser('/organise', {
    listOrganiserTours: () => Promise.reject(createApiError(503)),
  });

  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});
