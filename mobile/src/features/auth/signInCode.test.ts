import { parseSignInCode } from './signInCode';

test.each([
  '123456',
  '123 456',
  '123-456',
  '۱۲۳۴۵۶',
  '1234567',
  'Valid for 10 minutes: 123456 is your Karwan code.',
])('reads 123456 from %j', (text) => {
  expect(parseSignInCode(text)).toBe('123456');
});

test('keeps the digits of a partly typed code', () => {
  expect(parseSignInCode('12 3')).toBe('123');
});
