import { QueryClient } from '@tanstack/react-query';
import { noop } from 'es-toolkit/function';
import { openCatalogue } from '../catalogue/catalogue';
import { openKeeper } from '../catalogue/keeper';
import { openPhotoKeeping } from '../catalogue/photoKeeping';
import { type ChangeSender, openOutbox } from '../outbox/outbox';
import type { Services } from '../ports';
import { connectServer, type Requester } from '../server';
import type { SignedIn } from '../session';
import { keysOf } from '../storage/keys';
import { roomMaker, type WantedCrags } from '../storage/room';
import { openShelf } from '../storage/shelf';
import { openChoices } from './choices';
import { openConnection } from './connection';
import { afterFirstCards } from './launch';
import { firestoreLine } from './line';
import { openLogbook } from './logbook';
import { readLogbookChanges } from './logbookChanges';
import { openProfile } from './profile';
import { changeSender } from './sender';
import { openStanding } from './standing';
import { startSyncing } from './syncing';

/**
 * All that the app holds for one signed-in user. Nothing in it is shared with the next user. Opening it
 * waits only for the device, never for the network, and succeeds with whatever the device can read.
 */
export async function openAccount(services: Services, { userId, signOut, followAuth }: SignedIn) {
  const { firebase } = services;
  const keys = keysOf(userId);
  const shelf = openShelf(
    services.storage,
    roomMaker(services, keys, (): WantedCrags => keeper.wanted()),
  );
  const [choice, outbox, profile] = await Promise.all([
    openChoices({ shelf, keys }),
    openOutbox(shelf, keys.outbox, (change) => send(change)),
    openProfile({ shelf, keys }),
  ]);

  const connection = openConnection(firestoreLine(firebase, choice));
  const request: Requester = (send) => launched.then(() => connection.request(send));
  const base = { userId, server: connectServer(firebase, request), shelf, keys };
  const queries = new QueryClient({
    defaultOptions: {
      // `server` decides what being offline means, and a query may well be answered by the device.
      queries: { networkMode: 'always', retry: false, staleTime: 30_000 },
      mutations: { networkMode: 'always' },
    },
  });

  const catalogue = openCatalogue(base);
  let onStart = noop;
  const launched = new Promise<void>((resolve) => (onStart = resolve)).then(() =>
    afterFirstCards(catalogue.state),
  );
  const photos = openPhotoKeeping(services, queries, connection);
  const keeper = openKeeper(base, catalogue, photos, choice);

  const logbook = openLogbook(base, (revision) => readLogbookChanges(base, revision));
  const insistent = { userId, server: connectServer(firebase, connection.insist) };
  const send: ChangeSender = changeSender(insistent, firebase, logbook, profile);
  const synced = { ...base, launched, connection, queries, outbox, forget };

  return {
    ...synced,
    catalogue,
    keeper,
    choice,
    logbookSetback: logbook.setback,
    standing: openStanding(profile, logbook, outbox),
    /** Begins to sync, as soon as the screen that is being drawn has its cards. */
    start() {
      onStart();
      return startSyncing(services, { ...synced, logbook, profile, followAuth });
    },
    /** The queue and the copies stay on the device for this user's return. */
    signOut,
  };

  /** Removes everything of this user's from the device, and signs out. */
  async function forget() {
    outbox.close();
    await Promise.allSettled([shelf.erase(keys.everything), photos.erase(), services.dropSharedFiles()]);
    await signOut();
  }
}
export type Account = Awaited<ReturnType<typeof openAccount>>;
