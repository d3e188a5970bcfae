import { minBy } from 'es-toolkit/array';
import { FARTHEST_KM } from '@/domain/filters';
import type { Units } from '@/domain/people';
import { KM_PER_MILE } from '@/lib/format';

const ROUND_DISTANCES = [1, 2, 3, 5, 10, 15, 20, 25, 30, 40, 50, 75, 100, 150, 200, 250, 300, 400, 500];

/** The stops of the distance filter, which are round numbers in the viewer's units. */
export const RADII_KM: Record<Units, number[]> = {
  metric: ROUND_DISTANCES,
  imperial: ROUND_DISTANCES.map((miles) => miles * KM_PER_MILE).filter((km) => km <= FARTHEST_KM),
};

export const nearestRadius = (km: number, units: Units) =>
  minBy(RADII_KM[units], (stop) => Math.abs(stop - km)) ?? km;
