/** Plays out each sample climber's seasons. The ascents are always the same; only their dates follow today. */
import { subDays } from 'date-fns/subDays';
import { subMinutes } from 'date-fns/subMinutes';
import { maxBy, minBy, uniq } from 'es-toolkit/array';
import { clamp } from 'es-toolkit/math';
import { type Dice, diceFor } from '@/components/art/scenery/dice';
import { type AscentFields, isFirstGo, isSend } from '@/domain/ascents';
import { localDay } from '@/domain/days';
import type { AscentDoc } from '@/domain/documents';
import { type Guide, routesOf } from '@/domain/guide';
import { kindOf, type RouteStamp, type RouteType, stampOf } from '@/domain/routes';
import { type AscentStyle, xpFor } from '@/domain/xp';
import { SKETCHES } from '../valley/crags';
import type { Habits, SampleClimber } from './climbers';
import { MEETS } from './meets';
import { NOTES } from './notes';

const DAYS_PER_MONTH = 30;
/** The last days belong to the meets. */
const MEET_DAYS = 12;
/** How far above their limit a climber will still try a route. */
const REACH = 2;
/** A day's routes, as grades below the climber's limit: from the warm-up to the hard one. */
const DAY_PLAN = [5.5, 3.5, 2, 0];

const CLASSICS = new Set(Object.values(SKETCHES).flatMap(({ classics }) => Object.keys(classics)));
const MEET_ROUTES = new Set(MEETS.flatMap(({ routeIds }) => routeIds));

const happens = (dice: Dice, chance: number) => dice.between(0, 1) < chance;

/** Quick gains at first, then slower ones. */
function limitOf(habits: Habits, type: RouteType, daysAgo: number): number {
  const [then, now] = habits[kindOf(type)];
  const experience = 1 - daysAgo / (habits.months * DAYS_PER_MONTH);
  return Math.round(then + (now - then) * experience ** 0.85);
}

function styleFor(gradesInHand: number, triedBefore: boolean, type: RouteType, dice: Dice): AscentStyle {
  if (gradesInHand < 0) return 'project';
  if (triedBefore || !happens(dice, gradesInHand / 5)) return 'redpoint';
  return happens(dice, type === 'boulder' ? 0.1 : 0.7) ? 'onsight' : 'flash';
}

function fieldsFor(
  route: RouteStamp,
  style: AscentStyle,
  gradesInHand: number,
  dice: Dice,
): Omit<AscentFields, 'date'> {
  const quality = CLASSICS.has(route.routeName) ? 4.8 : diceFor(route.routeId).between(2.8, 4.5);
  const rating = clamp(Math.round(quality + dice.between(-0.7, 0.7)), 1, 5);
  const isHard = gradesInHand < 2;
  return {
    style,
    attempts: isFirstGo(style) ? 1 : Math.round(dice.between(1.5, isHard ? 6 : 2.5)),
    rating: happens(dice, isSend(style) ? 0.85 : 0.4) ? rating : null,
    feltGradeIndex: isHard && happens(dice, 0.2) ? route.gradeIndex + dice.pick([-1, 1]) : null,
    notes: happens(dice, isHard ? 0.6 : 0.15) ? dice.pick(NOTES[kindOf(route.routeType)][style]) : '',
  };
}

/** A climber's ascents, oldest first. */
export function logbookOf({ userId, habits }: SampleClimber, guides: Guide[], now: number): AscentDoc[] {
  if (!habits) return [];
  const dice = diceFor(userId);
  const routesByCrag = guides
    .filter(({ crag }) => !crag.notices.some(({ kind }) => kind === 'closure'))
    .map((guide) => routesOf(guide).map((route) => stampOf(route, guide.crag.name)));
  const routes = routesByCrag.flat();
  const lastStyles = new Map<string, AscentStyle>();
  const ascents: AscentDoc[] = [];

  const gradesInHand = (route: RouteStamp, daysAgo: number) =>
    limitOf(habits, route.routeType, daysAgo) - route.gradeIndex;

  /** Back to a project that has come within reach, or else to a crag with plenty left near their limit. */
  const planOuting = (daysAgo: number): RouteStamp[] => {
    const project = routes.find(
      (route) => lastStyles.get(route.routeId) === 'project' && gradesInHand(route, daysAgo) >= 0,
    );
    const type = project?.routeType ?? dice.pick(habits.types);
    const isTempting = (route: RouteStamp) =>
      route.routeType === type &&
      route.cragId === (project ?? route).cragId &&
      !lastStyles.has(route.routeId) &&
      !MEET_ROUTES.has(route.routeId) &&
      gradesInHand(route, daysAgo) >= -1;
    const choices = routesByCrag.map((atCrag) => atCrag.filter(isTempting));
    const appealOf = (left: RouteStamp[]) =>
      Math.min(left.length, 6) *
      Math.min(left.filter((route) => gradesInHand(route, daysAgo) <= 1).length, 2);
    const tempting = maxBy(choices, (left) => appealOf(left) * dice.between(0.4, 1)) ?? [];
    const plan = DAY_PLAN.flatMap((planned) => {
      const wanted = planned + dice.between(-1, 1);
      return minBy(tempting, (route) => Math.abs(gradesInHand(route, daysAgo) - wanted)) ?? [];
    });
    return uniq(project ? [...plan.slice(0, 2), project] : plan);
  };

  const climb = (plan: RouteStamp[], daysAgo: number) => {
    const finishedAt = subMinutes(subDays(now, daysAgo), dice.between(5, 60));
    plan.forEach((route, turn) => {
      const inHand = gradesInHand(route, daysAgo);
      const triedBefore = lastStyles.has(route.routeId);
      const givesUp = inHand <= 1 && !triedBefore && !MEET_ROUTES.has(route.routeId) && happens(dice, 0.2);
      const style = givesUp ? 'attempt' : styleFor(inHand, triedBefore, route.routeType, dice);
      const createdAt = subMinutes(finishedAt, 40 * (plan.length - turn)).getTime();
      const revision = ascents.length + 1;
      lastStyles.set(route.routeId, style);
      ascents.push({
        ...route,
        ...fieldsFor(route, style, inHand, dice),
        id: `${userId}-${revision}`,
        userId,
        revision,
        date: localDay(subDays(now, daysAgo)),
        createdAt,
        editedAt: createdAt,
        xpAwarded: xpFor(route.gradeIndex, style),
      });
    });
  };

  let nextOuting = habits.months * DAYS_PER_MONTH;
  for (let daysAgo = nextOuting; daysAgo >= 0; daysAgo--) {
    const meet = MEETS.find((day) => day.daysAgo === daysAgo && day.userIds.includes(userId));
    if (meet) {
      const listed = meet.routeIds.flatMap((id) => routes.find(({ routeId }) => routeId === id) ?? []);
      climb(
        listed.filter((route) => gradesInHand(route, daysAgo) >= -REACH),
        daysAgo,
      );
    } else if (daysAgo <= nextOuting && daysAgo > MEET_DAYS) {
      climb(planOuting(daysAgo), daysAgo);
      nextOuting = daysAgo - habits.daysBetweenOutings * dice.between(0.4, 1.5);
    }
  }
  return ascents;
}
