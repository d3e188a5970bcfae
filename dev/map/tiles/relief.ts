import { contours } from 'd3-contour';
import { range } from 'es-toolkit/math';
import type { Feature, Position } from 'geojson';
import { PNG } from 'pngjs';
import { featureOf, positionOf } from '@/services/map/geometry';
import { fromWorld } from '@/services/map/mercator';
import { HILLS_RADIUS_KM, RELIEF_TILES } from './coverage';
import { FLOOR_METRES, hilliness, metresAt, noise, type Spot, spotOf } from './landscape';

export interface Tile {
  z: number;
  x: number;
  y: number;
}

const ELEVATION_PIXELS = 256;
const CELLS = 128;
/** Cells sampled beyond each edge, so that lines meet their neighbours' and the frame is clipped away. */
const MARGIN = 3;
const SIDE = CELLS + 2 * MARGIN;
const TREE_LINE = 1080;
const BARE_ROCK = 1380;

const placeIn = ({ z, x, y }: Tile, across: number, down: number) =>
  fromWorld({ x: (x + across) / 2 ** z, y: (y + down) / 2 ** z });

/** The centres of a tile's cells, row by row. */
function spotsIn(tile: Tile, cells: number, margin: number): Spot[] {
  const diagonal = range(-margin, cells + margin).map((cell) =>
    spotOf(placeIn(tile, (cell + 0.5) / cells, (cell + 0.5) / cells)),
  );
  return diagonal.flatMap(([, north]) => diagonal.map(([east]): Spot => [east, north]));
}

/** Heights in Mapbox's Terrain-RGB encoding. */
export function elevationPng(tile: Tile): Buffer {
  const png = new PNG({ width: ELEVATION_PIXELS, height: ELEVATION_PIXELS });
  spotsIn(tile, ELEVATION_PIXELS, 0).forEach(([east, north], pixel) => {
    png.data.writeUInt32BE(Math.round((metresAt(east, north) + 10_000) * 10) * 256 + 255, pixel * 4);
  });
  return PNG.sync.write(png, { deflateLevel: 0, filterType: 0 });
}

/** Above zero where trees grow: in patches, on the slopes between the fields and the tree line. */
function woodiness([east, north]: Spot, metres: number) {
  const belt = Math.min((metres - FLOOR_METRES - 70) / 160, (TREE_LINE - metres) / 260, 0.14);
  const patches =
    noise(east / 2.2 + 9, north / 2.2) * 0.5 +
    noise(east / 0.7, north / 0.7) * 0.16 +
    noise(east * 5, north * 5) * 0.035;
  return belt + patches - (1 - hilliness(east, north)) * 0.6;
}

function touchesHills(tile: Tile) {
  const [west, north] = spotOf(placeIn(tile, 0, 0));
  const [east, south] = spotOf(placeIn(tile, 1, 1));
  return Math.max(west, south, -east, -north) < HILLS_RADIUS_KM;
}

/** A tile's contour lines, woods and bare rock. */
export function reliefFeatures(tile: Tile): Record<string, Feature[]> {
  if (tile.z < RELIEF_TILES.minzoom || !touchesHills(tile)) return {};
  const samples = spotsIn(tile, CELLS, MARGIN).map((spot) => ({ spot, metres: metresAt(...spot) }));
  const heights = samples.map(({ metres }) => metres);
  const woods = samples.map(({ spot, metres }) => woodiness(spot, metres));

  const onMap = ([column = 0, row = 0]: Position) =>
    positionOf(placeIn(tile, (column - MARGIN) / CELLS, (row - MARGIN) / CELLS));
  const above = (values: number[], level: number) =>
    contours()
      .size([SIDE, SIDE])
      .contour(values, level)
      .coordinates.map((rings) => rings.map((ring) => ring.map(onMap)));

  const interval = tile.z >= 13 ? 20 : tile.z >= 11 ? 50 : 100;
  const levels =
    tile.z < 10
      ? []
      : range(Math.ceil(Math.min(...heights) / interval), Math.ceil(Math.max(...heights) / interval));
  return {
    contour: levels.map((level) =>
      featureOf(
        { type: 'MultiLineString', coordinates: above(heights, level * interval).flat() },
        { ele: level * interval, index: level % 5 === 0 ? 5 : 1 },
      ),
    ),
    landuse: [
      featureOf({ type: 'MultiPolygon', coordinates: above(woods, 0) }, { class: 'wood' }),
      featureOf({ type: 'MultiPolygon', coordinates: above(heights, BARE_ROCK) }, { class: 'rock' }),
    ],
  };
}
