import { formatCount, formatHandicap, formatMoney, formatPhone } from './numbers';

test('groups an amount in thousands', () => {
  expect(formatMoney(1200000)).toBe('PKR 1,200,000');
});

test('shows a negative handicap as a plus handicap', () => {
  expect(formatHandicap(-2)).toBe('+2');
});

test.each([
  [0, '0 seats'],
  [1, '1 seat'],
  [2, '2 seats'],
])('formats a count of %d as %s', (count, expected) => {
  expect(formatCount(count, 'seat')).toBe(expected);
});

test('groups the digits of a mobile number', () => {
  expect(formatPhone('+923001234567')).toBe('+92 300 123 4567');
});
