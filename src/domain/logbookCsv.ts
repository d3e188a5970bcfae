import { unparse } from 'papaparse';
import { type Ascent, STYLE_NAMES } from './ascents';
import { type GradeSystems, labelAt, showGrade } from './grades';
import { kindOf, TYPE_NAMES } from './routes';

const COLUMNS = [
  'Date',
  'Route',
  'Crag',
  'Type',
  'Grade',
  'Style',
  'Attempts',
  'Rating',
  'Felt like',
  'XP',
  'Notes',
];

/** The library's own pattern misses a formula that runs over several lines or follows a space. */
const FORMULA_START = /^([\t\r]|\s*[=+\-@＝＋－＠])/;

/** Without it, Excel reads the accents of a UTF-8 file wrongly. */
const BYTE_ORDER_MARK = '\ufeff';

/** The logbook for a spreadsheet, in the climber's grade systems. No text in it can run as a formula. */
export function logbookCsv(ascents: readonly Ascent[], systems: GradeSystems): string {
  const data = ascents.map((ascent) => {
    const kind = kindOf(ascent.routeType);
    return [
      ascent.date,
      ascent.routeName,
      ascent.cragName,
      TYPE_NAMES[ascent.routeType],
      showGrade({ index: ascent.gradeIndex, label: ascent.gradeLabel }, kind, systems),
      STYLE_NAMES[ascent.style],
      ascent.attempts,
      ascent.rating,
      ascent.feltGradeIndex === null ? null : labelAt(ascent.feltGradeIndex, systems[kind]),
      ascent.xpAwarded,
      ascent.notes,
    ];
  });
  return BYTE_ORDER_MARK + unparse({ fields: COLUMNS, data }, { escapeFormulae: FORMULA_START });
}
