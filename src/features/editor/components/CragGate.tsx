import { useNavigation } from '@react-navigation/native';
import { Fragment, type ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import type { LoadedGuide } from '@/services/catalogue/catalogue';
import { useAccount } from '@/services/context';
import { useGuide } from '@/store/catalogue';
import { Unavailable } from './Unavailable';

interface CragGateProps {
  cragId: string;
  title: string;
  /** Lets in climbers who are not stewards too. */
  open?: boolean;
  children(guide: LoadedGuide): ReactNode;
}

/** Draws an editor screen once its guide is here and the user may edit it. */
export function CragGate({ cragId, title, open, children }: CragGateProps) {
  const navigation = useNavigation();
  const { userId } = useAccount();
  const { guide, error, isPending, refetch } = useGuide(cragId);
  if (guide && (open || guide.crag.stewardIds.includes(userId)))
    return <Fragment key={cragId}>{children(guide)}</Fragment>;
  if (!guide || isPending)
    return <Unavailable title={title} subject="crag" isPending={isPending} error={error} onRetry={refetch} />;
  return (
    <Screen title={title}>
      <EmptyState
        drawing="crew"
        title="For this crag’s stewards"
        message={`Only they can change ${guide.crag.name}. Join their team to help.`}
      >
        <Button
          variant="solid"
          label="See the team"
          onPress={() => navigation.navigate('Team', { teamKind: 'crag', teamId: cragId })}
        />
      </EmptyState>
    </Screen>
  );
}
