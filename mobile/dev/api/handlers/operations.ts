import { buildAnnouncementPage, buildDashboard, buildSupplierLists } from '../fixtures/operations';
import type { HandlerFactory } from '../types';

export const createHandlers: HandlerFactory = () => ({
  getOrganiserDashboard: () => buildDashboard(),
  getOrganiserSupplierLists: () => buildSupplierLists(),
  listOrganiserAnnouncements: () => buildAnnouncementPage(),
});
