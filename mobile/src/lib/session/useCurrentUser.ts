import { createContext, use } from 'react';

import type { User } from '@/lib/api/generated';

export const CurrentUserContext = createContext<User | null>(null);

/** Returns the signed-in user. Public screens read the nullable `selectUser` instead. */
export function useCurrentUser(): User {
  const user = use(CurrentUserContext);
  if (!user) throw new Error('useCurrentUser must be called inside SignedInLayout.');
  return user;
}
