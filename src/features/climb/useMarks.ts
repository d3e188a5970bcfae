import { useMemo } from 'react';
import { isSend } from '@/domain/ascents';
import type { Filters } from '@/domain/filters';
import type { RouteMarks } from '@/domain/finding';
import { useStanding } from '@/store/standing';

function byCrag(routes: { cragId: string; routeId: string }[]): RouteMarks {
  const marks = new Map<string, Set<string>>();
  for (const { cragId, routeId } of routes)
    marks.set(cragId, (marks.get(cragId) ?? new Set<string>()).add(routeId));
  return marks;
}

/** What the user has saved and sent. Each is followed only while its filter is on, so a log redoes no search. */
export function useMarks({ savedOnly, unclimbedOnly }: Filters) {
  const saves = useStanding((standing) => (savedOnly ? standing.saves : null));
  const ascents = useStanding((standing) => (unclimbedOnly ? standing.ascents : null));
  return useMemo(() => {
    const saved = (type: string) =>
      [...(saves?.values() ?? [])].filter(({ targetType }) => targetType === type);
    return {
      savedCragIds: new Set(saved('crag').map(({ cragId }) => cragId)),
      savedRoutes: byCrag(saved('route').map(({ cragId, targetId }) => ({ cragId, routeId: targetId }))),
      sentRoutes: byCrag(ascents?.filter(({ style }) => isSend(style)) ?? []),
    };
  }, [saves, ascents]);
}
