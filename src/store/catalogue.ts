import { useQuery } from '@tanstack/react-query';
import { noop } from 'es-toolkit/function';
import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { areaIdsAround, type Point } from '@/domain/geo';
import { AREA_FRESH_MS } from '@/services/catalogue/areas';
import type { CatalogueState } from '@/services/catalogue/catalogue';
import { useAccount } from '@/services/context';

export const useCatalogue = <Slice>(select: (state: CatalogueState) => Slice): Slice =>
  useStore(useAccount().catalogue.state, select);

/** The crags of every area that the circle touches, so some lie beyond it. */
export function useCragsAround(centre: Point | null, radiusKm: number) {
  const { catalogue, launched } = useAccount();
  const ids = useMemo(() => (centre ? areaIdsAround(centre, radiusKm) : []), [centre, radiusKm]);
  useEffect(() => catalogue.areas.hold(ids), [catalogue, ids]);
  const { error, refetch } = useQuery({
    queryKey: ['areas', ids],
    async queryFn() {
      await Promise.all([catalogue.areas.recall(ids), launched]);
      await catalogue.loadAreas(ids);
      return null;
    },
    staleTime: AREA_FRESH_MS,
    refetchInterval: AREA_FRESH_MS,
    // Areas that nobody holds may leave memory, so the next caller has to load them again.
    gcTime: 0,
  });
  const areas = useCatalogue(useShallow((state) => ids.flatMap((id) => state.areas.get(id) ?? [])));
  return {
    crags: useMemo(() => areas.flatMap((area) => area.crags), [areas]),
    /** Every area is here, if perhaps from an earlier day. */
    complete: areas.length === ids.length,
    error,
    refresh() {
      catalogue.areas.expire();
      return refetch();
    },
  };
}

/** Loads these crags' guides into the catalogue, and again when their versions change. */
export function useGuideLoading(crags: readonly { id: string; guideVersion?: string }[]) {
  const { catalogue, launched } = useAccount();
  const versions = useMemo(() => crags.map(({ id, guideVersion = '' }) => id + guideVersion).join(), [crags]);
  useEffect(() => catalogue.guides.hold(crags.map(({ id }) => id)), [catalogue, crags]);
  return useQuery({
    queryKey: ['guides', versions],
    async queryFn() {
      await launched;
      await catalogue.loadGuides(crags.map(({ id }) => id));
      return null;
    },
    enabled: crags.length > 0,
    gcTime: 0,
  });
}

/**
 * One crag's guide: from the device at once, and checked against the server behind it. With no `guide`,
 * it is loading (`isPending`), could not be fetched (`error`) or does not exist.
 */
export function useGuide(cragId: string) {
  const { catalogue, keeper } = useAccount();
  useEffect(() => {
    keeper.noteOpened(cragId);
    return catalogue.guides.hold([cragId]);
  }, [catalogue, keeper, cragId]);
  const { error, isPending, refetch } = useQuery({
    queryKey: ['guide', cragId],
    async queryFn() {
      await catalogue.refreshGuide(cragId);
      void keeper.keepAreaOf(cragId).catch(noop);
      return null;
    },
    gcTime: 0,
  });
  return { guide: useCatalogue(({ guides }) => guides.get(cragId)), error, isPending, refetch };
}
