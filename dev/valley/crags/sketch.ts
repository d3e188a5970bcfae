import type { SEASONS, STONES } from '@/components/art/scenery/palette';
import type { ROCK_FORMS } from '@/components/art/scenery/rockForms';
import type { Notice } from '@/domain/notices';
import type { RouteType } from '@/domain/routes';

export type Angle = 'slab' | 'face' | 'steep' | 'crack';

export interface SectorSketch {
  name: string;
  type: RouteType;
  angle: Angle;
  heightM: number;
  /** From left to right, each name followed by its grade: `Eel Pie 6c; Grey Heron 7a`. */
  routes: string;
}

/** What is written by hand for a crag. Ids, lengths, bolts and most descriptions are worked out from it. */
export interface CragSketch {
  approachText: string;
  approachMinutes: number;
  stone: keyof typeof STONES;
  season: keyof typeof SEASONS;
  /** `null` for a crag that nobody has photographed. */
  hero: keyof typeof ROCK_FORMS | null;
  notices?: Notice[];
  walls: Record<string, SectorSketch[]>;
  wallsWithoutTopo?: string[];
  /** Descriptions by route name. */
  classics: Record<string, string>;
}

const sectorOf =
  (type: RouteType) =>
  (name: string, angle: Angle, heightM: number, routes: string): SectorSketch => ({
    name,
    type,
    angle,
    heightM,
    routes,
  });

export const boulder = sectorOf('boulder');
export const sport = sectorOf('sport');
export const trad = sectorOf('trad');
