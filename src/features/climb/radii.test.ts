import { FARTHEST_KM, NEARBY_KM } from '@/domain/filters';
import { formatRadius } from '@/lib/format';
import { nearestRadius } from './radii';

test('a distance chosen in the other units becomes a round one', () => {
  const shown = (km, units) => formatRadius(nearestRadius(km, units), units);
  expect([1, NEARBY_KM, FARTHEST_KM].map((km) => shown(km, 'imperial'))).toEqual(['1 mi', '30 mi', '300 mi']);
  expect(shown(nearestRadius(NEARBY_KM, 'imperial'), 'metric')).toBe('50 km');
});
