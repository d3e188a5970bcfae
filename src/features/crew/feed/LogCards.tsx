import { useNavigation } from '@react-navigation/native';
import { uniqBy } from 'es-toolkit/array';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ClimberLine } from '@/components/shared/ClimberLine';
import { GradeBadge } from '@/components/shared/GradeBadge';
import { Card } from '@/components/ui/Card';
import { Hairline } from '@/components/ui/Hairline';
import { type IconName, RowChevron } from '@/components/ui/Icon';
import { Pill, type Tone } from '@/components/ui/Pill';
import { Column, Row } from '@/components/ui/Stack';
import { Tappable } from '@/components/ui/Tappable';
import { Txt } from '@/components/ui/Txt';
import { isSend, STYLE_NAMES } from '@/domain/ascents';
import type { LogGroup } from '@/domain/crewFeed';
import { type RouteStamp, TYPE_NAMES } from '@/domain/routes';
import type { AscentStyle } from '@/domain/xp';
import { countOf, formatDay, joinFacts } from '@/lib/format';
import { TARGET } from '@/lib/theme';

const STYLE_LOOKS: Record<AscentStyle, { icon: IconName; tone: Tone }> = {
  onsight: { icon: 'eye', tone: 'accent' },
  flash: { icon: 'flash', tone: 'accent' },
  redpoint: { icon: 'checkmark-circle', tone: 'accent' },
  project: { icon: 'construct', tone: 'warning' },
  attempt: { icon: 'ellipse-outline', tone: 'quiet' },
};

function RouteLink({
  route,
  withCrag,
  children,
}: {
  route: RouteStamp;
  withCrag: boolean;
  children: ReactNode;
}) {
  const navigation = useNavigation();
  const { cragId, routeId, routeName, routeType, cragName } = route;
  return (
    <Tappable style={styles.route} onPress={() => navigation.navigate('Route', { cragId, routeId })}>
      <GradeBadge graded={route} />
      <Row fill wrap gap={4}>
        <Column gap={0} style={styles.words}>
          <Txt variant="strong" numberOfLines={2}>
            {routeName}
          </Txt>
          <Txt variant="small" numberOfLines={1}>
            {joinFacts(TYPE_NAMES[routeType], withCrag && cragName)}
          </Txt>
        </Column>
        {children}
      </Row>
    </Tappable>
  );
}

/** One climber's day. */
export const OutingCard = memo(function OutingCard({ group: { newest, logs } }: { group: LogGroup }) {
  const sends = logs.filter(({ style }) => isSend(style)).length;
  const crags = uniqBy(logs, ({ cragId }) => cragId).length;
  const detail = `${sends > 0 ? countOf(sends, 'send') : 'Trying hard'} at ${crags > 1 ? countOf(crags, 'crag') : newest.cragName}`;
  return (
    <Card testID="outing" gap={10}>
      <Row>
        <ClimberLine userId={newest.userId} size={46} detail={detail} />
      </Row>
      <Hairline />
      {logs.map((log) => (
        <RouteLink key={log.id} route={log} withCrag={crags > 1}>
          <Pill label={STYLE_NAMES[log.style]} {...STYLE_LOOKS[log.style]} />
        </RouteLink>
      ))}
    </Card>
  );
});

/** A route, and who is working on it. */
export const SharedProjectCard = memo(function SharedProjectCard({
  group: { newest, logs },
}: {
  group: LogGroup;
}) {
  return (
    <Card testID="project" gap={10}>
      <RouteLink route={newest} withCrag>
        <RowChevron />
      </RouteLink>
      <Hairline />
      {logs.map(({ id, userId, date }) => (
        <Row key={id} style={styles.climber}>
          <ClimberLine userId={userId} size={36} />
          <Txt variant="small">{formatDay(date)}</Txt>
        </Row>
      ))}
    </Card>
  );
});

const styles = StyleSheet.create({
  route: { minHeight: TARGET, flexDirection: 'row', alignItems: 'center', gap: 12 },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 92 },
  climber: { paddingLeft: 10 },
});
