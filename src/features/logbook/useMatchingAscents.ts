import { chunk } from 'es-toolkit/array';
import { useEffect, useMemo, useState } from 'react';
import type { Ascent } from '@/domain/ascents';
import { logbookSearch } from '@/domain/logbookSearch';
import type { RouteType } from '@/domain/routes';
import type { AscentStyle } from '@/domain/xp';

/** An empty list lets everything through. */
export interface LogbookFilter {
  text: string;
  types: RouteType[];
  styles: AscentStyle[];
}

export const WHOLE_LOGBOOK: LogbookFilter = { text: '', types: [], styles: [] };

const INDEXED_AT_A_TIME = 250;

const allows = <Value>(chosen: Value[], value: Value) => chosen.length === 0 || chosen.includes(value);

export function useMatchingAscents(ascents: Ascent[], { text, types, styles }: LogbookFilter): Ascent[] {
  const [search] = useState(logbookSearch);

  // Indexes in slices ahead of the first keystroke, which would otherwise pay for all of it.
  useEffect(() => {
    const slices = chunk(ascents, INDEXED_AT_A_TIME);
    let next = setTimeout(function learnSlice() {
      search.learn(slices.shift() ?? []);
      if (slices.length > 0) next = setTimeout(learnSlice);
    });
    return () => clearTimeout(next);
  }, [search, ascents]);

  const found = useMemo(() => (text.trim() ? search.find(ascents, text) : ascents), [search, ascents, text]);
  return useMemo(
    () => found.filter(({ routeType, style }) => allows(types, routeType) && allows(styles, style)),
    [found, types, styles],
  );
}
