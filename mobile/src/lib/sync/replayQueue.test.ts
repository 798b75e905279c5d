import { createApiError, createProxyError, createTimeoutError } from '@dev/api/errors';
import { buildUser } from '@dev/api/fixtures/accounts';
import { startQueueHarness, type QueueHarness } from '@dev/testing/startQueueHarness';
import AsyncStorage from '@react-native-async-storage/async-storage';

import { api, API_SCHEMA_VERSION } from '@/lib/api/generated';
import { sessionExpired, signedOut } from '@/lib/session/actions';
import { selectToken } from '@/lib/session/sessionSlice';
import { appForegrounded } from '@/lib/store/freshnessSlice';

import { FIRST_RETRY_DELAY_MS, MAX_RETRY_DELAY_MS } from './replayScheduler';
import { selectHasUnsyncedEdits, selectRefusals } from './selectors';

let app: QueueHarness;

beforeEach(async () => {
  app = await startQueueHarness();
});

const hasUnsyncedEdits = () => selectHasUnsyncedEdits(app.store.getState());
const getSentTourIds = () => app.api.getRequests('updateRegistration').map(({ tourId }) => tourId);

/** Makes the request numbered `requestNumber`, counted from 1, fail with `error`. */
function failRequest(requestNumber: number, error: Error) {
  app.api.setHandlers({
    updateRegistration: ({ body }) => {
      if (app.getSentBodies().length === requestNumber) throw error;
      return app.server.applyPatch(body);
    },
  });
}

function delayResponses(milliseconds: number) {
  app.api.setHandlers({
    updateRegistration: ({ body }) =>
      new Promise((resolve) => setTimeout(resolve, milliseconds, app.server.applyPatch(body))),
  });
}

/** Edits of different tours cannot share a request, so these make a queue of three requests. */
async function queueThreeToursOffline() {
  await app.setOnline(false);
  for (const tourId of ['a', 'b', 'c']) await app.queueEdit({ roomType: 'shared' }, tourId);
}

describe('sending', () => {
  test('an edit is in storage before its request starts', async () => {
    let storedQueue;
    app.api.setHandlers({
      updateRegistration: async ({ body }) => {
        storedQueue = await AsyncStorage.getItem('persist:queue');
        return app.server.applyPatch(body);
      },
    });

    await app.queueEdit({ departureCity: 'Quetta' });

    expect(storedQueue).toContain('Quetta');
  });

  test('edits replay in order on reconnect', async () => {
    await queueThreeToursOffline();

    await app.setOnline(true);

    expect(getSentTourIds()).toEqual(['a', 'b', 'c']);
  });

  test('only one request runs at a time', async () => {
    delayResponses(5000);

    await app.queueEdit({ departureCity: 'Quetta' });
    await app.queueEdit({ roomType: 'shared' });

    expect(app.getSentBodies()).toEqual([{ departureCity: 'Quetta' }]);
  });

  test('consecutive edits of one tour share a request', async () => {
    await app.setOnline(false);
    await app.queueEdit({ stopChoices: [{ stopId: 'stop-1', holes: 9 }] });
    await app.queueEdit({ roomType: 'shared' });
    await app.queueEdit({ stopChoices: [{ stopId: 'stop-1', equipment: 'cart' }] });

    await app.setOnline(true);

    expect(app.getSentBodies()).toEqual([
      { roomType: 'shared', stopChoices: [{ stopId: 'stop-1', holes: 9, equipment: 'cart' }] },
    ]);
  });

  test('a superseded edit takes its confirmed cancellation with it', async () => {
    await app.setOnline(false);
    await app.queueEdit({ roomType: 'single', confirmedCancellationIds: ['share-1'] });
    await app.queueEdit({ roomType: 'shared' });

    await app.setOnline(true);

    expect(app.getSentBodies()).toEqual([{ roomType: 'shared' }]);
  });

  test('a change that a second phone made to another field survives', async () => {
    await app.setOnline(false);
    await app.queueEdit({ roomType: 'shared' });
    app.server.setFields({ departureCity: 'Multan' });

    await app.setOnline(true);

    expect(app.server.registration).toMatchObject({ roomType: 'shared', departureCity: 'Multan' });
  });

  test('a summary requested before a write does not replace its response', async () => {
    const summaryArguments = { tourId: 'tour-1' };
    const { getSummary } = api.endpoints;
    await app.store.dispatch(getSummary.initiate(summaryArguments));
    app.api.setHandlers({
      getSummary: () => new Promise((resolve) => setTimeout(resolve, 5000, app.server.summary)),
    });
    void app.store.dispatch(getSummary.initiate(summaryArguments, { forceRefetch: true }));

    await app.queueEdit({ departureCity: 'Quetta' });
    await jest.advanceTimersByTimeAsync(5000);

    const summary = getSummary.select(summaryArguments)(app.store.getState()).data;
    expect(summary?.registration.departureCity).toBe('Quetta');
  });
});

describe('the sequence number', () => {
  function getSequenceNumberIncrease() {
    const requests = app.api.getRequests('updateRegistration');
    return Number(requests[1]?.sequenceNumber) - Number(requests[0]?.sequenceNumber);
  }

  test('increases across a restart although the clock went back', async () => {
    await app.queueEdit({ roomType: 'shared' });
    await app.restart();
    jest.setSystemTime(Date.now() - 3_600_000);

    await app.queueEdit({ roomType: 'single' });

    expect(getSequenceNumberIncrease()).toBeGreaterThan(0);
  });

  test('increases although the stored queue was lost', async () => {
    await app.queueEdit({ roomType: 'shared' });
    await AsyncStorage.removeItem('persist:queue');
    await app.restart();
    await jest.advanceTimersByTimeAsync(60_000);

    await app.queueEdit({ roomType: 'single' });

    expect(getSequenceNumberIncrease()).toBeGreaterThan(0);
  });
});

test('cancelling a registration discards its waiting edits', async () => {
  failRequest(1, createApiError(500));
  app.api.setHandlers({ cancelRegistration: () => app.server.setFields({ status: 'cancelled' }) });
  await app.queueEdit({ roomType: 'shared' });

  await app.store.dispatch(api.endpoints.cancelRegistration.initiate({ tourId: 'tour-1' }));

  expect(hasUnsyncedEdits()).toBe(false);
});

describe('a failure that is not a refusal', () => {
  test.each([408, 429, 500])('%i in mid-queue is retried before later edits', async (status) => {
    await queueThreeToursOffline();
    failRequest(2, createApiError(status));

    await app.setOnline(true);
    await jest.advanceTimersByTimeAsync(FIRST_RETRY_DELAY_MS + 100);

    expect(getSentTourIds()).toEqual(['a', 'b', 'b', 'c']);
  });

  test('401 in mid-queue resumes with the same edit after sign-in', async () => {
    await queueThreeToursOffline();
    failRequest(2, createApiError(401));
    await app.setOnline(true);
    await jest.advanceTimersByTimeAsync(MAX_RETRY_DELAY_MS);
    expect(getSentTourIds()).toEqual(['a', 'b']);

    await app.signIn();

    expect(getSentTourIds()).toEqual(['a', 'b', 'b', 'c']);
  });

  test.each([403, 404])('%i from a proxy keeps the edit', async (status) => {
    failRequest(1, createProxyError(status));

    await app.queueEdit({ roomType: 'shared' });

    expect(hasUnsyncedEdits()).toBe(true);
  });

  test('a lost response is sent again and reported to no one', async () => {
    app.api.setHandlers({
      updateRegistration: ({ body }) => {
        const registration = app.server.applyPatch(body);
        if (app.getSentBodies().length === 1) throw createTimeoutError();
        return registration;
      },
    });

    await app.queueEdit({ roomType: 'shared' });
    await jest.advanceTimersByTimeAsync(FIRST_RETRY_DELAY_MS + 100);

    expect(app.getSentBodies()).toEqual([{ roomType: 'shared' }, { roomType: 'shared' }]);
    expect(app.store.getState().queue).toMatchObject({ edits: [], refusals: [] });
  });

  test('the retry delay doubles up to its maximum', async () => {
    const requestSeconds: number[] = [];
    const startedAt = Date.now();
    app.api.setHandlers({
      updateRegistration: () => {
        requestSeconds.push(Math.round((Date.now() - startedAt) / 1000));
        throw createApiError(500);
      },
    });

    await app.queueEdit({ roomType: 'shared' });
    await jest.advanceTimersByTimeAsync(200_000);

    expect(requestSeconds).toEqual([0, 2, 6, 14, 30, 62, 122, 182]);
  });

  test('a retry waits for retryAfterSeconds', async () => {
    failRequest(1, createApiError(429, { retryAfterSeconds: 30 }));
    await app.queueEdit({ roomType: 'shared' });

    await jest.advanceTimersByTimeAsync(29_000);
    expect(hasUnsyncedEdits()).toBe(true);
    await jest.advanceTimersByTimeAsync(2_000);
    expect(hasUnsyncedEdits()).toBe(false);
  });

  test('returning to the foreground retries at once', async () => {
    failRequest(1, createApiError(500));
    await app.queueEdit({ roomType: 'shared' });

    app.store.dispatch(appForegrounded());
    await app.settle();

    expect(hasUnsyncedEdits()).toBe(false);
  });
});

describe('a refusal', () => {
  test.each([400, 403, 404, 409, 422])('%i drops that edit and the rest go on', async (status) => {
    await queueThreeToursOffline();
    failRequest(2, createApiError(status, { message: 'Refused' }));

    await app.setOnline(true);

    expect(getSentTourIds()).toEqual(['a', 'b', 'c']);
    expect(selectRefusals(app.store.getState())).toMatchObject([
      { edit: { tourId: 'b' }, reason: 'Refused' },
    ]);
  });

  test('outlasts a restart', async () => {
    failRequest(1, createApiError(409));
    await app.queueEdit({ roomType: 'shared' });

    await app.restart();

    expect(selectRefusals(app.store.getState())).toHaveLength(1);
  });
});

describe('storage', () => {
  test('a kill during a request sends the edit again at start', async () => {
    delayResponses(5000);
    await app.queueEdit({ roomType: 'shared' });

    await app.restart();

    expect(app.getSentBodies()).toEqual([{ roomType: 'shared' }, { roomType: 'shared' }]);
  });

  test('an unreadable cache does not cost the queue', async () => {
    await queueThreeToursOffline();
    await AsyncStorage.setItem('persist:api', '{"queries":');

    await app.restart();

    expect(app.store.getState().queue.edits).toHaveLength(3);
  });

  test('an app update that discards the cache still sends the queue', async () => {
    await queueThreeToursOffline();
    const storedCache = { queries: '{}', _persist: `{"version":${API_SCHEMA_VERSION + 1}}` };
    await AsyncStorage.setItem('persist:api', JSON.stringify(storedCache));

    await app.restart();
    await app.setOnline(true);

    expect(getSentTourIds()).toEqual(['a', 'b', 'c']);
  });

  test('a malformed queue is discarded and the session is kept', async () => {
    const storedQueue = { edits: '[{"id":7}]', _persist: '{"version":1}' };
    await AsyncStorage.setItem('persist:queue', JSON.stringify(storedQueue));

    await app.restart();

    expect(app.store.getState().queue.edits).toEqual([]);
    expect(selectToken(app.store.getState())).not.toBeNull();
  });
});

describe('ownership', () => {
  const otherUser = buildUser({ id: 'user-other' });

  test('a different user who signs in sends none of the edits', async () => {
    await queueThreeToursOffline();
    app.store.dispatch(sessionExpired());

    await app.signIn(otherUser);
    await app.setOnline(true);

    expect(app.getSentBodies()).toEqual([]);
    expect(app.store.getState().queue.edits).toEqual([]);
  });

  test('a stored queue of another user is not sent', async () => {
    await queueThreeToursOffline();
    const firstUsersQueue = await AsyncStorage.getItem('persist:queue');
    await app.signIn(otherUser);
    await AsyncStorage.setItem('persist:queue', String(firstUsersQueue));

    await app.restart();
    await app.setOnline(true);

    expect(app.getSentBodies()).toEqual([]);
  });

  test('a response that arrives for the previous user is not cached', async () => {
    delayResponses(5000);
    await app.queueEdit({ roomType: 'shared' });

    await app.signIn(otherUser);
    await jest.advanceTimersByTimeAsync(5000);

    expect(app.store.getState().api.queries).toEqual({});
  });

  test('sign-out erases the stored edits', async () => {
    await queueThreeToursOffline();

    app.store.dispatch(signedOut());
    await app.settle();

    expect(await AsyncStorage.getItem('persist:queue')).not.toContain('shared');
  });
});
