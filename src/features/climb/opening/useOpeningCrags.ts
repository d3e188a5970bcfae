import { useEffect, useState } from 'react';
import { useOrigin } from '@/components/shared/useOrigin';
import type { CragDigest } from '@/domain/area';
import { AT_CRAG_KM } from '@/domain/atCrag';
import { type CragMatch, findByCounts, isAnsweredByCounts } from '@/domain/finding';
import { areaIdsAround } from '@/domain/geo';
import { placeCrags, placedWithin } from '@/domain/nearness';
import { useAccount } from '@/services/context';
import { useDevicePosition } from '@/store/position';
import { useFilters } from '../useFilters';

/** A position that takes longer than this is waited for in the whole app. */
const PATIENCE_MS = 150;

export interface OpeningCrags {
  matches: CragMatch[];
  /** The crag that the device is at. */
  here?: CragDigest;
}

const NONE: OpeningCrags = { matches: [] };

/** What Climb will list, when the stored areas alone can tell. `undefined` until the device has been read. */
export function useOpeningCrags(wanted: number): OpeningCrags | undefined {
  const { areas } = useAccount().catalogue;
  const [filters] = useFilters();
  const { origin } = useOrigin();
  const isNowhere = useDevicePosition(({ status }) => !origin && status !== 'locating');
  const [found, setFound] = useState<OpeningCrags>();

  useEffect(() => {
    if (!origin) {
      const givingUp = setTimeout(() => setFound(NONE), PATIENCE_MS);
      return () => clearTimeout(givingUp);
    }
    void areas.recall(areaIdsAround(origin, filters.maxKm)).then((crags) => {
      const { position } = useDevicePosition.getState();
      const placed = placeCrags(crags, origin);
      const fromDevice = position && (position === origin ? placed : placeCrags(crags, position));
      const [here] = placedWithin(fromDevice ?? [], AT_CRAG_KM);
      setFound({ matches: findByCounts(filters, placed, wanted), here });
    });
    return undefined;
  }, [areas, origin, filters, wanted]);

  return isNowhere || !isAnsweredByCounts(filters) ? NONE : found;
}
