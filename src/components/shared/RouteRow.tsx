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
import { Txt, useIsCramped, useIsNarrow } from '../ui/Txt';
import { GradeBadge } from './GradeBadge';
import { SaveButton } from './SaveButton';

/** Beside the buttons of a narrow phone, it would break inside a word or take four lines. */
const LONG_NAME = /\S{13}|.{36}/;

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
  const isNarrow = useIsNarrow();
  const isNameUnder = useIsCramped() || (isNarrow && LONG_NAME.test(routeName));
  const runsUnder = isNameUnder || (isNarrow && lines.length > 1);
  const name = (
    <Txt variant="strong" numberOfLines={4}>
      {number !== undefined && <Txt variant="mono" color="muted">{`${number} `}</Txt>}
      {routeName}
    </Txt>
  );
  const facts = lines.map((line) => (
    <Txt key={line} variant="small" numberOfLines={3}>
      {line}
    </Txt>
  ));
  return (
    <Card gap={0} testID="route-row" style={[styles.card, runsUnder && styles.stackedCard]}>
      <Tappable
        style={[styles.summary, runsUnder && styles.underButtons]}
        onPress={() => navigation.navigate('Route', { cragId, routeId })}
      >
        <GradeBadge graded={route} />
        <Column fill gap={0} style={runsUnder && styles.besideButtons}>
          {!isNameUnder && name}
          {!runsUnder && facts}
        </Column>
        {runsUnder && (
          <Column gap={0} style={styles.ownLines}>
            {isNameUnder && name}
            {facts}
          </Column>
        )}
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
  // The distance leads, since a long name is cut short.
  const lines = km === undefined ? [facts] : [facts, joinFacts(formatDistance(km, units), cragName)];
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
  stackedCard: { alignItems: 'flex-start', paddingTop: 10 },
  // The words run on below the two buttons, which share the first line with the grade.
  underButtons: { flexWrap: 'wrap', rowGap: 6, marginRight: -2 * TARGET, paddingTop: 1 },
  besideButtons: { paddingRight: 2 * TARGET },
  ownLines: { width: '100%' },
});
