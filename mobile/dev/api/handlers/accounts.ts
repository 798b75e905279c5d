import type { HandlerFactory } from '../types';

export const createHandlers: HandlerFactory = ({ user }) => {
  let storedUser = user;
  return {
    requestCode: ({ body }) => ({ phone: body.phone, resendAfterSeconds: 60 }),
    verifyCode: () => ({ token: 'test-token', user: storedUser }),
    signOut: () => undefined,
    deleteMe: () => undefined,
    getMe: () => storedUser,
    updateMe: ({ body }) => {
      storedUser = { ...storedUser, ...body, isProfileComplete: true };
      return storedUser;
    },
  };
};
