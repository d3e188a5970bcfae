import { useNavigation } from '@react-navigation/native';
import { uniqBy } from 'es-toolkit/array';
import { type ComponentProps, memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { ClimberLine } from '@/components/shared/ClimberLine';
import { StampWords } from '@/components/shared/StampWords';
import { Card } from '@/components/ui/Card';
import { Hairline } from '@/components/ui/Hairline';
import { type IconName, RowChevron } from '@/components/ui/Icon';
import { Pill, type Tone } from '@/components/ui/Pill';
import { Tappable } from '@/components/ui/Tappable';
import { Txt } from '@/components/ui/Txt';
import { isSend, STYLE_NAMES } from '@/domain/ascents';
import type { LogGroup } from '@/domain/crewFeed';
import type { AscentStyle } from '@/domain/xp';
import { countOf, formatDay } from '@/lib/format';
import { TARGET } from '@/lib/theme';

const STYLE_LOOKS: Record<AscentStyle, { icon: IconName; tone: Tone }> = {
  onsight: { icon: 'eye', tone: 'accent' },
  flash: { icon: 'flash', tone: 'accent' },
  redpoint: { icon: 'checkmark-circle', tone: 'accent' },
  project: { icon: 'construct', tone: 'warning' },
  attempt: { icon: 'ellipse-outline', tone: 'quiet' },
};

function RouteLink(words: ComponentProps<typeof StampWords>) {
  const navigation = useNavigation();
  const { cragId, routeId } = words.route;
  return (
    <Tappable style={styles.route} onPress={() => navigation.navigate('Route', { cragId, routeId })}>
      <StampWords {...words} />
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
      <ClimberLine userId={newest.userId} size={46} detail={detail} />
      <Hairline />
      {logs.map((log) => (
        <RouteLink
          key={log.id}
          route={log}
          withCrag={crags > 1}
          end={<Pill label={STYLE_NAMES[log.style]} {...STYLE_LOOKS[log.style]} />}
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
      <RouteLink route={newest} end={<RowChevron />} />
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
  route: { minHeight: TARGET, justifyContent: 'center' },
  climber: { paddingLeft: 10 },
});
