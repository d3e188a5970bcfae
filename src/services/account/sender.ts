import { deleteDoc, doc, setDoc, updateDoc } from 'firebase/firestore';
import { z } from 'zod';
import { ascentSchema } from '@/domain/ascents';
import { docIds } from '@/domain/documents';
import { gearAfterLevelChange } from '@/domain/gear';
import { type Appearance, characterSchema } from '@/domain/people';
import { failureOf } from '../failure';
import type { ChangeSender } from '../outbox/outbox';
import type { Services } from '../ports';
import { collectionOf, patiently } from '../server';
import type { AccountBase } from './base';
import type { Logbook } from './logbook';
import type { ProfileStore } from './profile';
import { overlaySaves } from './standing';

/** Checked, because a captive portal can answer with JSON too. */
const outcomeSchema = z.object({
  ascent: ascentSchema.nullable(),
  character: characterSchema,
  revision: z.int().nullable(),
});

export function changeSender(
  { userId, server }: Pick<AccountBase, 'userId' | 'server'>,
  firebase: Services['firebase'],
  logbook: Logbook,
  profile: ProfileStore,
): ChangeSender {
  const { request } = server;

  /** Gear may have locked again since it was chosen, as when an ascent was refused. The rest still counts. */
  async function sendAppearance(changes: Partial<Appearance>, atLevel: number) {
    const character = doc(collectionOf(server.db, 'characters'), userId);
    const write = (allowed: Partial<Appearance>) =>
      request(() => updateDoc(character, allowed)).then(() => allowed);
    return write(changes).catch(async (error: unknown) => {
      const now = changes.equipped && !failureOf(error).temporary && (await server.readOne(character));
      if (!now || !changes.equipped) throw error;
      return write({ ...changes, equipped: gearAfterLevelChange(changes.equipped, atLevel, now.level) });
    });
  }

  return async (change) => {
    const { auth } = firebase();
    // The app starts before Auth does. Without this user's token, the rules' "no" would look final.
    await patiently(() => auth.authStateReady());
    if (auth.currentUser?.uid !== userId) throw new Error('The queue’s owner is not signed in.');

    switch (change.kind) {
      case 'putAscent':
      case 'deleteAscent': {
        const { kind, ascent } = change;
        const { character, ...outcome } = outcomeSchema.parse(
          await server.call(
            'changeAscent',
            kind === 'putAscent'
              ? { action: 'put', userId, ascent }
              : { action: 'delete', userId, ascentId: ascent.id },
          ),
        );
        return async () => {
          await logbook.accept(ascent.id, outcome);
          profile.setState({ character });
        };
      }
      case 'setSaved': {
        const save = doc(collectionOf(server.db, 'saves'), docIds.save(userId, change.target));
        await request(() =>
          change.saved ? setDoc(save, { ...change.target, userId, createdAt: Date.now() }) : deleteDoc(save),
        );
        return () =>
          profile.setState(({ saves }) => ({ saves: [...overlaySaves(saves, [change]).values()] }));
      }
      case 'setAppearance': {
        const written = await sendAppearance(change.changes, change.atLevel);
        return () => profile.setState(({ character }) => ({ character: { ...character, ...written } }));
      }
      case 'setPreferences':
        await request(() => updateDoc(doc(collectionOf(server.db, 'users'), userId), change.changes));
        return () =>
          profile.setState(({ preferences }) => ({ preferences: { ...preferences, ...change.changes } }));
    }
  };
}
