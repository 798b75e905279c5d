import { randomUUID } from 'expo-crypto';

import { addDaysToDate, countDaysUntil, PAKISTAN_UTC_OFFSET } from '@/lib/formatting';

import type { Course } from './courses';
import type { StopFormValues, TourFormValues } from './tourFormSchema';

export const DEFAULT_DEADLINE_TIME = '18:00';
const DEFAULT_DAY_COUNT = 4;
const DEFAULT_DEADLINE_LEAD_DAYS = 7;

/** Joins a date and a wall-clock time in Pakistan into an ISO date-time. */
export function buildDeadline(isoDate: string, time: string): string {
  return `${isoDate}T${time}:00${PAKISTAN_UTC_OFFSET}`;
}

type TourDays = Pick<TourFormValues, 'startDate' | 'endDate'>;

/** Returns the last day that keeps the length of the `previous` days, if they are set. */
export function suggestEndDate(startDate: string, previous: TourDays): string {
  const hasLength = previous.startDate && previous.endDate >= previous.startDate;
  const dayOffset = hasLength
    ? countDaysUntil(previous.endDate, previous.startDate)
    : DEFAULT_DAY_COUNT - 1;
  return addDaysToDate(startDate, dayOffset);
}

/** Shifts `stopDates` together so that the earliest is `startDate` and none is after `endDate`. */
export function shiftStopDates(stopDates: string[], { startDate, endDate }: TourDays): string[] {
  const [earliestDate = startDate] = [...stopDates].sort();
  const dayOffset = countDaysUntil(startDate, earliestDate);
  return stopDates
    .map((date) => addDaysToDate(date, dayOffset))
    .map((date) => (date > endDate ? endDate : date));
}

/** Returns the evening a week before `startDate`, or of the eve when that has passed. */
export function suggestDeadline(startDate: string, now = new Date()): string {
  const deadlines = [DEFAULT_DEADLINE_LEAD_DAYS, 1].map((leadDays) =>
    buildDeadline(addDaysToDate(startDate, -leadDays), DEFAULT_DEADLINE_TIME),
  );
  return (
    deadlines.find((deadline) => new Date(deadline) > now) ?? buildDeadline(startDate, '23:59')
  );
}

/** Returns a stop at `course` on the day after the last stop, with that stop's fees and lunch. */
export function buildNextStop(
  { stops, startDate, endDate }: Pick<TourFormValues, 'stops' | 'startDate' | 'endDate'>,
  course: Course,
): StopFormValues {
  const previous = stops.at(-1);
  const nextDate = previous?.date ? addDaysToDate(previous.date, 1) : startDate;
  const city = course.city ?? previous?.city ?? '';

  return {
    id: randomUUID(),
    courseName: course.name,
    city,
    date: endDate && nextDate > endDate ? endDate : nextDate,
    fee9: previous?.fee9 ?? '',
    fee18: previous?.fee18 ?? '',
    cartFee: previous?.cartFee ?? '',
    lunchIncluded: previous?.lunchIncluded ?? false,
    lunchNote: '',
    hotelName: previous?.city === city ? previous.hotelName : '',
  };
}
