import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { FlatList, StyleSheet } from 'react-native';
import { GradeBadge } from '@/components/shared/GradeBadge';
import { TappableCard } from '@/components/ui/Card';
import { Screen } from '@/components/ui/Screen';
import { Pinned, Txt } from '@/components/ui/Txt';
import { routesOnWall } from '@/domain/guideRows';
import { SPACE } from '@/lib/theme';
import { useGuide } from '@/store/catalogue';
import { AbsentPage } from './components/AbsentPage';
import { ZoomableTopo } from './components/ZoomableTopo';

export function TopoScreen({ route }: StaticScreenProps<{ cragId: string; wallId: string }>) {
  const { cragId, wallId } = route.params;
  const navigation = useNavigation();
  const { guide, error, isPending, refetch } = useGuide(cragId);
  const wall = guide?.walls.find(({ id }) => id === wallId);
  if (!wall?.topoPhotoKey) {
    return <AbsentPage subject="topo" isPending={isPending} error={error} retry={refetch} />;
  }
  return (
    <Screen title={wall.name} scroll={false}>
      <Pinned as="header">
        <ZoomableTopo key={wall.topoPhotoKey} wall={wall} />
        <FlatList
          horizontal
          data={routesOnWall(wall)}
          showsHorizontalScrollIndicator={false}
          style={styles.legend}
          contentContainerStyle={styles.legendContent}
          renderItem={({ item, index }) => (
            <TappableCard
              style={styles.entry}
              onPress={() => navigation.navigate('Route', { cragId, routeId: item.id })}
            >
              <Txt variant="mono" color="muted">
                {index + 1}
              </Txt>
              <Txt variant="strong" numberOfLines={2} style={styles.name}>
                {item.name}
              </Txt>
              <GradeBadge graded={item} />
            </TappableCard>
          )}
        />
      </Pinned>
    </Screen>
  );
}

const styles = StyleSheet.create({
  legend: { flexGrow: 0 },
  legendContent: { gap: SPACE.cardGap, paddingHorizontal: 16, paddingVertical: SPACE.cardPad },
  entry: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: 8, padding: 8, paddingLeft: 14 },
  name: { maxWidth: 170 },
});
