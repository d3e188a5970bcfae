import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { sortBy } from 'es-toolkit/array';
import { Awaiting } from '@/components/shared/Awaiting';
import { CardList, Gutter, ListLabel } from '@/components/shared/CardList';
import { OfflineLine } from '@/components/shared/SyncStatus';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { RoundButton } from '@/components/ui/RoundButton';
import { Screen } from '@/components/ui/Screen';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { Column } from '@/components/ui/Stack';
import { phaseOf } from '@/domain/challenges';
import { useNow } from '@/lib/useNow';
import { type KnownChallenge, useMyChallenges } from './api';
import { ChallengeTile } from './components/ChallengeTile';
import { CodeForm } from './components/CodeForm';
import { PassportTeaser } from './components/PassportTeaser';

/** On each, the challenge whose `day` is nearest comes first. */
const SHELVES = [
  { phase: 'active', title: 'Under way', day: 'lastDay' },
  { phase: 'upcoming', title: 'Coming up', day: 'firstDay' },
  { phase: 'ended', title: 'Past', day: 'lastDay' },
] as const;

const shelved = (mine: KnownChallenge[], now: number) =>
  SHELVES.flatMap(({ phase, title, day }) => {
    const inPhase = mine.filter(({ challenge }) => phaseOf(challenge, now) === phase);
    const earliestFirst = sortBy(inPhase, [({ challenge }) => challenge[day]]);
    return (phase === 'ended' ? earliestFirst.reverse() : earliestFirst).map((known, at) => ({
      key: known.challenge.id,
      kind: phase,
      heading: at === 0 ? title : null,
      known,
    }));
  });

export function ChallengesHome(_: StaticScreenProps<undefined>) {
  const navigation = useNavigation();
  const mine = useMyChallenges();
  const organize = () => navigation.navigate('NewChallenge');
  return (
    <Screen
      tab
      title="Challenges"
      scroll={false}
      actions={<RoundButton icon="add" label="New challenge" onPress={organize} />}
    >
      <CardList
        rows={shelved(mine.data ?? [], useNow())}
        inSight={1}
        renderRow={({ kind, heading, known }) => (
          <>
            {heading && <ListLabel>{heading}</ListLabel>}
            <ChallengeTile {...known} withCover={kind === 'active'} />
          </>
        )}
        header={
          <Gutter>
            <OfflineLine />
            <Card gap={10}>
              <CodeForm onFound={(code) => navigation.navigate('Challenge', { code })} />
              <Button
                variant="main"
                icon="scan"
                label="Scan a QR code"
                onPress={() => navigation.navigate('Scanner')}
              />
            </Card>
          </Gutter>
        }
        footer={
          <Column gap={12}>
            <Column>
              {!mine.data && (
                <Awaiting source={mine}>
                  <SkeletonRows count={2} lead={64} />
                </Awaiting>
              )}
              {mine.data?.length === 0 && (
                <EmptyState
                  drawing="flag"
                  title="No challenges yet"
                  message="Join one with an organizer’s invitation, or set one for your friends."
                >
                  <Button variant="solid" icon="add" label="Organize a challenge" onPress={organize} />
                </EmptyState>
              )}
            </Column>
            <PassportTeaser />
          </Column>
        }
      />
    </Screen>
  );
}
