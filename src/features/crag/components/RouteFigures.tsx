import { StyleSheet } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Stack';
import { Txt } from '@/components/ui/Txt';
import type { RouteFacts } from '@/domain/routes';
import { formatLength } from '@/lib/format';
import { NO_VALUE } from '@/lib/formatConditions';
import { useUnits } from '@/store/standing';

function Figure({
  name,
  value,
  starred,
}: {
  name: string;
  value: string | number | null;
  starred?: boolean;
}) {
  return (
    <Column
      accessible
      role="group"
      aria-label={`${name}: ${value ?? 'not known'}`}
      gap={0}
      style={styles.figure}
    >
      <Row gap={4}>
        {starred && <Icon name={value === null ? 'star-outline' : 'star'} size={17} color="star" />}
        <Txt variant="figure" color={value === null ? 'muted' : 'text'} style={styles.value}>
          {value ?? NO_VALUE}
        </Txt>
      </Row>
      <Txt variant="label">{name}</Txt>
    </Column>
  );
}

export function RouteFigures({ route: { type, stars, lengthM, pitches, bolts } }: { route: RouteFacts }) {
  const units = useUnits();
  const isRoped = type !== 'boulder';
  return (
    <Card style={styles.card}>
      <Figure starred name="Stars" value={stars?.toFixed(1) ?? null} />
      <Figure name="Length" value={lengthM && formatLength(lengthM, units)} />
      {isRoped && <Figure name={pitches === 1 ? 'Pitch' : 'Pitches'} value={pitches} />}
      {isRoped && <Figure name="Bolts" value={bolts} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap' },
  figure: { flexGrow: 1, alignItems: 'center' },
  value: { fontSize: 20 },
});
