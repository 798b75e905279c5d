import { UTCDateMini } from '@date-fns/utc/date/mini';
import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';

/** An ISO date (`2027-03-12`), an ISO date-time with an offset, or a `Date`. */
export type DateInput = string | Date;

/** Pakistan has no daylight saving time, so its offset is fixed. */
export const PAKISTAN_UTC_OFFSET = '+05:00';

const MILLISECONDS_PER_MINUTE = 60_000;
const PAKISTAN_UTC_OFFSET_MS = 5 * 60 * MILLISECONDS_PER_MINUTE;

/**
 * Returns a date whose fields are the wall-clock time of `value` in Pakistan. It uses no time zone
 * library, because those call `Intl.DateTimeFormat`, which is slow on Hermes. A date without a time
 * parses as midnight UTC, which falls on the same day in Pakistan.
 */
function toPakistanWallClock(value: DateInput): Date {
  return new UTCDateMini(new Date(value).getTime() + PAKISTAN_UTC_OFFSET_MS);
}

/** Formats `value` in Pakistan time with a date-fns `pattern`. */
export function formatWithPattern(value: DateInput, pattern: string): string {
  return format(toPakistanWallClock(value), pattern);
}

/** `Fri 12 Mar` */
export function formatDate(value: DateInput): string {
  return formatWithPattern(value, 'EEE d MMM');
}

/** `12 Mar 2027` */
export function formatDateWithYear(value: DateInput): string {
  return formatWithPattern(value, 'd MMM yyyy');
}

/** `2027-03-12`, the API's date format. */
export function formatIsoDate(value: DateInput): string {
  return formatWithPattern(value, 'yyyy-MM-dd');
}

/** `7:40 am`, from a date-time. */
export function formatTime(value: DateInput): string {
  return formatWithPattern(value, 'h:mm aaa');
}

/** `7:40 am`, from a time without a date (`07:40` or `07:40:00`). */
export function formatTimeOfDay(time: string): string {
  return formatTime(`2000-01-01T${time.slice(0, 5)}:00${PAKISTAN_UTC_OFFSET}`);
}

/** `5 Mar, 6:00 pm` */
export function formatDateTime(value: DateInput): string {
  return formatWithPattern(value, 'd MMM, h:mm aaa');
}

/** `12–15 Mar` or `30 Mar – 2 Apr`. A range that spans two years always shows both. */
export function formatDateRange(
  start: DateInput,
  end: DateInput,
  { withYear = false } = {},
): string {
  const isSame = (pattern: string) =>
    formatWithPattern(start, pattern) === formatWithPattern(end, pattern);

  if (!isSame('yyyy')) return `${formatDateWithYear(start)} – ${formatDateWithYear(end)}`;

  const endText = withYear ? formatDateWithYear(end) : formatWithPattern(end, 'd MMM');
  if (!isSame('MM')) return `${formatWithPattern(start, 'd MMM')} – ${endText}`;
  return isSame('dd') ? endText : `${formatWithPattern(start, 'd')}–${endText}`;
}

/** Returns the ISO date that is `dayCount` days after `isoDate`. */
export function addDaysToDate(isoDate: string, dayCount: number): string {
  return formatIsoDate(addDays(new UTCDateMini(isoDate), dayCount));
}

/** Counts calendar days in Pakistan from `now` to `value`; negative for the past. */
export function countDaysUntil(value: DateInput, now: DateInput = new Date()): number {
  return differenceInCalendarDays(toPakistanWallClock(value), toPakistanWallClock(now));
}

/** `today`, `tomorrow`, `yesterday`, `in 9 days` or `3 days ago`. */
export function formatRelativeDay(value: DateInput, now: DateInput = new Date()): string {
  const dayCount = countDaysUntil(value, now);
  if (dayCount === 0) return 'today';
  if (dayCount === 1) return 'tomorrow';
  if (dayCount === -1) return 'yesterday';
  return dayCount > 0 ? `in ${dayCount} days` : `${-dayCount} days ago`;
}

/** `just now`, `5 min ago`, `3 h ago`, `yesterday`, `3 days ago`, then the date after a week. */
export function formatTimeAgo(value: DateInput, now: DateInput = new Date()): string {
  const elapsedMilliseconds = new Date(now).getTime() - new Date(value).getTime();
  const minuteCount = Math.floor(elapsedMilliseconds / MILLISECONDS_PER_MINUTE);
  if (minuteCount < 1) return 'just now';
  if (minuteCount < 60) return `${minuteCount} min ago`;

  const dayCount = -countDaysUntil(value, now);
  if (dayCount === 0) return `${Math.floor(minuteCount / 60)} h ago`;
  return dayCount < 7 ? formatRelativeDay(value, now) : formatDateWithYear(value);
}

/** `9:05`, for a countdown of `totalSeconds`. */
export function formatCountdown(totalSeconds: number): string {
  return `${Math.floor(totalSeconds / 60)}:${String(totalSeconds % 60).padStart(2, '0')}`;
}
