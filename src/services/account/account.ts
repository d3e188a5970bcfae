import { QueryClient } from '@tanstack/react-query';
import { noop } from 'es-toolkit/function';
import { signOut } from 'firebase/auth';
import { AppState } from 'react-native';
import { createStore } from 'zustand/vanilla';
import { openCatalogue } from '../catalogue/catalogue';
import { isPending } from '../outbox/changes';
import { openOutbox } from '../outbox/outbox';
import type { Services, Stop } from '../ports';
import { connectServer } from '../server';
import { keysOf } from '../storage/keys';
import { openShelf } from '../storage/shelf';
import { openChoices } from './choices';
import { followServer } from './follow';
import { openLogbook } from './logbook';
import { openProfile } from './profile';
import { changeSender } from './sender';
import { standingTracker } from './standing';

/**
 * All that the app holds for one signed-in user. Nothing in it is shared with the next user, and
 * opening it waits only for the device, never for the network.
 */
export async function openAccount({ firebase, storage, network }: Services, userId: string) {
  const connection = createStore(() => ({ connected: true, reachable: true }));
  const base = {
    userId,
    server: connectServer(firebase, () => connection.getState().connected),
    shelf: openShelf(storage),
    keys: keysOf(userId),
  };
  const queries = new QueryClient({
    defaultOptions: {
      // `server` decides what being offline means, and a query may well be answered by the device.
      queries: { networkMode: 'always', retry: false, staleTime: 30_000 },
      mutations: { networkMode: 'always' },
    },
  });
  const catalogue = openCatalogue(base);
  const logbook = openLogbook(base);
  const [profile, choice] = await Promise.all([openProfile(base), openChoices(base)]);
  const outbox = await openOutbox(
    base.shelf,
    base.keys.outbox,
    changeSender(base, firebase.auth, logbook, profile),
  );

  const track = standingTracker();
  const currentStanding = () => {
    const pending = outbox.state.getState().items.filter(isPending);
    return track(
      profile.getState(),
      logbook.state.getState(),
      pending.map(({ change }) => change),
    );
  };
  const standing = createStore(currentStanding);
  for (const source of [profile, logbook.state, outbox.state])
    source.subscribe(() => standing.setState(currentStanding()));

  /** Signs out and removes everything of this user's from the device. */
  async function forget() {
    outbox.close();
    await signOut(firebase.auth);
    await base.shelf.remove(await base.shelf.keysIn(base.keys.everything));
  }

  /** Starts syncing. */
  function start(): Stop {
    let serverRevision: number | undefined;
    // A failed read leaves the copy as it was, for the next `resume` to try again.
    const catchUp = () => serverRevision === undefined || logbook.catchUpTo(serverRevision).catch(noop);
    function resume() {
      void outbox.sync();
      void catchUp();
      void queries.refetchQueries({ type: 'active', stale: true }, { cancelRefetch: false });
    }

    logbook.readFromDevice().catch(noop);
    const foreground = AppState.addEventListener('change', (appState) => appState === 'active' && resume());
    const stops = [
      () => foreground.remove(),
      () => queries.clear(),
      outbox.close,
      connection.subscribe((now, before) => {
        if ((now.connected && !before.connected) || (now.reachable && !before.reachable)) resume();
      }),
      network.watch((connected) => connection.setState({ connected })),
      ...followServer(base, profile, {
        onReachable: (reachable) => connection.setState({ reachable }),
        onDeleted: forget,
        onUser({ logRevision }) {
          serverRevision = logRevision;
          void catchUp();
        },
      }),
    ];
    void outbox.sync();
    return () => stops.forEach((stop) => stop());
  }

  return { ...base, connection, queries, catalogue, outbox, standing, choice, start, forget };
}
export type Account = Awaited<ReturnType<typeof openAccount>>;
