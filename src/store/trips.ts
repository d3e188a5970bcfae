import { useStore } from 'zustand';
import { type Trip, tripIdOf } from '@/domain/keeping';
import { TRIPS } from '@/services/catalogue/keeper';
import { useAccount } from '@/services/context';

/** Of the query that carries out the keeper's plan. */
export const KEEPING_KEY = 'keeping';

export const useTrips = () => useStore(useAccount().choice(TRIPS)).value;

/** A place that is, or could be, kept offline. */
export function useTrip(place: Trip) {
  const { choice, keeper, queries } = useAccount();
  const trips = useTrips();
  const others = trips.filter((trip) => tripIdOf(trip) !== tripIdOf(place));
  return {
    isKept: others.length < trips.length,
    /** Unknown until the device has been looked at. */
    progress: useStore(keeper.tripProgress, (all) => all[tripIdOf(place)]),
    keep: () => choice(TRIPS).setState({ value: [place, ...others] }),
    drop: () => choice(TRIPS).setState({ value: others }),
    retry: () => void queries.refetchQueries({ queryKey: [KEEPING_KEY], type: 'active' }),
  };
}
