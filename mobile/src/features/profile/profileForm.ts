import { z } from 'zod';

import type { User } from '@/lib/api/generated';
import { countCodePoints, formatHandicap, formatPhone, handicapSchema } from '@/lib/formatting';
import { optionalPhoneSchema } from '@/lib/forms/phoneSchema';

const MAX_NAME_LENGTH = 100;

const nameSchema = z
  .string()
  .trim()
  .refine(
    (name) => countCodePoints(name) <= MAX_NAME_LENGTH,
    `The limit is ${MAX_NAME_LENGTH} characters`,
  );

const optionalEmailSchema = z
  .string()
  .trim()
  .refine(
    (email) => email === '' || z.regexes.unicodeEmail.test(email),
    'Enter an email address such as name@example.com',
  );

export const profileSchema = z
  .object({
    name: nameSchema.min(1, 'Enter your full name'),
    gender: z.enum(['female', 'male', 'unspecified'], 'Choose one'),
    isClubMember: z.boolean('Choose Yes or No'),
    clubName: nameSchema,
    handicap: handicapSchema,
    email: optionalEmailSchema,
    emergencyContactName: nameSchema,
    emergencyContactPhone: optionalPhoneSchema,
  })
  .refine(({ isClubMember, clubName }) => !isClubMember || clubName !== '', {
    path: ['clubName'],
    error: 'Enter the name of your club',
    // Reported together with the errors of other fields, not after they are corrected.
    when: () => true,
  })
  .transform((profile) => ({ ...profile, clubName: profile.isClubMember ? profile.clubName : '' }));

export type ProfileFormValues = z.input<typeof profileSchema>;
export type ProfileChanges = z.output<typeof profileSchema>;

/** A new user starts with no gender and no membership chosen, so neither is saved unread. */
export function getProfileFormValues(user: User): Partial<ProfileFormValues> {
  return {
    name: user.name,
    gender: user.isProfileComplete ? user.gender : undefined,
    isClubMember: user.isProfileComplete ? user.isClubMember : undefined,
    clubName: user.clubName,
    handicap: user.handicap === null ? '' : formatHandicap(user.handicap),
    email: user.email,
    emergencyContactName: user.emergencyContactName,
    emergencyContactPhone: formatPhone(user.emergencyContactPhone),
  };
}
