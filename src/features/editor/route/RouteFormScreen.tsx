import type { StaticScreenProps } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { idSchema } from '@/domain/limits';
import type { LoadedGuide } from '@/services/catalogue/catalogue';
import { useLive } from '@/store/live';
import { useRouteSource } from '@/store/submissions';
import { CragGate } from '../components/CragGate';
import { Unavailable } from '../components/Unavailable';
import { sectorPlaces } from '../places';
import { useLastKnown } from '../useLastKnown';
import { EditRoute } from './EditRoute';
import { NewRoute } from './NewRoute';
import type { RouteStart } from './useRouteForm';

/** A new route is most likely of the same type as its neighbour. */
function startIn(guide: LoadedGuide, sectorId = sectorPlaces(guide)[0]?.id ?? ''): RouteStart {
  const neighbour = guide.routes.findLast((route) => route.sectorId === sectorId) ?? guide.routes.at(-1);
  return { id: randomUUID(), sectorId, type: neighbour?.type ?? 'sport' };
}

function NewRoutes({ guide, sectorId }: { guide: LoadedGuide; sectorId?: string }) {
  const [start, setStart] = useState(() => startIn(guide, sectorId));
  return (
    <NewRoute
      key={start.id}
      guide={guide}
      start={start}
      onAnother={(kept) => setStart({ ...kept, id: randomUUID() })}
    />
  );
}

/** The route's own document is read only for what the guide does not hold. */
function StoredRoute({ guide, routeId }: { guide: LoadedGuide; routeId: string }) {
  const listed = guide.routes.find(({ id, description }) => id === routeId && description !== null);
  const source = useRouteSource(listed ? undefined : idSchema.safeParse(routeId).data);
  const { data, error, retry } = useLive(source);
  const route = useLastKnown(listed ?? (data && data.status !== 'archived' ? data : undefined));
  if (route) return <EditRoute guide={guide} route={route} />;
  return (
    <Unavailable
      title="Edit route"
      subject="route"
      isPending={source !== null && data === undefined && !error}
      error={error}
      onRetry={retry}
    />
  );
}

export function RouteFormScreen({
  route,
}: StaticScreenProps<{ cragId: string; sectorId?: string; routeId?: string }>) {
  const { cragId, sectorId, routeId } = route.params;
  return (
    <CragGate open cragId={cragId} title={routeId ? 'Edit route' : 'Add route'}>
      {(guide) =>
        routeId ? (
          <StoredRoute key={routeId} guide={guide} routeId={routeId} />
        ) : (
          <NewRoutes guide={guide} sectorId={sectorId} />
        )
      }
    </CragGate>
  );
}
