import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { GroupRow, RowGroup } from '@/components/ui/RowGroup';
import { Column } from '@/components/ui/Stack';
import type { Point } from '@/domain/geo';
import { formatPoint } from '@/lib/format';
import { RADIUS, useTheme } from '@/lib/theme';
import { useServices } from '@/services/context';
import { showTheWay } from './directions';
import { APPROACH_ZOOM, poseAt } from './framing';
import { MapCanvas } from './MapCanvas';
import { MapPackRow } from './MapPackRow';
import { markerOverlay } from './placeOverlays';
import { useMapCamera } from './useMapCamera';

function StillMap({ name, lat, lon }: Point & { name: string }) {
  const theme = useTheme();
  const camera = useMapCamera(() => poseAt({ lat, lon }, APPROACH_ZOOM - 1));
  const overlays = useMemo(() => [markerOverlay({ lat, lon }, theme)], [lat, lon, theme]);
  return (
    <MapCanvas still label={`Map around ${name}`} camera={camera} scheme={theme.scheme} overlays={overlays} />
  );
}

/** Where a crag is, how to get there and, where the surface can, its map for when there is no signal. */
export function CragMiniMap({ crag }: { crag: Point & { id: string; name: string } }) {
  const { packs } = useServices().map;

  return (
    <Column>
      <View style={styles.window}>
        <StillMap key={`${crag.lat} ${crag.lon}`} name={crag.name} lat={crag.lat} lon={crag.lon} />
      </View>
      <RowGroup>
        <GroupRow
          icon="navigate"
          title="Directions"
          detail={formatPoint(crag, 4)}
          onPress={() => showTheWay(crag)}
        />
        {packs && <MapPackRow crag={crag} />}
      </RowGroup>
    </Column>
  );
}

const styles = StyleSheet.create({ window: { height: 180, borderRadius: RADIUS.card, overflow: 'hidden' } });
