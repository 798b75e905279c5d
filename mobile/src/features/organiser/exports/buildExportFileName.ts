/** Keeps a title in a three-byte script within the 255 bytes of a file name. */
const MAX_TITLE_LENGTH = 50;

/** Returns a file name without the characters that a file system or a `file:` URI reserves. */
export function buildExportFileName(tourTitle: string, extension: string): string {
  const shortTitle = Array.from(tourTitle).slice(0, MAX_TITLE_LENGTH).join('');
  const words = `${shortTitle} registrations`.split(/[\s\\/:*?"<>|#%&.[\]{}^`]+/).filter(Boolean);
  return `${words.join('-')}.${extension}`;
}
