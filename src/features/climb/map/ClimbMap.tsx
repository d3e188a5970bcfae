import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { APPROACH_ZOOM, poseAt } from '@/components/shared/map/framing';
import { useMapCamera } from '@/components/shared/map/useMapCamera';
import { RoundButton } from '@/components/ui/RoundButton';
import { Pinned } from '@/components/ui/Txt';
import type { CragMatch } from '@/domain/finding';
import type { Point } from '@/domain/geo';
import { buzz } from '@/lib/haptics';
import { useHardwareBack } from '@/services/hardwareBack';
import { toNearestMetre } from '@/services/map/geometry';
import type { Basemap } from '@/services/map/port';
import type { Finder } from '../useFinder';
import { AddCragHere, SearchHere } from './actions';
import { BasemapButton } from './BasemapButton';
import { CameraControls } from './CameraControls';
import { HEADER_HEIGHT, MapHeader } from './MapHeader';
import { MatchSheet } from './MatchSheet';
import { PinMap } from './PinMap';
import { type Rest, sheetHeights } from './RestingSheet';
import { useResultsInView } from './useResultsInView';
import { useSelection } from './useSelection';
import { viewAround, viewInside } from './views';

const TERRAIN_PITCH = 55;
const SCALE_HEIGHT = 20;

/** While the map is hidden, the matches that it last showed. */
function useShownMatches(matches: CragMatch[], shown: boolean) {
  const [frozen, setFrozen] = useState<CragMatch[] | null>(null);
  if (shown !== (frozen === null)) setFrozen(shown ? null : matches);
  return frozen ?? matches;
}

interface ClimbMapProps {
  finder: Finder;
  origin: Point;
  size: { width: number; height: number };
  /** Behind the list the map keeps its camera and selection, and does no work. */
  shown: boolean;
  onShowList(): void;
}

export function ClimbMap({ finder, origin, size, shown, onShowList }: ClimbMapProps) {
  const [rest, setRest] = useState<Rest>('half');
  const [basemap, setBasemap] = useState<Basemap>('paper');
  const [marked, setMarked] = useState<Point | null>(null);
  const sheetTop = useSharedValue(size.height);
  const watched = useIsFocused() && shown;
  const radiusKm = finder.search.filters.maxKm;

  const top = useSafeAreaInsets().top + HEADER_HEIGHT;
  const heights = sheetHeights(size.height, top);
  const aboveCards = { ...size, top, bottom: heights.half };
  const frame = rest === 'low' ? { ...aboveCards, bottom: heights.low } : aboveCards;

  const camera = useMapCamera(() => viewAround(origin, finder.matches, poseAt(origin, APPROACH_ZOOM), frame));
  const selection = useSelection(finder, camera, aboveCards);
  const pinned = useShownMatches(finder.matches, shown);
  useResultsInView(finder, origin, camera, frame);

  const unmark = () => setMarked(null);
  useHardwareBack(marked ? unmark : (selection.back ?? onShowList), watched);

  const besideCards =
    <Choice,>(choose: (choice: Choice) => void) =>
    (choice: Choice) => {
      buzz.selection();
      Keyboard.dismiss();
      unmark();
      setRest('half');
      choose(choice);
    };

  function pressGround() {
    Keyboard.dismiss();
    if (marked) unmark();
    else if (selection.back) selection.clear();
    else setRest('low');
  }

  function mark(point: Point) {
    buzz.selection();
    setMarked(toNearestMetre(point));
    if (rest === 'high') setRest('half');
  }

  function changeBasemap(next: Basemap) {
    camera.moveTo({ ...camera.aim(), pitch: next === 'terrain' ? TERRAIN_PITCH : 0 });
    setBasemap(next);
  }

  return (
    <>
      <PinMap
        camera={camera}
        basemap={basemap}
        covered={{ top: top + SCALE_HEIGHT, bottom: frame.bottom }}
        matches={pinned}
        selection={selection}
        origin={origin}
        radiusKm={radiusKm}
        marked={marked}
        watched={watched}
        onPinPress={besideCards(selection.choosePin)}
        onGroundPress={pressGround}
        onLongPress={mark}
      />
      {shown && (
        <>
          <Pinned as="header">
            <MapHeader finder={finder}>
              <BasemapButton value={basemap} onChange={changeBasemap} />
              <RoundButton variant="floating" icon="list" label="Show list" onPress={onShowList} />
            </MapHeader>
            {rest !== 'high' && (
              <CameraControls camera={camera} frame={frame} matches={finder.matches} sheetTop={sheetTop}>
                {marked ? (
                  <AddCragHere at={marked} onLeave={unmark} />
                ) : (
                  <SearchHere camera={camera} frame={frame} origin={origin} radiusKm={radiusKm} />
                )}
              </CameraControls>
            )}
          </Pinned>
          <MatchSheet
            finder={finder}
            selection={selection}
            heights={heights}
            top={sheetTop}
            rest={rest}
            onRest={setRest}
            onChooseCard={besideCards(selection.chooseCard)}
            onZoomIn={besideCards<void>(() =>
              camera.moveTo(viewInside(selection.chosen, camera.aim(), aboveCards)),
            )}
          />
        </>
      )}
    </>
  );
}
