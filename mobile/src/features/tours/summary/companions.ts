import type { Companion, Summary } from '@/lib/api/generated';
import { formatList, getFirstName } from '@/lib/formatting';

export interface Contact {
  id: string;
  name: string;
  phone: string;
  roles: string[];
}

export function excludeMe<Member extends Companion>(members: Member[]): Member[] {
  return members.filter((member) => !member.isMe);
}

/** `Omar and Sana` */
export function formatFirstNames(members: Companion[]): string {
  return formatList(members.map(({ golfer }) => getFirstName(golfer.name)));
}

/** Lists each companion whose number the server revealed once, with every role that they have. */
export function listContacts({ car, room, group, flights }: Summary): Contact[] {
  const occupants = car?.occupants ?? [];
  const membersByRole: Record<string, Companion[]> = {
    Driver: occupants.filter((occupant) => occupant.isDriver),
    'Same car': occupants.filter((occupant) => !occupant.isDriver),
    'Room-mate': room ? [room.roomMate] : [],
    Group: group?.members ?? [],
    Flightmate: flights.flatMap((flight) => flight.members),
  };

  const contactsById = new Map<string, Contact>();
  for (const [role, members] of Object.entries(membersByRole)) {
    for (const { golfer, phone } of excludeMe(members)) {
      if (!phone) continue;
      const roles = new Set(contactsById.get(golfer.id)?.roles).add(role);
      contactsById.set(golfer.id, { id: golfer.id, name: golfer.name, phone, roles: [...roles] });
    }
  }
  return [...contactsById.values()];
}
