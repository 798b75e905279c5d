type OptionalText = string | false | null | undefined;

/** Joins the non-empty `parts` with a middle dot: `18 holes · trolley`. */
export function joinDetails(...parts: OptionalText[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** `Omar, Sana and Bilal` */
export function formatList(items: readonly string[]): string {
  if (items.length <= 1) return items.join('');
  return `${items.slice(0, -1).join(', ')} and ${items[items.length - 1]}`;
}

/** Counts as the server does; `String.length` counts an emoji twice. */
export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

export function getFirstName(fullName: string): string {
  return fullName.trim().split(/\s+/)[0] ?? '';
}

const ZERO_WIDTH_NON_JOINER = '\u200c';
const ARABIC_SCRIPT_PATTERN = /[\u0600-\u06ff]/;

export function hasArabicScript(text: string): boolean {
  return ARABIC_SCRIPT_PATTERN.test(text);
}

/** Returns the initials of the first and last word. Urdu letters are kept from joining up. */
export function getInitials(fullName: string): string {
  const [firstInitial, ...otherInitials] = fullName
    .trim()
    .split(/\s+/)
    .map((word) => Array.from(word)[0]);
  const separator = hasArabicScript(fullName) ? ZERO_WIDTH_NON_JOINER : '';
  return [firstInitial, ...otherInitials.slice(-1)].join(separator).toUpperCase();
}

/** Returns a stable unsigned 32-bit FNV-1a hash, for picking a colour or a drawing from `text`. */
export function hashText(text: string): number {
  let hash = 0x811c9dc5;
  for (let index = 0; index < text.length; index += 1) {
    hash = Math.imul(hash ^ text.charCodeAt(index), 0x01000193);
  }
  return hash >>> 0;
}
