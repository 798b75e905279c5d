import type { TourFieldName } from './tourFormSchema';

export const SECTION_LABELS = {
  details: 'Details',
  dates: 'Dates',
  stops: 'Stops',
  fees: 'Fees',
} as const;

export type SectionName = keyof typeof SECTION_LABELS;

export const SECTION_NAMES = Object.keys(SECTION_LABELS) as SectionName[];

/** Where each field is edited, and what a sentence calls it. */
export const TOUR_FIELDS: Record<TourFieldName, { section: SectionName; noun: string }> = {
  title: { section: 'details', noun: 'the name' },
  description: { section: 'details', noun: 'the description' },
  importantNotes: { section: 'details', noun: 'the important notes' },
  contactPhone: { section: 'details', noun: 'the contact number' },
  startDate: { section: 'dates', noun: 'the first day' },
  endDate: { section: 'dates', noun: 'the last day' },
  registrationClosesAt: { section: 'dates', noun: 'the deadline' },
  capacity: { section: 'dates', noun: 'the number of places' },
  stops: { section: 'stops', noun: 'the stops' },
  caddyCategories: { section: 'fees', noun: 'the caddy categories' },
  singleRoomFee: { section: 'fees', noun: 'the single rate' },
  sharedRoomFee: { section: 'fees', noun: 'the shared rate' },
  accommodationNote: { section: 'fees', noun: 'the accommodation note' },
  organiserTransportFee: { section: 'fees', noun: 'the transport fee' },
  transportNote: { section: 'fees', noun: 'the meeting point' },
  paymentInstructions: { section: 'fees', noun: 'the payment instructions' },
};

export function listSectionFields(section: SectionName): TourFieldName[] {
  return (Object.keys(TOUR_FIELDS) as TourFieldName[]).filter(
    (name) => TOUR_FIELDS[name].section === section,
  );
}

/** Returns the first section that holds one of `fieldPaths`, such as `stops.0.date`. */
export function findFirstSection(fieldPaths: string[]): SectionName | undefined {
  const fieldNames = fieldPaths.map((path) => path.split('.')[0]);
  return SECTION_NAMES.find((section) =>
    listSectionFields(section).some((name) => fieldNames.includes(name)),
  );
}
