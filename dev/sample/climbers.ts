import type { Look } from '@/domain/look';
import type { RouteType } from '@/domain/routes';
import { SAMPLE_LOGINS } from './logins';

export interface Habits {
  months: number;
  daysBetweenOutings: number;
  /** Each outing draws its discipline from here, so a repeat makes one likelier. */
  types: RouteType[];
  /** The hardest gradeIndex that they can send, when they began and today. */
  route: [then: number, now: number];
  boulder: [then: number, now: number];
}

export interface SampleClimber {
  userId: string;
  email: string;
  name: string;
  look: Look;
  habits?: Habits;
}

const local = (handle: string, name: string) => ({
  userId: `sample-${handle}`,
  email: `${handle}@cragling.example`,
  name,
});

const looking = (
  [bodyStyle, skin]: [Look['bodyStyle'], Look['skin']],
  [hairColor, hairStyle]: [Look['hairColor'], Look['hairStyle']],
  [top, trousers]: [Look['top'], Look['trousers']],
  extras: Partial<Look> = {},
): Look => ({
  bodyStyle,
  skin,
  hairColor,
  hairStyle,
  top,
  trousers,
  glasses: 'none',
  beard: 'none',
  ...extras,
});

const climbing = (
  types: RouteType[],
  [months, daysBetweenOutings]: [months: number, daysBetweenOutings: number],
  grades: Pick<Habits, 'route' | 'boulder'>,
): Habits => ({ types, months, daysBetweenOutings, ...grades });

export const CLIMBERS = {
  nell: { ...SAMPLE_LOGINS.newcomer, look: looking(['lean', 'peach'], ['blond', 'bob'], ['sun', 'denim']) },
  rosa: {
    ...SAMPLE_LOGINS.regular,
    look: looking(['lean', 'sand'], ['chestnut', 'ponytail'], ['lake', 'rust']),
    habits: climbing(['sport', 'sport', 'sport', 'boulder', 'boulder', 'trad'], [24, 7], {
      route: [9, 16],
      boulder: [11, 17],
    }),
  },
  sam: {
    ...SAMPLE_LOGINS.steward,
    look: looking(['sturdy', 'ebony'], ['black', 'crop'], ['ember', 'slate'], { beard: 'full' }),
    habits: climbing(['sport', 'trad'], [14, 11], { route: [17, 19], boulder: [16, 17] }),
  },
  omar: {
    ...SAMPLE_LOGINS.organizer,
    look: looking(['lean', 'bronze'], ['black', 'curls'], ['moss', 'dune'], {
      beard: 'stubble',
      glasses: 'round',
    }),
    habits: climbing(['sport', 'sport', 'boulder'], [9, 12], { route: [13, 15], boulder: [13, 15] }),
  },
  ines: {
    ...local('ines', 'Inês Carvalho'),
    look: looking(['lean', 'honey'], ['brown', 'bun'], ['berry', 'slate']),
    habits: climbing(['sport'], [10, 9], { route: [21, 25], boulder: [20, 21] }),
  },
  kenji: {
    ...local('kenji', 'Kenji Morita'),
    look: looking(['sturdy', 'sand'], ['black', 'sweep'], ['chalk', 'coal']),
    habits: climbing(['boulder'], [9, 9], { route: [17, 18], boulder: [20, 25] }),
  },
  amara: {
    ...local('amara', 'Amara Diallo'),
    look: looking(['curvy', 'umber'], ['black', 'braids'], ['sun', 'olive']),
    habits: climbing(['sport', 'sport', 'boulder'], [6, 10], { route: [14, 16], boulder: [15, 17] }),
  },
  gus: {
    ...local('gus', 'Gus Pennington'),
    look: looking(['sturdy', 'porcelain'], ['silver', 'bald'], ['moss', 'earth'], {
      beard: 'full',
      glasses: 'square',
    }),
    habits: climbing(['trad'], [10, 10], { route: [11, 12], boulder: [10, 10] }),
  },
  leila: {
    ...local('leila', 'Leila Rahimi'),
    look: looking(['lean', 'honey'], ['plum', 'headscarf'], ['heather', 'coal']),
    habits: climbing(['sport', 'trad'], [6, 10], { route: [13, 15], boulder: [12, 14] }),
  },
  tomas: {
    ...local('tomas', 'Tomáš Havel'),
    look: looking(['lean', 'peach'], ['ginger', 'curls'], ['lake', 'dune'], { beard: 'moustache' }),
    habits: climbing(['sport', 'sport', 'trad'], [7, 10], { route: [19, 21], boulder: [18, 19] }),
  },
  priya: {
    ...local('priya', 'Priya Nair'),
    look: looking(['curvy', 'sienna'], ['black', 'ponytail'], ['ember', 'denim'], { glasses: 'round' }),
    habits: climbing(['boulder'], [6, 9], { route: [12, 13], boulder: [14, 19] }),
  },
  wren: {
    ...local('wren', 'Wren Ashby'),
    look: looking(['lean', 'porcelain'], ['teal', 'sweep'], ['coal', 'wine']),
    habits: climbing(['boulder'], [4, 9], { route: [10, 12], boulder: [11, 14] }),
  },
  mateo: {
    ...local('mateo', 'Mateo Quispe'),
    look: looking(['sturdy', 'bronze'], ['brown', 'locs'], ['sun', 'earth'], {
      beard: 'goatee',
      glasses: 'shades',
    }),
    habits: climbing(['boulder', 'boulder', 'sport'], [5, 10], { route: [15, 16], boulder: [19, 21] }),
  },
  freya: {
    ...local('freya', 'Freya Lindqvist'),
    look: looking(['sturdy', 'peach'], ['blond', 'braids'], ['berry', 'olive']),
    habits: climbing(['trad'], [7, 10], { route: [15, 18], boulder: [14, 15] }),
  },
  jonah: {
    ...local('jonah', 'Jonah Bell'),
    look: looking(['lean', 'umber'], ['black', 'curls'], ['heather', 'denim']),
    habits: climbing(['sport'], [3, 9], { route: [7, 10], boulder: [9, 11] }),
  },
  mei: {
    ...local('mei', 'Mei Tan'),
    look: looking(['curvy', 'sand'], ['black', 'bob'], ['chalk', 'wine'], { glasses: 'square' }),
    habits: climbing(['sport'], [1, 8], { route: [6, 8], boulder: [7, 9] }),
  },
} satisfies Record<string, SampleClimber>;

export type Handle = keyof typeof CLIMBERS;

export const idsOf = (...handles: Handle[]) => handles.map((handle) => CLIMBERS[handle].userId);
