import { createApiError, createTimeoutError } from '@dev/api/errors';
import { buildUser } from '@dev/api/fixtures/accounts';
import type { Handlers } from '@dev/api/types';
import { advanceTime, renderApp } from '@dev/testing/renderApp';
import { fireEvent, screen, userEvent } from '@testing-library/react-native';

function renderCodeEntry(handlers: Handlers = {}) {
  const path = '/sign-in-code?phone=%2B923001234567&resendAfterSeconds=60';
  return renderApp({ path, user: null, handlers });
}

async function enterCode(text: string) {
  fireEvent.changeText(screen.getByLabelText('6-digit code'), text);
  await advanceTime();
}

function refuseWith(...errorArguments: Parameters<typeof createApiError>) {
  return () => Promise.reject(createApiError(...errorArguments));
}

const lockOut = refuseWith(429, { code: 'locked_out', retryAfterSeconds: 600 });

test('verifies a pasted code without a tap', async () => {
  const app = await renderCodeEntry();

  await enterCode('123 456');

  expect(app.api.getRequests('verifyCode')).toEqual([
    { body: { phone: '+923001234567', code: '123456', requestId: expect.any(String) } },
  ]);
});

test('sends nothing for an incomplete code', async () => {
  const app = await renderCodeEntry();

  await enterCode('12345');

  expect(app.api.getRequests('verifyCode')).toEqual([]);
  expect(screen.getByRole('button', { name: 'Verify' })).toBeDisabled();
});

test('a returning user lands on Home', async () => {
  await renderCodeEntry();

  await enterCode('123456');

  expect(screen).toHavePathname('/');
});

test('a new user lands on Profile setup', async () => {
  const user = buildUser({ name: '', isProfileComplete: false });
  await renderCodeEntry({ verifyCode: () => ({ token: 'token', user }) });

  await enterCode('123456');

  expect(screen.getByRole('heading', { name: 'Set up your profile' })).toBeOnTheScreen();
});

test('a wrong code is explained and cleared', async () => {
  const message = 'That code is not right. 4 attempts left.';
  await renderCodeEntry({ verifyCode: refuseWith(400, { code: 'wrong_code', message }) });

  await enterCode('111111');

  expect(screen.getByRole('alert')).toHaveTextContent(message);
  expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('');
});

test('Retry after a timeout repeats the same code and request id', async () => {
  const app = await renderCodeEntry({ verifyCode: () => Promise.reject(createTimeoutError()) });
  await enterCode('123456');

  await userEvent.press(screen.getByRole('button', { name: 'Retry' }));

  const [firstRequest, secondRequest] = app.api.getRequests('verifyCode');
  expect(secondRequest).toEqual(firstRequest);
});

test('a lockout counts down and blocks entry', async () => {
  await renderCodeEntry({ verifyCode: lockOut });
  await enterCode('111111');

  await advanceTime(5_000);

  expect(screen.getByText('You can try again in 9:55.')).toBeOnTheScreen();
  expect(screen.getByLabelText('6-digit code')).toBeDisabled();
});

test('entry is possible again after the lockout', async () => {
  await renderCodeEntry({ verifyCode: lockOut });
  await enterCode('111111');

  await advanceTime(600_000);

  expect(screen.getByLabelText('6-digit code')).toBeEnabled();
});

test('resend is not offered before 60 seconds', async () => {
  await renderCodeEntry();

  await advanceTime(59_000);

  expect(screen.getByText(/Resend in 0:01/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Resend code' })).toBeNull();
});

test('a resend restarts the wait', async () => {
  await renderCodeEntry();
  await advanceTime(60_000);

  await userEvent.press(screen.getByRole('button', { name: 'Resend code' }));

  expect(await screen.findByText(/Resend in 1:00/)).toBeOnTheScreen();
});

test('a refused resend shows its reason', async () => {
  const message = 'A number can get at most 10 codes a day.';
  await renderCodeEntry({ requestCode: refuseWith(429, { code: 'daily_code_limit', message }) });
  await advanceTime(60_000);

  await userEvent.press(screen.getByRole('button', { name: 'Resend code' }));

  expect(await screen.findByRole('alert')).toHaveTextContent(message);
});

test('returns to sign-in when opened without a number', async () => {
  await renderApp({ path: '/sign-in-code', user: null });

  expect(screen).toHavePathname('/sign-in');
});
