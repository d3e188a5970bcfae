import { useCallback, useMemo, useState } from 'react';
import { type CountedBand, isInBand } from '@/domain/cragPyramid';
import { guideRows, guideSearch } from '@/domain/guideRows';
import type { LoadedGuide } from '@/services/catalogue/catalogue';

/** A crag's rows, narrowed by the search box or by a bar of the pyramid, whichever was used last. */
export function useRouteFinder(guide: LoadedGuide) {
  const [{ text = '', band }, setFilter] = useState<{ text?: string; band?: CountedBand }>({});
  const search = useMemo(() => guideSearch(guide), [guide]);
  const matches = useMemo(() => {
    if (band) return new Set(guide.routes.filter((route) => isInBand(route, band)));
    return text.trim() ? new Set(search(text)) : undefined;
  }, [guide, search, text, band]);
  return {
    text,
    band,
    /** `undefined` while nothing narrows the rows. */
    matchCount: matches?.size,
    rows: useMemo(() => guideRows(guide, matches), [guide, matches]),
    setText: useCallback((typed: string) => setFilter({ text: typed }), []),
    setBand: useCallback((chosen?: CountedBand) => setFilter({ band: chosen }), []),
    clear: () => setFilter({}),
  };
}
export type RouteFinder = ReturnType<typeof useRouteFinder>;
