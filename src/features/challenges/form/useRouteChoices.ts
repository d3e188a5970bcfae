import { sortBy, uniqBy } from 'es-toolkit/array';
import { useMemo } from 'react';
import { useCragSearch } from '@/components/shared/useCragSearch';
import { type RouteStamp, stampOf } from '@/domain/routes';
import { useCatalogue, useGuideLoading } from '@/store/catalogue';
import { routeHitsFor } from '@/store/nameHits';
import { progressOfAll, useServerSearch } from '@/store/nameSearch';

export const MOST_CHOICES = 40;
const CRAGS_OPENED = 3;

/** Routes of that name, and then those of crags of that name. With no text, those of the nearest crags. */
export function useRouteChoices(text: string) {
  const farRoutes = useServerSearch('routes', text);
  const { crags, ...cragSearch } = useCragSearch(text, CRAGS_OPENED);
  const { isLoading, error, refetch } = useGuideLoading(crags);
  const guides = useCatalogue((catalogue) => catalogue.guides);
  const far = farRoutes.found;

  const routes = useMemo((): RouteStamp[] => {
    const lists = [...[...guides.values()].map((guide) => guide.routes), far?.routes ?? []];
    const hits = text.trim() ? [...routeHitsFor(text, lists).values()].flat() : [];
    const named = sortBy(hits, ['rank'])
      .slice(0, MOST_CHOICES)
      .map(({ route }) => route);
    const local = crags.flatMap(({ id }) => guides.get(id)?.routes ?? []);
    return uniqBy([...named, ...local], ({ id }) => id)
      .slice(0, MOST_CHOICES)
      .flatMap((route) => {
        const crag = guides.get(route.cragId)?.crag ?? far?.crags.find(({ id }) => id === route.cragId);
        return crag ? stampOf(route, crag.name) : [];
      });
  }, [text, guides, far, crags]);

  return { routes, ...progressOfAll(farRoutes, cragSearch, { searching: isLoading, error, refetch }) };
}
