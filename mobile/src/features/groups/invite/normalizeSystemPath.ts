import { findLinkedInviteCode, normalizeInviteCode } from '../inviteCode';

/** Routes every form of an invite link (https, custom scheme, trailing text) to `/join/<CODE>`. */
export function normalizeSystemPath({ path }: { path: string }): string {
  const code = findLinkedInviteCode(path);
  return code ? `/join/${normalizeInviteCode(code)}` : path;
}
