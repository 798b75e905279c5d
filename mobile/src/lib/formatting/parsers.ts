import { z } from 'zod';

import { formatMoney } from './numbers';

const MAX_AMOUNT = 10_000_000;
const MAX_HANDICAP = 54;
const MAX_PLUS_HANDICAP = 10;

/** Converts Urdu and Arabic digits and separators to ASCII, and drops invisible direction marks. */
export function normalizeDigits(text: string): string {
  return (
    text
      // Both digit blocks start at a multiple of 16.
      .replace(/[\u0660-\u0669\u06f0-\u06f9]/g, (digit) => String(digit.charCodeAt(0) % 16))
      .replace(/[\u066b\u06d4]/g, '.')
      .replace(/[\u060c\u066c]/g, ',')
      .replace(/[\u061c\u200b-\u200f\u202a-\u202e\u2066-\u2069\ufeff]/g, '')
  );
}

/** Reduces `Rs. 12,000.00/-` to `12000`. */
function stripAmountFormatting(text: string): string {
  return normalizeDigits(text)
    .replace(/[\s,]/g, '')
    .replace(/^(rs\.?|pkr|₨)|(rs\.?|pkr|\/-)$/gi, '')
    .replace(/\.0{1,2}$/, '');
}

/** Parses a typed amount into whole rupees, and empty text into `null`. */
export const optionalAmountSchema = z
  .string()
  .transform(stripAmountFormatting)
  .pipe(
    z
      .string()
      .refine((text) => !/^[-−]/.test(text), { error: 'An amount cannot be negative', abort: true })
      .refine((text) => !/^\d*\.\d+$/.test(text), {
        error: 'Enter whole rupees, without a decimal point',
        abort: true,
      })
      .regex(/^\d*$/, { error: 'Enter the amount in figures, such as 12,000', abort: true })
      .refine((text) => Number(text) <= MAX_AMOUNT, `The limit is ${formatMoney(MAX_AMOUNT)}`),
  )
  .transform((text) => (text === '' ? null : Number(text)));

/** Parses a typed amount into whole rupees, and refuses empty text. */
export const amountSchema = optionalAmountSchema.pipe(z.number('Enter an amount'));

/** Parses a typed handicap: `+2` becomes -2, and empty text becomes `null`. */
export const handicapSchema = z
  .string()
  .transform((text) => normalizeDigits(text).replace(/\s/g, '').replace(',', '.'))
  .pipe(
    z
      .string()
      .regex(/^(\+?\d+(\.\d?)?)?$/, 'Enter a handicap such as 12.4, or +2 for a plus handicap'),
  )
  .transform((text) => {
    if (text === '') return null;
    // Subtracting from zero keeps `+0` from becoming negative zero.
    return text.startsWith('+') ? 0 - Number(text) : Number(text);
  })
  .refine(
    (handicap) => handicap === null || (handicap >= -MAX_PLUS_HANDICAP && handicap <= MAX_HANDICAP),
    `A handicap runs from +${MAX_PLUS_HANDICAP} to ${MAX_HANDICAP}`,
  );
