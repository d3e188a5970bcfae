/** Where the camera goes for each thing that a climber does. */
import { sortBy } from 'es-toolkit/array';
import { clamp } from 'es-toolkit/math';
import { APPROACH_ZOOM, fitPlaces, focusOf, focusOn, type Frame } from '@/components/shared/map/framing';
import type { CragMatch } from '@/domain/finding';
import type { Point } from '@/domain/geo';
import { pinLevel } from '@/domain/pins';
import { type CameraPose, ZOOM_RANGE } from '@/services/map/port';

const FEWEST_SHOWN = 3;
const MOST_SHOWN = 40;
const VALLEY_ZOOM = 11;
const BOULDER_FIELD_ZOOM = 15;

const cragsOf = (matches: readonly CragMatch[]) => matches.map(({ crag }) => crag);

/** Centred on the origin, and wide enough for the nearest few matches. */
export function viewAround(origin: Point, matches: readonly CragMatch[], pose: CameraPose, frame: Frame) {
  const near = sortBy(
    matches.filter(({ far }) => !far),
    ['km'],
  );
  // Where crags are dense, the nearest few would all be in clusters that lie out of view.
  const nearest = cragsOf(near.slice(0, clamp(near.length / 10, FEWEST_SHOWN, MOST_SHOWN)));
  const opposite = nearest.map(({ lat, lon }) => ({ lat: 2 * origin.lat - lat, lon: 2 * origin.lon - lon }));
  const closest = nearest.length > 0 ? APPROACH_ZOOM : VALLEY_ZOOM;
  return focusOn(origin, fitPlaces([origin, ...nearest, ...opposite], pose, frame, closest), frame);
}

export const viewOfAll = (matches: readonly CragMatch[], pose: CameraPose, frame: Frame) =>
  fitPlaces(cragsOf(matches), pose, frame);

/** Always at least a level closer, so that the pins can regroup. */
export function viewInside(cluster: readonly CragMatch[], pose: CameraPose, frame: Frame) {
  const fitted = fitPlaces(cragsOf(cluster), pose, frame, BOULDER_FIELD_ZOOM);
  const zoom = clamp(pinLevel(pose.zoom) + 1, fitted.zoom, ZOOM_RANGE.max);
  return focusOn(focusOf(fitted, frame), { ...pose, zoom }, frame);
}

const closeUp = (leastZoom: number) => (point: Point, pose: CameraPose, frame: Frame) =>
  focusOn(point, { ...pose, zoom: Math.max(pose.zoom, leastZoom) }, frame);

export const viewOfCrag = closeUp(APPROACH_ZOOM);
export const viewOfClimber = closeUp(VALLEY_ZOOM);
