import { createApiError, createTimeoutError, createUnreachableError } from '@dev/api/errors';

import { isRefusal, toRequestError } from './errors';

test('keeps the fields of a server error', () => {
  const body = { code: 'locked_out', message: 'Please wait.', retryAfterSeconds: 600 };

  expect(toRequestError(createApiError(429, body))).toMatchObject({
    kind: 'response',
    status: 429,
    ...body,
  });
});

test('replaces the HTML body of a gateway error with a message for the user', () => {
  const error = { isAxiosError: true, response: { status: 502, data: '<h1>Bad Gateway</h1>' } };

  expect(toRequestError(error).message).toBe(
    'Karwan has a problem at the moment. Please try again shortly.',
  );
});

test.each([
  ['timeout', createTimeoutError()],
  ['unreachable', createUnreachableError()],
  ['unexpected', new TypeError('Not an HTTP failure')],
])('classifies a failure without a response as %s', (expectedKind, error) => {
  expect(toRequestError(error).kind).toBe(expectedKind);
});

test.each([400, 403, 404, 409, 422])('status %i is a refusal', (status) => {
  expect(isRefusal(createApiError(status))).toBe(true);
});

test.each([401, 408, 429, 500, 503])('status %i is not a refusal', (status) => {
  expect(isRefusal(createApiError(status))).toBe(false);
});
