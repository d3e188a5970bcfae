import type { CragInput } from './crags';
import type { Notice } from './notices';
import { Refusal } from './refusal';
import { ROUTE_TYPES, type RouteFacts, typeAt } from './routes';
import type { GateMode } from './teams';

export interface GuideCrag extends CragInput {
  id: string;
  gateMode: GateMode;
  stewardIds: string[];
  notices: Notice[];
  /** Names the source of an imported crag. */
  credit: string | null;
}

export interface GuideSector {
  id: string;
  name: string;
  routes: RouteFacts[];
}

export interface GuideWall {
  id: string;
  name: string;
  topoPhotoKey: string | null;
  sectors: GuideSector[];
}

/** A crag with its walls, sectors and published routes, in guidebook order: one read, one cache entry. */
export interface Guide {
  crag: GuideCrag;
  walls: GuideWall[];
}

export const routesOf = (guide: Guide): RouteFacts[] =>
  guide.walls.flatMap((wall) => wall.sectors.flatMap((sector) => sector.routes));

type PackedRoute = [
  id: string,
  name: string,
  type: number,
  gradeIndex: number,
  gradeLabel: string,
  lengthM: number | null,
  pitches: number,
  bolts: number | null,
  stars: number | null,
  description: string | null,
  lengthFt?: number,
];
type PackedSector = [id: string, name: string, routes: PackedRoute[]];
type PackedWall = [id: string, name: string, topoPhotoKey: string | null, sectors: PackedSector[]];
type PackedGuide = [format: 1, crag: GuideCrag, walls: PackedWall[]];

/** Leaves room for a document's other fields under Firestore's 1 MiB. */
const GUIDE_BYTES = 1_000_000;
/** A guide that is too large keeps only the descriptions up to the next of these lengths. */
const DESCRIPTION_LENGTHS = [Infinity, 1000, 250, 0];

function pack({ crag, walls }: Guide, longestDescription: number): string {
  const packRoute = ({ description, ...route }: RouteFacts): PackedRoute => [
    route.id,
    route.name,
    ROUTE_TYPES.indexOf(route.type),
    route.gradeIndex,
    route.gradeLabel,
    route.lengthM,
    route.pitches,
    route.bolts,
    route.stars,
    description !== null && description.length <= longestDescription ? description : null,
    ...(route.lengthFt ? ([route.lengthFt] as const) : ([] as const)),
  ];
  const packed: PackedGuide = [
    1,
    crag,
    walls.map(({ id, name, topoPhotoKey, sectors }) => [
      id,
      name,
      topoPhotoKey,
      sectors.map((sector) => [sector.id, sector.name, sector.routes.map(packRoute)]),
    ]),
  ];
  return JSON.stringify(packed, PACKED_KEYS);
}

/** A fixed key order makes equal guides pack to equal text, which their version is a hash of. */
const PACKED_KEYS: (keyof GuideCrag | keyof Notice)[] = [
  'id',
  'name',
  'lat',
  'lon',
  'approachText',
  'approachMinutes',
  'heroPhotoKey',
  'gateMode',
  'stewardIds',
  'credit',
  'notices',
  'kind',
  'text',
  'from',
  'until',
  'yearly',
];

export function packGuide(guide: Guide): string {
  for (const longestDescription of DESCRIPTION_LENGTHS) {
    const packed = pack(guide, longestDescription);
    if (new TextEncoder().encode(packed).length <= GUIDE_BYTES) return packed;
  }
  throw new Refusal('This crag’s guide is full. Shorten some names, or split it into two crags.');
}

export function unpackGuide(packed: string): Guide {
  const [, crag, walls] = JSON.parse(packed) as PackedGuide;
  const unpackSector = ([sectorId, sectorName, routes]: PackedSector): GuideSector => ({
    id: sectorId,
    name: sectorName,
    routes: routes.map(
      ([id, name, type, gradeIndex, gradeLabel, lengthM, pitches, bolts, stars, description, lengthFt]) => ({
        id,
        cragId: crag.id,
        sectorId,
        name,
        type: typeAt(type),
        gradeIndex,
        gradeLabel,
        lengthM,
        ...(lengthFt && { lengthFt }),
        pitches,
        bolts,
        stars,
        description,
      }),
    ),
  });
  return {
    crag,
    walls: walls.map(([id, name, topoPhotoKey, sectors]) => ({
      id,
      name,
      topoPhotoKey,
      sectors: sectors.map(unpackSector),
    })),
  };
}
