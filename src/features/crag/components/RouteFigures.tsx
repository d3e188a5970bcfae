import { compact } from 'es-toolkit/array';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Figure } from '@/components/ui/Figure';
import { Hairline } from '@/components/ui/Hairline';
import { InlineIcon } from '@/components/ui/InlineIcon';
import { Row } from '@/components/ui/Stack';
import { Txt } from '@/components/ui/Txt';
import { STYLE_NAMES } from '@/domain/ascents';
import type { RouteFacts } from '@/domain/routes';
import { xpFor } from '@/domain/xp';
import { formatLength } from '@/lib/format';
import { useUnits } from '@/store/standing';

const LEAST_FIGURES = 3;
const COMMONEST_SENDS = ['redpoint', 'flash', 'onsight'] as const;

/** What is known of a route. Where that is little, what a send of it earns fills the card. */
export function RouteFigures({ route, canLog }: { route: RouteFacts; canLog: boolean }) {
  const { type, stars, pitches, bolts, gradeIndex } = route;
  const length = formatLength(route, useUnits());
  const isRoped = type !== 'boulder';
  const known = compact([
    stars !== null && { name: 'Stars', value: stars.toFixed(1), starred: true },
    length !== null && { name: 'Length', value: length },
    isRoped && { name: pitches === 1 ? 'Pitch' : 'Pitches', value: pitches },
    isRoped && bolts !== null && { name: 'Bolts', value: bolts },
  ]);
  if (known.length === 0 && !canLog) return null;
  const room = canLog ? Math.max(LEAST_FIGURES - known.length, 0) : 0;
  const rewards = COMMONEST_SENDS.slice(0, room).map((style) => ({
    name: `${STYLE_NAMES[style]} XP`,
    value: `+${xpFor(gradeIndex, style)}`,
  }));
  return (
    <Card gap={10}>
      <Row wrap>
        {[...known, ...rewards].map((figure) => (
          <Figure key={figure.name} small {...figure} />
        ))}
      </Row>
      {stars === null && canLog && (
        <>
          <Hairline />
          <Row gap={6} justify="center">
            <InlineIcon name="star-outline" size={15} color="star" />
            <Txt variant="small" style={styles.unrated}>
              No stars yet. Rate it when you log it.
            </Txt>
          </Row>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ unrated: { flexShrink: 1 } });
