import { chunk } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import type { RouteTally } from './area';
import {
  type GradeKind,
  type GradeSpan,
  gradeSteps,
  type GradeSystems,
  isInSpan,
  spanAt,
  spanLabel,
} from './grades';
import { kindOf, type RouteFacts } from './routes';

/** Some neighbouring grades, of boulders or of roped routes. */
export interface GradeBand {
  kind: GradeKind;
  span: GradeSpan;
}

export interface CountedBand extends GradeBand {
  label: string;
  count: number;
}

export interface PyramidTier extends CountedBand {
  /** Easiest first. */
  grades: CountedBand[];
}

/** Each tier is a thumb tall, so a crag with more grades than this puts neighbours on one tier. */
const MOST_TIERS = 5;

export const isInBand = (
  { type, gradeIndex }: Pick<RouteFacts, 'type' | 'gradeIndex'>,
  { kind, span }: GradeBand,
) => kindOf(type) === kind && isInSpan(gradeIndex, span);

/** A crag's routes of one kind, counted by the grades of the viewer's system. The hardest tier is first. */
export function cragPyramid(tallies: RouteTally[], kind: GradeKind, systems: GradeSystems): PyramidTier[] {
  const system = systems[kind];
  const counted = (span: GradeSpan): CountedBand => ({
    kind,
    span,
    label: spanLabel(span, system),
    count: sumBy(tallies, (tally) => (isInBand(tally, { kind, span }) ? tally.count : 0)),
  });
  const present = gradeSteps(system)
    .map((index) => counted(spanAt(index, system)))
    .filter(({ count }) => count > 0);
  return chunk(present, Math.max(1, Math.ceil(present.length / MOST_TIERS)))
    .map((grades) => {
      const ends = grades.flatMap(({ span }) => span);
      return { ...counted([Math.min(...ends), Math.max(...ends)]), grades };
    })
    .reverse();
}
