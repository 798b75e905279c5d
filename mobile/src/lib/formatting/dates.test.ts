import {
  addDaysToDate,
  formatCountdown,
  formatDate,
  formatDateRange,
  formatDateTime,
  formatRelativeDay,
  formatTimeAgo,
  formatTimeOfDay,
} from './dates';

test('formats a date without a time on its own day', () => {
  expect(formatDate('2027-03-12')).toBe('Fri 12 Mar');
});

test('formats a date-time in Pakistan time', () => {
  expect(formatDateTime('2027-03-04T20:30:00Z')).toBe('5 Mar, 1:30 am');
});

test('formats a date without constructing an Intl formatter', () => {
  const constructorSpy = jest.spyOn(Intl, 'DateTimeFormat');

  formatDateTime('2027-03-04T20:30:00Z');

  expect(constructorSpy).not.toHaveBeenCalled();
  constructorSpy.mockRestore();
});

test('adds days across the end of a month', () => {
  expect(addDaysToDate('2027-03-30', 3)).toBe('2027-04-02');
});

test('formats a time of day on the 12-hour clock', () => {
  expect(formatTimeOfDay('13:05:00')).toBe('1:05 pm');
});

test('pads the seconds of a countdown', () => {
  expect(formatCountdown(545)).toBe('9:05');
});

test.each([
  ['2027-03-12', '2027-03-12', '12 Mar'],
  ['2027-03-12', '2027-03-15', '12–15 Mar'],
  ['2027-03-30', '2027-04-02', '30 Mar – 2 Apr'],
  ['2027-12-30', '2028-01-02', '30 Dec 2027 – 2 Jan 2028'],
])('formats the range %s to %s as %s', (start, end, expected) => {
  expect(formatDateRange(start, end)).toBe(expected);
});

test.each([
  ['2027-03-12', 'today'],
  ['2027-03-13', 'tomorrow'],
  ['2027-03-11', 'yesterday'],
  ['2027-03-21', 'in 9 days'],
  ['2027-03-09', '3 days ago'],
])('just after midnight on 12 March in Pakistan, %s is %s', (date, expected) => {
  expect(formatRelativeDay(date, '2027-03-11T19:05:00Z')).toBe(expected);
});

test.each([
  ['2027-03-12T10:00:30Z', 'just now'],
  ['2027-03-12T09:55:00Z', '5 min ago'],
  ['2027-03-12T07:00:00Z', '3 h ago'],
  ['2027-03-11T07:00:00Z', 'yesterday'],
  ['2027-03-01T07:00:00Z', '1 Mar 2027'],
])('formats the age of %s as %s', (dateTime, expected) => {
  expect(formatTimeAgo(dateTime, '2027-03-12T10:00:00Z')).toBe(expected);
});
