import { createUnreachableError } from '@dev/api/errors';
import { buildGroup } from '@dev/api/fixtures/groups';
import { buildSummary, buildTourCard } from '@dev/api/fixtures/tours';
import type { Handlers } from '@dev/api/types';
import { advanceTime, renderApp } from '@dev/testing/renderApp';
import { act, screen } from '@testing-library/react-native';

import { serverDataChanged } from '@/lib/store/freshnessSlice';

import { MIN_PREFETCH_INTERVAL_MS, PREFETCH_DELAY_MS } from './prefetchTiming';

const leader = { id: 'user-ayesha', name: 'Ayesha Khan', clubName: '', handicap: null };
const group = { id: 'group-1', leader, isLeader: true, members: [] };

/** Opens the app on Home, and waits for the first prefetch. */
async function renderPrefetchedApp(handlers: Handlers = {}) {
  const app = await renderApp({
    handlers: {
      getMyTours: () => ({ upcoming: [buildTourCard()], drafts: [], past: [] }),
      getSummary: () => buildSummary({ group }),
      getGroup: () => buildGroup(),
      ...handlers,
    },
  });
  await advanceTime(PREFETCH_DELAY_MS);
  return app;
}

test.each([
  ['/tours/tour-1', /Two courses in two days/],
  ['/tours/tour-1/summary', /Rawalpindi Golf Club/],
  ['/tours/tour-1/invoice', /Single room/],
  ['/tours/tour-1/group', /Sana Malik/],
])('%s opens after an offline restart, with its age', async (path, expectedText) => {
  const app = await renderPrefetchedApp();
  await app.setOnline(false);

  await app.restart(path);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
  expect(screen.getByText(/You are offline\. Last updated/)).toBeOnTheScreen();
});

test('no group is requested for a golfer without one', async () => {
  const app = await renderPrefetchedApp({ getSummary: () => buildSummary() });

  expect(app.api.getRequests('getGroup')).toEqual([]);
});

test('a failed request stops the rest of that tour', async () => {
  const getSummary = () => Promise.reject(createUnreachableError());

  const app = await renderPrefetchedApp({ getSummary });

  expect(app.api.getRequests('getInvoice')).toEqual([]);
});

test('several changes within the minimum interval cause one more prefetch', async () => {
  const app = await renderPrefetchedApp();

  for (let changeCount = 0; changeCount < 3; changeCount += 1) {
    act(() => void app.store.dispatch(serverDataChanged()));
    await advanceTime(5000);
  }
  await advanceTime(MIN_PREFETCH_INTERVAL_MS);

  expect(app.api.getRequests('getSummary')).toHaveLength(2);
});

test('a past tour is not fetched again after a change', async () => {
  const getMyTours = () => ({ upcoming: [], drafts: [], past: [buildTourCard()] });
  const app = await renderPrefetchedApp({ getMyTours });

  act(() => void app.store.dispatch(serverDataChanged()));
  await advanceTime(MIN_PREFETCH_INTERVAL_MS * 2);

  expect(app.api.getRequests('getSummary')).toHaveLength(1);
});
