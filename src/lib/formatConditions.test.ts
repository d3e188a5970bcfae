import { formatNextReport, formatRain, formatSeason, formatTemperature } from './formatConditions';

test('temperatures follow the units, never read “-0”, and a missing one is a dash', () => {
  expect([14.4, -0.3, null].map((celsius) => formatTemperature(celsius, 'metric'))).toEqual([
    '14°',
    '0°',
    '–',
  ]);
  expect(formatTemperature(20, 'imperial')).toBe('68°');
});

test('only no rain at all is dry, and unknown rain is not', () => {
  expect([0, 0.02, 2.44, 31.6, null].map((mm) => formatRain(mm, 'metric'))).toEqual([
    'Dry',
    '0.1 mm',
    '2.4 mm',
    '32 mm',
    '–',
  ]);
  expect([0.1, 25.4].map((mm) => formatRain(mm, 'imperial'))).toEqual(['0.01 in', '1.00 in']);
});

test('a notice’s dates carry a year unless they repeat', () => {
  expect(formatSeason({ from: '2020-09-15', until: '2021-03-01', yearly: true })).toBe(
    '15 Sep to 1 Mar, every year',
  );
  expect(formatSeason({ from: null, until: '2027-05-03', yearly: false })).toBe('until 3 May 2027');
  expect(formatSeason({ from: null, until: null, yearly: false })).toBe('');
});

test('the time named for the next report is never too early', () => {
  expect(formatNextReport(new Date(2027, 0, 10, 14, 5, 20).getTime())).toContain('14:36');
});
