import type { CragDigest } from './area';
import { kmBetween, type Point } from './geo';

export interface PlacedCrag<Crag = CragDigest> {
  crag: Crag;
  km: number;
}

export const placeCrags = <Crag extends Point>(crags: readonly Crag[], origin: Point): PlacedCrag<Crag>[] =>
  crags.map((crag) => ({ crag, km: kmBetween(origin, crag) }));

/** Nearest first. */
export const placedWithin = <Crag>(placed: readonly PlacedCrag<Crag>[], radiusKm: number) =>
  placed
    .filter(({ km }) => km <= radiusKm)
    .sort((a, b) => a.km - b.km)
    .map(({ crag }) => crag);

export const cragsWithin = <Crag extends Point>(crags: readonly Crag[], centre: Point, radiusKm: number) =>
  placedWithin(placeCrags(crags, centre), radiusKm);
