import { capitalize } from 'es-toolkit/string';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { FindRouteButton } from '@/components/shared/FindRouteButton';
import { FloatingBar } from '@/components/shared/FloatingBar';
import { Button } from '@/components/ui/Button';
import { EmptyState, FailureState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { Bone, SkeletonRows } from '@/components/ui/Skeleton';
import { Column } from '@/components/ui/Stack';
import { SPACE } from '@/lib/theme';
import { failureOf } from '@/services/failure';
import { useHeroHeight } from './CragHero';

function LoadingPage() {
  return (
    <Screen scroll={false}>
      <FloatingBar />
      <Bone height={useHeroHeight()} radius={0} />
      <Column gap={14} style={styles.bones}>
        <Bone width="62%" height={32} />
        <Bone width="44%" />
        <SkeletonRows count={4} />
      </Column>
    </Screen>
  );
}

interface AbsentPageProps {
  subject: 'crag' | 'route' | 'topo';
  isPending: boolean;
  error: unknown;
  retry(): void;
  /** What can be shown all the same. */
  children?: ReactNode;
}

/** In place of a page whose subject is still loading, out of reach or gone. */
export function AbsentPage({ subject, isPending, error, retry, children }: AbsentPageProps) {
  if (isPending) return <LoadingPage />;
  return (
    <Screen title={capitalize(subject)}>
      {!error ? (
        <EmptyState
          drawing="signpost"
          title={`This ${subject} is gone`}
          message="It has been removed, or the link that led here is wrong."
        >
          <FindRouteButton label="Find something to climb" />
        </EmptyState>
      ) : failureOf(error).temporary ? (
        <EmptyState
          drawing="offline"
          title={`This ${subject} isn’t stored on your phone`}
          message="It needs a connection to load. Crags that you open or save are kept for when you have none."
        >
          <Button variant="solid" icon="refresh" label="Retry" onPress={() => retry()} />
        </EmptyState>
      ) : (
        <FailureState error={error} onRetry={retry} />
      )}
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({ bones: { flex: 1, overflow: 'hidden', padding: SPACE.gutter } });
