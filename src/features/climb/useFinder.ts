import { uniqBy } from 'es-toolkit/array';
import { useMemo, useState } from 'react';
import { useOrigin } from '@/components/shared/useOrigin';
import { gradeReadings, NEARBY_KM, withReading } from '@/domain/filters';
import { findMatches, needsGuide, type Search } from '@/domain/finding';
import type { GradeKind } from '@/domain/grades';
import { placeCrags, type PlacedCrag } from '@/domain/nearness';
import { useCatalogue, useCragsAround, useGuideLoading } from '@/store/catalogue';
import { cragRanksFor, routeHitsFor, useIndexWarmUp } from '@/store/nameHits';
import { progressOfAll, useServerSearch } from '@/store/nameSearch';
import { useNeighbourhoodUpkeep } from './opening/useNeighbourhood';
import { useFilters } from './useFilters';
import { useMarks } from './useMarks';

/** Turns the search box, the filters and the origin into the matches that the list and the map show. */
export function useFinder() {
  const [filters] = useFilters();
  const { origin } = useOrigin();
  const [{ text, insistOn }, setTyped] = useState<{ text: string; insistOn?: GradeKind }>({ text: '' });
  const readings = useMemo(() => gradeReadings(text, filters.types), [text, filters.types]);
  const name = readings.length > 0 ? '' : text.trim();

  const around = useCragsAround(origin, Math.max(filters.maxKm, NEARBY_KM));
  const guides = useCatalogue((catalogue) => catalogue.guides);
  const server = useServerSearch(filters.view, name);
  const marks = useMarks(filters);
  const remote = name && filters.view === 'routes' ? server.found : null;

  const crags = useMemo((): PlacedCrag[] => {
    if (!origin) return [];
    const known = [
      ...around.crags,
      ...[...guides.values()].map(({ digest }) => digest),
      ...(remote?.crags ?? []),
    ];
    return placeCrags(
      uniqBy(known, ({ id }) => id),
      origin,
    );
  }, [origin, around.crags, guides, remote]);
  useNeighbourhoodUpkeep(around.complete ? origin : null, crags);

  const routeLists = useMemo(() => [...guides.values()].map(({ routes }) => routes), [guides]);
  useIndexWarmUp(routeLists);
  const nameHits = useMemo(() => {
    if (!name) return null;
    const elsewhere = remote?.routes.filter(({ cragId }) => !guides.has(cragId)) ?? [];
    return { cragRanks: cragRanksFor(name, crags), routes: routeHitsFor(name, [...routeLists, elsewhere]) };
  }, [name, crags, routeLists, guides, remote]);

  const found = useMemo(() => {
    const plain: Search = { ...marks, filters, nameHits, routesAt: (cragId) => guides.get(cragId)?.routes };
    const byGrade = readings.map((reading) => {
      const search = { ...plain, filters: withReading(filters, reading) };
      return { reading, search, matches: findMatches(search, crags) };
    });
    const best = byGrade.find(({ reading, matches }) =>
      insistOn ? reading.kind === insistOn : matches.length > 0,
    );
    return best ?? byGrade[0] ?? { reading: null, search: plain, matches: findMatches(plain, crags) };
  }, [marks, filters, nameHits, guides, readings, insistOn, crags]);

  const wantedGuides = useMemo(() => {
    const inReach = crags.filter(
      ({ crag, km }) =>
        km <= NEARBY_KM || (km <= filters.maxKm && needsGuide({ ...marks, filters }, crag.id)),
    );
    const saved = [...marks.savedCragIds, ...marks.savedRoutes.keys()].map((id) => ({ id }));
    return [...saved, ...inReach.sort((a, b) => a.km - b.km).map(({ crag }) => crag)];
  }, [crags, filters, marks]);
  const guideLoading = useGuideLoading(wantedGuides);

  const areasError = around.complete ? null : around.error;
  const lacksGuides = (name !== '' || filters.savedOnly) && wantedGuides.some(({ id }) => !guides.has(id));
  const progress = progressOfAll(
    { searching: !origin || (!around.complete && !areasError), error: areasError, refetch: around.refresh },
    ...(name ? [server] : []),
    ...(lacksGuides
      ? [{ searching: guideLoading.isLoading, error: guideLoading.error, refetch: guideLoading.refetch }]
      : []),
  );

  const otherReading = readings.find(({ kind }) => kind !== found.reading?.kind);
  return {
    ...found,
    crags,
    text,
    setText: (typed: string) => setTyped({ text: typed }),
    switchReading: otherReading && (() => setTyped({ text, insistOn: otherReading.kind })),
    /** More matches may still come. */
    loading: progress.searching,
    /** Why some matches may be missing. */
    error: progress.error,
    retry: progress.refetch,
    /** Even the list of the crags in range is incomplete. */
    lacksAreas: Boolean(areasError),
    refresh: around.refresh,
  };
}
export type Finder = ReturnType<typeof useFinder>;
