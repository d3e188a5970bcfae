import { difference, union, uniq } from 'es-toolkit/array';
import { pick } from 'es-toolkit/object';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { NEARBY_KM } from '@/domain/filters';
import { areaIdOf, areaIdsAround, type Point } from '@/domain/geo';
import { type Trip, tripIdOf, tripSchema } from '@/domain/keeping';
import { cragsWithin } from '@/domain/nearness';
import type { UserShelf } from '../account/base';
import type { Choice, Choices } from '../account/choices';
import type { Stop } from '../ports';
import type { WantedCrags } from '../storage/room';
import type { Catalogue } from './catalogue';
import { keepCrags, type KeepProgress } from './keepCrags';
import type { PhotoKeeping } from './photoKeeping';

export const TRIPS: Choice<Trip[]> = { name: 'trips', schema: tripSchema.array(), initial: [] };
/** Newest first. */
const OPENED: Choice<string[]> = { name: 'opened-crags', schema: z.string().array(), initial: [] };
/** Their areas, without which a list would not show them. */
const OPENED_AREAS: Choice<string[]> = { ...OPENED, name: 'opened-areas' };

/** So many of the crags opened last stay in memory, and on a disk that has become full. */
export const RECENT_CRAGS = 100;

export interface KeepPlan {
  /** The device's position and the chosen place. */
  centres: Point[];
  /** Not while the position may yet arrive, nor offline, where a slip of the thumb would cost a topo. */
  mayPrune: boolean;
  savedCragIds: string[];
  trips: Trip[];
}

export interface TripProgress extends KeepProgress {
  status: 'working' | 'ready' | 'stopped';
}

const areasNear = (centre: Point) => areaIdsAround(centre, NEARBY_KM);

/** Puts on the device what a climber may need with no signal, and takes off what they no longer do. */
export function openKeeper(
  { shelf, keys }: UserShelf,
  catalogue: Catalogue,
  photos: PhotoKeeping,
  choice: Choices,
) {
  const { state, areas, guides } = catalogue;
  /** By `tripIdOf`. */
  const tripProgress = createStore<Partial<Record<string, TripProgress>>>(() => ({}));
  const [opened, openedAreas] = [choice(OPENED), choice(OPENED_AREAS)];
  const recent = () => opened.getState().value.slice(0, RECENT_CRAGS);
  let plan: KeepPlan = { centres: [], mayPrune: false, savedCragIds: [], trips: [] };
  let holds: Stop[] = [];

  const listedNear = (centre: Point) =>
    areasNear(centre).flatMap((id) => state.getState().areas.get(id)?.crags ?? []);
  const cragIdsNear = (centre: Point) =>
    cragsWithin(listedNear(centre), centre, NEARBY_KM).map(({ id }) => id);
  const areaIdsOf = (cragIds: string[]) =>
    uniq(cragIds.flatMap((id) => guides.storedCopyOf(id)?.digest ?? []).map(areaIdOf));

  const wanted = (): WantedCrags => ({
    chosen: [...plan.savedCragIds, ...plan.trips.flatMap(cragIdsNear)],
    handy: [...plan.centres.flatMap(cragIdsNear), ...(guides.hadRoom() ? opened.getState().value : recent())],
  });

  const keepNearby = (centre: Point, signal: AbortSignal) =>
    areas.store(areasNear(centre)).finally(() => keepCrags(catalogue, cragIdsNear(centre), { signal }));

  function keepSaved(cragIds: string[], signal: AbortSignal) {
    // Their areas tell which guides have changed, without a read of each.
    const areaIds = areaIdsOf(cragIds);
    holds.push(areas.hold(areaIds));
    return areas.store(areaIds).finally(() => keepCrags(catalogue, cragIds, { signal, photos }));
  }

  async function keepOpenedAreas(areaIds: string[]) {
    if (areaIds.length === 0) return;
    await areas.store(areaIds);
    areas.putAway(areaIds);
    openedAreas.setState(({ value }) => ({ value: union(value, areaIds) }));
  }

  function keepTrip(trip: Trip, signal: AbortSignal) {
    const id = tripIdOf(trip);
    function show(progress: KeepProgress, status: TripProgress['status'] = 'working') {
      // Looking over a trip that is ready is not worth showing.
      const isRoutine = status === 'working' && tripProgress.getState()[id]?.status === 'ready';
      if (!signal.aborted && !isRoutine) tripProgress.setState({ [id]: { ...progress, status } });
    }
    return areas.store(areasNear(trip)).finally(async () => {
      const progress = await keepCrags(catalogue, cragIdsNear(trip), { signal, photos, onProgress: show });
      const isListed = areasNear(trip).every((areaId) => state.getState().areas.has(areaId));
      show(progress, isListed && progress.kept === progress.crags ? 'ready' : 'stopped');
    });
  }

  async function keepOnly(folder: string, stays: (id: string) => boolean) {
    await shelf.remove((await shelf.keysIn(folder)).filter((key) => !stays(key.slice(folder.length))));
  }

  /** Gives way as soon as there is a newer plan, which may want what this one does not. */
  async function prune(signal: AbortSignal) {
    const { chosen, handy } = wanted();
    // A guide stays while its area is near, so that moving about does not fetch it again and again.
    const staying = new Set([...chosen, ...handy, ...plan.centres.flatMap(listedNear).map(({ id }) => id)]);
    for (const folder of [keys.guides, keys.weather])
      await keepOnly(folder, (id) => signal.aborted || staying.has(id) || guides.isHeld(id));
    const listing = new Set(openedAreas.getState().value);
    await keepOnly(keys.areas, (id) => signal.aborted || listing.has(id) || areas.isHeld(id));
    // A guide that is missing cannot speak for its photos.
    const copies = chosen.flatMap((id) => guides.storedCopyOf(id) ?? []);
    if (!signal.aborted && copies.length === chosen.length)
      await photos.keepOnly(new Set(copies.flatMap(({ photoKeys }) => photoKeys)));
    await guides.takeStock();
  }

  return {
    tripProgress,
    wanted,

    noteOpened(cragId: string) {
      const { value } = opened.getState();
      if (value[0] !== cragId) opened.setState({ value: union([cragId], value) });
    },

    /** For a crag that was opened from afar, as by name. An area that a list holds is stored already. */
    keepAreaOf: (cragId: string) => keepOpenedAreas(areaIdsOf([cragId]).filter((id) => !areas.isHeld(id))),

    /** Rejects when the server could not be asked, and then removes nothing. */
    async carryOut(newPlan: KeepPlan, signal: AbortSignal) {
      const { centres, savedCragIds, trips, mayPrune } = (plan = newPlan);
      tripProgress.setState((known) => pick(known, trips.map(tripIdOf)), true);
      // Held in memory, so that a search by name finds them however far away they are.
      const searchable = union(savedCragIds, recent());
      holds.forEach((release) => release());
      holds = [guides.hold(searchable), areas.hold([...centres, ...trips].flatMap(areasNear))];
      await guides.recall(searchable);
      await guides.takeStock();

      const errands = [
        ...centres.map((centre) => keepNearby(centre, signal)),
        keepSaved(savedCragIds, signal),
        keepOpenedAreas(difference(areaIdsOf(opened.getState().value), openedAreas.getState().value)),
        ...trips.map((trip) => keepTrip(trip, signal)),
      ];
      await Promise.all(errands).finally(() => Promise.allSettled(errands));
      if (!signal.aborted && mayPrune) await prune(signal);
    },

    /** Removes the stored crags, photos and trips. The queue, the logbook, crews and challenges are left alone. */
    async clear() {
      for (const folder of [keys.guides, keys.areas, keys.weather]) await keepOnly(folder, () => false);
      await photos.keepOnly(new Set());
      areas.expire();
      for (const list of [opened, openedAreas]) list.setState({ value: [] });
      choice(TRIPS).setState({ value: [] });
    },
  };
}
