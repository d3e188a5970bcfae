import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { AT_CRAG_KM, routesToTry } from '@/domain/atCrag';
import { cragsWithin } from '@/domain/nearness';
import { useAccount } from '@/services/context';
import { useCatalogue, useCragsAround, useGuideLoading } from '@/store/catalogue';
import { useDevicePosition } from '@/store/position';

/** Stands still once the user changes something on this screen, so that no row moves under their finger. */
function useSteadyStanding() {
  const { standing, outbox } = useAccount();
  const [seen, setSeen] = useState(standing.getState);
  useFocusEffect(
    useCallback(() => {
      const { lastPosition } = outbox.state.getState();
      setSeen(standing.getState());
      return standing.subscribe(
        (now) => outbox.state.getState().lastPosition === lastPosition && setSeen(now),
      );
    }, [standing, outbox]),
  );
  return seen;
}

/** The crags that the device is at, nearest first, and the user's projects and saved routes on them. */
export function useCragsHere() {
  const position = useDevicePosition((device) => device.position);
  const around = useCragsAround(position, AT_CRAG_KM).crags;
  const crags = useMemo(
    () => (position ? cragsWithin(around, position, AT_CRAG_KM) : []),
    [around, position],
  );
  useGuideLoading(crags);
  const guides = useCatalogue(
    useShallow((catalogue) => crags.flatMap(({ id }) => catalogue.guides.get(id) ?? [])),
  );
  const { ascents, saves } = useSteadyStanding();
  const toTry = useMemo(
    () =>
      routesToTry(
        guides.flatMap(({ routes }) => routes),
        ascents,
        saves,
      ),
    [guides, ascents, saves],
  );
  return { crags, toTry };
}
