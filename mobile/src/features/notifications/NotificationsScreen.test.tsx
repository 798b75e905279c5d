import { act, screen, userEvent } from '@testing-library/react-native';
import { router } from 'expo-router';

import type { Notification } from '@/lib/api/generated';
import { createUnreachableError } from '@dev/api/errors';
import { buildNotification, buildNotificationPage } from '@dev/api/fixtures/notifications';
import { FakePushService } from '@dev/FakePushService';
import { advanceTime, renderApp } from '@dev/testing/renderApp';

const path = '/notifications';
const BANNER_TITLE = 'Push alerts are off';

function createListHandler(...notifications: Notification[]) {
  return { listNotifications: () => buildNotificationPage(notifications) };
}

test('says what will appear in an empty list', async () => {
  await renderApp({ path });

  expect(await screen.findByText('No notifications yet')).toBeOnTheScreen();
});

test('offers Retry when the list fails to load', async () => {
  const listNotifications = () => {
    throw createUnreachableError();
  };
  const app = await renderApp({ path, handlers: { listNotifications } });
  app.api.setHandlers(createListHandler(buildNotification()));

  await userEvent.press(await screen.findByRole('button', { name: 'Retry' }));

  expect(await screen.findByText(/Sana Malik joined/)).toBeOnTheScreen();
});

test('shows the cached list after an offline restart', async () => {
  const app = await renderApp({ path, handlers: createListHandler(buildNotification()) });

  await app.setOnline(false);
  await app.restart(path);

  expect(await screen.findByText(/Sana Malik joined/)).toBeOnTheScreen();
});

test('a press marks the notification read', async () => {
  const app = await renderApp({ path, handlers: createListHandler(buildNotification()) });

  await userEvent.press(await screen.findByRole('button', { name: /^Unread/ }));

  expect(app.api.getRequests('markNotificationRead')).toEqual([
    { notificationId: 'notification-1' },
  ]);
});

test('a press says so when the subject is gone', async () => {
  await renderApp({ path, handlers: createListHandler(buildNotification({ screen: 'group' })) });

  await userEvent.press(await screen.findByRole('button', { name: /Sana Malik joined/ }));

  expect(await screen.findByText('You are not in a group')).toBeOnTheScreen();
});

test('a carpool notification returns to the tabs, on Connect', async () => {
  await renderApp({ handlers: createListHandler(buildNotification({ screen: 'carpool' })) });
  await userEvent.press(await screen.findByRole('button', { name: 'Notifications' }));

  await userEvent.press(await screen.findByRole('button', { name: /Sana Malik joined/ }));

  expect(screen).toHavePathnameWithParams('/connect?tourId=tour-margalla&tab=carpool');
  expect(router.canDismiss()).toBe(false);
});

test('marks all read', async () => {
  const app = await renderApp({ path, handlers: createListHandler(buildNotification()) });
  app.api.setHandlers({
    markAllNotificationsRead: () =>
      app.api.setHandlers(createListHandler(buildNotification({ read: true }))),
  });

  await userEvent.press(await screen.findByRole('button', { name: 'Mark all read' }));
  await advanceTime();

  expect(screen.getByText(/Sana Malik joined/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Unread|Mark all read/ })).toBeNull();
});

test('appends the next page', async () => {
  const olderNotification = buildNotification({ id: 'notification-2', text: 'An older one' });
  await renderApp({
    path,
    handlers: {
      listNotifications: ({ cursor }) =>
        cursor === 'page-2'
          ? buildNotificationPage([olderNotification])
          : buildNotificationPage([buildNotification()], 'page-2'),
    },
  });

  await userEvent.press(await screen.findByRole('button', { name: 'Show older' }));

  expect(await screen.findByText('An older one')).toBeOnTheScreen();
  expect(screen.getByText(/Sana Malik joined/)).toBeOnTheScreen();
});

test('a push message refreshes the list', async () => {
  const app = await renderApp({ path, push: new FakePushService() });
  const notification = buildNotification();
  app.api.setHandlers(createListHandler(notification));

  act(() => app.push.emit({ notificationId: notification.id, text: notification.text }));

  expect(await screen.findByText(notification.text)).toBeOnTheScreen();
});

describe('the push banner', () => {
  test('appears above the list when there is no token', async () => {
    const handlers = createListHandler(buildNotification());
    await renderApp({ path, handlers, push: new FakePushService(null) });

    expect(await screen.findByText(BANNER_TITLE)).toBeOnTheScreen();
    expect(screen.getByText(/Sana Malik joined/)).toBeOnTheScreen();
  });

  test('is absent when there is a token', async () => {
    await renderApp({ path, push: new FakePushService() });

    await screen.findByText('No notifications yet');
    expect(screen.queryByText(BANNER_TITLE)).toBeNull();
  });

  test('stays dismissed after a restart', async () => {
    const app = await renderApp({ path, push: new FakePushService(null) });

    await userEvent.press(await screen.findByRole('button', { name: 'Dismiss' }));
    await app.restart(path);

    await screen.findByText('No notifications yet');
    expect(screen.queryByText(BANNER_TITLE)).toBeNull();
  });
});

test('keeps a sentence that starts with an Urdu name left to right', async () => {
  const text = 'محمد علی joined your group.';
  await renderApp({ path, handlers: createListHandler(buildNotification({ text })) });

  expect(await screen.findByText(`\u200e${text}`)).toBeOnTheScreen();
});
