import { useEffect, useEffectEvent, useRef } from 'react';
import type { MapCamera } from '@/components/shared/map/camera';
import { type Frame, isInView } from '@/components/shared/map/framing';
import { useOrigin } from '@/components/shared/useOrigin';
import { kmBetween, type Point } from '@/domain/geo';
import { useSettled } from '@/lib/useSettled';
import type { Finder } from '../useFinder';
import { viewAround, viewOfAll } from './views';

/** Moves the camera when a new search would otherwise show nothing of its answer, and leaves it alone if not. */
export function useResultsInView(
  { matches, search, text, loading }: Finder,
  origin: Point,
  camera: MapCamera,
  frame: Frame,
) {
  const { place } = useOrigin();
  const { maxKm } = search.filters;
  const question = useSettled(JSON.stringify([text, search.filters]));
  const framed = useRef(loading ? null : { origin, place, maxKm, question: '' });

  const reframe = useEffectEvent(() => {
    const before = framed.current;
    const isElsewhere = !before || before.place !== place || kmBetween(before.origin, origin) > maxKm;
    if (!isElsewhere && before.question === question) return;
    framed.current = { origin, place, maxKm, question };

    const pose = camera.aim();
    const showsNothing = matches.length > 0 && !matches.some(({ crag }) => isInView(crag, pose, frame));
    if (isElsewhere) {
      if (!before || showsNothing || !isInView(origin, pose, frame))
        camera.moveTo(viewAround(origin, matches, pose, frame));
    } else if (showsNothing || before.maxKm !== maxKm) {
      camera.moveTo(viewOfAll(matches, pose, frame));
    }
  });

  useEffect(() => {
    if (!loading) reframe();
  }, [loading, question, origin]);
}
