import type { StaticScreenProps } from '@react-navigation/native';
import { FindRouteButton } from '@/components/shared/FindRouteButton';
import { OfflineLine, PendingBadge } from '@/components/shared/SyncStatus';
import { Card } from '@/components/ui/Card';
import { EmptyState, FailureState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { Bone, SkeletonRows } from '@/components/ui/Skeleton';
import { RADIUS, TARGET } from '@/lib/theme';
import { useIsOffline } from '@/store/connection';
import { useLogbookSetback } from '@/store/standing';
import { AscentList } from './components/AscentList';
import { DraftCards } from './components/DraftCards';
import { useAscentsInView } from './useAscentsInView';

function NothingLogged() {
  return (
    <EmptyState
      drawing="logbook"
      title="No ascents yet"
      message="Tap + beside any route to log it. Your sends, your progress and your pyramid grow on this page."
    >
      <FindRouteButton />
    </EmptyState>
  );
}

function NotHereYet() {
  const setback = useLogbookSetback();
  if (useIsOffline()) {
    return (
      <EmptyState
        drawing="offline"
        title="Your logbook isn’t on this phone yet"
        message="It arrives as soon as you have a signal. You can log new ascents in the meantime."
      />
    );
  }
  if (setback) return <FailureState error={setback.error} onRetry={setback.retry} />;
  return (
    <>
      <Card gap={12}>
        <Bone height={TARGET} radius={RADIUS.control} />
        <Bone width="70%" height={30} />
        <Bone height={150} radius={RADIUS.control} />
      </Card>
      <SkeletonRows count={4} />
    </>
  );
}

export function LogbookTab(_: StaticScreenProps<undefined>) {
  const { ascents, loaded } = useAscentsInView();
  const isEmpty = ascents.length === 0;
  return (
    <Screen tab title="Logbook" actions={<PendingBadge />} scroll={isEmpty}>
      {isEmpty ? (
        <>
          <OfflineLine />
          <DraftCards />
          {loaded ? <NothingLogged /> : <NotHereYet />}
        </>
      ) : (
        <AscentList ascents={ascents} complete={loaded} />
      )}
    </Screen>
  );
}
