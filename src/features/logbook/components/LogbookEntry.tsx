import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { BesideGrade } from '@/components/shared/BesideGrade';
import { TappableCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Stack';
import { Txt, useIsCramped } from '@/components/ui/Txt';
import { type Ascent, STYLE_NAMES } from '@/domain/ascents';
import { TYPE_NAMES } from '@/domain/routes';
import { formatDay, joinFacts } from '@/lib/format';
import { SPACE } from '@/lib/theme';
import { useNow } from '@/lib/useNow';
import { openLogSheet } from '@/store/logSheet';
import { useStanding } from '@/store/standing';

function VisitHeading({ ascent }: { ascent: Ascent }) {
  return (
    <Txt role="heading" aria-level={2} variant="label" numberOfLines={2} style={styles.heading}>
      {joinFacts(formatDay(ascent.date, useNow()), ascent.cragName)}
    </Txt>
  );
}

const MARKS = {
  pending: { icon: 'cloud-upload-outline', label: 'Pending' },
  best: { icon: 'trophy', label: 'New best' },
} as const;

export interface LogbookEntryProps {
  ascent: Ascent;
  /** The first row of a day at a crag carries the heading. */
  startsVisit: boolean;
  isNewBest: boolean;
}

export const LogbookEntry = memo(function LogbookEntry({
  ascent,
  startsVisit,
  isNewBest,
}: LogbookEntryProps) {
  const pending = useStanding(({ isAscentPending }) => isAscentPending(ascent.id));
  const { routeName, routeType, style, attempts, rating, notes, xpAwarded } = ascent;
  const mark = pending ? MARKS.pending : isNewBest && MARKS.best;
  const cramped = useIsCramped();
  const xp = (
    <Txt variant="mono" color={xpAwarded > 0 ? 'accent' : 'muted'}>
      +{xpAwarded}
    </Txt>
  );
  return (
    <Column style={styles.entry}>
      {startsVisit && <VisitHeading ascent={ascent} />}
      <TappableCard
        testID="ascent-row"
        accessibilityHint="Edit or delete this ascent"
        style={styles.card}
        onPress={() => openLogSheet({ route: ascent, ascent })}
      >
        <BesideGrade graded={ascent} end={cramped && xp}>
          <Row align="baseline">
            <Txt variant="strong" color={pending ? 'muted' : 'text'} numberOfLines={2} style={styles.name}>
              {routeName}
            </Txt>
            {!cramped && xp}
          </Row>
          <Row wrap gap={0} justify="space-between">
            <Txt variant="small" style={styles.facts}>
              {joinFacts(
                STYLE_NAMES[style],
                TYPE_NAMES[routeType],
                attempts > 1 && `${attempts}\u00a0tries`,
                rating !== null && `★\u00a0${rating}`,
              )}
            </Txt>
            {mark && (
              <Row gap={3}>
                <Icon name={mark.icon} size={12} color="warning" />
                <Txt variant="small" color="warning">
                  {mark.label}
                </Txt>
              </Row>
            )}
          </Row>
          {notes.trim() !== '' && (
            <Txt variant="small" color="text" numberOfLines={1}>
              “{notes.trim()}”
            </Txt>
          )}
        </BesideGrade>
      </TappableCard>
    </Column>
  );
});

const styles = StyleSheet.create({
  entry: { paddingTop: SPACE.cardGap },
  heading: { marginTop: 6 },
  card: { paddingVertical: 11 },
  name: { flex: 1 },
  facts: { flexShrink: 1, marginRight: 8 },
});
