import { withPlaces } from './placings';

test('a place is one more than the number of entrants with a higher score', () => {
  const entries = [5, 3, 3, 2, 0, 0].map((completedCount) => ({ completedCount }));
  expect(withPlaces(entries).map(({ place }) => place)).toEqual([1, 2, 2, 4, 5, 5]);
});
