/** Tiles in Mapbox's schemas, made on request, so that the preview draws the same style as phones do. */
import { GeoJSONVT } from '@maplibre/geojson-vt';
import { fromGeojsonVt } from '@maplibre/vt-pbf';
import { groupBy } from 'es-toolkit/array';
import { memoize } from 'es-toolkit/function';
import { mapValues } from 'es-toolkit/object';
import type { Feature } from 'geojson';
import { collectionOf } from '@/services/map/geometry';
import { VECTOR_MAX_ZOOM } from './coverage';
import { elevationPng, reliefFeatures, type Tile } from './relief';
import { valleyFeatures } from './valley';
import { townsIn, worldFeatures } from './world';

const VALLEY_MIN_ZOOM = 7;

const sliced = (layers: Record<string, Feature[]>) =>
  Object.entries(layers).map(([name, features]) => ({
    name,
    slices: new GeoJSONVT(collectionOf(features), {
      maxZoom: VECTOR_MAX_ZOOM,
      indexMaxZoom: 0,
      tolerance: 2,
    }),
  }));

const world = sliced(worldFeatures());
const valley = sliced(valleyFeatures());

function vectorTile(tile: Tile): Buffer {
  const layers = [
    ...world,
    ...(tile.z >= VALLEY_MIN_ZOOM ? valley : []),
    ...sliced({ ...reliefFeatures(tile), place_label: townsIn(tile) }),
  ];
  const merged = mapValues(
    groupBy(layers, ({ name }) => name),
    (parts) => ({
      features: parts.flatMap(({ slices }) => slices.getTile(tile.z, tile.x, tile.y)?.features ?? []),
    }),
  );
  return Buffer.from(fromGeojsonVt(merged, { version: 2, extent: 4096 }));
}

/** Answers `/map/{z}/{x}/{y}.mvt` and `/map/{z}/{x}/{y}.png`. */
export const tileReply = memoize((pathname: string) => {
  const [, z, x, y, format] = /^\/map\/(\d\d?)\/(\d+)\/(\d+)\.(mvt|png)$/.exec(pathname) ?? [];
  const tile = { z: Number(z), x: Number(x), y: Number(y) };
  if (!format || tile.z > VECTOR_MAX_ZOOM) return null;
  return format === 'png'
    ? { status: 200, type: 'image/png', body: elevationPng(tile) }
    : { status: 200, type: 'application/vnd.mapbox-vector-tile', body: vectorTile(tile) };
});
