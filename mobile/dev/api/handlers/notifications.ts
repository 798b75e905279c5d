import { buildNotificationPage } from '../fixtures/notifications';
import type { HandlerFactory } from '../types';

export const createHandlers: HandlerFactory = () => ({
  listNotifications: () => buildNotificationPage([]),
  markNotificationRead: () => undefined,
  markAllNotificationsRead: () => undefined,
});
