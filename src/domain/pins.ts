import { minBy } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import Supercluster from 'supercluster';
import { cardsIn, type CragMatch } from './finding';
import { kmBetween, type Point, wrapLongitude } from './geo';
import { ROUTE_TYPES } from './routes';

export interface Pin extends Point, Pick<CragMatch, 'count' | 'byType'> {
  /** The id of one of its crags, so it is unique among the pins of one zoom level. */
  key: string;
  matches: CragMatch[];
}

/** In points on screen. Half a level farther out, it is still the width of the widest pin. */
const CLUSTER_RADIUS = 80;
const WHOLE_WORLD: [number, number, number, number] = [-180, -90, 180, 90];

/** Pins regroup only from one whole zoom level to the next. */
export const pinLevel = (zoom: number) => Math.round(zoom);

const pinOf = (matches: CragMatch[], { lat, lon }: Point): Pin => ({
  key: matches[0]?.crag.id ?? '',
  lat,
  lon,
  matches,
  count: cardsIn(matches),
  byType: {
    boulder: sumBy(matches, ({ byType }) => byType.boulder),
    sport: sumBy(matches, ({ byType }) => byType.sport),
    trad: sumBy(matches, ({ byType }) => byType.trad),
  },
});

/** The pins at a `pinLevel`. Every match is in exactly one, and crags on one point always share it. */
export function clusterPins(matches: readonly CragMatch[], level: number): Pin[] {
  // Clusters never span the antimeridian, so the globe is turned until it lies opposite the matches.
  const turn = matches[0]?.crag.lon ?? 0;
  // Grouping the next level's clusters parts pins about as well as grouping every level does, in a quarter of the time.
  const levels = { minZoom: level, maxZoom: level + 1 };
  const index = new Supercluster<{ match: CragMatch }, object>({ radius: CLUSTER_RADIUS, ...levels }).load(
    matches.map((match) => ({
      type: 'Feature',
      geometry: { type: 'Point', coordinates: [wrapLongitude(match.crag.lon - turn), match.crag.lat] },
      properties: { match },
    })),
  );

  return index.getClusters(WHOLE_WORLD, level).map(({ geometry, properties }) => {
    if ('match' in properties) return pinOf([properties.match], properties.match.crag);
    const [lon = 0, lat = 0] = geometry.coordinates;
    const members = index.getLeaves(properties.cluster_id, Infinity).map((leaf) => leaf.properties.match);
    return pinOf(members, { lat, lon: wrapLongitude(lon + turn) });
  });
}

/** The pin that holds every one of these crags, unless zooming has parted them. */
export function pinHolding(pins: Pin[], cragIds: string[]): Pin | undefined {
  const wanted = new Set(cragIds);
  const heldBy = ({ matches }: Pin) => matches.filter(({ crag }) => wanted.has(crag.id)).length;
  return wanted.size > 0 ? pins.find((pin) => heldBy(pin) === wanted.size) : undefined;
}

/** Of the pins under a finger, the one that was meant. */
export const pinPressed = (pins: Pin[], keys: string[], at: Point): Pin | undefined =>
  minBy(
    pins.filter(({ key }) => keys.includes(key)),
    (pin) => kmBetween(pin, at),
  );

export const RING_PARTS = 12;

/**
 * Shares a ring's parts among the disciplines, in the order of `ROUTE_TYPES`. A single trad route among
 * hundreds of boulders still gets a part. With no routes, nothing does.
 */
export function ringShares(byType: CragMatch['byType']): number[] {
  const shares = ROUTE_TYPES.map((type) => ({ routes: byType[type], parts: Math.sign(byType[type]) }));
  const claim = ({ routes, parts }: (typeof shares)[number]) => routes / (parts + 0.5);
  for (let given = sumBy(shares, ({ parts }) => parts); given > 0 && given < RING_PARTS; given++) {
    shares.reduce((best, share) => (claim(share) > claim(best) ? share : best)).parts++;
  }
  return shares.map(({ parts }) => parts);
}
