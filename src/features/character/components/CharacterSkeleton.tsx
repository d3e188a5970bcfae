import { EmptyState } from '@/components/ui/EmptyState';
import { Bone } from '@/components/ui/Skeleton';
import { Column } from '@/components/ui/Stack';
import { RADIUS, TARGET } from '@/lib/theme';
import { useIsOffline } from '@/store/connection';

/** Shown only until a device has heard of the character for the first time. */
export function CharacterSkeleton() {
  const online = !useIsOffline();
  return online ? (
    <Column accessible role="progressbar" aria-label="Loading" gap={14}>
      <Bone height={280} radius={RADIUS.card} />
      <Bone width="40%" height={32} />
      <Bone height={10} />
      <Bone height={TARGET} radius={RADIUS.control} />
    </Column>
  ) : (
    <EmptyState
      drawing="offline"
      title="No connection"
      message="Your climber will appear as soon as you are back online."
    />
  );
}
