import { StampRow } from '@/components/shared/RouteRow';
import { Column } from '@/components/ui/Stack';
import type { GuideCrag } from '@/domain/guide';
import { stampOf } from '@/domain/routes';
import { useMySuggestions } from '../api';
import { SectorHeading } from './WallHeading';

/** The viewer's own routes that are not in the guide, each with where it stands. */
export function MySuggestions({ crag, hidden }: { crag: GuideCrag; hidden: boolean }) {
  const routes = useMySuggestions(crag.id);
  if (hidden || routes.length === 0) return null;
  return (
    <Column>
      <SectorHeading name="Your suggestions" />
      {routes.map((route) => (
        <StampRow
          key={route.id}
          route={stampOf(route, crag.name)}
          lines={[
            route.status === 'pending'
              ? 'Pending: waiting for a steward'
              : `Rejected: ${route.rejectionReason}`,
          ]}
        />
      ))}
    </Column>
  );
}
