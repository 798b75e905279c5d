import { createTimeoutError } from '@dev/api/errors';
import { FAKE_PUSH_TOKEN, FakePushService } from '@dev/FakePushService';
import { renderApp } from '@dev/testing/renderApp';

test('saves the token to the user once', async () => {
  const app = await renderApp({ push: new FakePushService() });

  await app.setOnline(false);
  await app.setOnline(true);

  expect(app.api.getRequests('updateMe')).toEqual([{ body: { pushToken: FAKE_PUSH_TOKEN } }]);
});

test('sends the token again on reconnect after a failure', async () => {
  const updateMe = () => {
    throw createTimeoutError();
  };
  const app = await renderApp({ push: new FakePushService(), handlers: { updateMe } });

  await app.setOnline(false);
  await app.setOnline(true);

  expect(app.api.getRequests('updateMe')).toHaveLength(2);
});

test('saves nothing without a token', async () => {
  const app = await renderApp({ push: new FakePushService(null) });

  expect(app.api.getRequests('updateMe')).toEqual([]);
});
