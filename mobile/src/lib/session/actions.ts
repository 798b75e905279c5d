import { createAction } from '@reduxjs/toolkit';

import type { Session } from '@/lib/api/generated';

export const sessionStarted = createAction<Session>('session/started');

/** The user signed out or deleted the account. Everything stored for the user is cleared. */
export const signedOut = createAction('session/signedOut');

/** The server refused the token. Unsynced edits are kept for the user's next sign-in. */
export const sessionExpired = createAction('session/expired');
