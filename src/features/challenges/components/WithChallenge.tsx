import { useNavigation } from '@react-navigation/native';
import { Fragment, type ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { EmptyState, FailureState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { Bone, SkeletonRows } from '@/components/ui/Skeleton';
import type { Invitation } from '@/domain/callables';
import { tidyCode } from '@/domain/codes';
import { RADIUS } from '@/lib/theme';
import { failureOf } from '@/services/failure';
import { useIsOffline } from '@/store/connection';
import { useChallengeByCode } from '../api';

function Absence({ error, retry }: { error: unknown; retry(): void }) {
  const navigation = useNavigation();
  const offline = useIsOffline();
  const { temporary, message } = failureOf(error);
  if (!temporary) {
    return (
      <EmptyState drawing="signpost" title={message} message="Check the invitation with its organizer.">
        <Button
          variant="solid"
          label="Enter a code"
          onPress={() => navigation.navigate('Tabs', { screen: 'Challenges' }, { pop: true })}
        />
      </EmptyState>
    );
  }
  if (error || offline) return <FailureState error={error} onRetry={retry} />;
  return (
    <>
      <Bone height={180} radius={RADIUS.card} />
      <Bone width="70%" height={30} />
      <SkeletonRows count={4} />
    </>
  );
}

/** Draws a challenge's screen once its code has been looked up, and the states before that. */
export function WithChallenge({
  code,
  children,
}: {
  code: string;
  children(invitation: Invitation): ReactNode;
}) {
  const { data, error, retry } = useChallengeByCode(tidyCode(code));
  if (data) return <Fragment key={data.challenge.id}>{children(data)}</Fragment>;
  return (
    <Screen title="Challenge">
      <Absence error={error} retry={retry} />
    </Screen>
  );
}
