import { z } from 'zod';

import type { Group } from '@/lib/api/generated';
import { formatDateRange, normalizeDigits } from '@/lib/formatting';

const CODE_LENGTH = 8;
const INVITE_LINK_PATTERN = /(?:^|\/)join\/([a-z0-9-]+)/i;

/** Returns the code of an invite link anywhere in `text`, as it is written there. */
export function findLinkedInviteCode(text: string): string | undefined {
  return INVITE_LINK_PATTERN.exec(text)?.[1];
}

/** Returns the code in `text`, which is a typed code, a link or a whole shared message. */
export function normalizeInviteCode(text: string): string {
  const code = findLinkedInviteCode(text) ?? normalizeDigits(text);
  return code.replace(/[\s\u2010-\u2015-]/g, '').toUpperCase();
}

export const inviteCodeSchema = z
  .string()
  .transform(normalizeInviteCode)
  .pipe(
    z
      .string()
      .regex(
        new RegExp(`^[A-Z0-9]{${CODE_LENGTH}}$`),
        `An invite code has ${CODE_LENGTH} letters and digits, such as K7QM 4TXD`,
      ),
  );

/** `K7QM 4TXD` */
export function formatInviteCode(code: string): string {
  return `${code.slice(0, CODE_LENGTH / 2)} ${code.slice(CODE_LENGTH / 2)}`;
}

export function buildInviteMessage({ tour, inviteUrl, inviteCode }: Group): string {
  return [
    `Join my group for ${tour.title} (${formatDateRange(tour.startDate, tour.endDate)}) on Karwan:`,
    inviteUrl,
    `Invite code: ${formatInviteCode(inviteCode)}`,
  ].join('\n');
}
