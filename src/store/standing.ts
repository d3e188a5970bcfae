import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { type GradeSystems, showGrade } from '@/domain/grades';
import { saveKeyOf, type SaveTarget } from '@/domain/people';
import { kindOf, type RouteType } from '@/domain/routes';
import { isProfileKnown } from '@/services/account/profile';
import type { Standing } from '@/services/account/standing';
import { useAccount } from '@/services/context';

/** The user's own data, pending changes included. To change any of it, add to the account's outbox. */
export const useStanding = <Slice>(select: (standing: Standing) => Slice): Slice =>
  useStore(useAccount().standing, select);

export const useAscentsOn = (routeId: string) =>
  useStanding(useShallow((standing) => standing.ascentsOn(routeId)));

/** Why the logbook could not be downloaded, with the way to try again. */
export const useLogbookSetback = () => useStore(useAccount().logbookSetback);

export const useIsSaved = (target: SaveTarget) => useStanding(({ saves }) => saves.has(saveKeyOf(target)));

export const useIsProfileKnown = () => useStanding(isProfileKnown);

export const useUnits = () => useStanding(({ preferences }) => preferences.units);

export function useGradeSystems(): GradeSystems {
  const route = useStanding(({ preferences }) => preferences.gradeSystemRoute);
  const boulder = useStanding(({ preferences }) => preferences.gradeSystemBoulder);
  return useMemo(() => ({ route, boulder }), [route, boulder]);
}

export type Graded = { gradeIndex: number; gradeLabel: string } & (
  { type: RouteType } | { routeType: RouteType }
);

/** The grade of a route, an ascent or a feed item, in the viewer's system. */
export function useGradeLabel(graded: Graded): string {
  const kind = kindOf('type' in graded ? graded.type : graded.routeType);
  return showGrade({ index: graded.gradeIndex, label: graded.gradeLabel }, kind, useGradeSystems());
}
