import type { ListOrganiserRegistrationsApiArg } from '@/lib/api/generated';

export type RegistrationFilter = NonNullable<ListOrganiserRegistrationsApiArg['filter']>;

export const FILTERS: Record<RegistrationFilter, { label: string; emptyTitle: string }> = {
  submitted: { label: 'Registered', emptyTitle: 'Nobody has submitted yet' },
  draft: { label: 'Drafts', emptyTitle: 'No unfinished drafts' },
  waitlisted: { label: 'Waitlist', emptyTitle: 'Nobody is waiting' },
  unpaid: { label: 'Unpaid', emptyTitle: 'Nobody owes anything' },
  refundDue: { label: 'Refund due', emptyTitle: 'Nobody is owed a refund' },
  needsSeat: { label: 'Need a seat', emptyTitle: 'Nobody needs a seat' },
  needsRoomMate: { label: 'Need a room-mate', emptyTitle: 'Nobody needs a room-mate' },
  needsFlight: { label: 'Need a flight', emptyTitle: 'Everyone has a flight' },
  cancelled: { label: 'Cancelled', emptyTitle: 'No cancellations' },
};

export const FILTER_NAMES = Object.keys(FILTERS) as RegistrationFilter[];
