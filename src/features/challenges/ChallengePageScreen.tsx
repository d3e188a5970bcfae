import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { CardList } from '@/components/shared/CardList';
import { COVER_HEIGHT } from '@/components/shared/CoverHeading';
import { FloatingBar, useFloatingBar } from '@/components/shared/FloatingBar';
import { StampRow } from '@/components/shared/RouteRow';
import { PendingBadge } from '@/components/shared/SyncStatus';
import { RoundButton } from '@/components/ui/RoundButton';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Segments } from '@/components/ui/Segments';
import type { Invitation } from '@/domain/callables';
import type { PlacedEntry } from '@/domain/placings';
import { type RouteStamp, TYPE_NAMES } from '@/domain/routes';
import { joinFacts } from '@/lib/format';
import { useAccount } from '@/services/context';
import { ChallengeFacts } from './components/ChallengeFacts';
import { ChallengeHeading } from './components/ChallengeHeading';
import { JoinPill } from './components/JoinPill';
import { WithChallenge } from './components/WithChallenge';
import { usePlacings } from './standings/api';
import { PlacingRow } from './standings/PlacingRow';
import { PlacingsEnd, PlacingsHead } from './standings/PlacingsFrame';
import { useSentTargets } from './useSentTargets';

const VIEWS = { targets: 'Routes', standings: 'Standings', about: 'About' };

type Line = { key: string } & (
  { kind: 'target'; route: RouteStamp } | { kind: 'placing'; entry: PlacedEntry }
);

function ChallengePage({ challenge, joined, entrantIds }: Invitation) {
  const navigation = useNavigation();
  const bar = useFloatingBar(COVER_HEIGHT);
  const { id, code, title, routes, organizerId } = challenge;
  const organizes = organizerId === useAccount().userId;
  const seesStandings = joined || organizes;
  const [view, setView] = useState<keyof typeof VIEWS>('targets');
  const placings = usePlacings(id, view !== 'targets');
  const sentIds = useSentTargets(challenge);
  const invite = () => navigation.navigate('Invitation', { code });

  const lines: Record<keyof typeof VIEWS, Line[]> = {
    targets: routes.map((route) => ({ kind: 'target', key: route.routeId, route })),
    standings: (placings.entries ?? []).map((entry) => ({ kind: 'placing', key: entry.userId, entry })),
    about: [],
  };

  function renderLine(line: Line) {
    if (line.kind === 'placing') return <PlacingRow entry={line.entry} routeCount={routes.length} />;
    const { routeId, routeType, cragName } = line.route;
    return (
      <StampRow
        route={line.route}
        lines={[joinFacts(TYPE_NAMES[routeType], cragName)]}
        ticked={sentIds.includes(routeId)}
      />
    );
  }

  return (
    <Screen scroll={false} footer={<JoinPill challenge={challenge} joined={joined} />}>
      <FloatingBar title={title} solid={bar.solid}>
        <PendingBadge />
        {organizes && (
          <RoundButton
            variant="floating"
            icon="create-outline"
            label="Edit challenge"
            onPress={() => navigation.navigate('CorrectChallenge', { code })}
          />
        )}
        {seesStandings && (
          <RoundButton variant="floating" icon="qr-code-outline" label="Invite climbers" onPress={invite} />
        )}
      </FloatingBar>
      <CardList
        rows={lines[view]}
        inSight={4}
        renderRow={renderLine}
        onScroll={bar.onScroll}
        onEndReached={view === 'standings' ? placings.showMore : undefined}
        header={
          <ChallengeHeading challenge={challenge}>
            {seesStandings && (
              <Segments label="Show" options={VIEWS} value={view} onChange={(chosen) => setView(chosen)} />
            )}
            {(!seesStandings || view === 'about') && (
              <ChallengeFacts
                challenge={challenge}
                entrantIds={placings.entries?.map(({ userId }) => userId) ?? entrantIds}
              />
            )}
            {!seesStandings && <Section title="Target routes" />}
            {view === 'standings' && <PlacingsHead placings={placings} routeCount={routes.length} />}
          </ChallengeHeading>
        }
        footer={view === 'standings' && <PlacingsEnd placings={placings} onInvite={invite} />}
      />
    </Screen>
  );
}

/** The review before joining, and the same page with progress and standings afterwards. */
export function ChallengePageScreen({ route }: StaticScreenProps<{ code: string }>) {
  return (
    <WithChallenge code={route.params.code}>
      {(invitation) => <ChallengePage {...invitation} />}
    </WithChallenge>
  );
}
