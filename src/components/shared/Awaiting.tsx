import type { ReactNode } from 'react';
import { useSettled } from '@/lib/useSettled';
import { useAccount } from '@/services/context';
import { useIsOffline } from '@/store/connection';
import { Banner } from '../ui/Banner';
import { FailureState } from '../ui/EmptyState';
import { SkeletonRows } from '../ui/Skeleton';

/** A live source often reports silence just before its first answer. */
const GRACE_MS = 2500;

interface AwaitingProps {
  source: { error: unknown; retry(): void };
  /** Part of it already shows, above. */
  partly?: boolean;
  /** The skeleton. */
  children?: ReactNode;
}

/** In place of what a live source has yet to bring: a skeleton, or the reason why it will not come. */
export function Awaiting({
  source: { error, retry },
  partly,
  children = <SkeletonRows count={3} />,
}: AwaitingProps) {
  const failing = useSettled(Boolean(error), GRACE_MS) && Boolean(error);
  const offline = useIsOffline();
  const { connection } = useAccount();
  function tryAgain() {
    connection.recheck();
    retry();
  }
  if (offline && partly)
    return (
      <Banner
        tone="quiet"
        icon="cloud-offline-outline"
        message="The rest will load when you have a signal."
      />
    );
  return offline || failing ? <FailureState error={error} onRetry={tryAgain} /> : children;
}
