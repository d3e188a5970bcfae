import type { Guide } from '@/domain/guide';
import { isWorthNaming } from '@/domain/guideRows';
import { joinFacts } from '@/lib/format';

export interface Named {
  id: string;
  name: string;
}

/** Every sector, under the name that tells it from the crag's others. */
export const sectorPlaces = ({ walls }: Guide): Named[] =>
  walls.flatMap((wall) =>
    wall.sectors.map((sector) => ({
      id: sector.id,
      name: joinFacts(wall.name, isWorthNaming(sector, wall) && sector.name),
    })),
  );

export const placeNames = (guide: Guide) => new Map(sectorPlaces(guide).map(({ id, name }) => [id, name]));
