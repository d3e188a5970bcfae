import { intersection, sortBy, uniq, windowed } from 'es-toolkit/array';
import { kmBetween, type Point } from './geo';
import { foldName } from './search';

export const LOOKALIKE_KM = 5;

/** Words that say what a crag is, and not which. */
const COMMON_WORD =
  /^(the|of|l[ae]s?|d[eu]s?|el|il|(crag|rock|wall|slab|boulder|block|cliff|edge|rocher|roche)s?|buttress|quarry)$/;
const SHORTEST_PART = 4;
const LEAST_OVERLAP = 0.7;

const coreOf = (name: string) =>
  name
    .split(/[\s-]+/)
    .map(foldName)
    .filter((word) => !COMMON_WORD.test(word))
    .join('') || foldName(name);

const letterPairs = (text: string) => uniq(windowed([...text], 2).map((pair) => pair.join('')));

/** The same, one within the other, or a slip of the finger apart. */
function areAlike(a: string, b: string) {
  if (a === b) return true;
  if (Math.min(a.length, b.length) < SHORTEST_PART) return false;
  const [ofA, ofB] = [letterPairs(a), letterPairs(b)];
  const overlap = (2 * intersection(ofA, ofB).length) / (ofA.length + ofB.length);
  return a.includes(b) || b.includes(a) || overlap >= LEAST_OVERLAP;
}

/** The crags that a new one may well be a second copy of, nearest first. */
export function lookalikesOf<Crag extends Point & { name: string }>(
  name: string,
  position: Point,
  crags: readonly Crag[],
) {
  const core = coreOf(name);
  const found = crags
    .map((crag) => ({ crag, km: kmBetween(position, crag) }))
    .filter(({ crag, km }) => core !== '' && km <= LOOKALIKE_KM && areAlike(core, coreOf(crag.name)));
  return sortBy(found, ['km']);
}
