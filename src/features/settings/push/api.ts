import { isEqual } from 'es-toolkit/predicate';
import { deleteDoc, doc, setDoc } from 'firebase/firestore';
import { z } from 'zod';
import { oneAtATime } from '@/lib/oneAtATime';
import type { Account } from '@/services/account/account';
import type { Services } from '@/services/ports';
import { collectionOf, patiently } from '@/services/server';
import { PUSH_KEY } from '@/services/storage/keys';
import { openShelf, type Shelf } from '@/services/storage/shelf';

type Phone = Pick<Services, 'push' | 'storage'>;

/** Unregistering for a former user must not overtake registering for the next. */
const inTurn = oneAtATime();

const tokenDoc = ({ server, userId }: Account, tokenId: string) =>
  doc(collectionOf(server.db, 'users/*/pushTokens', userId), tokenId);

const registrationSchema = z.object({ tokenId: z.string(), claimed: z.boolean() });
const readRegistration = async (shelf: Shelf) => (await shelf.read([PUSH_KEY], registrationSchema))[0];

/** Asks for permission, and gives the phone's token, or `null` when it is denied. */
export const registerPhone = ({ push }: Phone) => inTurn(() => patiently(() => push.register()));

async function unregister({ push, storage }: Phone) {
  await patiently(() => push.unregister());
  await openShelf(storage).remove([PUSH_KEY]);
}

export const unregisterPhone = (phone: Phone) => inTurn(() => unregister(phone));

/** Ends a registration that is not the signed-in user's, whose token has this id. */
export const unregisterFormerUser = (phone: Phone, ownTokenId: string | null) =>
  inTurn(async () => {
    const registration = await readRegistration(openShelf(phone.storage));
    if (registration && registration.tokenId !== ownTokenId) await unregister(phone);
  });

export async function storePushToken(account: Account, tokenId: string, token: string) {
  const { server, shelf } = account;
  const claimed = isEqual(await readRegistration(shelf), { tokenId, claimed: true });
  await shelf.keep({ [PUSH_KEY]: { tokenId, claimed } });
  await server.request(() => setDoc(tokenDoc(account, tokenId), { token, createdAt: Date.now() }));
  if (claimed) return;
  // An iPhone gives each user the same token, and a former one may have signed out with no signal.
  await server.call('claimPushToken', { tokenId });
  await shelf.keep({ [PUSH_KEY]: { tokenId, claimed: true } });
}

export const dropPushToken = (account: Account, tokenId: string) =>
  account.server.request(() => deleteDoc(tokenDoc(account, tokenId)));
