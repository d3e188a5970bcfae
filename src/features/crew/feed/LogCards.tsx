import { useNavigation } from '@react-navigation/native';
import { uniqBy } from 'es-toolkit/array';
import { type ComponentProps, memo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { BareRow } from '@/components/shared/BareRow';
import { ClimberLine } from '@/components/shared/ClimberLine';
import { StampWords } from '@/components/shared/StampWords';
import { Card } from '@/components/ui/Card';
import { Hairline } from '@/components/ui/Hairline';
import { type IconName, RowChevron } from '@/components/ui/Icon';
import { Pill, type Tone } from '@/components/ui/Pill';
import { Txt } from '@/components/ui/Txt';
import { isSend, STYLE_NAMES } from '@/domain/ascents';
import type { LogGroup } from '@/domain/crewFeed';
import type { AscentStyle } from '@/domain/xp';
import { countOf, formatDay } from '@/lib/format';

const STYLE_LOOKS: Record<AscentStyle, { icon: IconName; tone: Tone }> = {
  onsight: { icon: 'eye', tone: 'accent' },
  flash: { icon: 'flash', tone: 'accent' },
  redpoint: { icon: 'checkmark-circle', tone: 'accent' },
  project: { icon: 'construct', tone: 'warning' },
  attempt: { icon: 'ellipse-outline', tone: 'quiet' },
};

/** On a narrower phone the route's name needs the icon's room. */
const WIDTH_FOR_ICONS = 360;

function StylePill({ style }: { style: AscentStyle }) {
  const { icon, tone } = STYLE_LOOKS[style];
  const roomy = useWindowDimensions().width >= WIDTH_FOR_ICONS;
  return <Pill label={STYLE_NAMES[style]} tone={tone} icon={roomy ? icon : undefined} />;
}

function RouteLink({ first, ...words }: ComponentProps<typeof StampWords> & { first: boolean }) {
  const navigation = useNavigation();
  const { cragId, routeId } = words.route;
  return (
    <BareRow first={first} onPress={() => navigation.navigate('Route', { cragId, routeId })}>
      <StampWords {...words} />
    </BareRow>
  );
}

/** One climber's day. */
export const OutingCard = memo(function OutingCard({ group: { newest, logs } }: { group: LogGroup }) {
  const sends = logs.filter(({ style }) => isSend(style)).length;
  const crags = uniqBy(logs, ({ cragId }) => cragId).length;
  const detail = `${sends > 0 ? countOf(sends, 'send') : 'Trying hard'} at ${crags > 1 ? countOf(crags, 'crag') : newest.cragName}`;
  return (
    <Card testID="outing" gap={10}>
      <ClimberLine userId={newest.userId} size={46} detail={detail} />
      <Hairline />
      {logs.map((log, at) => (
        <RouteLink
          key={log.id}
          first={at === 0}
          route={log}
          withCrag={crags > 1}
          end={<StylePill style={log.style} />}
        />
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
      <RouteLink first route={newest} end={<RowChevron />} />
      <Hairline />
      {logs.map(({ id, userId, date }) => (
        <View key={id} style={styles.climber}>
          <ClimberLine userId={userId} size={36} end={<Txt variant="small">{formatDay(date)}</Txt>} />
        </View>
      ))}
    </Card>
  );
});

const styles = StyleSheet.create({
  climber: { paddingLeft: 10 },
});
