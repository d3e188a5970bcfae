import { createCamera } from './camera';
import { poseAt } from './framing';

const atZoom = (zoom) => poseAt({ lat: 45, lon: 5 }, zoom);

function onItsWayTo(zoom) {
  const camera = createCamera(atZoom(8), 600);
  camera.moveTo(atZoom(zoom));
  camera.report(atZoom(9), false);
  return camera;
}

test('a camera on its way aims at its target', () => {
  expect(onItsWayTo(12).aim().zoom).toBe(12);
});

test('a gesture takes over in the middle of a move', () => {
  const camera = onItsWayTo(12);
  camera.report(atZoom(10), true);
  expect(camera.aim().zoom).toBe(10);
});

test('a double tap after arriving counts, though it is not reported as a gesture', () => {
  const camera = onItsWayTo(12);
  for (const zoom of [11.9999, 12.5, 13]) camera.report(atZoom(zoom), false);
  expect(camera.aim().zoom).toBe(13);
});
