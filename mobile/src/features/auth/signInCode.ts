import { normalizeDigits } from '@/lib/formatting';

export const CODE_LENGTH = 6;

/** Returns the code in typed or pasted `text`, which may be a whole text message. */
export function parseSignInCode(text: string): string {
  const normalizedText = normalizeDigits(text);
  const wholeCode = /\b\d{3}[\s-]?\d{3}\b/.exec(normalizedText)?.[0];
  return (wholeCode ?? normalizedText).replace(/\D/g, '').slice(0, CODE_LENGTH);
}
