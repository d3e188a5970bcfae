export const ASCENT_STYLES = ['onsight', 'flash', 'redpoint', 'project', 'attempt'] as const;
export type AscentStyle = (typeof ASCENT_STYLES)[number];

export const STYLE_FACTORS: Record<AscentStyle, number> = {
  onsight: 2,
  flash: 1.5,
  redpoint: 1,
  project: 0.2,
  attempt: 0,
};

const LEVEL_XP = 50;

/** Rounded per ascent, halves up. */
export const xpFor = (gradeIndex: number, style: AscentStyle): number =>
  Math.round((10 + 5 * gradeIndex) * STYLE_FACTORS[style]);

export const levelFor = (xp: number): number => Math.floor(Math.sqrt(xp / LEVEL_XP)) + 1;

/** The least XP that has this level. */
export const xpAtLevel = (level: number): number => LEVEL_XP * (level - 1) ** 2;
