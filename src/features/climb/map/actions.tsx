import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import type { MapCamera } from '@/components/shared/map/camera';
import { focusOf, type Frame, isInView } from '@/components/shared/map/framing';
import { useOrigin } from '@/components/shared/useOrigin';
import { Button } from '@/components/ui/Button';
import { kmBetween, type Point } from '@/domain/geo';
import { SHADOW, TARGET } from '@/lib/theme';

interface SearchHereProps {
  camera: MapCamera;
  frame: Frame;
  origin: Point;
  radiusKm: number;
}

/** Appears once the climber has panned away from where distances are measured. */
export function SearchHere({ camera, frame, origin, radiusKm }: SearchHereProps) {
  const { choosePlace } = useOrigin();
  const isAway = useStore(
    camera.store,
    ({ pose, move }) =>
      !move && (!isInView(origin, pose, frame) || kmBetween(origin, focusOf(pose, frame)) > radiusKm),
  );
  const search = () => choosePlace({ name: 'a spot on the map', ...focusOf(camera.aim(), frame) });
  return (
    isAway && (
      <Button variant="main" icon="search" label="Search here" style={styles.floating} onPress={search} />
    )
  );
}

export function AddCragHere({ at, onLeave }: { at: Point; onLeave(): void }) {
  const navigation = useNavigation();
  function add() {
    onLeave();
    navigation.navigate('NewCrag', { at });
  }
  return <Button variant="main" icon="add" label="Add crag here" style={styles.floating} onPress={add} />;
}

const styles = StyleSheet.create({
  floating: { minHeight: TARGET, paddingHorizontal: 16, boxShadow: SHADOW.floating },
});
