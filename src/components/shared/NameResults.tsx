import type { ReactNode } from 'react';
import type { SearchProgress } from '@/store/nameSearch';
import { FailureBanner } from '../ui/Banner';
import { FailureState } from '../ui/EmptyState';
import { useRowsFromFirstFrame } from '../ui/List';
import { SkeletonRows } from '../ui/Skeleton';
import { Column } from '../ui/Stack';
import { Txt } from '../ui/Txt';

const IN_SIGHT = 10;

export interface NameResultsProps {
  search: SearchProgress;
  heading: string;
  /** Shown when the search is over and found nothing. */
  empty: ReactNode;
  children: ReactNode[];
}

/** What a search by name has found so far, and whether more may come. */
export function NameResults({
  search: { searching, error, refetch },
  heading,
  empty,
  children,
}: NameResultsProps) {
  const found = children.length > 0;
  const rows = useRowsFromFirstFrame(children, IN_SIGHT);
  if (empty && error && !found && !searching) return <FailureState error={error} onRetry={refetch} />;
  return (
    <Column>
      {!searching && <FailureBanner error={error} onRetry={refetch} />}
      {found && (
        <Txt role="heading" aria-level={2} variant="label">
          {heading}
        </Txt>
      )}
      {rows}
      {searching ? <SkeletonRows count={found ? 1 : 3} /> : !found && !error && empty}
    </Column>
  );
}
