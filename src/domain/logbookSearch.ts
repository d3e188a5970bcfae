import type { Ascent } from './ascents';
import { gradeReadings } from './filters';
import { isInSpan } from './grades';
import { kindOf } from './routes';
import { indexByName } from './search';

interface Words {
  name: string;
}

/** Finds ascents by route, crag, notes or grade. The index only grows, so a new ascent costs one entry. */
export function logbookSearch() {
  const byText = new Map<string, Words>();
  const byAscent = new WeakMap<Ascent, Words>();
  const indexes: ((query: string) => Words[])[] = [];

  function learn(ascents: readonly Ascent[]) {
    const unseen: Words[] = [];
    for (const ascent of ascents) {
      if (byAscent.has(ascent)) continue;
      const name = `${ascent.routeName} ${ascent.cragName} ${ascent.notes}`;
      const words = byText.get(name) ?? { name };
      if (!byText.has(name)) unseen.push(words);
      byText.set(name, words);
      byAscent.set(ascent, words);
    }
    if (unseen.length > 0) indexes.push(indexByName(unseen));
  }

  /** Keeps the order of `ascents`. */
  function find(ascents: readonly Ascent[], query: string): Ascent[] {
    learn(ascents);
    const hits = new Set<Words | undefined>(indexes.flatMap((search) => search(query)));
    const readings = gradeReadings(query, []);
    const isAtGrade = ({ routeType, gradeIndex }: Ascent) =>
      readings.some(({ kind, span }) => kind === kindOf(routeType) && isInSpan(gradeIndex, span));
    return ascents.filter((ascent) => isAtGrade(ascent) || hits.has(byAscent.get(ascent)));
  }

  return { learn, find };
}
