import { useNavigation } from '@react-navigation/native';
import { uniqBy } from 'es-toolkit/array';
import { useDeferredValue, useMemo, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { type ChosenPlace, useOrigin } from '@/components/shared/useOrigin';
import { FailureBanner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { SearchField } from '@/components/ui/Field';
import { GroupRow, RowGroup } from '@/components/ui/RowGroup';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { tripIdOf } from '@/domain/keeping';
import { indexByName } from '@/domain/search';
import { formatPoint } from '@/lib/format';
import { SPACE } from '@/lib/theme';
import { useCatalogue } from '@/store/catalogue';
import { usePlaceSearch } from '@/store/nameSearch';
import { useDevicePosition } from '@/store/position';
import { useTrips } from '@/store/trips';
import { useFollowDevice } from '../useFollowDevice';

const INVITATIONS = {
  locating: 'Plan a trip: distances and the map start from the place that you choose.',
  found: 'Plan a trip: distances and the map start from the place that you choose.',
  denied: 'Cragling can’t see your location. Name a town or a crag, and distances are measured from there.',
  unavailable: 'Your position can’t be found right now. Name a town or a crag to start from.',
};

function usePlaces(text: string) {
  const { found, ...server } = usePlaceSearch(text);
  const areas = useCatalogue((catalogue) => catalogue.areas);
  const find = useMemo(() => {
    const onDevice = [...areas.values()].flatMap((area) => area.crags);
    const crags = uniqBy([...onDevice, ...(found?.crags ?? [])], ({ id }) => id);
    return indexByName([
      ...(found?.places ?? []).map((place) => ({
        ...place,
        icon: 'home-outline' as const,
        detail: place.region,
      })),
      ...crags.map((crag) => ({
        ...crag,
        icon: 'triangle-outline' as const,
        detail: `Crag · ${formatPoint(crag)}`,
      })),
    ]);
  }, [areas, found]);
  return { ...server, places: find(text, 25) };
}

/** Typing a name takes it away, and with it the wait for a position. */
function MyLocationRow({ onChosen }: { onChosen?: () => void }) {
  const { locating, followDevice } = useFollowDevice(onChosen);
  return <GroupRow icon="navigate" title="Use my location" busy={locating} onPress={followDevice} />;
}

export function PlaceSearch({ onChosen }: { onChosen?: () => void }) {
  const navigation = useNavigation();
  const { choosePlace } = useOrigin();
  const status = useDevicePosition((device) => device.status);
  const trips = useTrips();
  const [typed, setTyped] = useState('');
  const text = useDeferredValue(typed);
  const { places, searching, error, refetch } = usePlaces(text);

  function choose(place: ChosenPlace) {
    choosePlace(place);
    onChosen?.();
  }

  function results() {
    if (text.trim().length < 2 && places.length === 0) {
      return (
        <>
          <RowGroup>
            <MyLocationRow onChosen={onChosen} />
            {trips.map((trip) => (
              <GroupRow
                key={tripIdOf(trip)}
                icon="cloud-done-outline"
                title={trip.name}
                detail="Kept offline"
                onPress={() => choose(trip)}
              />
            ))}
          </RowGroup>
          <EmptyState drawing="signpost" title="Where are you climbing?" message={INVITATIONS[status]} />
        </>
      );
    }
    if (places.length === 0) {
      if (searching) return <SkeletonRows count={3} lead={32} />;
      return (
        !error && (
          <EmptyState
            drawing="search"
            title="No such place"
            message="Try a nearby town, or the name of a crag."
          >
            <Button icon="add" label="Add a crag" onPress={() => navigation.navigate('NewCrag')} />
          </EmptyState>
        )
      );
    }
    return (
      <RowGroup>
        {places.map(({ id, icon, name, detail, lat, lon }) => (
          <GroupRow
            key={icon + id}
            icon={icon}
            title={name}
            detail={detail}
            onPress={() => choose({ name, lat, lon })}
          />
        ))}
      </RowGroup>
    );
  }

  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      <SearchField
        label="Place name"
        placeholder="Town or crag"
        autoFocus={Boolean(onChosen)}
        value={typed}
        onChangeText={setTyped}
      />
      <FailureBanner error={error} onRetry={refetch} />
      {results()}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: 12, paddingHorizontal: SPACE.gutter, paddingBottom: SPACE.section },
});
