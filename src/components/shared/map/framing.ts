import { clamp } from 'es-toolkit/math';
import { EARTH_RADIUS_KM, type Point, wrapLongitude } from '@/domain/geo';
import { RADIANS } from '@/services/map/geometry';
import { fromWorld, toWorld, worldSize } from '@/services/map/mercator';
import { type CameraPose, ZOOM_RANGE } from '@/services/map/port';

/** The map's size in points, and how much of its top and bottom lie under controls or a sheet. */
export interface Frame {
  width: number;
  height: number;
  top: number;
  bottom: number;
}

/** Close enough to show the walk in from the car park. */
export const APPROACH_ZOOM = 13;
/** Keeps a pin and its name clear of the edges and of the round buttons. */
const MARGIN = { sides: 80, ends: 52 };

export const poseAt = ({ lat, lon }: Point, zoom: number): CameraPose => ({
  centre: { lat, lon },
  zoom,
  bearing: 0,
  pitch: 0,
});

function rotated({ x, y }: { x: number; y: number }, degrees: number) {
  const [sin, cos] = [Math.sin(degrees * RADIANS), Math.cos(degrees * RADIANS)];
  return { x: x * cos - y * sin, y: x * sin + y * cos };
}

/** How far right of and below the map's centre a place is drawn, going the short way round the globe. */
export function offsetOf(point: Point, { centre, zoom, bearing }: CameraPose) {
  const x = wrapLongitude(point.lon - centre.lon) / 360;
  const y = toWorld(point).y - toWorld(centre).y;
  return rotated({ x: x * worldSize(zoom), y: y * worldSize(zoom) }, -bearing);
}

function placeAt(offset: { x: number; y: number }, { centre, zoom, bearing }: CameraPose): Point {
  const [from, by] = [toWorld(centre), rotated(offset, bearing)];
  const { lat, lon } = fromWorld({ x: from.x + by.x / worldSize(zoom), y: from.y + by.y / worldSize(zoom) });
  return { lat, lon: wrapLongitude(lon) };
}

/** The place in the middle of the uncovered part of the map. */
export const focusOf = (pose: CameraPose, { top, bottom }: Frame) =>
  placeAt({ x: 0, y: (top - bottom) / 2 }, pose);

/** Puts a place in the middle of the uncovered part of the map. */
export const focusOn = (point: Point, pose: CameraPose, { top, bottom }: Frame): CameraPose => ({
  ...pose,
  centre: placeAt({ x: 0, y: (bottom - top) / 2 }, { ...pose, centre: point }),
});

export function isInView(point: Point, pose: CameraPose, { width, height, top, bottom }: Frame) {
  const { x, y } = offsetOf(point, pose);
  return Math.abs(x) <= width / 2 && y >= top - height / 2 && y <= height / 2 - bottom;
}

/** Whether two views are near enough to be drawn from some of the same tiles. */
export function sharesTiles(pose: CameraPose, other: CameraPose) {
  const { x, y } = offsetOf(other.centre, pose);
  return Math.hypot(x, y) < worldSize(0) && Math.abs(pose.zoom - other.zoom) < 1;
}

function extentOf(values: number[]) {
  const least = values.reduce((a, b) => Math.min(a, b));
  const most = values.reduce((a, b) => Math.max(a, b));
  return { span: most - least, middle: (least + most) / 2 };
}

/** The closest view, up to `maxZoom`, that leaves every place uncovered. */
export function fitPlaces(
  places: Point[],
  pose: CameraPose,
  frame: Frame,
  maxZoom = APPROACH_ZOOM,
): CameraPose {
  const [first] = places;
  if (!first) return pose;
  const onFirst = { ...pose, centre: first };
  const offsets = places.map((place) => offsetOf(place, onFirst));
  const [across, down] = [extentOf(offsets.map(({ x }) => x)), extentOf(offsets.map(({ y }) => y))];

  const roomIn = (length: number, margin: number) => Math.max(length - 2 * margin, margin);
  const magnification = Math.min(
    roomIn(frame.width, MARGIN.sides) / across.span,
    roomIn(frame.height - frame.top - frame.bottom, MARGIN.ends) / down.span,
  );
  const zoom = clamp(pose.zoom + Math.log2(magnification), ZOOM_RANGE.min, maxZoom);
  return focusOn(placeAt({ x: across.middle, y: down.middle }, onFirst), { ...pose, zoom }, frame);
}

export const metresPerPoint = ({ centre, zoom }: CameraPose) =>
  (2 * Math.PI * EARTH_RADIUS_KM * 1000 * Math.cos(centre.lat * RADIANS)) / worldSize(zoom);
