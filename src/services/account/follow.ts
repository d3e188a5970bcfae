import { noop } from 'es-toolkit/function';
import { isEqual } from 'es-toolkit/predicate';
import { doc, onSnapshot, query, runTransaction, where } from 'firebase/firestore';
import type { UserDoc } from '@/domain/documents';
import { preferencesSchema, saveTargetSchema } from '@/domain/people';
import type { Stop } from '../ports';
import { collectionOf } from '../server';
import type { AccountBase } from './base';
import type { Profile, ProfileStore } from './profile';

interface Listeners {
  onReachable(reachable: boolean): void;
  onUser(user: UserDoc): void;
  onDeleted(): void;
}

/** Keeps the profile in step with the server. Snapshots from Firestore's own cache may be empty, and are ignored. */
export function followServer(
  { userId, server: { db } }: AccountBase,
  profile: ProfileStore,
  listeners: Listeners,
): Stop[] {
  const options = { includeMetadataChanges: true };
  const take = (news: Partial<Profile>) =>
    profile.setState((known) => (isEqual(known, { ...known, ...news }) ? known : news));

  const userRef = doc(collectionOf(db, 'users'), userId);
  function takeUser(user: UserDoc | undefined) {
    if (!user || user.deleting) return listeners.onDeleted();
    take({ email: user.email, preferences: preferencesSchema.parse(user) });
    listeners.onUser(user);
  }

  // The rules end these listeners on sign-out and deletion, which the session handles: hence `noop`.
  return [
    onSnapshot(
      userRef,
      options,
      (snapshot) => {
        listeners.onReachable(!snapshot.metadata.fromCache);
        if (snapshot.metadata.fromCache) return;
        if (snapshot.exists()) return takeUser(snapshot.data());
        // A listener can infer a deletion that never was, and one wipes the queue. A transaction really asks.
        runTransaction(db, (transaction) => transaction.get(userRef)).then(
          (asked) => takeUser(asked.data()),
          noop,
        );
      },
      noop,
    ),
    onSnapshot(
      doc(collectionOf(db, 'characters'), userId),
      options,
      (snapshot) => {
        if (!snapshot.metadata.fromCache && snapshot.exists()) take({ character: snapshot.data() });
      },
      noop,
    ),
    onSnapshot(
      query(collectionOf(db, 'saves'), where('userId', '==', userId)),
      options,
      ({ docs, metadata }) => {
        if (!metadata.fromCache) take({ saves: docs.map((save) => saveTargetSchema.parse(save.data())) });
      },
      noop,
    ),
  ];
}
