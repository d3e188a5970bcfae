import { uniqBy } from 'es-toolkit/array';
import { useMemo, useState } from 'react';
import { NEARBY_KM } from '@/domain/filters';
import { kmBetween } from '@/domain/geo';
import { indexByName } from '@/domain/search';
import { useCatalogue, useCragsAround } from '@/store/catalogue';
import { progressOfAll, useServerSearch } from '@/store/nameSearch';
import { useDevicePosition } from '@/store/position';
import { useOrigin } from './useOrigin';

const STEADY_WITHIN_KM = 1;

/** Follows a first fix, a journey or a chosen place, but not a walk, which would shuffle a list under the thumb. */
function useSteadyOrigin() {
  const { origin } = useOrigin();
  const [steady, setSteady] = useState(origin);
  if (origin && (!steady || kmBetween(steady, origin) > STEADY_WITHIN_KM)) setSteady(origin);
  return steady;
}

/** The crags whose name matches, or with no text those nearby, nearest first. */
export function useCragSearch(text: string, most: number) {
  const origin = useSteadyOrigin();
  const isLocating = useDevicePosition(({ status }) => !origin && status === 'locating');
  const { crags: around, complete, error, refresh } = useCragsAround(origin, NEARBY_KM);
  const farCrags = useServerSearch('crags', text);
  const guides = useCatalogue((catalogue) => catalogue.guides);
  const crags = useMemo(
    () =>
      uniqBy([...around, ...[...guides.values()].map(({ digest }) => digest)], ({ id }) => id)
        .map((crag) => ({ ...crag, km: origin && kmBetween(origin, crag) }))
        .sort((a, b) => (a.km ?? 0) - (b.km ?? 0)),
    [around, guides, origin],
  );
  const find = useMemo(() => indexByName(crags), [crags]);
  const found = useMemo(
    () =>
      text.trim()
        ? find(text, most)
        : crags.filter(({ km }) => km !== null && km <= NEARBY_KM).slice(0, most),
    [crags, find, text, most],
  );
  const nearby = {
    searching: isLocating || (!complete && !error),
    error: !complete && error,
    refetch: refresh,
  };
  return { crags: found, ...progressOfAll(nearby, farCrags) };
}
