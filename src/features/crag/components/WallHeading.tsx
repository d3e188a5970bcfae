import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Stack';
import { Txt, useIsCramped } from '@/components/ui/Txt';
import type { GuideWall } from '@/domain/guide';
import { routesOnWall } from '@/domain/guideRows';
import { countOnWall } from '../words';
import { TopoPreview } from './TopoPreview';

export function SectorHeading({ name }: { name: string }) {
  return (
    <Txt role="heading" aria-level={3} variant="label" style={styles.sector}>
      {name}
    </Txt>
  );
}

interface WallHeadingProps {
  cragId: string;
  wall: GuideWall;
  /** The topo shrinks to a button, so that it does not push the matches out of view. */
  compact: boolean;
}

export function WallHeading({ cragId, wall, compact }: WallHeadingProps) {
  const navigation = useNavigation();
  const routes = routesOnWall(wall);
  const cramped = useIsCramped();
  const hasTopo = wall.topoPhotoKey !== null;
  const isSmall = !hasTopo && wall.sectors.length < 2;
  return (
    <Column style={isSmall || compact ? styles.small : styles.wall}>
      <Row wrap={cramped} style={styles.line}>
        <Txt
          role="heading"
          aria-level={2}
          variant={isSmall ? 'strong' : 'section'}
          style={cramped ? styles.nameAbove : styles.name}
        >
          {wall.name}
        </Txt>
        {compact && hasTopo && (
          <Button
            variant="link"
            icon="image-outline"
            label="Topo"
            aria-label={`Open the topo of ${wall.name}`}
            onPress={() => navigation.navigate('Topo', { cragId, wallId: wall.id })}
          />
        )}
        {!compact && routes.length > 0 && <Txt variant="label">{countOnWall(routes)}</Txt>}
      </Row>
      {!compact && hasTopo && <TopoPreview cragId={cragId} wall={wall} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  wall: { paddingTop: 14 },
  small: { paddingTop: 6 },
  line: { rowGap: 0 },
  name: { flex: 1 },
  nameAbove: { width: '100%' },
  sector: { paddingTop: 6 },
});
