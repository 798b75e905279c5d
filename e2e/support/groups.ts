import type { Group, OrganiserTour } from '../../mobile/src/lib/api/generated';
import { callApi, createGolfer, submitRegistration, type Session } from './api';

/** Registers a golfer named `leaderName` on `tour`, and creates their group. */
export async function createLedGroup(
  tour: OrganiserTour,
  leaderName = 'Ayesha Khan',
): Promise<{ leader: Session; group: Group }> {
  const leader = await createGolfer({ name: leaderName });
  await submitRegistration(leader, tour);
  return { leader, group: await callApi(leader, 'createGroup', { tourId: tour.id }) };
}

/** Creates a golfer who has joined `group` and has no registration. */
export async function addGroupMember(
  group: Group,
  profile?: Parameters<typeof createGolfer>[0],
): Promise<Session> {
  const member = await createGolfer(profile);
  await callApi(member, 'joinGroup', { code: group.inviteCode });
  return member;
}
