import { compact } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import { View } from 'react-native';
import { useMapDownloads } from '@/components/shared/map/useMapDownloads';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { Bone } from '@/components/ui/Skeleton';
import { Column, Row } from '@/components/ui/Stack';
import { Txt } from '@/components/ui/Txt';
import { formatSize } from '@/lib/bytes';
import { countOf } from '@/lib/format';
import { RADIUS, themedStyles, useTheme } from '@/lib/theme';
import { useServices } from '@/services/context';
import { useStanding } from '@/store/standing';
import { useInventory } from '../useInventory';

/** Less is written as 0 KB. */
const SHOWN_FROM_BYTES = 500;

export function StorageSummary() {
  const styles = useStyles();
  const { colors } = useTheme();
  const { media } = useServices();
  const ascents = useStanding((standing) => standing.ascents.length);
  const { maps } = useMapDownloads();
  const { data, isError, refetch } = useInventory();

  if (isError) {
    return (
      <Banner
        tone="danger"
        icon="alert-circle-outline"
        message="This phone’s storage could not be read."
        action={{ label: 'Retry', onPress: refetch }}
      />
    );
  }
  if (!data) {
    return (
      <Card gap={18} accessible role="progressbar" aria-label="Loading" style={styles.card}>
        <Bone width="40%" height={40} />
        <Bone height={10} />
        <Bone width="70%" />
        <Bone width="80%" />
        <Bone width="60%" />
      </Card>
    );
  }

  const parts = compact([
    { color: colors.sport, name: countOf(data.crags, 'crag'), bytes: data.bytes.crags },
    media && {
      color: colors.boulder,
      name: countOf(data.photos, 'photo or topo', 'photos and topos'),
      bytes: data.bytes.photos,
    },
    maps.length > 0 && {
      color: colors.trad,
      name: countOf(maps.length, 'map'),
      bytes: sumBy(maps, ({ bytes }) => bytes),
    },
    { color: colors.outline, name: countOf(ascents, 'ascent'), bytes: data.bytes.logbook },
  ]);
  const total = sumBy(parts, ({ bytes }) => bytes);
  return (
    <Card gap={12} testID="storage-summary" style={styles.card}>
      <Column gap={0}>
        <Txt variant="figure">{formatSize(total)}</Txt>
        <Txt variant="label">On this phone</Txt>
      </Column>
      <Row aria-hidden gap={2} align="stretch" style={styles.bar}>
        {parts.map(
          ({ color, bytes }) =>
            bytes >= SHOWN_FROM_BYTES && (
              <View key={color} style={{ flexGrow: bytes, minWidth: 6, backgroundColor: color }} />
            ),
        )}
      </Row>
      {parts.map(({ color, name, bytes }) => (
        <Row key={color} gap={10}>
          <View style={[styles.dot, { backgroundColor: color }]} />
          <Row wrap justify="space-between" style={styles.entry}>
            <Txt style={styles.name}>{name}</Txt>
            <Txt variant="mono" color="muted">
              {formatSize(bytes)}
            </Txt>
          </Row>
        </Row>
      ))}
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { padding: 16 },
  bar: { height: 10, borderRadius: RADIUS.pill, overflow: 'hidden', backgroundColor: colors.inset },
  entry: { flex: 1, rowGap: 0 },
  name: { flexShrink: 1 },
  dot: { width: 10, height: 10, borderRadius: RADIUS.pill },
}));
