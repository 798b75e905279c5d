import { buildInvoice } from '../fixtures/invoices';
import { buildHome, buildSummary, buildTour } from '../fixtures/tours';
import type { HandlerFactory } from '../types';

export const createHandlers: HandlerFactory = ({ user }) => ({
  getHome: () => buildHome({ user }),
  getMyTours: () => ({ drafts: [], upcoming: [], past: [] }),
  getTour: ({ tourId }) => buildTour({ id: tourId }),
  getSummary: ({ tourId }) => buildSummary({ tour: buildTour({ id: tourId }) }),
  getInvoice: () => buildInvoice(),
});
