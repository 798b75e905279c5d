import { createApiError, createTimeoutError } from '@dev/api/errors';
import type { Handlers } from '@dev/api/types';
import { advanceTime, renderApp } from '@dev/testing/renderApp';
import { act, screen, userEvent } from '@testing-library/react-native';
import { router, Stack, useLocalSearchParams } from 'expo-router';
import { AppState } from 'react-native';

import { Text } from '@/components';
import { baseApi } from '@/lib/api/baseApi';
import { serverDataChanged } from '@/lib/store/freshnessSlice';

import { QueryScreen } from './QueryScreen';
import { useFreshQuery } from './useFreshQuery';

// Any route with a path parameter would do; the screen below shows only the name in its response.
const { useGetSampleQuery } = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getSample: build.query<{ name: string }, string>({
      query: (id) => ({ url: `/invites/${id}` }),
    }),
  }),
});

const renderContent = jest.fn(({ name }: { name: string }) => <Text>{name}</Text>);

function SampleScreen() {
  const { id = 'A' } = useLocalSearchParams<{ id?: string }>();
  const query = useGetSampleQuery(id);
  // A second consumer of the same query, which must not cause a second request.
  useFreshQuery(useGetSampleQuery(id));
  return <QueryScreen query={query}>{renderContent}</QueryScreen>;
}

async function renderSample(respond: () => unknown = () => ({ name: 'Margalla' })) {
  const getSample = jest.fn(respond);
  const app = await renderApp({
    path: '/sample',
    routes: { _layout: () => <Stack />, sample: SampleScreen, other: () => null },
    handlers: { getInvite: getSample } as Handlers,
  });

  async function reportServerChange() {
    act(() => void app.store.dispatch(serverDataChanged()));
    await advanceTime();
  }
  return { app, getSample, reportServerChange };
}

async function navigate(action: () => void) {
  act(action);
  await advanceTime();
}

test('a screen does not render again when another one opens above it', async () => {
  await renderSample();
  renderContent.mockClear();

  await navigate(() => router.push('/other'));

  expect(renderContent).not.toHaveBeenCalled();
});

describe('states', () => {
  test('shows a skeleton until the first response', async () => {
    await renderSample(() => new Promise(() => undefined));

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  test('Retry loads the content after an error', async () => {
    const { getSample } = await renderSample(() => Promise.reject(createTimeoutError()));
    getSample.mockReturnValue({ name: 'Margalla' });

    await userEvent.press(screen.getByRole('button', { name: 'Retry' }));

    expect(await screen.findByText('Margalla')).toBeOnTheScreen();
  });

  test('keeps cached content when a refetch times out', async () => {
    const { getSample, reportServerChange } = await renderSample();
    getSample.mockImplementation(() => Promise.reject(createTimeoutError()));

    await reportServerChange();

    expect(screen.getByText('Margalla')).toBeOnTheScreen();
    expect(screen.getByText(/We cannot reach Karwan/)).toBeOnTheScreen();
  });

  test('hides cached content when a refetch is refused', async () => {
    const { getSample, reportServerChange } = await renderSample();
    getSample.mockImplementation(() => Promise.reject(createApiError(404, { message: 'Gone' })));

    await reportServerChange();

    expect(screen.queryByText('Margalla')).toBeNull();
    expect(screen.getByText('Gone')).toBeOnTheScreen();
  });

  test('shows cached content and when it was fetched after an offline restart', async () => {
    jest.useFakeTimers({ now: new Date('2027-03-12T07:40:00+05:00') });
    const { app } = await renderSample();
    await app.setOnline(false);
    await advanceTime(5 * 60_000);

    await app.restart('/sample');

    expect(screen.getByText('Margalla')).toBeOnTheScreen();
    expect(screen.getByText('You are offline. Last updated 12 Mar, 7:40 am.')).toBeOnTheScreen();
  });
});

describe('freshness', () => {
  test('opening a screen sends one request', async () => {
    const { getSample } = await renderSample();

    expect(getSample).toHaveBeenCalledTimes(1);
  });

  test('refetches once when server data changes', async () => {
    const { getSample, reportServerChange } = await renderSample();

    await reportServerChange();

    expect(getSample).toHaveBeenCalledTimes(2);
  });

  test('refetches again when data changed during a request', async () => {
    const { getSample, reportServerChange } = await renderSample(
      () => new Promise((resolve) => setTimeout(resolve, 1000, { name: 'Old' })),
    );
    getSample.mockReturnValue({ name: 'New' });

    await reportServerChange();
    await advanceTime(1000);

    expect(await screen.findByText('New')).toBeOnTheScreen();
  });

  test('refetches on reconnect', async () => {
    const { app, getSample } = await renderSample();
    await app.setOnline(false);

    await app.setOnline(true);

    expect(getSample).toHaveBeenCalledTimes(2);
  });

  test('refetches when the app returns to the foreground', async () => {
    const addListener = jest.mocked(AppState.addEventListener).mockClear();
    const { getSample } = await renderSample();

    act(() => addListener.mock.calls.forEach(([, listener]) => listener('active')));
    await advanceTime();

    expect(getSample).toHaveBeenCalledTimes(2);
  });

  test('a covered screen refetches only when it regains focus', async () => {
    const { getSample, reportServerChange } = await renderSample();
    await navigate(() => router.push('/other'));
    await reportServerChange();
    expect(getSample).toHaveBeenCalledTimes(1);

    await navigate(() => router.back());

    expect(getSample).toHaveBeenCalledTimes(2);
  });

  test('sends one request for each change of arguments, cached or not', async () => {
    const { app } = await renderSample();

    await navigate(() => router.setParams({ id: 'B' }));
    await navigate(() => router.setParams({ id: 'A' }));

    expect(app.api.getRequests('getInvite').map(({ code }) => code)).toEqual(['A', 'B', 'A']);
  });
});
