import type { Ascent } from './ascents';
import { type GradeKind, readGrade, spanAt, systemOfLabel } from './grades';
import { kindOf } from './routes';
import { indexByName } from './search';

interface Words {
  name: string;
}

function spanOf(text: string, kind: GradeKind) {
  const grade = readGrade(text, kind);
  return grade && spanAt(grade.index, systemOfLabel(grade.label, kind));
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
    const spans = { route: spanOf(query, 'route'), boulder: spanOf(query, 'boulder') };
    return ascents.filter((ascent) => {
      const span = spans[kindOf(ascent.routeType)];
      const atGrade = span && ascent.gradeIndex >= span[0] && ascent.gradeIndex <= span[1];
      return atGrade || hits.has(byAscent.get(ascent));
    });
  }

  return { learn, find };
}
