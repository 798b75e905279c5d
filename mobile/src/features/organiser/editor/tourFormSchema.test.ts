import { buildOrganiserTour } from '@dev/api/fixtures/organiser';

import { tourFormSchema, type TourFormValues } from './tourFormSchema';
import { toTourFormValues } from './tourFormValues';

function parseTour(overrides: Partial<TourFormValues>) {
  return tourFormSchema.safeParse({ ...toTourFormValues(buildOrganiserTour()), ...overrides });
}

test.each([
  ['12,000', 12000],
  ['12000', 12000],
  ['Rs 12,000', 12000],
  ['1,20,000', 120000],
  ['', 0],
])('the amount "%s" is sent as %d', (singleRoomFee, expectedAmount) => {
  expect(parseTour({ singleRoomFee }).data?.singleRoomFee).toBe(expectedAmount);
});

test.each([
  ['12.5', 'whole rupees'],
  ['-500', 'negative'],
  ['10,000,001', 'PKR 10,000,000'],
])('the amount "%s" is refused with its cause', (singleRoomFee, expectedCause) => {
  expect(parseTour({ singleRoomFee }).error?.issues[0]?.message).toContain(expectedCause);
});

test.each(['محمد علی', "D'Souza", '=1+1', '<b>Ali</b>', 'Pines & Peaks #2'])(
  'the name %s is sent unchanged',
  (title) => {
    expect(parseTour({ title }).data?.title).toBe(title);
  },
);

test('an empty shared rate is the single rate', () => {
  expect(parseTour({ singleRoomFee: '18,000', sharedRoomFee: '' }).data?.sharedRoomFee).toBe(18000);
});

test.each([
  ['', null],
  ['۸۰', 80],
])('the number of places "%s" is sent as %s', (capacity, expectedCapacity) => {
  expect(parseTour({ capacity }).data?.capacity).toBe(expectedCapacity);
});
