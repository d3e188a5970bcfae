import { ClimberLine } from '@/components/shared/ClimberLine';
import { Card } from '@/components/ui/Card';
import { Txt } from '@/components/ui/Txt';
import { inWords } from '@/domain/limits';
import type { PlacedEntry } from '@/domain/placings';
import { themedStyles } from '@/lib/theme';
import { useAccount } from '@/services/context';

export function PlacingRow({
  entry,
  routeCount,
  testID = 'placing',
}: {
  entry: PlacedEntry;
  routeCount: number;
  testID?: string;
}) {
  const styles = useStyles();
  const { userId, place, completedCount } = entry;
  const isMe = userId === useAccount().userId;
  return (
    <Card accessible testID={testID} style={[styles.row, isMe && styles.mine]}>
      <ClimberLine
        userId={userId}
        size={36}
        detail={completedCount === routeCount ? 'Sent them all' : undefined}
        lead={
          <Txt variant="mono" centred style={styles.place}>
            {completedCount > 0 ? inWords(place) : '–'}
          </Txt>
        }
        end={
          <Txt variant="mono" color="muted">
            <Txt variant="mono" color="accent" style={styles.score}>
              {completedCount}
            </Txt>
            {` of ${routeCount}`}
          </Txt>
        }
      />
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { paddingVertical: 10 },
  mine: { backgroundColor: colors.accentWash },
  place: { minWidth: 22, fontSize: 15 },
  score: { fontSize: 17 },
}));
