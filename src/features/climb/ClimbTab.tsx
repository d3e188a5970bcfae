import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';
import { PendingBadge } from '@/components/shared/SyncStatus';
import { useOrigin } from '@/components/shared/useOrigin';
import { RoundButton } from '@/components/ui/RoundButton';
import { Screen } from '@/components/ui/Screen';
import { useDevicePosition } from '@/store/position';
import { ListMode } from './components/ListMode';
import { PlaceSearch } from './components/PlaceSearch';
import { ClimbMap } from './map/ClimbMap';
import { useFinder } from './useFinder';

interface Size {
  width: number;
  height: number;
}

/** Knows its size before the map is first opened. */
function MapFrame({ shown, children }: { shown: boolean; children(size: Size): ReactNode }) {
  const [size, setSize] = useState<Size>();

  // A screen that lies behind another can be laid out with no size.
  function measure({
    nativeEvent: {
      layout: { width, height },
    },
  }: LayoutChangeEvent) {
    if (height > 0) setSize({ width, height });
  }

  return (
    <View aria-hidden={!shown} style={[StyleSheet.absoluteFill, !shown && styles.hidden]} onLayout={measure}>
      {size && children(size)}
    </View>
  );
}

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
      <MapFrame shown={mapShown}>
        {(size) =>
          map !== 'unopened' &&
          origin && (
            <ClimbMap
              finder={finder}
              origin={origin}
              size={size}
              shown={mapShown}
              onShowList={() => setMap('hidden')}
            />
          )
        }
      </MapFrame>
      {!mapShown && (
        <Screen tab title="Climb" scroll={false} actions={actions}>
          {origin || locating ? <ListMode finder={finder} /> : <PlaceSearch />}
        </Screen>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, overflow: 'hidden' },
  hidden: { opacity: 0, pointerEvents: 'none' },
});
