import type { ReactNode } from 'react';
import { useSettled } from '@/lib/useSettled';
import { useIsOffline } from '@/store/connection';
import { FailureState } from '../ui/EmptyState';
import { SkeletonRows } from '../ui/Skeleton';

/** A live source often reports silence just before its first answer. */
const GRACE_MS = 2500;

interface AwaitingProps {
  source: { error: unknown; retry(): void };
  /** The skeleton. */
  children?: ReactNode;
}

/** In place of what a live source has yet to bring: a skeleton, or the reason why it will not come. */
export function Awaiting({ source: { error, retry }, children = <SkeletonRows count={3} /> }: AwaitingProps) {
  const failing = useSettled(Boolean(error), GRACE_MS) && Boolean(error);
  return useIsOffline() || failing ? <FailureState error={error} onRetry={retry} /> : children;
}
