import { buildOrganiserTour } from '@dev/api/fixtures/organiser';

import { buildNextStop, shiftStopDates, suggestDeadline } from './prefill';
import { toTourFormValues } from './tourFormValues';

const TOUR = toTourFormValues(buildOrganiserTour({ endDate: '2027-03-15' }));
const COURSE = { name: 'Chinar Golf Club', city: 'Bhurban' };

test('the first stop is on the first day', () => {
  expect(buildNextStop({ ...TOUR, stops: [] }, COURSE).date).toBe('2027-03-12');
});

test('a further stop is a day later and has the same fees', () => {
  expect(buildNextStop(TOUR, COURSE)).toMatchObject({
    date: '2027-03-14',
    fee9: '5,000',
    fee18: '8,000',
    cartFee: '3,000',
  });
});

test('a further stop is never after the last day', () => {
  expect(buildNextStop({ ...TOUR, endDate: '2027-03-13' }, COURSE).date).toBe('2027-03-13');
});

test('a typed course takes the city of the previous stop', () => {
  expect(buildNextStop(TOUR, { name: 'Army Links' }).city).toBe('Rawalpindi');
});

test.each([
  ['Rawalpindi', 'Pearl Continental'],
  ['Bhurban', ''],
])('after a night in Rawalpindi, a stop in %s has the hotel "%s"', (city, expectedHotelName) => {
  const stops = TOUR.stops.map((stop) => ({ ...stop, hotelName: 'Pearl Continental' }));

  expect(buildNextStop({ ...TOUR, stops }, { name: 'Army Links', city }).hotelName).toBe(
    expectedHotelName,
  );
});

test.each([
  ['2027-01-11T12:00:00+05:00', '2027-03-05T18:00:00+05:00'],
  ['2027-03-08T12:00:00+05:00', '2027-03-11T18:00:00+05:00'],
  ['2027-03-11T19:00:00+05:00', '2027-03-12T23:59:00+05:00'],
])('at %s the suggested deadline for 12 March is %s', (now, expectedDeadline) => {
  expect(suggestDeadline('2027-03-12', new Date(now))).toBe(expectedDeadline);
});

test.each([
  ['keep the days between them', '2027-02-09', ['2027-02-05', '2027-02-08']],
  ['end on the last day', '2027-02-06', ['2027-02-05', '2027-02-06']],
])('shifted stops %s', (_description, endDate, expectedDates) => {
  const days = { startDate: '2027-02-05', endDate };

  expect(shiftStopDates(['2027-03-12', '2027-03-15'], days)).toEqual(expectedDates);
});
