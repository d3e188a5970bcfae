import { useNavigation } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';
import type { MapCamera } from '@/components/shared/map/camera';
import { focusOn, type Frame } from '@/components/shared/map/framing';
import { useOrigin } from '@/components/shared/useOrigin';
import type { CragMatch } from '@/domain/finding';
import type { Pin } from '@/domain/pins';
import type { CameraPose } from '@/services/map/port';
import type { Finder } from '../useFinder';
import { viewOfCrag } from './views';

/** One thing that Back undoes: a tap on a pin, which narrows the list to its crags, or on a card. */
interface Step {
  cragIds?: ReadonlySet<string>;
  viewBefore: CameraPose;
}

/** The crag whose page, or one of whose routes, was last opened from here. */
function useOpenedCrag(onOpened: (cragId: string) => void) {
  const navigation = useNavigation();
  useEffect(
    () =>
      navigation.addListener('blur', () => {
        const params = navigation.getParent()?.getState().routes.at(-1)?.params;
        if (params && 'cragId' in params) onOpened(String(params.cragId));
      }),
    [navigation, onOpened],
  );
}

/** What has been chosen on the map. It holds crags, not pins, so it outlasts a change of zoom or filters. */
export function useSelection({ matches, text }: Finder, camera: MapCamera, frame: Frame) {
  const [trail, setTrail] = useState<Step[]>([]);
  const [litCragId, setLitCragId] = useState<string | null>(null);
  useOpenedCrag(setLitCragId);

  function keepSteps(steps: Step[]) {
    setTrail(steps);
    setLitCragId(null);
  }

  const question = JSON.stringify([text, useOrigin().place]);
  const [answered, setAnswered] = useState(question);
  if (question !== answered) {
    setAnswered(question);
    keepSteps([]);
  }

  const cragIds = trail.findLast((step) => step.cragIds)?.cragIds;
  const chosen = useMemo(() => matches.filter(({ crag }) => cragIds?.has(crag.id)), [matches, cragIds]);
  const last = trail.at(-1);

  return {
    /** The matches of the pin that was tapped, in the list's order. */
    chosen,
    litCragId,
    choosePin(pin: Pin) {
      const ids = pin.matches.map(({ crag }) => crag.id);
      const wider = trail.filter(
        ({ cragIds: held }) => held && held.size > ids.length && ids.every((id) => held.has(id)),
      );
      keepSteps([...wider, { cragIds: new Set(ids), viewBefore: camera.aim() }]);
      camera.moveTo(focusOn(pin, camera.aim(), frame));
    },
    chooseCard({ crag }: CragMatch) {
      if (!last || last.cragIds) setTrail([...trail, { viewBefore: camera.aim() }]);
      setLitCragId(crag.id);
      camera.moveTo(viewOfCrag(crag, camera.aim(), frame));
    },
    back:
      last &&
      (() => {
        keepSteps(trail.slice(0, -1));
        camera.moveTo({ ...last.viewBefore, pitch: camera.aim().pitch });
      }),
    clear: () => keepSteps([]),
  };
}
export type Selection = ReturnType<typeof useSelection>;
