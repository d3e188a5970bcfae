import { type Ascent, newestFirst } from '@/domain/ascents';
import { readGrade } from '@/domain/grades';
import { kindOf } from '@/domain/routes';
import { xpFor } from '@/domain/xp';

/** A logbook from ascents in the order that they were logged. Those of one `routeName` share a route. */
export const logbookOf = (...sketches: (Partial<Ascent> & { grade?: string })[]): Ascent[] =>
  sketches
    .map(({ grade = '6a', routeType = 'sport', style = 'redpoint', ...details }, at) => {
      const { index, label } = readGrade(grade, kindOf(routeType));
      const routeName = details.routeName ?? `Line ${at}`;
      return {
        id: `ascent-${at}`,
        routeId: routeName,
        routeName,
        routeType,
        gradeIndex: index,
        gradeLabel: label,
        cragId: 'crag',
        cragName: 'Heron Buttress',
        date: '2025-09-12',
        style,
        attempts: 1,
        rating: null,
        feltGradeIndex: null,
        notes: '',
        createdAt: at,
        editedAt: at,
        xpAwarded: xpFor(index, style),
        ...details,
      };
    })
    .sort(newestFirst);
