import { buildExportFileName } from './buildExportFileName';

test.each([
  ['Pines & Peaks #2', 'Pines-Peaks-2-registrations.csv'],
  ['../Spring 26/27', 'Spring-26-27-registrations.csv'],
  ['بہار ٹور', 'بہار-ٹور-registrations.csv'],
])('the tour %s exports as %s', (title, expectedFileName) => {
  expect(buildExportFileName(title, 'csv')).toBe(expectedFileName);
});
