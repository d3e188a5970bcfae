import { sumBy } from 'es-toolkit/math';
import type { CragDigest } from '@/domain/area';

/** In routes: little enough to arrive over a weak signal before its requests time out. */
const WAVE_WEIGHT = 1800;
/** A request and a crag's page weigh about as much as this many routes. */
const BARE_GUIDE_WEIGHT = 12;
const UNLISTED_GUIDE_WEIGHT = WAVE_WEIGHT / 10;

/** Groups crags, in order, into those whose guides are asked for together: a few large ones, or many small. */
export function inWaves(cragIds: readonly string[], listed: readonly CragDigest[]): string[][] {
  const talliesOf = new Map(listed.map(({ id, tallies }) => [id, tallies]));
  const waves: string[][] = [];
  let room = 0;
  for (const id of cragIds) {
    const tallies = talliesOf.get(id);
    const weight = tallies ? BARE_GUIDE_WEIGHT + sumBy(tallies, ({ count }) => count) : UNLISTED_GUIDE_WEIGHT;
    if (weight > room) {
      waves.push([]);
      room = WAVE_WEIGHT;
    }
    waves.at(-1)?.push(id);
    room -= weight;
  }
  return waves;
}
