import { z } from 'zod';
import { kmBetween, type Point, pointSchema } from './geo';

/** A place whose crags, heroes and topos the climber has asked to keep on the device. */
export const tripSchema = pointSchema.extend({ name: z.string() });
export type Trip = z.infer<typeof tripSchema>;

export const tripIdOf = ({ lat, lon }: Point) => `${lat},${lon}`;

/** Nearest first. */
export const cragsWithin = <Crag extends Point>(crags: readonly Crag[], centre: Point, radiusKm: number) =>
  crags
    .map((crag) => ({ crag, km: kmBetween(centre, crag) }))
    .filter(({ km }) => km <= radiusKm)
    .sort((a, b) => a.km - b.km)
    .map(({ crag }) => crag);
