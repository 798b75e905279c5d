import type { Href } from 'expo-router';

import type { Group, GroupMember } from '@/lib/api/generated';
import { formatPhone } from '@/lib/formatting';

/** An invitee has no name, only the number that the leader typed. */
export function getMemberName(member: GroupMember): string {
  return member.golfer?.name ?? formatPhone(member.phone);
}

export function findMember(group: Group, userId: string): GroupMember | undefined {
  return group.members.find((member) => member.golfer?.id === userId);
}

export function listJoinedMembers(group: Group): GroupMember[] {
  return group.members.filter((member) => member.status === 'joined');
}

/** Whether `userId` can invite and remove members: the leader, until registration closes. */
export function canManageGroup(group: Group, userId: string): boolean {
  return group.leaderId === userId && group.tour.status === 'open';
}

interface RegistrationStep {
  label: string;
  href: Href;
}

/** Returns where `userId` goes to finish registering, or null once the registration is submitted. */
export function getNextRegistrationStep(group: Group, userId: string): RegistrationStep | null {
  const registration = findMember(group, userId)?.registration;
  const tourId = group.tour.id;
  if (!registration) return { label: 'Start your registration', href: `/tours/${tourId}/notes` };
  if (registration.status !== 'draft') return null;
  return { label: 'Continue your registration', href: `/tours/${tourId}/register` };
}

/** Returns the screen that follows joining `group`. */
export function getHrefAfterJoin(group: Group, userId: string): Href {
  return getNextRegistrationStep(group, userId)?.href ?? `/tours/${group.tour.id}/group`;
}
