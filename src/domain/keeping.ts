import { z } from 'zod';
import { type Point, pointSchema } from './geo';

/** A place whose crags, heroes and topos the climber has asked to keep on the device. */
export const tripSchema = pointSchema.extend({ name: z.string() });
export type Trip = z.infer<typeof tripSchema>;

export const tripIdOf = ({ lat, lon }: Point) => `${lat},${lon}`;
