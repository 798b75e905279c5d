import { z } from 'zod';

import { normalizeDigits } from '@/lib/formatting';

/** An optional country code, an optional trunk zero, then the ten digits of a mobile number. */
const MOBILE_NUMBER_PATTERN = /^(?:\+92|0092|92)?0?(3\d{9})$/;

/** Returns a typed Pakistani mobile number in E.164, or null if `text` is not one. */
export function parseMobileNumber(text: string): string | null {
  const match = MOBILE_NUMBER_PATTERN.exec(
    normalizeDigits(text).replace(/[\s().\u2010-\u2015-]/g, ''),
  );
  return match ? `+92${match[1]}` : null;
}

/** Parses a typed mobile number into E.164. */
export const phoneSchema = z
  .string()
  .transform(parseMobileNumber)
  .pipe(z.string('Enter a Pakistani mobile number, such as 0300\u00a01234567'));

/** Like `phoneSchema`, but empty text stays empty. */
export const optionalPhoneSchema = z
  .string()
  .transform((text) => (text.trim() === '' ? '' : parseMobileNumber(text)))
  .pipe(phoneSchema.out);
