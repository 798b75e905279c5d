import { createApiError, createTimeoutError } from '@dev/api/errors';
import { FakeRegistration } from '@dev/api/FakeRegistration';
import { startQueueHarness, type QueueHarness } from '@dev/testing/startQueueHarness';
import fc from 'fast-check';

import { api, type UpdateRegistrationApiArg } from '@/lib/api/generated';

import { applyChanges, type RegistrationChanges } from './changes';
import { MAX_RETRY_DELAY_MS } from './replayScheduler';
import { selectHasUnsyncedEdits, selectUnsyncedChanges } from './selectors';

const SEED = 20270312;
const RUN_COUNT = 100;
const LATENCY_MS = 400;
const SUMMARY_ARGUMENTS = { tourId: 'tour-1' };

const stopChangeArbitrary = fc.record(
  {
    stopId: fc.constantFrom('stop-1', 'stop-2'),
    holes: fc.constantFrom(9, 18),
    caddyCategoryId: fc.constantFrom(null, 'caddy-a', 'caddy-b'),
    instructions: fc.constantFrom('', 'Early start', 'بائیں ہاتھ'),
  },
  { requiredKeys: ['stopId'], noNullPrototype: true },
);

const changesArbitrary: fc.Arbitrary<RegistrationChanges> = fc.oneof(
  fc.constantFrom('Lahore', 'Quetta', 'Multan').map((departureCity) => ({ departureCity })),
  fc.constantFrom('single', 'shared').map((roomType) => ({ roomType })),
  stopChangeArbitrary.map((change) => ({ stopChoices: [change] })),
);

const eventArbitrary = fc.oneof(
  { weight: 3, arbitrary: changesArbitrary.map((changes) => ({ changes })) },
  { weight: 1, arbitrary: fc.integer({ min: 1, max: 3000 }).map((delayMs) => ({ delayMs })) },
  { weight: 3, arbitrary: fc.constantFrom('disconnect', 'reconnect', 'restart', 'refetch') },
);

type Outcome = 'success' | 'lostResponse' | 'delayedRequest' | 429 | 500;

/** What happens to each request in turn. Later requests succeed. */
const outcomesArbitrary = fc.array(
  fc.constantFrom<Outcome>('success', 'lostResponse', 'delayedRequest', 429, 500),
);

type Event = typeof eventArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

function sleep(milliseconds: number) {
  return new Promise((resolve) => setTimeout(resolve, milliseconds));
}

/** A write commits after half the latency, so a kill can fall on either side of the commit. */
function installWeakConnection(app: QueueHarness, outcomes: Outcome[]) {
  const remainingOutcomes = [...outcomes];
  const delayedRequests: UpdateRegistrationApiArg[] = [];
  app.api.setHandlers({
    getSummary: async () => {
      const { summary } = app.server;
      await sleep(LATENCY_MS * 3);
      return summary;
    },
    updateRegistration: async (request) => {
      const outcome = remainingOutcomes.shift();
      if (outcome === 'delayedRequest') delayedRequests.push(request);
      await sleep(LATENCY_MS / 2);
      if (outcome === 'delayedRequest') throw createTimeoutError();
      if (typeof outcome === 'number') throw createApiError(outcome);
      const registration = app.server.applyRequest(request);
      await sleep(LATENCY_MS / 2);
      if (outcome === 'lostResponse') throw createTimeoutError();
      return registration;
    },
  });

  /** Delivers the requests that timed out on the phone, which no longer receives the answers. */
  return () =>
    Promise.allSettled(delayedRequests.map(async (request) => app.server.applyRequest(request)));
}

function fetchSummary() {
  return api.endpoints.getSummary.initiate(SUMMARY_ARGUMENTS, { forceRefetch: true });
}

async function runEvent(app: QueueHarness, event: Event) {
  if (event === 'disconnect') await app.setOnline(false);
  else if (event === 'reconnect') await app.setOnline(true);
  else if (event === 'restart') await app.restart();
  else if (event === 'refetch') void app.store.dispatch(fetchSummary());
  else if ('delayMs' in event) await jest.advanceTimersByTimeAsync(event.delayMs);
  else await app.queueEdit(event.changes);
}

/** Returns what the wizard would show. */
function getShownRegistration(app: QueueHarness) {
  const state = app.store.getState();
  const summary = api.endpoints.getSummary.select(SUMMARY_ARGUMENTS)(state).data;
  return summary && applyChanges(summary.registration, selectUnsyncedChanges(state, 'tour-1'));
}

test('the phone always shows the last choices, and the server ends with them', async () => {
  const eventsArbitrary = fc.array(eventArbitrary, { maxLength: 30, size: 'max' });
  const property = fc.asyncProperty(
    eventsArbitrary,
    outcomesArbitrary,
    async (events, outcomes) => {
      const app = await startQueueHarness();
      await app.store.dispatch(fetchSummary());
      await app.settle();
      const deliverDelayedRequests = installWeakConnection(app, outcomes);
      const expected = new FakeRegistration();

      for (const event of events) {
        await runEvent(app, event);
        if (typeof event === 'object' && 'changes' in event) expected.applyPatch(event.changes);
        expect(getShownRegistration(app)).toEqual(expected.registration);
      }
      await app.setOnline(true);
      await jest.advanceTimersByTimeAsync(MAX_RETRY_DELAY_MS * (outcomes.length + 1));
      await deliverDelayedRequests();

      expect(selectHasUnsyncedEdits(app.store.getState())).toBe(false);
      expect(app.server.registration).toEqual(expected.registration);
    },
  );

  await fc.assert(property, { seed: SEED, numRuns: RUN_COUNT });
}, 120_000);
