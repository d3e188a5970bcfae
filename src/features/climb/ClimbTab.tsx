import { useNavigation } from '@react-navigation/native';
import { lazy, Suspense, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { PendingBadge } from '@/components/shared/SyncStatus';
import { useOrigin } from '@/components/shared/useOrigin';
import { RoundButton } from '@/components/ui/RoundButton';
import { Screen } from '@/components/ui/Screen';
import { useDevicePosition } from '@/store/position';
import { ListMode } from './components/ListMode';
import { PlaceSearch } from './components/PlaceSearch';
import { useFinder } from './useFinder';

const ClimbMap = lazy(() => import('./map/ClimbMap'));

export function ClimbTab() {
  const navigation = useNavigation();
  const finder = useFinder();
  const { origin } = useOrigin();
  const locating = useDevicePosition(({ status }) => status === 'locating');
  // Once shown, the map stays mounted, and so keeps its camera and selection.
  const [map, setMap] = useState<'unopened' | 'shown' | 'hidden'>('unopened');
  const mapShown = map === 'shown' && origin !== null;

  const actions = (
    <>
      <PendingBadge />
      <RoundButton icon="add" label="Add crag" onPress={() => navigation.navigate('NewCrag')} />
      {origin && <RoundButton icon="map-outline" label="Show map" onPress={() => setMap('shown')} />}
    </>
  );
  return (
    <View style={styles.fill}>
      {map !== 'unopened' && origin && (
        <View aria-hidden={!mapShown} style={[StyleSheet.absoluteFill, !mapShown && styles.hidden]}>
          <Suspense>
            <ClimbMap finder={finder} origin={origin} shown={mapShown} onShowList={() => setMap('hidden')} />
          </Suspense>
        </View>
      )}
      {!mapShown && (
        <Screen tab title="Climb" scroll={false} actions={actions}>
          {origin || locating ? <ListMode finder={finder} /> : <PlaceSearch />}
        </Screen>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  hidden: { opacity: 0, pointerEvents: 'none' },
});
