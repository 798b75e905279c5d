import { router } from 'expo-router';

import type { User } from '@/lib/api/generated';

/**
 * Closes the invite screen and opens the first screen that `user` is allowed: sign-in, profile setup
 * or Home. A cold start from a link leaves nothing to go back to.
 */
export function openFirstScreen(user: User | null): void {
  if (!user) router.dismissTo('/sign-in');
  else router.dismissTo(user.isProfileComplete ? '/' : '/profile-setup');
}
