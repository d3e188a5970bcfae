import { groupBy, uniq } from 'es-toolkit/array';
import { ascentProblem, ascentSchema, isSend, openProject } from '@/domain/ascents';
import { localDay } from '@/domain/days';
import { routesOf } from '@/domain/guide';
import { kindOf } from '@/domain/routes';
import { ASCENT_STYLES } from '@/domain/xp';
import { valleyGuides } from '../valley/guides';
import { CLIMBERS } from './climbers';
import { REGULARS_SAVES } from './community';
import { logbookOf } from './logbooks';
import { MEETS } from './meets';

const NOW = Date.parse('2026-05-20T12:00:00');
const guides = valleyGuides();
const regulars = logbookOf(CLIMBERS.rosa, guides, NOW);
const byRoute = (ascents) => Object.values(groupBy(ascents, ({ routeId }) => routeId));

test('the server would accept every sample ascent', () => {
  for (const onRoute of Object.values(CLIMBERS).flatMap((climber) =>
    byRoute(logbookOf(climber, guides, NOW)),
  )) {
    for (const ascent of onRoute)
      expect(ascentProblem(ascentSchema.parse(ascent), onRoute, localDay(NOW))).toBeNull();
  }
});

test('meets and saves name routes that the valley has', () => {
  const cragIds = new Map(guides.flatMap(routesOf).map(({ id, cragId }) => [id, cragId]));
  expect(MEETS.flatMap(({ routeIds }) => routeIds).filter((id) => !cragIds.has(id))).toEqual([]);
  for (const { targetId, cragId } of REGULARS_SAVES) expect(cragIds.get(targetId) ?? targetId).toBe(cragId);
});

test.each(['route', 'boulder'])('the regular has every style, and has improved, in %s grades', (kind) => {
  const ascents = regulars.filter(({ routeType }) => kindOf(routeType) === kind);
  const grades = ascents.filter(({ style }) => isSend(style)).map(({ gradeIndex }) => gradeIndex);
  expect(uniq(ascents.map(({ style }) => style))).toHaveLength(ASCENT_STYLES.length);
  expect(Math.max(...grades.slice(-10)) - Math.max(...grades.slice(0, 10))).toBeGreaterThanOrEqual(4);
});

test('the regular is projecting Grey Heron', () => {
  expect(byRoute(regulars).map((onRoute) => openProject(onRoute)?.routeName)).toContain('Grey Heron');
});
