import fc from 'fast-check';
import { kmBetween } from '@/domain/geo';
import { pointAt, positionOf, travel } from '@/services/map/geometry';
import { fitPlaces, focusOf, focusOn, isInView, metresPerPoint, offsetOf, poseAt } from './framing';

const frame = { width: 390, height: 760, top: 110, bottom: 340 };
const between = (min, max) => fc.double({ min, max, noNaN: true });
const anywhere = fc.record({ lat: between(-70, 70), lon: fc.oneof(between(-180, 180), between(179.9, 180)) });
const poses = fc.record({
  centre: anywhere,
  zoom: between(3, 18),
  bearing: between(0, 360),
  pitch: fc.constant(0),
});

test('a chosen place sits midway between the controls and the sheet, however the map is turned', () => {
  fc.assert(
    fc.property(anywhere, poses, (place, pose) => {
      const focused = focusOn(place, pose, frame);
      expect(offsetOf(place, focused)).toEqual({ x: expect.closeTo(0), y: expect.closeTo(-115) });
      expect(kmBetween(focusOf(focused, frame), place)).toBeCloseTo(0);
    }),
    { seed: 3 },
  );
});

test('fitting leaves every place uncovered', () => {
  const trips = fc.array(fc.tuple(between(0, 360), between(0, 500)), { minLength: 1 });
  fc.assert(
    fc.property(anywhere, trips, poses, (centre, ways, pose) => {
      const places = ways.map(([bearing, km]) => pointAt(positionOf(travel(centre, bearing, km))));
      const fitted = fitPlaces(places, pose, frame);
      expect(places.filter((place) => !isInView(place, fitted, frame))).toEqual([]);
    }),
    { seed: 3 },
  );
});

test('neighbours across the antimeridian are fitted closely, not round the globe', () => {
  const places = [
    { lat: -16.8, lon: 179.98 },
    { lat: -16.8, lon: -179.98 },
  ];
  expect(fitPlaces(places, poseAt({ lat: 45, lon: 0 }, 5), frame).zoom).toBeGreaterThan(11);
});

test('a place under the sheet is not in view', () => {
  const pose = poseAt({ lat: 45, lon: 5 }, 12);
  expect(isInView(travel(pose.centre, 0, 2), pose, frame)).toBe(true);
  expect(isInView(travel(pose.centre, 180, 2), pose, frame)).toBe(false);
});

test('the scale agrees with the distances on cards', () => {
  const pose = poseAt({ lat: 60, lon: 10 }, 12);
  expect(offsetOf(travel(pose.centre, 90, 1), pose).x * metresPerPoint(pose)).toBeCloseTo(1000, 0);
});
