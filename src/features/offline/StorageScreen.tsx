import type { StaticScreenProps } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { TripRow } from '@/components/shared/KeepOffline';
import { MapDownloadRow } from '@/components/shared/map/MapPackRow';
import { useMapDownloads } from '@/components/shared/map/useMapDownloads';
import { GroupRow, RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { Column } from '@/components/ui/Stack';
import { Txt } from '@/components/ui/Txt';
import { NEARBY_KM } from '@/domain/filters';
import { tripIdOf } from '@/domain/keeping';
import { countOf, formatRadius } from '@/lib/format';
import { buzz } from '@/lib/haptics';
import { useAccount } from '@/services/context';
import { useIsOffline } from '@/store/connection';
import { openQueueSheet, useOutbox } from '@/store/outbox';
import { ask } from '@/store/question';
import { useUnits } from '@/store/standing';
import { showToast } from '@/store/toast';
import { useTrips } from '@/store/trips';
import { StorageSummary } from './components/StorageSummary';
import { INVENTORY_KEY } from './useInventory';

function ClearRow() {
  const { keeper, queries } = useAccount();
  const offline = useIsOffline();
  const { maps, remove } = useMapDownloads();
  const clearing = useMutation({
    mutationFn: () => Promise.all([keeper.clear(), ...maps.map(({ id }) => remove(id))]),
    onSuccess() {
      buzz.deletion();
      showToast({ message: 'Stored crags cleared' });
    },
    onError: () => showToast({ message: 'Some of it could not be cleared.', tone: 'problem' }),
    onSettled: () => queries.invalidateQueries({ queryKey: [INVENTORY_KEY] }),
  });

  async function confirm() {
    const title = offline ? 'Clear while offline?' : 'Clear stored crags?';
    const message = `Crags, photos${maps.length > 0 ? ', maps' : ''} and trips go. Nearby and saved crags download again when you next have a signal. Your logbook and anything waiting to sync stay.`;
    if (await ask({ title, message, yes: 'Clear', destructive: true })) clearing.mutate();
  }

  return (
    <GroupRow
      destructive
      icon="trash-outline"
      title="Clear stored crags"
      busy={clearing.isPending}
      onPress={confirm}
    />
  );
}

export function StorageScreen(_: StaticScreenProps<undefined>) {
  const trips = useTrips();
  const { maps } = useMapDownloads();
  const unsynced = useOutbox(({ items, damagedKeys }) => items.length + damagedKeys.length);
  const reach = formatRadius(NEARBY_KM, useUnits());
  return (
    <Screen title="Offline storage">
      <Column>
        <StorageSummary />
        <Txt variant="small">
          Crags within {reach}, and those that you save or open, are kept without asking.
        </Txt>
      </Column>
      <RowGroup title="Trips">
        {trips.map((trip) => (
          <TripRow key={tripIdOf(trip)} trip={trip} title={trip.name} />
        ))}
        {trips.length === 0 && (
          <GroupRow
            icon="trail-sign-outline"
            title="Going somewhere?"
            detail="Choose a place in Climb, then tap Keep offline."
          />
        )}
      </RowGroup>
      {maps.length > 0 && (
        <RowGroup title="Maps">
          {maps.map((map) => (
            <MapDownloadRow key={map.id} map={map} title={map.name ?? 'A crag'} />
          ))}
        </RowGroup>
      )}
      <RowGroup>
        <GroupRow
          icon="cloud-upload-outline"
          title="Sync queue"
          detail={unsynced > 0 ? `${countOf(unsynced, 'change')} not synced` : 'Nothing is waiting'}
          onPress={openQueueSheet}
        />
        <ClearRow />
      </RowGroup>
    </Screen>
  );
}
