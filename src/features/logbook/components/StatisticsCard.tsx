import { memo, useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Segments } from '@/components/ui/Segments';
import { Column, Row } from '@/components/ui/Stack';
import { Txt } from '@/components/ui/Txt';
import { GRADE_KIND_NAMES, type GradeKind, showGrade } from '@/domain/grades';
import { inWords } from '@/domain/limits';
import type { KindStatistics } from '@/domain/statistics';
import { themedStyles } from '@/lib/theme';
import { useGradeSystems } from '@/store/standing';
import { MonthlyBests } from './MonthlyBests';
import { SendPyramid } from './SendPyramid';

function Total({ label, figure }: { label: string; figure: string }) {
  return (
    <Column accessible role="group" aria-label={`${label}: ${figure}`} gap={0} style={useStyles().total}>
      <Txt variant="figure">{figure}</Txt>
      <Txt variant="label">{label}</Txt>
    </Column>
  );
}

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
        <Total label={sent.length === 1 ? 'Send' : 'Sends'} figure={inWords(sent.length)} />
        <Total
          label="Hardest"
          figure={
            hardest ? showGrade({ index: hardest.gradeIndex, label: hardest.gradeLabel }, kind, systems) : '–'
          }
        />
        <Total label={daysOut === 1 ? 'Day out' : 'Days out'} figure={inWords(daysOut)} />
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
  total: { flexGrow: 1, minWidth: '30%', alignItems: 'center' },
  noSends: { padding: 24 },
}));
