import { StyleSheet } from 'react-native';
import { FailureBanner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Txt } from '@/components/ui/Txt';
import { phaseOf } from '@/domain/challenges';
import { buzz } from '@/lib/haptics';
import { useNow } from '@/lib/useNow';
import { type KnownChallenge, useJoining } from '../api';
import { OwnProgress } from './OwnProgress';

/** Join, which turns into the entrant's progress. */
export function JoinPill({ challenge, joined }: KnownChallenge) {
  const joining = useJoining(challenge.code);
  const ended = phaseOf(challenge, useNow()) === 'ended';
  if (joined) {
    return (
      <Card testID="own-progress" aria-live="polite" style={styles.progress}>
        <OwnProgress challenge={challenge} />
      </Card>
    );
  }
  return (
    <>
      <FailureBanner error={joining.error} />
      {ended && (
        <Txt variant="small" centred>
          This challenge has ended, so it can’t be joined.
        </Txt>
      )}
      <Button
        variant="main"
        label="Join"
        disabled={ended}
        busy={joining.isPending}
        onPress={() => joining.mutate(undefined, { onSuccess: buzz.selection })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  progress: { paddingHorizontal: 24, paddingTop: 9, paddingBottom: 13, borderRadius: 29 },
});
