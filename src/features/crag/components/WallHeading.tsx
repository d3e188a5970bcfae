import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Stack';
import { Txt } from '@/components/ui/Txt';
import type { GuideWall } from '@/domain/guide';
import { routesOnWall } from '@/domain/guideRows';
import { countRoutes } from '../words';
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
  const hasTopo = wall.topoPhotoKey !== null;
  const isSmall = !hasTopo && wall.sectors.length < 2;
  return (
    <Column style={isSmall || compact ? styles.small : styles.wall}>
      <Row>
        <Txt role="heading" aria-level={2} variant={isSmall ? 'strong' : 'section'} style={styles.name}>
          {wall.name}
        </Txt>
        {compact && hasTopo && (
          <Button
            variant="plain"
            icon="image-outline"
            label="Topo"
            aria-label={`Open the topo of ${wall.name}`}
            style={styles.link}
            onPress={() => navigation.navigate('Topo', { cragId, wallId: wall.id })}
          />
        )}
        {!compact && routes.length > 0 && <Txt variant="label">{countRoutes(routes)}</Txt>}
      </Row>
      {!compact && hasTopo && <TopoPreview cragId={cragId} wall={wall} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  wall: { paddingTop: 14 },
  small: { paddingTop: 6 },
  name: { flex: 1 },
  link: { paddingHorizontal: 0 },
  sector: { paddingTop: 6 },
});
