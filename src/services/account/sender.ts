import type { Auth } from 'firebase/auth';
import { deleteDoc, doc, setDoc, updateDoc } from 'firebase/firestore';
import { docIds } from '@/domain/documents';
import type { Change } from '../outbox/changes';
import { collectionOf } from '../server';
import type { AccountBase } from './base';
import type { Logbook } from './logbook';
import type { ProfileStore } from './profile';
import { overlaySaves } from './standing';

/** Sends one change, and records its result on the device before the outbox lets go of it. */
export function changeSender(
  { userId, server }: AccountBase,
  auth: Auth,
  logbook: Logbook,
  profile: ProfileStore,
) {
  const { db, request } = server;

  async function send(change: Change): Promise<void> {
    switch (change.kind) {
      case 'putAscent':
      case 'deleteAscent': {
        const { kind, ascent } = change;
        const { character } = await logbook.change(ascent.id, () =>
          server.call(
            'changeAscent',
            kind === 'putAscent'
              ? { action: 'put', userId, ascent }
              : { action: 'delete', userId, ascentId: ascent.id },
          ),
        );
        return profile.setState({ character });
      }
      case 'setSaved': {
        const save = doc(collectionOf(db, 'saves'), docIds.save(userId, change.target));
        await request(() =>
          change.saved ? setDoc(save, { ...change.target, userId, createdAt: Date.now() }) : deleteDoc(save),
        );
        return profile.setState(({ saves }) => ({ saves: [...overlaySaves(saves, [change]).values()] }));
      }
      case 'setAppearance':
        await request(() => updateDoc(doc(collectionOf(db, 'characters'), userId), change.changes));
        return profile.setState(({ character }) => ({ character: { ...character, ...change.changes } }));
      case 'setPreferences':
        await request(() => updateDoc(doc(collectionOf(db, 'users'), userId), change.changes));
        return profile.setState(({ preferences }) => ({
          preferences: { ...preferences, ...change.changes },
        }));
    }
  }

  return async (change: Change) => {
    // The app starts before Auth does. Without this user's token, the rules' "no" would look final.
    await request(() => auth.authStateReady());
    if (auth.currentUser?.uid !== userId) throw new Error('The queue’s owner is not signed in.');
    await send(change);
  };
}
