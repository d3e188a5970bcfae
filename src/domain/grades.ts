import { GRADE_TABLE } from './gradeTable';

/** Boulders and roped routes share indices but are never compared with each other. */
export const GRADE_KINDS = ['route', 'boulder'] as const;
export type GradeKind = (typeof GRADE_KINDS)[number];

export const GRADE_KIND_NAMES: Record<GradeKind, string> = { route: 'Routes', boulder: 'Boulders' };

export const ROUTE_SYSTEMS = ['french', 'yds'] as const;
export const BOULDER_SYSTEMS = ['font', 'v'] as const;

export interface GradeSystems {
  route: (typeof ROUTE_SYSTEMS)[number];
  boulder: (typeof BOULDER_SYSTEMS)[number];
}
export type GradeSystem = GradeSystems[GradeKind];

export const SYSTEM_NAMES: Record<GradeSystem, string> = {
  french: 'French',
  yds: 'YDS',
  font: 'Font',
  v: 'V',
};

export interface Grade {
  index: number;
  label: string;
}

/** Lowest and highest gradeIndex, both included. */
export type GradeSpan = readonly [number, number];

export const isInSpan = (index: number, span: GradeSpan) => span[0] <= index && index <= span[1];

export const TOP_GRADE_INDEX = GRADE_TABLE.length - 1;

export const labelAt = (index: number, system: GradeSystem): string => GRADE_TABLE[index]?.[system] ?? '?';

/** Every index that shares this one's label: V4 covers both 6B and 6B+. */
export function spanAt(index: number, system: GradeSystem): GradeSpan {
  const labels: string[] = GRADE_TABLE.map((row) => row[system]);
  const label = labelAt(index, system);
  return [labels.indexOf(label), labels.lastIndexOf(label)];
}

/** "6a–7b", or one label when both ends share it. */
export const spanLabel = (span: GradeSpan, system: GradeSystem): string =>
  [...new Set(span.map((index) => labelAt(index, system)))].join('–');

/** The lowest index of each distinct label, easiest first: the stops of a grade picker. */
export const gradeSteps = (system: GradeSystem): number[] =>
  GRADE_TABLE.flatMap((_, index) => (spanAt(index, system)[0] === index ? [index] : []));

export function systemOfLabel(label: string, kind: GradeKind): GradeSystem {
  if (kind === 'boulder') return label.startsWith('V') ? 'v' : 'font';
  return /^5\.|rd$|th$/.test(label) ? 'yds' : 'french';
}

/** The author's own label when it is in the viewer's system, else the table's. */
export const showGrade = (grade: Grade, kind: GradeKind, systems: GradeSystems): string =>
  systemOfLabel(grade.label, kind) === systems[kind] ? grade.label : labelAt(grade.index, systems[kind]);

/** The lowest index of the first of these labels that the table has. */
function lookUp(system: GradeSystem, ...labels: string[]): number | undefined {
  return labels
    .map((label) => GRADE_TABLE.findIndex((row) => row[system].toLowerCase() === label))
    .find((index) => index >= 0);
}

function readYds(text: string) {
  const [, number, letter, sign] = /^(5\.\d+)([a-d]?)([+-]?)$/.exec(text) ?? [];
  if (!number) return undefined;
  if (letter) return lookUp('yds', number + letter);
  return lookUp('yds', number, number + (sign === '-' ? 'a' : sign === '+' ? 'c' : 'b'));
}

function readLettered(text: string, system: 'french' | 'font') {
  const [, number, letter, sign = ''] = /^(\d)([a-c]?)([+-]?)$/.exec(text) ?? [];
  if (!number) return undefined;
  if (letter) {
    // A plus on the top grade is a harder grade than the table has, not finer detail.
    const plain = lookUp(system, number + letter, number);
    if (sign === '+' && plain === TOP_GRADE_INDEX) return undefined;
    return lookUp(system, number + letter + sign) ?? plain;
  }
  if (number === '4' || number === '5') return lookUp(system, number + (sign === '+' ? 'c' : 'a'));
  return lookUp(system, number);
}

const readSingle = (text: string, kind: GradeKind) =>
  kind === 'route'
    ? (readYds(text) ?? readLettered(text, 'french'))
    : (lookUp('v', text.replace(/[+-]$/, '')) ?? readLettered(text, 'font'));

/** The second half of a split grade leaves out what it shares with the first: `5.10a/b`, `V3-4`. */
function readSecondHalf(first: string, second: string, kind: GradeKind) {
  const scalePrefix = /^(5\.|v)?/.exec(first)?.[0] ?? '';
  if (second === '+') return readSingle(`${first}+`, kind);
  if (/^[a-d]/.test(second)) return readSingle(first.replace(/[a-d]?[+-]?$/, '') + second, kind);
  return readSingle(second.startsWith(scalePrefix) ? second : scalePrefix + second, kind);
}

const WORDED_GRADES: Record<GradeKind, ReadonlyMap<string, string>> = {
  route: new Map([
    ['3rd', '3rd'],
    ['4th', '4th'],
    ['easy5th', 'Easy 5th'],
  ]),
  boulder: new Map([['v-easy', 'VB']]),
};

/** Reads a grade as people type it. What it cannot read is `null`, never the easiest grade. */
export function readGrade(text: string, kind: GradeKind): Grade | null {
  const bare = text
    .toLowerCase()
    .replace(/\s+/g, '')
    .replace(/[–—−]/g, '-')
    .replace(/^(font|fb|f)(?=\d[^.]|\d$)/, '')
    .replace(/(pg-?13|pg|r\/x|r|x)$/, '');

  const worded = WORDED_GRADES[kind].get(bare);
  if (worded) return { index: 0, label: worded };

  const [first = '', second, ...more] = bare.split(/\/|-(?=[^/])/);
  const low = readSingle(first, kind);
  const high = second === undefined ? low : readSecondHalf(first, second, kind);
  if (low === undefined || high === undefined || more.length > 0) return null;
  return { index: Math.min(low, high), label: kind === 'boulder' ? bare.toUpperCase() : bare };
}

export function unreadableGrade(text: string, kind: GradeKind): string {
  const examples = kind === 'boulder' ? '6B+ or V4' : '6b+ or 5.10d';
  const typed = text.trim();
  return typed
    ? `“${typed}” is not a ${kind} grade. Use one like ${examples}.`
    : `Enter a grade, like ${examples}.`;
}
