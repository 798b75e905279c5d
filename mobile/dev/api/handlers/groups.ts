import { createApiError } from '../errors';
import type { HandlerFactory } from '../types';

export const createHandlers: HandlerFactory = () => ({
  getGroup: () => {
    throw createApiError(404, {
      code: 'group_not_found',
      message: 'You are not in a group for this tour.',
    });
  },
});
