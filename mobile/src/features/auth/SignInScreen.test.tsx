import { createApiError, createTimeoutError } from '@dev/api/errors';
import { renderApp } from '@dev/testing/renderApp';
import { screen, userEvent } from '@testing-library/react-native';

async function sendCodeTo(text: string) {
  await userEvent.paste(screen.getByLabelText('Mobile number'), text);
  await userEvent.press(screen.getByRole('button', { name: 'Send code' }));
}

test('a signed-out user starts at sign-in', async () => {
  await renderApp({ path: '/profile', user: null });

  expect(screen.getByRole('heading', { name: 'Your mobile number' })).toBeOnTheScreen();
});

test('requests a code for the number in E.164', async () => {
  const app = await renderApp({ path: '/sign-in', user: null });

  await sendCodeTo('0300-1234567');

  expect(app.api.getRequests('requestCode')).toEqual([{ body: { phone: '+923001234567' } }]);
});

test('opens code entry for the number', async () => {
  await renderApp({ path: '/sign-in', user: null });

  await sendCodeTo('0300 1234567');

  expect(await screen.findByText('+92 300 123 4567')).toBeOnTheScreen();
});

test('refuses a landline without a request', async () => {
  const app = await renderApp({ path: '/sign-in', user: null });

  await sendCodeTo('042 35761234');

  expect(await screen.findByRole('alert')).toHaveTextContent(/Pakistani mobile number/);
  expect(app.api.getRequests('requestCode')).toEqual([]);
});

test('keeps the number when the server is unreachable', async () => {
  await renderApp({ path: '/sign-in', user: null, isOnline: false });

  await sendCodeTo('03001234567');

  expect(await screen.findByRole('alert')).toHaveTextContent(/cannot reach Karwan/);
  expect(screen.getByLabelText('Mobile number')).toHaveDisplayValue('300 123 4567');
});

test('asks to try again after a timeout', async () => {
  const requestCode = () => Promise.reject(createTimeoutError());
  await renderApp({ path: '/sign-in', user: null, handlers: { requestCode } });

  await sendCodeTo('03001234567');

  expect(await screen.findByRole('alert')).toHaveTextContent(/taking too long.*try again/);
});

test('opens code entry with the remaining wait when a code was just sent', async () => {
  const error = createApiError(429, { code: 'resend_too_soon', retryAfterSeconds: 42 });
  const requestCode = () => Promise.reject(error);
  await renderApp({ path: '/sign-in', user: null, handlers: { requestCode } });

  await sendCodeTo('03001234567');

  expect(await screen.findByText(/Resend in 0:42/)).toBeOnTheScreen();
});

test('explains why the user is signed out after a 401', async () => {
  await renderApp({
    path: '/profile',
    handlers: { getMe: () => Promise.reject(createApiError(401)) },
  });

  expect(await screen.findByText(/Your session has ended/)).toBeOnTheScreen();
});
