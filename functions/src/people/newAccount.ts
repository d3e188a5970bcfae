import type { UserDoc } from '@/domain/documents';
import { pickOne, pleasantLook } from '@/domain/look';
import { type Character, FIRST_PREFERENCES } from '@/domain/people';
import { collection, database } from '../core/database';

const MOODS = ['Brisk', 'Chalky', 'Dapper', 'Keen', 'Lofty', 'Merry', 'Mossy', 'Nimble', 'Plucky', 'Steady'];
const ANIMALS = ['Chamois', 'Chough', 'Gecko', 'Ibex', 'Kestrel', 'Lynx', 'Marmot', 'Pika', 'Raven', 'Wren'];

/** Gives a first-time user their documents, under a name that says nothing about their address. */
export function setUpAccount(userId: string, email: string): Promise<void> {
  const user: UserDoc = {
    ...FIRST_PREFERENCES,
    email,
    createdAt: Date.now(),
    logRevision: 0,
    deleting: false,
  };
  const character: Character = {
    displayName: `${pickOne(MOODS, Math.random)} ${pickOne(ANIMALS, Math.random)}`,
    look: pleasantLook(Math.random),
    equipped: [],
    xp: 0,
    level: 1,
  };
  return database().runTransaction(async (transaction) => {
    const userRef = collection('users').doc(userId);
    if ((await transaction.get(userRef)).exists) return;
    transaction.create(userRef, user).set(collection('characters').doc(userId), character);
  });
}
