import { Awaiting } from '@/components/shared/Awaiting';
import { ListLabel } from '@/components/shared/CardList';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { Column } from '@/components/ui/Stack';
import type { Placings } from './api';
import { PlacingRow } from './PlacingRow';
import { Podium } from './Podium';

/** Below these rows, the viewer's own is repeated at the top. */
const ROWS_IN_SIGHT = 5;

export function PlacingsHead({
  placings: { entries, mine },
  routeCount,
}: {
  placings: Placings;
  routeCount: number;
}) {
  if (!entries?.length) return null;
  return (
    <Column>
      <Podium entries={entries} />
      {mine && !entries.slice(0, ROWS_IN_SIGHT).includes(mine) && (
        <>
          <ListLabel>Your place</ListLabel>
          <PlacingRow testID="own-placing" entry={mine} routeCount={routeCount} />
          <ListLabel>Everyone</ListLabel>
        </>
      )}
    </Column>
  );
}

export function PlacingsEnd({ placings, onInvite }: { placings: Placings; onInvite(): void }) {
  const { entries, hasMore } = placings;
  if (!entries || hasMore) {
    return (
      <Awaiting source={placings} partly={hasMore}>
        <SkeletonRows count={entries ? 1 : 4} lead={40} />
      </Awaiting>
    );
  }
  if (entries.length > 0) return null;
  return (
    <EmptyState
      drawing="flag"
      title="Nobody has joined yet"
      message="Show climbers the QR code, or send them the link."
    >
      <Button variant="solid" icon="qr-code-outline" label="Show the invitation" onPress={onInvite} />
    </EmptyState>
  );
}
