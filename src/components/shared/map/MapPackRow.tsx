import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { RoundButton } from '@/components/ui/RoundButton';
import { GroupRow } from '@/components/ui/RowGroup';
import type { Point } from '@/domain/geo';
import { formatRadius } from '@/lib/format';
import { buzz } from '@/lib/haptics';
import { SPACE } from '@/lib/theme';
import type { MapPacks } from '@/services/map/port';
import { ask } from '@/store/question';
import { useUnits } from '@/store/standing';
import { showToast } from '@/store/toast';
import { PACK_RADIUS_KM, useMapPack } from './useMapPack';

const megabytes = (bytes: number) => `${(bytes / 1e6).toFixed(1)} MB`;

export function MapPackRow({ packs, crag }: { packs: MapPacks; crag: Point & { id: string } }) {
  const { state, download, remove } = useMapPack(packs, crag);
  const reach = `${formatRadius(PACK_RADIUS_KM, useUnits())} around the crag`;

  const discard = () =>
    remove().then(buzz.deletion, () =>
      showToast({ message: 'The map could not be deleted.', tone: 'problem' }),
    );
  async function askToDelete() {
    const message = 'You will need a connection to see it again.';
    if (await ask({ title: 'Delete this map?', message, yes: 'Delete', destructive: true })) await discard();
  }

  switch (state?.status) {
    case undefined:
    case 'absent':
      return (
        <GroupRow
          icon="download-outline"
          title="Download the map"
          detail={`${reach}, for when there is no signal`}
          onPress={state && download}
        />
      );
    case 'downloading':
      return (
        <View>
          <GroupRow
            icon="download-outline"
            title="Downloading the map"
            detail={`${megabytes(state.bytes)} so far`}
          >
            <RoundButton variant="soft" icon="close" label="Cancel the download" onPress={discard} />
          </GroupRow>
          <View style={styles.progress}>
            <ProgressBar label="Map download" fraction={state.fraction} />
          </View>
        </View>
      );
    case 'stopped':
      return (
        <GroupRow icon="alert-circle-outline" title="The download stopped">
          <Button label="Retry" onPress={download} />
          <RoundButton variant="soft" icon="trash-outline" label="Delete the map" onPress={discard} />
        </GroupRow>
      );
    case 'kept':
      return (
        <GroupRow
          icon="checkmark-circle"
          title="Map on this phone"
          detail={`${megabytes(state.bytes)} · ${reach}`}
        >
          <RoundButton variant="soft" icon="trash-outline" label="Delete the map" onPress={askToDelete} />
        </GroupRow>
      );
  }
}

const styles = StyleSheet.create({
  progress: { paddingHorizontal: SPACE.cardPad, paddingBottom: SPACE.cardPad },
});
