import { useQuery } from '@tanstack/react-query';
import { compact, uniq } from 'es-toolkit/array';
import { round } from 'es-toolkit/math';
import { useOrigin } from '@/components/shared/useOrigin';
import type { Point } from '@/domain/geo';
import { AREA_FRESH_MS } from '@/services/catalogue/areas';
import type { KeepPlan } from '@/services/catalogue/keeper';
import { useAccount } from '@/services/context';
import { useIsOffline } from '@/store/connection';
import { useDevicePosition } from '@/store/position';
import { useStanding } from '@/store/standing';
import { KEEPING_KEY, useTrips } from '@/store/trips';
import { INVENTORY_KEY } from './useInventory';

/** To about a kilometre, so that walking about makes no new plan. */
const roughly = ({ lat, lon }: Point) => ({ lat: round(lat, 2), lon: round(lon, 2) });

/** Has the keeper follow the device, the chosen place, the saves and the trips. */
export function useKeeping() {
  const { keeper, queries } = useAccount();
  const { position, status } = useDevicePosition();
  const saves = useStanding((standing) => standing.saves);
  const plan: KeepPlan = {
    centres: compact([position && roughly(position), useOrigin().place]),
    mayPrune: !useIsOffline() && (position !== null || status === 'denied'),
    savedCragIds: uniq([...saves.values()].map(({ cragId }) => cragId)).sort(),
    trips: useTrips(),
  };

  useQuery({
    queryKey: [KEEPING_KEY, plan],
    async queryFn({ signal }) {
      await keeper
        .carryOut(plan, signal)
        .finally(() => void queries.invalidateQueries({ queryKey: [INVENTORY_KEY] }));
      return null;
    },
    refetchInterval: AREA_FRESH_MS,
    notifyOnChangeProps: [],
    gcTime: 0,
  });
}
