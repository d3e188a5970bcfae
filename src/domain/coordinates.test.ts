import fc from 'fast-check';
import { typedPositionSchema, writePosition } from './coordinates';
import { kmBetween } from './geo';

test.each([
  ['48.40, 2.62', 48.4, 2.62],
  ['48.40,2.62', 48.4, 2.62],
  ['  48.40\t2.62\n', 48.4, 2.62],
  ['(48.40, 2.62)', 48.4, 2.62],
  ['geo:48.40,2.62', 48.4, 2.62],
  ['48, 2', 48, 2],
  ['48,40 2,62', 48.4, 2.62],
  ['48,40, 2,62', 48.4, 2.62],
  ['48,40; 2,62', 48.4, 2.62],
  ['48,40,2,62', 48.4, 2.62],
  ['−33.5, −70.25', -33.5, -70.25],
  ['-33,5,-70,25', -33.5, -70.25],
  ['48.40° N, 2.62° E', 48.4, 2.62],
  ['s 33.5 w 70.25', -33.5, -70.25],
  ['2.62E 48.40N', 48.4, 2.62],
  ["48°24'N 2°37.2'E", 48.4, 2.62],
  ['N48 24.000 E2 37.200', 48.4, 2.62],
  ['N 48° 24,000 E 002° 37,200', 48.4, 2.62],
  ['48°24′00″N 2°37′12″E', 48.4, 2.62],
  ["48º24'00''N2º37'12''W", 48.4, -2.62],
  ["-0°30', -0°15'", -0.5, -0.25],
])('%j is %d, %d', (text, lat, lon) => {
  expect(typedPositionSchema.parse(text)).toEqual({
    lat: expect.closeTo(lat, 6),
    lon: expect.closeTo(lon, 6),
  });
});

test.each([
  ['', /tap the map/],
  ['48.40', /one coordinate/],
  ['48,40', /one coordinate/],
  ["48°24'N", /one coordinate/],
  ['48,40,2', /more than one way/],
  ['48.40 N, 2.62 O', /Use E or W/],
  ['48 24 2 37', /doesn’t read/],
  ['48.40-2.62', /doesn’t read/],
  ['48.40 N, 2.62 N', /doesn’t read/],
  ['48.40 S 2.62', /doesn’t read/],
  ['-48.40 N, 2.62 E', /doesn’t read/],
  ["48°64'N 2°37'E", /doesn’t read/],
  ["48.5°24'N 2°37'E", /doesn’t read/],
  ['48.40, 2.62, 130', /doesn’t read/],
  ['Fontainebleau', /doesn’t read/],
  ['148.4, 2.62', /Latitude must/],
  ['48.4, 202', /Longitude must/],
])('%j is refused', (text, words) => {
  expect(typedPositionSchema.safeParse(text).error.issues[0].message).toMatch(words);
});

test('what the form writes reads back to within a metre', () => {
  const degrees = (most) => fc.double({ min: -most, max: most, noNaN: true });
  fc.assert(
    fc.property(fc.record({ lat: degrees(90), lon: degrees(180) }), (point) => {
      expect(kmBetween(point, typedPositionSchema.parse(writePosition(point)))).toBeLessThan(0.001);
    }),
    { seed: 1 },
  );
});
