import { StyleSheet, View } from 'react-native';
import { NEARBY_KM } from '@/domain/filters';
import type { Trip } from '@/domain/keeping';
import { countOf, formatRadius } from '@/lib/format';
import { SPACE } from '@/lib/theme';
import type { TripProgress } from '@/services/catalogue/keeper';
import { useIsOffline } from '@/store/connection';
import { ask } from '@/store/question';
import { useUnits } from '@/store/standing';
import { useTrip } from '@/store/trips';
import { GroupRow, RowGroup } from '../ui/RowGroup';
import { DownloadRow } from './DownloadRow';

const LOOKS = {
  working: { icon: 'cloud-download-outline', headline: 'Getting it ready' },
  ready: { icon: 'checkmark-circle', headline: 'Kept offline' },
  stopped: { icon: 'pause-circle-outline', headline: 'Not ready yet' },
} as const;

function detailOf(progress: TripProgress | undefined, offline: boolean) {
  if (!progress) return 'Looking for crags';
  const { status, kept, crags, failure } = progress;
  if (status === 'ready') return crags > 0 ? `${countOf(crags, 'crag')} on this phone` : 'No crags here yet';
  const count = `${kept} of ${countOf(crags, 'crag')}`;
  if (status === 'working') return count;
  const hitch = offline ? 'Waiting for a signal.' : 'Some did not download.';
  return `${crags > 0 ? `${count}. ` : ''}${failure?.temporary === false ? failure.message : hitch}`;
}

/** A kept place, with how far it has come. Without a `title`, its state is the title. */
export function TripRow({ trip, title }: { trip: Trip; title?: string }) {
  const { progress, drop, retry } = useTrip(trip);
  const offline = useIsOffline();
  const status = progress?.status ?? 'working';
  const { icon, headline } = LOOKS[status];
  const fraction = progress ? progress.kept / progress.crags : 0;

  async function askToDrop() {
    const message = 'Its crags and topos may then need a connection. Saved crags stay.';
    if (
      status === 'working' ||
      (await ask({ title: 'Stop keeping this place?', message, yes: 'Stop keeping', destructive: true }))
    )
      drop();
  }

  return (
    <DownloadRow
      icon={icon}
      title={title ?? headline}
      detail={detailOf(progress, offline)}
      progress={status === 'working' ? { label: `Keeping ${trip.name} offline`, fraction } : null}
      removal={`Stop keeping ${trip.name} offline`}
      onRetry={status === 'stopped' && !offline ? retry : undefined}
      onRemove={askToDrop}
    />
  );
}

/** Offers to prepare a trip to the chosen place, and then shows how it is going. */
export function KeepOffline({ place }: { place: Trip }) {
  const { isKept, keep } = useTrip(place);
  const reach = formatRadius(NEARBY_KM, useUnits());
  return (
    <View style={styles.frame}>
      <RowGroup>
        {isKept ? (
          <TripRow trip={place} />
        ) : (
          <GroupRow
            icon="cloud-download-outline"
            title="Keep offline"
            detail={`Crags and topos within ${reach}`}
            onPress={keep}
          />
        )}
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({ frame: { paddingBottom: SPACE.cardGap } });
