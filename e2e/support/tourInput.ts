import type { StopInputRequest, TourInputRequest } from '../../mobile/src/lib/api/generated';

const MILLISECONDS_PER_DAY = 86_400_000;
const FIRST_STOP_DAY_OFFSET = 21;
const DEADLINE_DAY_OFFSET = 14;

const STOP_DETAILS = [
  {
    courseName: 'Islamabad Golf Club',
    city: 'Islamabad',
    lunchIncluded: true,
    lunchNote: 'Barbecue, 1 pm',
  },
  { courseName: 'Rawalpindi Golf Club', city: 'Rawalpindi' },
  { courseName: 'Bhurban Golf Club', city: 'Bhurban', hotelName: 'Pearl Continental' },
];

export type TourOverrides = Partial<Omit<TourInputRequest, 'stops'>> & {
  /** One entry per stop, each completed with a course, a date and fees. */
  stops?: Partial<StopInputRequest>[];
};

/** Returns the ISO date `dayOffset` days from today. */
export function getDateFromToday(dayOffset: number): string {
  return new Date(Date.now() + dayOffset * MILLISECONDS_PER_DAY).toISOString().slice(0, 10);
}

function buildStopInput(overrides: Partial<StopInputRequest>, index: number): StopInputRequest {
  return {
    courseName: `Course ${index + 1}`,
    city: 'Islamabad',
    ...STOP_DETAILS[index],
    date: getDateFromToday(FIRST_STOP_DAY_OFFSET + index),
    fee9: 5_000,
    fee18: 8_000,
    cartFee: 3_000,
    ...overrides,
  };
}

/** By default two stops, the first with lunch, three weeks from today. */
export function buildTourInput({
  stops = [{}, {}],
  ...overrides
}: TourOverrides): TourInputRequest {
  const stopInputs = stops.map(buildStopInput);
  const startDate = stopInputs[0]?.date ?? getDateFromToday(FIRST_STOP_DAY_OFFSET);
  return {
    title: 'Margalla Spring Tour',
    description: 'Parkland golf under the Margalla Hills, with dinner together each evening.',
    importantNotes:
      'Soft spikes and collared shirts only.\nBring your CNIC for the cantonment courses.',
    contactPhone: '0300 5550100',
    startDate,
    endDate: stopInputs.at(-1)?.date ?? startDate,
    registrationClosesAt: `${getDateFromToday(DEADLINE_DAY_OFFSET)}T18:00:00+05:00`,
    singleRoomFee: 18_000,
    sharedRoomFee: 10_000,
    accommodationNote: 'Islamabad Club guest rooms, breakfast included.',
    organiserTransportFee: 6_000,
    transportNote: 'The coach leaves Lahore Gymkhana at 6 am.',
    stops: stopInputs,
    caddyCategories: [
      { name: 'Standard', feePerRound: 1_500 },
      { name: 'Senior', feePerRound: 2_500 },
    ],
    ...overrides,
  };
}
