import { z } from 'zod';
import {
  type Grade,
  type GradeKind,
  type GradeSpan,
  isInSpan,
  readGrade,
  spanAt,
  systemOfLabel,
} from './grades';
import { gradeIndexSchema, kindOf, ROUTE_TYPES, type RouteType } from './routes';

/** Crags this close are kept on the device. */
export const NEARBY_KM = 50;
export const FARTHEST_KM = 500;

const spanSchema = z.tuple([gradeIndexSchema, gradeIndexSchema]).readonly().nullable();

export const filtersSchema = z.object({
  view: z.enum(['crags', 'routes']),
  /** Empty means all. */
  types: z.array(z.enum(ROUTE_TYPES)),
  grades: z.object({ route: spanSchema, boulder: spanSchema }),
  maxKm: z.number().min(1).max(FARTHEST_KM),
  savedOnly: z.boolean(),
  unclimbedOnly: z.boolean(),
  sort: z.enum(['distance', 'easiest', 'hardest', 'stars']),
});
export type Filters = z.infer<typeof filtersSchema>;

export const FIRST_FILTERS: Filters = {
  view: 'crags',
  types: [],
  grades: { route: null, boulder: null },
  maxKm: NEARBY_KM,
  savedOnly: false,
  unclimbedOnly: false,
  sort: 'distance',
};

export type GradeFilter = Pick<Filters, 'types' | 'grades'>;

export const isNarrowed = ({ types, grades }: GradeFilter) =>
  types.length > 0 || Boolean(grades.route ?? grades.boulder);

/** Someone who asks for 6a–7a routes does not want every boulder too, unless they tick Boulder. */
const wantsType = ({ types, grades }: GradeFilter, type: RouteType): boolean =>
  types.length > 0
    ? types.includes(type)
    : Boolean(grades[kindOf(type)]) || !(grades.route ?? grades.boulder);

export const wantsKind = (filter: GradeFilter, kind: GradeKind) =>
  ROUTE_TYPES.some((type) => kindOf(type) === kind && wantsType(filter, type));

export function passes(
  filter: GradeFilter,
  { type, gradeIndex }: { type: RouteType; gradeIndex: number },
): boolean {
  const span = filter.grades[kindOf(type)];
  return wantsType(filter, type) && (!span || isInSpan(gradeIndex, span));
}

export interface GradeReading {
  kind: GradeKind;
  label: string;
  span: GradeSpan;
}

/** A bare 5.10 is stored as 5.10b, but whoever searches for it means a to d. */
const searchedSpan = ({ index, label }: Grade, kind: GradeKind): GradeSpan =>
  /^5\.1\d$/.test(label) ? [index - 1, index + 2] : spanAt(index, systemOfLabel(label, kind));

/** The ways that search text reads as a grade, likeliest first: `7a` is roped, `7A` and `f7a` are Font. */
export function gradeReadings(text: string, types: readonly RouteType[]): GradeReading[] {
  const meansFont = /^\s*[fF]|\d\s*[ABC]/.test(text) || (types.length === 1 && types[0] === 'boulder');
  const kinds: GradeKind[] = meansFont ? ['boulder', 'route'] : ['route', 'boulder'];
  return kinds.flatMap((kind) => {
    const grade = readGrade(text, kind);
    return grade ? [{ kind, label: grade.label, span: searchedSpan(grade, kind) }] : [];
  });
}

const NO_GRADE: GradeSpan = [1, 0];

/** A grade in the search box takes the place of the filter's ranges. */
export const withReading = (filters: Filters, { kind, span }: GradeReading): Filters => ({
  ...filters,
  grades: { route: NO_GRADE, boulder: NO_GRADE, [kind]: span },
});
