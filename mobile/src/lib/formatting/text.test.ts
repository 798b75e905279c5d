import { countCodePoints, formatList, getInitials, joinDetails } from './text';

test.each([
  ['Ayesha Khan', 'AK'],
  [' syed ali  raza ', 'SR'],
  ["D'Souza", 'D'],
  ['محمد علی', 'م\u200cع'],
  ['', ''],
])('the initials of "%s" are "%s"', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});

test.each([
  [['Omar'], 'Omar'],
  [['Omar', 'Sana'], 'Omar and Sana'],
  [['Omar', 'Sana', 'Bilal'], 'Omar, Sana and Bilal'],
])('lists %j as "%s"', (names, expected) => {
  expect(formatList(names)).toBe(expected);
});

test('omits empty details', () => {
  expect(joinDetails('18 holes', null, '', false, 'trolley')).toBe('18 holes · trolley');
});

test('counts an emoji as one code point', () => {
  expect(countCodePoints('a🏌')).toBe(2);
});
