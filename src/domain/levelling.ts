import { type Ascent, isSend, newestFirst } from './ascents';
import { type GradeKind, gradeSteps, type GradeSystems } from './grades';
import { kindOf } from './routes';
import { levelFor, STYLE_FACTORS, xpAtLevel, xpFor } from './xp';

export function levelProgress(xp: number) {
  const level = levelFor(xp);
  const [floor, nextAt] = [xpAtLevel(level), xpAtLevel(level + 1)];
  return { level, nextAt, missing: nextAt - xp, share: (xp - floor) / (nextAt - floor) };
}

/** The grades that are asked of someone whose logbook shows nothing harder. */
const STARTERS = [
  { style: 'redpoint', gradeIndex: 9 },
  { style: 'flash', gradeIndex: 5 },
  { style: 'onsight', gradeIndex: 4 },
] as const;

export interface Suggestion {
  count: number;
  style: (typeof STARTERS)[number]['style'];
  kind: GradeKind;
  gradeIndex: number;
}

type Logged = Pick<Ascent, 'id' | 'date' | 'createdAt' | 'style' | 'routeType' | 'gradeIndex'>;

/**
 * The fewest, then the easiest, sends that reach the next level. They are of the kind that was last sent,
 * and no harder than the climber has already done in that style.
 */
export function climbToNextLevel(xp: number, ascents: readonly Logged[], systems: GradeSystems): Suggestion {
  const { missing } = levelProgress(xp);
  const sends = ascents.filter(({ style }) => isSend(style)).sort(newestFirst);
  const kind = sends[0] ? kindOf(sends[0].routeType) : 'route';

  const ways = STARTERS.map(({ style, gradeIndex: starter }) => {
    const hardest = sends
      .filter((send) => kindOf(send.routeType) === kind && STYLE_FACTORS[send.style] >= STYLE_FACTORS[style])
      .reduce<number>((highest, send) => Math.max(highest, send.gradeIndex), starter);
    const grades = gradeSteps(systems[kind]).filter((index) => index <= hardest);
    const countAt = (index: number) => Math.ceil(missing / xpFor(index, style));
    const count = countAt(Math.max(...grades));
    return {
      count,
      style,
      kind,
      gradeIndex: Math.min(...grades.filter((index) => countAt(index) === count)),
    };
  });
  return ways.reduce((best, way) => (way.count < best.count ? way : best));
}
