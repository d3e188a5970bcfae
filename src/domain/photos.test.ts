import { LIMITS } from './limits';
import { expectPhotoWithinLimit, shrunkSize } from './photos';

test('10 MB is allowed, and one byte more is refused by name', () => {
  expect(() => expectPhotoWithinLimit(LIMITS.photoBytes, 'wall.jpg')).not.toThrow();
  expect(() => expectPhotoWithinLimit(LIMITS.photoBytes + 1, 'wall.jpg')).toThrow(
    '“wall.jpg” is 10.1 MB. A photo can be at most 10 MB.',
  );
});

test('the longer side shrinks to 2048 px, and nothing grows', () => {
  expect(shrunkSize({ width: 4000, height: 3000 })).toEqual({ width: 2048, height: 1536 });
  expect(shrunkSize({ width: 3000, height: 4000 })).toEqual({ width: 1536, height: 2048 });
  expect(shrunkSize({ width: 9000, height: 1 })).toEqual({ width: 2048, height: 1 });
  expect(shrunkSize({ width: 2048, height: 600 })).toBeNull();
});
