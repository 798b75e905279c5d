/** Arranges a test's data on the real server. */
import type { Session, User } from '../../mobile/src/lib/api/generated';
import { readResult, sendRequest } from './http';

export { callApi, requestApi } from './http';
export type { Session };

type Profile = Partial<Pick<User, 'phone' | 'name' | 'gender' | 'role' | 'handicap' | 'clubName'>>;

/** Creates a signed-in golfer, with a random number unless `profile` has one. */
export async function createGolfer(profile: Profile = {}): Promise<Session> {
  return readResult(await sendRequest('POST', '/dev/sessions', profile));
}

export function createOrganiser(profile: Profile = {}): Promise<Session> {
  return createGolfer({ name: 'Kamran Siddiqui', ...profile, role: 'organiser' });
}

export async function expireDeadline(tour: { id: string }): Promise<void> {
  await readResult(await sendRequest('POST', `/dev/tours/${tour.id}/expire-deadline`));
}
