import { attemptAsync } from 'es-toolkit/util';
import { accounts, collection } from '../core/database';
import { eraseAccount } from '../social/eraseAccount';
import { setUpAccount } from './newAccount';

const holderOf = async (email: string) => (await accounts().getUsers([{ email }])).users[0];

/** The living account of an address. Whatever else holds the address in Auth is made to let go of it. */
async function existingAccount(email: string, newUserId: string): Promise<string | null> {
  const holder = await holderOf(email);
  if (!holder) return null;
  const user = (await collection('users').doc(holder.uid).get()).data();
  // Another try at this same sign-in is halfway through making it.
  if (!user && holder.uid === newUserId) return null;
  if (!user || user.deleting) {
    await eraseAccount(holder.uid);
    return null;
  }
  // Auth lets users change their own address without proof, so only the one in the document is believed.
  if (user.email !== email) {
    await accounts().updateUser(holder.uid, { email: user.email });
    return null;
  }
  return holder.uid;
}

/**
 * The user id for an address that has just been proved, with a new account where there is none. Calls with
 * one `newUserId` may overlap.
 */
export async function accountFor(email: string, newUserId: string): Promise<string> {
  const existing = await existingAccount(email, newUserId);
  if (existing) return existing;
  const [error] = await attemptAsync(() =>
    accounts().createUser({ uid: newUserId, email, emailVerified: true }),
  );
  if (error && (await holderOf(email))?.uid !== newUserId) throw error;
  await setUpAccount(newUserId, email);
  return newUserId;
}
