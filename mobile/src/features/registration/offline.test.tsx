import { createApiError, createTimeoutError } from '@dev/api/errors';
import { buildTour } from '@dev/api/fixtures/tours';
import { advanceTime } from '@dev/testing/renderApp';
import { pressControl, renderWizard, withinStop, WIZARD_PATH } from '@dev/testing/renderWizard';
import { act, screen, userEvent } from '@testing-library/react-native';

import { serverDataChanged } from '@/lib/store/freshnessSlice';

async function chooseSharedRoomOffline() {
  const rendered = await renderWizard({ registration: { currentStep: 4 } });
  await rendered.app.setOnline(false);
  await pressControl('radio', /Shared room/);
  return rendered;
}

describe('offline', () => {
  test('an edit is marked as saved on the phone, with an outdated estimate', async () => {
    await chooseSharedRoomOffline();

    expect(screen.getByText('Saved on this phone')).toBeOnTheScreen();
    expect(screen.getByText('Updates on reconnect')).toBeOnTheScreen();
  });

  test('the edit is marked as saved after reconnecting', async () => {
    const { app } = await chooseSharedRoomOffline();

    await app.setOnline(true);

    expect(screen.getByText('Saved')).toBeOnTheScreen();
  });

  test('Submit is disabled, with the banner and the reason', async () => {
    const { app } = await renderWizard({ registration: { currentStep: 5 } });

    await app.setOnline(false);

    expect(screen.getByRole('button', { name: 'Submit' })).toBeDisabled();
    expect(screen.getByText(/You are offline/)).toBeOnTheScreen();
    expect(screen.getByText('Connect to the internet to submit')).toBeOnTheScreen();
  });

  test('the summary says that it lacks an unsynced edit', async () => {
    const registration = { status: 'submitted' } as const;
    const { app } = await renderWizard({ registration, path: `${WIZARD_PATH}?step=4` });
    await app.setOnline(false);
    await pressControl('radio', /Shared room/);

    await pressControl('button', 'Done');

    expect(screen.getByText(/the estimate update here when you reconnect/)).toBeOnTheScreen();
  });

  test('a restart resumes at the step that was reached', async () => {
    const { app } = await chooseSharedRoomOffline();
    await pressControl('button', 'Next');

    await app.restart(WIZARD_PATH);

    expect(screen.getByRole('progressbar', { name: 'Step 5 of 5' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /Shared room/ })).toBeOnTheScreen();
  });
});

describe('on a weak connection', () => {
  async function chooseSharedRoomWith(updateRegistration: () => Promise<never>) {
    const rendered = await renderWizard({ registration: { currentStep: 4 } });
    rendered.app.api.setHandlers({ updateRegistration });
    await pressControl('radio', /Shared room/);
    return rendered;
  }

  const neverRespond = () => new Promise<never>(() => undefined);
  const timeOut = () => Promise.reject(createTimeoutError());

  test('Submit waits for a running autosave', async () => {
    await chooseSharedRoomWith(neverRespond);

    await pressControl('button', 'Next');

    expect(screen.getByText('Saving')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Submit' })).toBeDisabled();
  });

  test('a refetch does not overwrite an unsynced edit', async () => {
    const { app } = await chooseSharedRoomWith(neverRespond);

    act(() => void app.store.dispatch(serverDataChanged()));
    await advanceTime();

    expect(app.api.getRequests('getSummary')).toHaveLength(2);
    expect(screen.getByRole('radio', { name: /Shared room/ })).toBeChecked();
  });

  test('a timeout ends Saving and says where the choices are', async () => {
    await chooseSharedRoomWith(timeOut);

    expect(screen.getByText('Saved on this phone')).toBeOnTheScreen();
    expect(screen.getByText(/We cannot reach Karwan/)).toBeOnTheScreen();
  });

  test('Retry sends the edit at once', async () => {
    const { app, server } = await chooseSharedRoomWith(timeOut);
    app.api.setHandlers(server.handlers);

    await pressControl('button', 'Retry');

    expect(server.registration.roomType).toBe('shared');
  });
});

describe('when the deadline passes while offline', () => {
  async function missDeadline() {
    const { app, server } = await chooseSharedRoomOffline();
    const refusal = createApiError(409, { message: 'Registration closed' });
    server.summary = { ...server.summary, tour: buildTour({ status: 'closed' }) };
    app.api.setHandlers({ updateRegistration: () => Promise.reject(refusal) });
    return app;
  }

  test('another screen says which edit was refused and why', async () => {
    const app = await missDeadline();
    await pressControl('button', 'Finish later');

    await app.setOnline(true);

    expect(screen).toHavePathname('/');
    expect(screen.getByText('Accommodation: Shared room')).toBeOnTheScreen();
    expect(screen.getByText('Registration closed')).toBeOnTheScreen();
  });

  test('the wizard returns to the choice on the server', async () => {
    const app = await missDeadline();

    await app.setOnline(true);
    await pressControl('button', 'OK');

    expect(screen.getByRole('radio', { name: /Single room/ })).toBeChecked();
  });
});

describe('when a stop is removed while offline', () => {
  const message = 'This stop is no longer part of the tour.';

  async function editBothStopsAndRemoveFirst() {
    const { app, server } = await renderWizard({ registration: { currentStep: 3 } });
    await app.setOnline(false);
    await userEvent.press(withinStop(1).getByRole('radio', { name: /9 holes/ }));
    await pressControl('button', 'Use these choices for every stop');

    server.summary = { ...server.summary, tour: buildTour({ stops: buildTour().stops.slice(1) }) };
    server.setFields({ stopChoices: server.registration.stopChoices.slice(1) });
    app.api.setHandlers({
      updateRegistration: ({ body }) => {
        const hasRemovedStop = body.stopChoices?.some(({ stopId }) => stopId === 'stop-1');
        if (hasRemovedStop) throw createApiError(400, { code: 'stop_not_found', message });
        return server.applyPatch(body);
      },
    });
    await app.setOnline(true);
    return server;
  }

  test('the notice names that stop', async () => {
    await editBothStopsAndRemoveFirst();

    expect(screen.getByText('Islamabad Golf Club: 9 holes')).toBeOnTheScreen();
    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  test('the other stop keeps its edit', async () => {
    const server = await editBothStopsAndRemoveFirst();

    expect(server.registration.stopChoices).toMatchObject([{ stopId: 'stop-2', holes: 9 }]);
  });
});
