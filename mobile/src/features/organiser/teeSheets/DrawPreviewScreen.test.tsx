import { screen, waitFor } from '@testing-library/react-native';

import type { DrawPreview } from '@/lib/api/generated';
import { createApiError } from '@dev/api/errors';
import { buildUser } from '@dev/api/fixtures/accounts';
import { buildDrawPreview, buildTourTeeSheets } from '@dev/api/fixtures/teeSheets';
import { pressButton } from '@dev/testing/pressButton';
import { renderApp } from '@dev/testing/renderApp';

const SHEETS_PATH = '/organiser/tours/t1/tee-sheets';

async function openPreview(overrides: Partial<DrawPreview> = {}) {
  const app = await renderApp({
    path: SHEETS_PATH,
    user: buildUser({ role: 'organiser' }),
    handlers: {
      getOrganiserTeeSheets: () => buildTourTeeSheets({ unplacedGolferCount: 1 }),
      getOrganiserDrawPreview: () => buildDrawPreview(overrides),
      applyDraw: () => buildTourTeeSheets(),
    },
  });
  await pressButton('Draw flights');
  return app;
}

test('applying sends the preview’s seed and fingerprint, and returns to the tee sheets', async () => {
  const app = await openPreview();

  await pressButton('Apply draw');

  await waitFor(() => expect(screen).toHavePathname(SHEETS_PATH));
  expect(app.api.getRequests('applyDraw')).toEqual([
    { tourId: 't1', body: { seed: 7, fingerprint: 'fingerprint-1' } },
  ]);
});

test('discarding applies nothing', async () => {
  const app = await openPreview();

  await pressButton('Discard');

  expect(screen).toHavePathname(SHEETS_PATH);
  expect(app.api.getRequests('applyDraw')).toEqual([]);
});

test('drawing again asks for another seed', async () => {
  const app = await openPreview();

  await pressButton('Draw again');

  await screen.findByRole('button', { name: 'Apply draw' });
  const seeds = app.api.getRequests('getOrganiserDrawPreview').map((request) => request.seed);
  expect(new Set(seeds).size).toBe(2);
});

test('a golfer who has to move is pointed out', async () => {
  const changes = [{ stopId: 'stop-1', userId: 'Zara Ali', isMoved: true }];
  await openPreview({ movedGolferCount: 1, changes });

  expect(await screen.findByText(/1 golfer will change flight/)).toBeOnTheScreen();
  expect(screen.getByText('Moved')).toBeOnTheScreen();
});

test('a stale preview is refused and replaced by a current one', async () => {
  const app = await openPreview();
  await screen.findByText(/No two golfers are drawn together twice/);
  app.api.setHandlers({
    applyDraw: () => {
      throw createApiError(409, { code: 'draw_stale', message: 'Check the new preview.' });
    },
    getOrganiserDrawPreview: () =>
      buildDrawPreview({ result: buildTourTeeSheets({ repeatedPairCount: 2 }) }),
  });

  await pressButton('Apply draw');

  expect(await screen.findByText(/2 pairs of golfers will play together/)).toBeOnTheScreen();
  expect(screen.getByText('Check the new preview.')).toBeOnTheScreen();
});

test('a draw that changes nothing says so', async () => {
  await openPreview({ changes: [] });

  expect(await screen.findByText('Nothing to draw')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Apply draw' })).toBeNull();
});

test('offline, the draw cannot be applied', async () => {
  const app = await openPreview();
  await screen.findByRole('button', { name: 'Apply draw' });

  await app.setOnline(false);

  expect(screen.getByRole('button', { name: 'Apply draw' })).toBeDisabled();
});
