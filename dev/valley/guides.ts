import { deburr, kebabCase } from 'es-toolkit/string';
import { diceFor } from '@/components/art/scenery/dice';
import { readGrade, unreadableGrade } from '@/domain/grades';
import type { Guide, GuideSector, GuideWall } from '@/domain/guide';
import { kindOf, type RouteFacts } from '@/domain/routes';
import { SKETCHES } from './crags';
import type { SectorSketch } from './crags/sketch';
import { describeRoute } from './descriptions';
import { CRAG_SITES, type CragId } from './geography';

const METRES_PER_PITCH = 30;
const METRES_PER_BOLT = 2.5;

const idOf = (name: string) => kebabCase(deburr(name).replaceAll('’', ''));

function routeFrom(entry: string, sector: SectorSketch, cragId: CragId, sectorId: string): RouteFacts {
  const name = entry.slice(0, entry.lastIndexOf(' '));
  const gradeText = entry.slice(name.length);
  const grade = readGrade(gradeText, kindOf(sector.type));
  if (!grade) throw new Error(`${name}: ${unreadableGrade(gradeText, kindOf(sector.type))}`);

  const dice = diceFor(name);
  const lengthM = Math.round(sector.heightM * dice.between(0.86, 1.1));
  const pitches = Math.max(1, Math.round(lengthM / METRES_PER_PITCH));
  return {
    id: idOf(name),
    cragId,
    sectorId,
    name,
    type: sector.type,
    gradeIndex: grade.index,
    gradeLabel: grade.label,
    lengthM,
    pitches,
    bolts: sector.type === 'sport' ? Math.round(lengthM / METRES_PER_BOLT) : null,
    stars: null,
    description: SKETCHES[cragId].classics[name] ?? describeRoute(sector, pitches, dice),
  };
}

function sectorFrom(sector: SectorSketch, cragId: CragId): GuideSector {
  const id = `${cragId}-${idOf(sector.name)}`;
  const routes = sector.routes.split('; ').map((entry) => routeFrom(entry, sector, cragId, id));
  return { id, name: sector.name, routes };
}

function wallFrom(name: string, sectors: SectorSketch[], cragId: CragId): GuideWall {
  const id = `${cragId}-${idOf(name)}`;
  return {
    id,
    name,
    topoPhotoKey: SKETCHES[cragId].wallsWithoutTopo?.includes(name) ? null : `valley/topo-${id}.svg`,
    sectors: sectors.map((sector) => sectorFrom(sector, cragId)),
  };
}

/** The sample valley's guidebook, the same on every call. Stewards and stars come from the sample climbers. */
export const valleyGuides = (): Guide[] => CRAG_SITES.map(guideAt);

export function guideAt({ id, name, lat, lon }: (typeof CRAG_SITES)[number]): Guide {
  const { approachText, approachMinutes, hero, notices = [], walls } = SKETCHES[id];
  return {
    crag: {
      id,
      name,
      lat,
      lon,
      approachText,
      approachMinutes,
      heroPhotoKey: hero && `valley/hero-${id}.svg`,
      gateMode: 'open',
      stewardIds: [],
      notices,
      credit: null,
    },
    walls: Object.entries(walls).map(([wallName, sectors]) => wallFrom(wallName, sectors, id)),
  };
}
