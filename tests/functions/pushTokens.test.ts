import { randomUUID } from 'node:crypto';
import { collection } from '../../functions/src/core/database';
import { newClimbers } from '../support/social';

const tokensOf = ({ userId }) => collection('users/*/pushTokens', userId);
const tokenIdsOf = async (climber) => (await tokensOf(climber).get()).docs.map(({ id }) => id);

test('a phone’s token leaves its former user, and only for the one who stored it after them', async () => {
  const [former, next, stranger] = await newClimbers(3);
  const token = randomUUID();
  await tokensOf(former).doc('phone').set({ token, createdAt: 1 });
  await tokensOf(former).doc('tablet').set({ token: randomUUID(), createdAt: 1 });
  await tokensOf(next).doc('same-phone').set({ token, createdAt: 1 });

  for (const climber of [stranger, former]) await climber.call('claimPushToken', { tokenId: 'phone' });
  expect([await tokenIdsOf(former), await tokenIdsOf(next)]).toEqual([['phone', 'tablet'], ['same-phone']]);

  await next.call('claimPushToken', { tokenId: 'same-phone' });
  expect([await tokenIdsOf(former), await tokenIdsOf(next)]).toEqual([['tablet'], ['same-phone']]);
});
