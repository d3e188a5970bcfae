import { memo, useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Figure } from '@/components/ui/Figure';
import { Segments } from '@/components/ui/Segments';
import { Row } from '@/components/ui/Stack';
import { Txt } from '@/components/ui/Txt';
import { GRADE_KIND_NAMES, type GradeKind, showGrade } from '@/domain/grades';
import { inWords } from '@/domain/limits';
import type { KindStatistics } from '@/domain/statistics';
import { NO_VALUE } from '@/lib/formatConditions';
import { themedStyles } from '@/lib/theme';
import { useGradeSystems } from '@/store/standing';
import { MonthlyBests } from './MonthlyBests';
import { SendPyramid } from './SendPyramid';

interface StatisticsCardProps {
  statistics: Record<GradeKind, KindStatistics>;
  /** Shown until the climber chooses. */
  latestKind: GradeKind;
}

export const StatisticsCard = memo(function StatisticsCard({ statistics, latestKind }: StatisticsCardProps) {
  const styles = useStyles();
  const systems = useGradeSystems();
  const [chosenKind, setKind] = useState<GradeKind>();
  const [pyramidShown, setPyramidShown] = useState(false);
  const kind = chosenKind ?? latestKind;
  const { sent, daysOut, records, monthlyBests } = statistics[kind];
  const hardest = records.at(-1);
  return (
    <Card gap={0} style={styles.card}>
      <Segments label="Statistics of" options={GRADE_KIND_NAMES} value={kind} onChange={setKind} />
      <Row wrap style={styles.totals}>
        <Figure name={sent.length === 1 ? 'Send' : 'Sends'} value={inWords(sent.length)} />
        <Figure
          name="Hardest"
          value={
            hardest
              ? showGrade({ index: hardest.gradeIndex, label: hardest.gradeLabel }, kind, systems)
              : NO_VALUE
          }
        />
        <Figure name={daysOut === 1 ? 'Day out' : 'Days out'} value={inWords(daysOut)} />
      </Row>
      {hardest ? (
        <>
          <MonthlyBests bests={monthlyBests} kind={kind} />
          {pyramidShown && <SendPyramid sent={sent} system={systems[kind]} />}
          <Button
            variant="plain"
            icon={pyramidShown ? 'chevron-up' : 'chevron-down'}
            label={pyramidShown ? 'Hide pyramid' : 'Show pyramid'}
            onPress={() => setPyramidShown(!pyramidShown)}
          />
        </>
      ) : (
        <Txt color="muted" centred style={styles.noSends}>
          Send a {kind}, and your progress and pyramid start here.
        </Txt>
      )}
    </Card>
  );
});

const useStyles = themedStyles((colors) => ({
  card: { paddingBottom: 0 },
  totals: { paddingVertical: 10, borderBottomWidth: 1, borderBottomColor: colors.inset },
  noSends: { padding: 24 },
}));
