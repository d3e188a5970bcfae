import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { Row } from '@/components/ui/Stack';
import { Txt, useIsCramped } from '@/components/ui/Txt';
import type { Ascent } from '@/domain/ascents';
import { localDay } from '@/domain/days';
import { type GradeKind, showGrade } from '@/domain/grades';
import { TARGET } from '@/lib/theme';
import { useGradeSystems } from '@/store/standing';
import { monthsBetween } from '../monthPlot';
import { MONTH_CURVE_HEIGHT, MonthCurve } from './MonthCurve';

const TITLE = 'Hardest send per month';

/** Shows the past year, unless that has no sends or the climber asks for all time. */
export function MonthlyBests({ bests, kind }: { bests: Ascent[]; kind: GradeKind }) {
  const systems = useGradeSystems();
  const [width, setWidth] = useState(0);
  const [allTime, setAllTime] = useState(false);
  const cramped = useIsCramped();
  const today = localDay();
  const pastYear = bests.filter(({ date }) => monthsBetween(date, today) < 12);
  const hasChoice = pastYear.length > 0 && pastYear.length < bests.length;
  const shown = hasChoice && !allTime ? pastYear : bests;
  const spoken = shown.map(
    ({ date, gradeIndex: index, gradeLabel: label }) =>
      `${format(parseISO(date), 'MMMM yyyy')}: ${showGrade({ index, label }, kind, systems)}`,
  );
  return (
    <>
      <Row wrap={cramped} style={styles.heading}>
        <Txt variant="label" style={cramped ? styles.titleAbove : styles.title}>
          {TITLE}
        </Txt>
        {hasChoice && <Chip label="All time" selected={allTime} onPress={() => setAllTime(!allTime)} />}
      </Row>
      <View
        accessible
        role="img"
        aria-label={`${TITLE}. ${spoken.join(', ')}`}
        style={styles.plot}
        // A hidden view reports no width, and the drawing is kept for when it is shown again.
        onLayout={({ nativeEvent: { layout } }) => setWidth((known) => layout.width || known)}
      >
        {width > 0 && <MonthCurve bests={shown} today={today} system={systems[kind]} width={width} />}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  heading: { minHeight: TARGET, marginTop: 2 },
  title: { flex: 1 },
  titleAbove: { width: '100%', marginTop: 8 },
  plot: { height: MONTH_CURVE_HEIGHT },
});
