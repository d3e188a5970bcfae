import { z } from 'zod';
import { LIMITS, nameSchema } from '@/domain/limits';
import { Refusal } from '@/domain/refusal';
import { foldName } from '@/domain/search';
import { readTable } from '../lib/table';
import { pointCells } from './cells';
import { shortId } from './shortId';
import type { Place } from './writePlaces';

const PLACE_ID_CHARS = 12;

const PLACES = {
  required: ['name', 'lat', 'lon'],
  row: z.object({
    name: nameSchema,
    region: z.string().max(LIMITS.nameChars, `A region can have at most ${LIMITS.nameChars} characters.`),
    ...pointCells,
  }),
};

/** A place is known by its name and its position to a tenth of a degree, so a second import replaces it. */
export function readPlaces(file: string) {
  const places: Place[] = [];
  const lines = new Map<string, number>();
  const skipped = readTable(file, PLACES, (place, line) => {
    const id = shortId(PLACE_ID_CHARS, foldName(place.name), place.lat.toFixed(1), place.lon.toFixed(1));
    if (lines.has(id))
      throw new Refusal(`Line ${lines.get(id)} already has “${place.name}” at this position.`);
    lines.set(id, line);
    places.push({ id, ...place });
  });
  return { places, skipped };
}
