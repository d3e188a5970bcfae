import { climberCallable } from '../core/callable';
import { collection, database } from '../core/database';

/** A phone has one user at a time, so its token leaves every account that stored it before the caller did. */
export const claimPushToken = climberCallable('claimPushToken', async ({ tokenId }, userId) => {
  const own = await collection('users/*/pushTokens', userId).doc(tokenId).get();
  const storedAt = own.updateTime;
  if (!storedAt) return null;
  const { docs } = await database()
    .collectionGroup('pushTokens')
    .where('token', '==', own.get('token'))
    .get();
  await Promise.all(docs.filter(({ updateTime }) => updateTime < storedAt).map(({ ref }) => ref.delete()));
  return null;
});
