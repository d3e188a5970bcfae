import { useCallback, useEffect, useMemo, useState } from 'react';
import { useOrigin } from '@/components/shared/useOrigin';
import type { CragDigest } from '@/domain/area';
import { AT_CRAG_KM } from '@/domain/atCrag';
import { type CragMatch, findByCounts, isAnsweredByCounts } from '@/domain/finding';
import { areaIdsAround } from '@/domain/geo';
import { placeCrags, placedWithin } from '@/domain/nearness';
import { nearestFrom } from '@/domain/neighbourhood';
import { useAccount } from '@/services/context';
import { useDevicePosition } from '@/store/position';
import { useFilters } from '../useFilters';
import { useNeighbourhood } from './useNeighbourhood';

/** A position that takes longer than this is waited for in the whole app. */
const PATIENCE_MS = 150;

interface OpeningCrags {
  matches: CragMatch[];
  /** The crag that the device is at. */
  here?: CragDigest;
}

const NONE: OpeningCrags = { matches: [] };

/** Gives the way to bring the stored areas around the origin into memory. */
export function useAreaRecall() {
  const { areas } = useAccount().catalogue;
  const [{ maxKm }] = useFilters();
  const { origin } = useOrigin();
  return useCallback(() => areas.recall(origin ? areaIdsAround(origin, maxKm) : []), [areas, origin, maxKm]);
}

/** `null` when the device has moved too far since the last launch, or too few of its neighbours match. */
function useFromNeighbourhood(wanted: number): OpeningCrags | null {
  const stored = useNeighbourhood();
  const [filters] = useFilters();
  const { origin, place } = useOrigin();
  return useMemo(() => {
    const neighbourhood = stored.getState().value;
    if (!neighbourhood || !origin || place || filters.sort !== 'distance') return null;
    const placed = nearestFrom(neighbourhood, origin);
    const matches = findByCounts(filters, placed, wanted);
    return matches.length < wanted ? null : { matches, here: placedWithin(placed, AT_CRAG_KM)[0] };
  }, [stored, origin, place, filters, wanted]);
}

/** What Climb will list, when the crags' counts alone can tell. `undefined` until the device has been read. */
export function useOpeningCrags(wanted: number): OpeningCrags | undefined {
  const recallAreas = useAreaRecall();
  const [filters] = useFilters();
  const { origin } = useOrigin();
  const isNowhere = useDevicePosition(({ status }) => !origin && status !== 'locating');
  const atHand = useFromNeighbourhood(wanted);
  const [found, setFound] = useState<OpeningCrags>();

  useEffect(() => {
    if (atHand) return;
    if (!origin) {
      const givingUp = setTimeout(() => setFound(NONE), PATIENCE_MS);
      return () => clearTimeout(givingUp);
    }
    void recallAreas().then((crags) => {
      const { position } = useDevicePosition.getState();
      const placed = placeCrags(crags, origin);
      const fromDevice = position && (position === origin ? placed : placeCrags(crags, position));
      const [here] = placedWithin(fromDevice ?? [], AT_CRAG_KM);
      setFound({ matches: findByCounts(filters, placed, wanted), here });
    });
    return undefined;
  }, [atHand, recallAreas, origin, filters, wanted]);

  return isNowhere || !isAnsweredByCounts(filters) ? NONE : (atHand ?? found);
}
