import { focusOf, isInView, poseAt } from '@/components/shared/map/framing';
import { kmBetween } from '@/domain/geo';
import { pointAt, positionOf, travel } from '@/services/map/geometry';
import { viewAround, viewInside } from './views';

const frame = { width: 390, height: 780, top: 104, bottom: 351 };
const matchAt = (origin, bearing, km) => ({
  crag: pointAt(positionOf(travel(origin, bearing, km))),
  km,
  far: km > 50,
});

test.each([5, 179.99])(
  'the first view at longitude %d is centred on the origin and shows the nearest crags',
  (lon) => {
    const origin = { lat: 45, lon };
    const matches = [1, 2, 6, 45, 900].map((km) => matchAt(origin, 80, km));
    const view = viewAround(origin, matches, poseAt(origin, 3), frame);

    expect(kmBetween(focusOf(view, frame), origin)).toBeCloseTo(0);
    expect(matches.filter(({ crag }) => isInView(crag, view, frame)).map(({ km }) => km)).toEqual([1, 2, 6]);
  },
);

test('"Zoom in" always goes closer, up to the last level', () => {
  const origin = { lat: 45, lon: 5 };
  const wide = [matchAt(origin, 90, 40), matchAt(origin, 270, 40)];
  const onOnePoint = [matchAt(origin, 0, 0), matchAt(origin, 0, 0)];

  expect(viewInside(wide, poseAt(origin, 8.4), frame).zoom).toBe(9);
  expect([9, 15, 18].map((zoom) => viewInside(onOnePoint, poseAt(origin, zoom), frame).zoom)).toEqual([
    15, 16, 18,
  ]);
});
