import { type Ascent, isSend } from './ascents';
import { type GradeKind, gradeSteps, type GradeSystem, isInSpan, labelAt, spanAt } from './grades';
import { kindOf } from './routes';
import { ASCENT_STYLES, type AscentStyle, STYLE_FACTORS } from './xp';

export const SEND_STYLES = ASCENT_STYLES.filter(isSend);

type SentRoute = Pick<Ascent, 'gradeIndex' | 'style'>;

export interface KindStatistics {
  /** Each route once, however often it was repeated, in the best style that it was sent in. */
  sent: SentRoute[];
  daysOut: number;
  /** Each send that was harder than all before it, oldest first. The last is the hardest. */
  records: Ascent[];
  /** The hardest send of each month that has one, oldest first. */
  monthlyBests: Ascent[];
}

const bestOf = (a: SentRoute, b: SentRoute): SentRoute => ({
  gradeIndex: Math.max(a.gradeIndex, b.gradeIndex),
  style: STYLE_FACTORS[a.style] > STYLE_FACTORS[b.style] ? a.style : b.style,
});

const beats = (send: Ascent, other?: Ascent) => !other || send.gradeIndex > other.gradeIndex;

function statisticsOfKind(logbook: readonly Ascent[], kind: GradeKind): KindStatistics {
  const byRoute = new Map<string, SentRoute>();
  const byMonth = new Map<string, Ascent>();
  const records: Ascent[] = [];
  let [day, month, daysOut] = ['', '', 0];
  for (const ascent of logbook.filter(({ routeType }) => kindOf(routeType) === kind).reverse()) {
    if (ascent.date !== day) {
      day = ascent.date;
      month = day.slice(0, 7);
      daysOut++;
    }
    if (!isSend(ascent.style)) continue;
    byRoute.set(ascent.routeId, bestOf(ascent, byRoute.get(ascent.routeId) ?? ascent));
    if (beats(ascent, byMonth.get(month))) {
      byMonth.set(month, ascent);
      if (beats(ascent, records.at(-1))) records.push(ascent);
    }
  }
  return { sent: [...byRoute.values()], daysOut, records, monthlyBests: [...byMonth.values()] };
}

/** Of a logbook that is newest first. Boulders and roped routes never meet in a figure. */
export const statisticsOf = (logbook: readonly Ascent[]): Record<GradeKind, KindStatistics> => ({
  route: statisticsOfKind(logbook, 'route'),
  boulder: statisticsOfKind(logbook, 'boulder'),
});

export interface SendTier {
  label: string;
  total: number;
  /** The styles that have a send, best first. */
  parts: { style: AscentStyle; count: number }[];
}

/** A tier for each grade of the viewer's system that has a send, hardest first. */
export function sendTiers(sent: readonly SentRoute[], system: GradeSystem): SendTier[] {
  const tiers = gradeSteps(system).map((step) => {
    const span = spanAt(step, system);
    const atGrade = sent.filter(({ gradeIndex }) => isInSpan(gradeIndex, span));
    const parts = SEND_STYLES.map((style) => ({
      style,
      count: atGrade.filter((send) => send.style === style).length,
    }));
    return {
      label: labelAt(step, system),
      total: atGrade.length,
      parts: parts.filter(({ count }) => count > 0),
    };
  });
  return tiers.filter(({ total }) => total > 0).reverse();
}
