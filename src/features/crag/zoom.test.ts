import { CLOSEST_SCALE, FITTED, panned, zoomed } from './zoom';

const STAGE = { width: 300, height: 600, aspect: 1.5 };

test('what lies under the fingers stays there', () => {
  expect(zoomed(FITTED, 6, { x: 100, y: -50 }, STAGE)).toEqual({ scale: 6, x: -500, y: 250 });
});

test('a pan stops at the picture’s edges, whichever way it is fitted', () => {
  const [close, far] = [
    { scale: 4, x: 0, y: 0 },
    { x: 9999, y: 9999 },
  ];
  expect(panned(close, far, STAGE)).toEqual({ scale: 4, x: 450, y: 100 });
  expect(panned(close, far, { ...STAGE, aspect: 0.25 })).toEqual({ scale: 4, x: 150, y: 900 });
});

test('zooming stops at the closest scale, and out again at the fitted picture', () => {
  const closest = zoomed(FITTED, 100, { x: -100, y: -50 }, STAGE);
  expect(closest.scale).toBe(CLOSEST_SCALE);
  expect(zoomed(closest, 0.01, { x: 0, y: 0 }, STAGE)).toEqual(FITTED);
});
