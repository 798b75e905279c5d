// The words that users see for the API's enum values. Indexing a table with a generated enum type
// fails to compile when the server adds a value that has no label.

export const GENDER_LABELS = {
  female: 'Female',
  male: 'Male',
  unspecified: 'Prefer not to say',
} as const;

export const TOUR_STATUS_LABELS = {
  draft: 'Draft',
  open: 'Open',
  closed: 'Registration closed',
  completed: 'Completed',
  cancelled: 'Cancelled',
} as const;

export const REGISTRATION_STATUS_LABELS = {
  draft: 'Draft',
  submitted: 'Registered',
  waitlisted: 'Waitlisted',
  cancelled: 'Cancelled',
} as const;

export const TRANSPORT_MODE_LABELS = {
  ownCar: 'Own car',
  needSeat: 'Seat needed',
  organiser: 'Organiser transport',
} as const;

export const ROOM_TYPE_LABELS = { single: 'Single room', shared: 'Shared room' } as const;

export const EQUIPMENT_LABELS = { none: 'None', trolley: 'Trolley', cart: 'Cart' } as const;

export const GROUP_MEMBER_STATUS_LABELS = {
  invited: 'Invited',
  joined: 'Joined',
  removed: 'Removed',
} as const;

export const REQUEST_STATUS_LABELS = {
  requested: 'Awaiting an answer',
  accepted: 'Accepted',
  declined: 'Declined',
  cancelled: 'Cancelled',
} as const;

export const PAYMENT_METHOD_LABELS = {
  bank: 'Bank transfer',
  cash: 'Cash',
  jazzCash: 'JazzCash',
  easypaisa: 'Easypaisa',
} as const;

/** Turns a label table into the `options` of `OptionTiles`, `SegmentedTabs` or `FilterChips`. */
export function toOptions<Value extends string>(
  labels: Record<Value, string>,
): { value: Value; label: string }[] {
  return (Object.keys(labels) as Value[]).map((value) => ({ value, label: labels[value] }));
}
