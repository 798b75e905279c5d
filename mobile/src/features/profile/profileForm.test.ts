import { buildUser } from '@dev/api/fixtures/accounts';

import { getProfileFormValues, profileSchema, type ProfileFormValues } from './profileForm';

function parseProfile(changes: Partial<ProfileFormValues>) {
  return profileSchema.safeParse({ ...getProfileFormValues(buildUser()), ...changes });
}

test.each(['محمد علی', "D'Souza", '=1+1', '<b>Ali</b>'])('keeps the name %s unchanged', (name) => {
  expect(parseProfile({ name }).data?.name).toBe(name);
});

test('refuses a name over 100 characters and names the limit', () => {
  expect(parseProfile({ name: 'a'.repeat(101) }).error?.issues[0]?.message).toContain('100');
});

test.each([
  ['12.4', 12.4],
  ['12,4', 12.4],
  ['+2', -2],
  ['', null],
])('parses the handicap %j as %p', (handicap, expectedHandicap) => {
  expect(parseProfile({ handicap }).data?.handicap).toBe(expectedHandicap);
});

test('starts from a stored plus handicap as it is typed', () => {
  expect(getProfileFormValues(buildUser({ handicap: -2 })).handicap).toBe('+2');
});

test('reports a missing club name together with other errors', () => {
  const issues = parseProfile({ gender: undefined, clubName: ' ' }).error?.issues;

  expect(issues?.map((issue) => issue.path[0])).toEqual(['gender', 'clubName']);
});

test('drops the club name of a non-member', () => {
  expect(parseProfile({ isClubMember: false }).data?.clubName).toBe('');
});

test('refuses an email address without a domain', () => {
  expect(parseProfile({ email: 'ayesha' }).success).toBe(false);
});
