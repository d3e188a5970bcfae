import type { QueryClient } from '@tanstack/react-query';
import { noop, once } from 'es-toolkit/function';
import { AppState } from 'react-native';
import { backOff } from '../outbox/backOff';
import type { Outbox } from '../outbox/outbox';
import type { Services, Stop } from '../ports';
import type { AccountBase } from './base';
import type { Connection } from './connection';
import { followServer } from './follow';
import { forgetFormerAccounts } from './formerAccounts';
import type { Logbook } from './logbook';
import type { ProfileStore } from './profile';

interface SyncedParts extends AccountBase {
  launched: Promise<void>;
  connection: Connection;
  queries: QueryClient;
  outbox: Outbox;
  logbook: Logbook;
  profile: ProfileStore;
  followAuth(): void;
  forget(): Promise<void>;
}

/** Keeps an account in step with the server, and picks up again when a connection or the app comes back. */
export function startSyncing(services: Services, parts: SyncedParts): Stop {
  const { firebase, network } = services;
  const { userId, launched, connection, queries, outbox, logbook, profile, forget } = parts;
  const retries = backOff(catchUp);
  const forgetFormer = once((email: string) => forgetFormerAccounts(services, parts, email).catch(noop));
  let serverRevision: number | undefined;

  function catchUp() {
    // News of a change arrives before the answer to it, which will spare the read.
    const answerIsDue =
      outbox.state.getState().activity === 'sending' && logbook.state.getState().revision !== null;
    if (serverRevision !== undefined && !answerIsDue)
      logbook.catchUpTo(serverRevision).then(retries.reset, retries.schedule);
  }

  function resume() {
    catchUp();
    void outbox.sync();
    void queries.refetchQueries({ type: 'active', stale: true }, { cancelRefetch: false });
  }

  const foreground = AppState.addEventListener('change', (appState) => {
    if (appState !== 'active') return;
    connection.recheck();
    resume();
  });

  const stops = [
    () => foreground.remove(),
    () => queries.clear(),
    () => void (serverRevision = undefined),
    retries.cancel,
    outbox.close,
    outbox.state.subscribe((now, before) => now.activity !== before.activity && catchUp()),
    connection.start(),
    connection.state.subscribe((now, before) => {
      if (before.offline && (!now.offline || (now.checking && !before.checking))) resume();
    }),
    network.watch(connection.setConnected),
  ];

  const following = launched.then(() => {
    const { auth } = firebase();
    parts.followAuth();
    void auth.authStateReady().then(() => auth.currentUser?.uid !== userId && connection.lapse());
    void logbook.readFromDevice();
    void outbox.sync();
    return followServer(parts, profile, {
      onReachable: connection.report,
      onDeleted: forget,
      onUser({ email, logRevision }) {
        void forgetFormer(email);
        serverRevision = logRevision;
        catchUp();
      },
    });
  });

  return () => {
    stops.forEach((stop) => stop());
    void following.then((listeners) => listeners.forEach((stop) => stop()));
  };
}
