import { amountSchema, handicapSchema, optionalAmountSchema } from './parsers';

describe('amount', () => {
  test.each([
    ['12,000', 12000],
    ['12000', 12000],
    ['Rs 12,000', 12000],
    ['Rs. 12,000/-', 12000],
    ['PKR 12,000.00', 12000],
    ['1,20,000', 120000],
    ['۱۲٬۰۰۰', 12000],
    ['\u202a12 000\u202c', 12000],
    ['0', 0],
    ['10,000,000', 10000000],
  ])('parses %s as %d', (text, expected) => {
    expect(amountSchema.parse(text)).toBe(expected);
  });

  test.each([
    ['12.5', 'Enter whole rupees, without a decimal point'],
    ['12.000', 'Enter whole rupees, without a decimal point'],
    ['-500', 'An amount cannot be negative'],
    ['12k', 'Enter the amount in figures, such as 12,000'],
    ['10,000,001', 'The limit is PKR 10,000,000'],
    ['', 'Enter an amount'],
  ])('refuses "%s" with "%s"', (text, expected) => {
    const messages = amountSchema.safeParse(text).error?.issues.map((issue) => issue.message);
    expect(messages).toEqual([expected]);
  });

  test('parses an empty optional amount as null', () => {
    expect(optionalAmountSchema.parse(' ')).toBeNull();
  });
});

describe('handicap', () => {
  test.each([
    ['12.4', 12.4],
    ['12,4', 12.4],
    ['۱۲٫۴', 12.4],
    ['+2', -2],
    ['+0', 0],
    ['54', 54],
    ['', null],
  ])('parses "%s" as %s', (text, expected) => {
    expect(handicapSchema.parse(text)).toBe(expected);
  });

  test.each([
    ['54.1', 'A handicap runs from +10 to 54'],
    ['+10.1', 'A handicap runs from +10 to 54'],
    ['-2', 'Enter a handicap such as 12.4, or +2 for a plus handicap'],
    ['12.45', 'Enter a handicap such as 12.4, or +2 for a plus handicap'],
  ])('refuses "%s" with "%s"', (text, expected) => {
    expect(handicapSchema.safeParse(text).error?.issues[0]?.message).toBe(expected);
  });
});
