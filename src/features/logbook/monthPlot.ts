import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';
import { format } from 'date-fns/format';
import { max } from 'date-fns/max';
import { parseISO } from 'date-fns/parseISO';
import { range } from 'es-toolkit/math';
import type { Ascent } from '@/domain/ascents';
import type { Day } from '@/domain/days';
import { gradeSteps, type GradeSystem, labelAt, spanAt } from '@/domain/grades';

const FEWEST_MONTHS = 6;
const FEWEST_GRADES = 4;
const MOST_GRADE_LINES = 4;
const MONTH_LABEL_WIDTH = 38;

export const monthsBetween = (earlier: Day, later: Day) =>
  differenceInCalendarMonths(parseISO(later), parseISO(earlier));

interface Frame {
  left: number;
  right: number;
  top: number;
  bottom: number;
}

/** Months run from the first send to today, each month as wide as the next whether or not it has a send. */
function monthAxis(days: Day[], today: Day, { left, right }: Frame) {
  const last = max([today, ...days].map((day) => parseISO(day)));
  const count = Math.max(FEWEST_MONTHS, differenceInCalendarMonths(last, parseISO(days[0] ?? today)) + 1);
  const monthWidth = (right - left) / (count - 1);
  const xOf = (date: Date) => right - differenceInCalendarMonths(last, date) * monthWidth;
  const needed = MONTH_LABEL_WIDTH / monthWidth;
  const stride = [1, 2, 3, 4, 6].find((months) => months >= needed) ?? 12 * Math.ceil(needed / 12);
  const labels = range(count)
    .map((back) => addMonths(last, -back))
    .filter((month) => (month.getFullYear() * 12 + month.getMonth()) % stride === 0)
    .map((month) => ({ x: xOf(month), label: format(month, month.getMonth() === 0 ? 'yyyy' : 'MMM') }));
  return { xOf, labels };
}

/** Grades are spaced as the viewer's system counts them, so two sends of V4 are level. */
function gradeAxis(indices: number[], system: GradeSystem, { top, bottom }: Frame) {
  const steps = gradeSteps(system);
  const stepOf = (index: number) => steps.indexOf(spanAt(index, system)[0]);
  const highest = Math.max(stepOf(Math.max(...indices)), FEWEST_GRADES - 1);
  const lowest = Math.min(stepOf(Math.min(...indices)), highest - FEWEST_GRADES + 1);
  const yOf = (index: number) => top + ((highest - stepOf(index)) / (highest - lowest)) * (bottom - top);
  const stride = Math.ceil((highest - lowest + 1) / MOST_GRADE_LINES);
  const lines = steps
    .filter((_, step) => step >= lowest && step <= highest && (highest - step) % stride === 0)
    .map((index) => ({ y: yOf(index), label: labelAt(index, system) }));
  return { yOf, lines };
}

/** Places one or more monthly bests, oldest first, in a frame. */
export function plotMonths(bests: readonly Ascent[], today: Day, system: GradeSystem, frame: Frame) {
  const months = monthAxis(
    bests.map(({ date }) => date),
    today,
    frame,
  );
  const grades = gradeAxis(
    bests.map(({ gradeIndex }) => gradeIndex),
    system,
    frame,
  );
  return {
    points: bests.map(({ date, gradeIndex }): [number, number] => [
      months.xOf(parseISO(date)),
      grades.yOf(gradeIndex),
    ]),
    monthLabels: months.labels,
    gradeLines: grades.lines,
  };
}
