import { blend } from '../shapes';

export const STONES = {
  sandstone: { light: '#E9B583', body: '#D0935F', shade: '#AC6F47', deep: '#6F4532' },
  limestone: { light: '#F1E2C6', body: '#D8C2A0', shade: '#AF977C', deep: '#6E5C50' },
  granite: { light: '#C9CCCB', body: '#A0A7AB', shade: '#79838C', deep: '#49535E' },
  redrock: { light: '#E8A07A', body: '#C9744F', shade: '#A0543D', deep: '#62332B' },
  gritstone: { light: '#C7AE91', body: '#A3886F', shade: '#7D6556', deep: '#4B3B35' },
};
export type Stone = (typeof STONES)['granite'];

export const SEASONS = {
  dawn: { day: ['#F6D5B0', '#FBF1E1'], dusk: ['#232B4A', '#C9846A'], hill: '#6F9C8A', grass: '#7FA883' },
  noon: { day: ['#B4D6E2', '#F1F4E8'], dusk: ['#14263A', '#5C8C96'], hill: '#5F9490', grass: '#8DB37E' },
  autumn: { day: ['#F4DDAE', '#FCF5E4'], dusk: ['#2B2740', '#C79463'], hill: '#8A9E7A', grass: '#B9B06A' },
  evening: { day: ['#EBC6BC', '#FBEEDD'], dusk: ['#272545', '#A96F83'], hill: '#7B8F9E', grass: '#78A28C' },
} as const;
export type Season = (typeof SEASONS)[keyof typeof SEASONS];

const NIGHT = '#141B2E';
const TWILIGHT = '#4B5A8C';
const PINE = '#2C6663';

/** Every colour of a landscape. Distance fades towards the horizon's colour, and dusk towards the night's. */
export function paletteOf(season: Season, stone: Stone, isDusk: boolean) {
  const sky = isDusk ? season.dusk : season.day;
  const lit = (color: string, darkening = 0.56) => (isDusk ? blend(color, NIGHT, darkening) : color);
  const haze = isDusk ? blend(sky[1], TWILIGHT, 0.66) : sky[1];
  const hazy = (share: number) => blend(lit(season.hill, 0.72), haze, share);
  return {
    isDusk,
    sky,
    lit,
    glow: isDusk ? '#F8EBCB' : '#FFFBEC',
    snow: lit('#FFFBF2', 0.4),
    farRidge: hazy(0.66),
    farShade: hazy(0.52),
    nearRidge: hazy(0.32),
    treeLine: hazy(0.06),
    grass: lit(season.grass, 0.62),
    grassLight: lit(blend(season.grass, '#F3EFC0', 0.35), 0.6),
    grassShade: lit(blend(season.grass, PINE, 0.4), 0.64),
    pine: lit(blend(PINE, season.grass, 0.14)),
    pineShade: lit('#1F4F50', 0.6),
    water: lit('#79B0BC', 0.5),
    waterShade: lit('#5897A8'),
    stone: {
      light: lit(blend(stone.light, '#F2A878', isDusk ? 0.35 : 0), 0.26),
      body: lit(blend(stone.body, '#D9805A', isDusk ? 0.2 : 0), 0.38),
      shade: lit(stone.shade, 0.52),
      deep: lit(stone.deep, 0.62),
    },
  };
}
export type SceneryPalette = ReturnType<typeof paletteOf>;
