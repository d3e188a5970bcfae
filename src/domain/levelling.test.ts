import fc from 'fast-check';
import { labelAt, readGrade, TOP_GRADE_INDEX } from './grades';
import { climbToNextLevel, levelProgress } from './levelling';
import { ROUTE_TYPES } from './routes';
import { terrainAt } from './terrain';
import { ASCENT_STYLES, levelFor, xpFor } from './xp';

const EUROPE = { route: 'french', boulder: 'font' };
const AMERICA = { route: 'yds', boulder: 'v' };
const logged = (style, routeType, gradeIndex, date = '2026-05-01') => ({
  id: 'a',
  createdAt: 0,
  date,
  style,
  routeType,
  gradeIndex,
});

test('progress is measured within the level', () => {
  expect(levelProgress(125)).toEqual({ level: 2, nextAt: 200, missing: 75, share: 0.5 });
  expect(levelProgress(200)).toEqual({ level: 3, nextAt: 450, missing: 250, share: 0 });
});

test('the terrain rises from a boulder field to the summit', () => {
  expect([1, 4, 5, 39, 40, 90].map((level) => terrainAt(level).id)).toEqual([
    'boulders',
    'boulders',
    'crag',
    'glacier',
    'summit',
    'summit',
  ]);
});

describe('the climb to the next level', () => {
  test('is one easy route for a newcomer', () => {
    expect(climbToNextLevel(0, [], EUROPE)).toEqual({
      count: 1,
      style: 'redpoint',
      kind: 'route',
      gradeIndex: 8,
    });
  });

  test('is of the kind last sent, and takes no credit for projects or the other kind', () => {
    const ascents = [
      logged('onsight', 'sport', 25),
      logged('redpoint', 'boulder', 14, '2026-06-01'),
      logged('project', 'boulder', 24, '2026-06-02'),
    ];
    expect(climbToNextLevel(450, ascents, EUROPE)).toEqual({
      count: 5,
      style: 'redpoint',
      kind: 'boulder',
      gradeIndex: 12,
    });
  });

  test('reaches it when logged as it reads, and not with one climb fewer', () => {
    const ascent = fc
      .tuple(fc.constantFrom(...ASCENT_STYLES), fc.constantFrom(...ROUTE_TYPES), fc.nat(TOP_GRADE_INDEX))
      .map((parts) => logged(...parts));
    fc.assert(
      fc.property(
        fc.nat(100_000),
        fc.array(ascent),
        fc.constantFrom(EUROPE, AMERICA),
        (xp, ascents, systems) => {
          const { count, style, kind, gradeIndex } = climbToNextLevel(xp, ascents, systems);
          const each = xpFor(readGrade(labelAt(gradeIndex, systems[kind]), kind).index, style);
          expect(levelFor(xp + count * each)).toBeGreaterThan(levelFor(xp));
          expect(levelFor(xp + (count - 1) * each)).toBe(levelFor(xp));
        },
      ),
      { seed: 4 },
    );
  });
});
