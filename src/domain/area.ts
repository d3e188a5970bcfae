import type { Point } from './geo';
import { type Guide, routesOf } from './guide';
import type { NoticeSeason } from './notices';
import { ROUTE_TYPES, type RouteType, typeAt } from './routes';

export interface RouteTally {
  type: RouteType;
  gradeIndex: number;
  count: number;
}

/** A crag's entry in its area: all that pins, match counts and crag cards need. */
export interface CragDigest extends Point {
  id: string;
  name: string;
  heroPhotoKey: string | null;
  guideVersion: string;
  tallies: RouteTally[];
  notices: NoticeSeason[];
  /** The highest stars among its routes, or 0: a list sorts by stars without loading every guide. */
  topStars: number;
}

export function digestOf(guide: Guide, guideVersion: string): CragDigest {
  const routes = routesOf(guide);
  const tallies = new Map<string, RouteTally>();
  for (const { type, gradeIndex } of routes) {
    const key = `${type}${gradeIndex}`;
    tallies.set(key, { type, gradeIndex, count: (tallies.get(key)?.count ?? 0) + 1 });
  }
  const { id, name, lat, lon, heroPhotoKey, notices } = guide.crag;
  return {
    id,
    name,
    lat,
    lon,
    heroPhotoKey,
    guideVersion,
    tallies: [...tallies.values()],
    notices: notices.map(({ kind, from, until, yearly }) => ({ kind, from, until, yearly })),
    topStars: Math.max(0, ...routes.map(({ stars }) => stars ?? 0)),
  };
}

type PackedDigest = [
  name: string,
  lat: number,
  lon: number,
  heroPhotoKey: string | null,
  guideVersion: string,
  tallies: [type: number, gradeIndex: number, count: number][],
  notices: NoticeSeason[],
  topStars: number,
];

export function packDigest(digest: CragDigest): string {
  const packed: PackedDigest = [
    digest.name,
    digest.lat,
    digest.lon,
    digest.heroPhotoKey,
    digest.guideVersion,
    digest.tallies.map(({ type, gradeIndex, count }) => [ROUTE_TYPES.indexOf(type), gradeIndex, count]),
    digest.notices,
    digest.topStars,
  ];
  return JSON.stringify(packed);
}

export function unpackArea(packedByCragId: Record<string, string>): CragDigest[] {
  return Object.entries(packedByCragId).map(([id, packed]) => {
    const [name, lat, lon, heroPhotoKey, guideVersion, counts, notices, topStars] = JSON.parse(
      packed,
    ) as PackedDigest;
    // By index: a launch unpacks thousands, and destructuring makes an iterator for each.
    const tallies = counts.map((tally) => ({
      type: typeAt(tally[0]),
      gradeIndex: tally[1],
      count: tally[2],
    }));
    return { id, name, lat, lon, heroPhotoKey, guideVersion, tallies, notices, topStars };
  });
}
