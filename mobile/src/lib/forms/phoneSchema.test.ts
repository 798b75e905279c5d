import { optionalPhoneSchema, phoneSchema } from './phoneSchema';

test.each([
  '0300 1234567',
  '0300-1234567',
  '3001234567',
  '+92 0300 1234567',
  '0092 300 1234567',
  '+92 (0) 300 1234567',
  '۰۳۰۰۱۲۳۴۵۶۷',
  '\u202a+92\u00a0300\u20111234567\u202c',
])('parses %j as +923001234567', (text) => {
  expect(phoneSchema.parse(text)).toBe('+923001234567');
});

test.each(['042 35761234', '+44 7700 900123', '0300 123456', '0300 12345678', ''])(
  'refuses %j as not a Pakistani mobile number',
  (text) => {
    expect(phoneSchema.safeParse(text).error?.issues[0]?.message).toMatch(
      /Pakistani mobile number/,
    );
  },
);

test('an optional number may be blank', () => {
  expect(optionalPhoneSchema.parse(' ')).toBe('');
});

test('an optional number is refused when it is invalid', () => {
  expect(optionalPhoneSchema.safeParse('042 35761234').success).toBe(false);
});
