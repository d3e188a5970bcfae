import { useMemo } from 'react';
import type { RouteDoc } from '@/domain/documents';
import { placeInGuide } from '@/domain/guideRows';
import { idSchema } from '@/domain/limits';
import type { RouteFacts } from '@/domain/routes';
import { failureOf } from '@/services/failure';
import { useGuide } from '@/store/catalogue';
import { useLive } from '@/store/live';
import { useRouteSource } from '@/store/submissions';
import { useStarsFollow } from './api';

export type Review = Pick<RouteDoc, 'status' | 'rejectionReason' | 'createdBy'>;

const IN_GUIDE: Review = { status: 'published', rejectionReason: null, createdBy: null };

/** A route from its crag's guide. Its own document is read only for what the guide does not hold. */
export function useRoutePage(cragId: string, routeId: string) {
  const { guide, error, isPending, refetch } = useGuide(cragId);
  useStarsFollow(cragId);
  const place = useMemo(() => guide && placeInGuide(guide, routeId), [guide, routeId]);
  const needsDocument = guide && (!place || place.route.description === null);
  // A link can hold anything, and Firestore throws on an id that is not one.
  const wantedId = needsDocument ? idSchema.safeParse(routeId).data : undefined;
  const live = useLive(useRouteSource(wantedId));
  const stored = live.data?.cragId === cragId ? live.data : undefined;
  const route: (RouteFacts & Review) | undefined = stored ?? (place && { ...place.route, ...IN_GUIDE });
  return {
    crag: guide?.crag,
    place,
    route,
    isPending: wantedId ? live.data === undefined && !live.error : isPending,
    // The rules refuse a route that is not this viewer's to see, which to them is one that does not exist.
    error: !guide ? error : live.error && failureOf(live.error).temporary ? live.error : null,
    retry: guide ? live.retry : refetch,
  };
}
