import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { isSend } from '@/domain/ascents';
import type { Units } from '@/domain/people';
import { type RouteFacts, type RouteStamp, stampOf, TYPE_NAMES } from '@/domain/routes';
import { countOf, formatDistance, formatLength, joinFacts, joinWholeFacts } from '@/lib/format';
import { SPACE, TARGET } from '@/lib/theme';
import { openLogSheet } from '@/store/logSheet';
import { useStanding, useUnits } from '@/store/standing';
import { Card } from '../ui/Card';
import { RoundButton } from '../ui/RoundButton';
import { Column } from '../ui/Stack';
import { Tappable } from '../ui/Tappable';
import { Txt, useIsCramped } from '../ui/Txt';
import { GradeBadge } from './GradeBadge';
import { SaveButton } from './SaveButton';

interface StampRowProps {
  route: RouteStamp;
  /** Under the name. */
  lines: string[];
  /** Its number on the wall's topo. */
  number?: number;
  /** Overrides "I have sent it", as a challenge does, where only some sends count. */
  ticked?: boolean;
}

/** A route that can be opened, saved and logged, from no more than its stamp. */
export function StampRow({ route, lines, number, ticked }: StampRowProps) {
  const navigation = useNavigation();
  const { routeId, routeName, cragId } = route;
  const sent = useStanding(
    ({ ascentsOn }) => ticked ?? ascentsOn(routeId).some(({ style }) => isSend(style)),
  );
  const cramped = useIsCramped();
  return (
    <Card gap={0} testID="route-row" style={[styles.card, cramped && styles.stackedCard]}>
      <Tappable
        style={cramped ? styles.stackedSummary : styles.summary}
        onPress={() => navigation.navigate('Route', { cragId, routeId })}
      >
        <GradeBadge graded={route} />
        <Column fill={!cramped} gap={0} style={styles.words}>
          <Txt variant="strong" numberOfLines={4}>
            {number !== undefined && <Txt variant="mono" color="muted">{`${number} `}</Txt>}
            {routeName}
          </Txt>
          {lines.map((line) => (
            <Txt key={line} variant="small" numberOfLines={2}>
              {line}
            </Txt>
          ))}
        </Column>
      </Tappable>
      <SaveButton target={{ targetType: 'route', targetId: routeId, cragId }} name={routeName} />
      <RoundButton
        variant={sent ? 'solid' : 'soft'}
        icon={sent ? 'checkmark' : 'add'}
        label={sent ? `Log ${routeName} again` : `Log ${routeName}`}
        onPress={() => openLogSheet({ route })}
      />
    </Card>
  );
}

function describe(route: RouteFacts, units: Units, isAtItsCrag: boolean) {
  const { type, stars, bolts, pitches } = route;
  // Among its neighbours, a count of bolts says "sport" well enough, and the row then fits a narrow phone.
  const goesWithoutSaying = isAtItsCrag && type === 'sport' && Boolean(bolts);
  return joinWholeFacts(
    !goesWithoutSaying && TYPE_NAMES[type],
    stars !== null && `★ ${stars.toFixed(1)}`,
    bolts ? countOf(bolts, 'bolt') : formatLength(route, units),
    pitches > 1 && countOf(pitches, 'pitch', 'pitches'),
  );
}

interface RouteRowProps extends Pick<StampRowProps, 'number'> {
  route: RouteFacts;
  cragName: string;
  /** Given in search results, where the row also names its crag. */
  km?: number;
}

export const RouteRow = memo(function RouteRow({ route, cragName, km, number }: RouteRowProps) {
  const units = useUnits();
  const facts = describe(route, units, km === undefined);
  const lines = km === undefined ? [facts] : [facts, joinFacts(cragName, formatDistance(km, units))];
  return <StampRow route={stampOf(route, cragName)} lines={lines} number={number} />;
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: 0, paddingRight: 10 },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingLeft: SPACE.cardPad,
    paddingVertical: 11,
  },
  words: { maxWidth: '100%' },
  stackedCard: { alignItems: 'flex-start', paddingTop: 10 },
  // The words run on below the two buttons, which share the first line with the grade.
  stackedSummary: {
    flex: 1,
    alignItems: 'flex-start',
    gap: 6,
    marginRight: -2 * TARGET,
    paddingLeft: SPACE.cardPad,
    paddingBottom: 11,
  },
});
