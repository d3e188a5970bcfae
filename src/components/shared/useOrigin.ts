import { z } from 'zod';
import { type Point, pointSchema } from '@/domain/geo';
import type { Choice } from '@/services/account/choices';
import { useChoice } from '@/store/choice';
import { useDevicePosition } from '@/store/position';

const placeSchema = pointSchema.extend({ name: z.string() });
export type ChosenPlace = z.infer<typeof placeSchema>;

const PLACE: Choice<ChosenPlace | null> = { name: 'place', schema: placeSchema.nullable(), initial: null };

/** Where distances are measured from: the place that the user chose, or else the device. */
export function useOrigin() {
  const [place, choosePlace] = useChoice(PLACE);
  const position = useDevicePosition((device) => (place ? null : device.position));
  const origin: Point | null = place ?? position;
  return { origin, place, choosePlace };
}
