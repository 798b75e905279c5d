import { buildGroup } from '@dev/api/fixtures/groups';

import { normalizeSystemPath } from './invite/normalizeSystemPath';
import { buildInviteMessage, inviteCodeSchema } from './inviteCode';

test.each([
  'k7qm 4txd',
  'K7QM-4TXD',
  '\u202a K7QM4TXD \u202c',
  'K۷QM ۴TXD',
  'https://karwan.test/join/K7QM4TXD',
  'https://karwan.test/join/k7qm4txd/?source=whatsapp',
  buildInviteMessage(buildGroup()),
])('parses %j as K7QM4TXD', (text) => {
  expect(inviteCodeSchema.parse(text)).toBe('K7QM4TXD');
});

test.each(['', 'K7QM 4TX', 'K7QM4TXDD', 'https://karwan.test/'])('refuses %j', (text) => {
  expect(inviteCodeSchema.safeParse(text).error?.message).toContain('8 letters and digits');
});

test.each([
  'https://karwan.test/join/K7QM4TXD',
  'https://karwan.test/join/K7QM4TXD.',
  'karwan://join/k7qm-4txd',
  'karwan:///join/K7QM4TXD',
  'exp://laptop.test:8081/--/join/K7QM4TXD',
])('routes the system link %s to the invite screen', (path) => {
  expect(normalizeSystemPath({ path })).toBe('/join/K7QM4TXD');
});

test('leaves another system link unchanged', () => {
  expect(normalizeSystemPath({ path: 'karwan://notifications' })).toBe('karwan://notifications');
});
