import { attempt } from 'es-toolkit/util';
import { z } from 'zod';
import { packDigest, unpackArea } from './area';
import { kmBetween, type Point, pointSchema } from './geo';
import { placeCrags, type PlacedCrag } from './nearness';

const NEIGHBOURS = 24;

/** Every crag that is nearer than `reachKm` to the centre, packed as in an area. */
export const neighbourhoodSchema = z.object({
  centre: pointSchema,
  reachKm: z.number(),
  crags: z.record(z.string(), z.string()),
});
export type Neighbourhood = z.infer<typeof neighbourhoodSchema>;

/** `placed` is measured from the centre, and lacks no crag within `knownKm` of it. */
export function neighbourhoodOf(
  centre: Point,
  placed: readonly PlacedCrag[],
  knownKm: number,
): Neighbourhood {
  const nearest = placed.filter(({ km }) => km < knownKm).sort((a, b) => a.km - b.km);
  const packed = nearest.slice(0, NEIGHBOURS).map(({ crag }) => [crag.id, packDigest(crag)] as const);
  return { centre, reachKm: nearest[NEIGHBOURS]?.km ?? knownKm, crags: Object.fromEntries(packed) };
}

/** The crags nearest to another point, as far out as none can be missing. A damaged record has none. */
export function nearestFrom({ centre, reachKm, crags }: Neighbourhood, origin: Point): PlacedCrag[] {
  const sureKm = reachKm - kmBetween(centre, origin);
  const [, digests] = attempt(() => unpackArea(crags));
  return placeCrags(digests ?? [], origin).filter(({ km }) => km < sureKm);
}
