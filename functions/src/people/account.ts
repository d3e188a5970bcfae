import { accounts, collection } from '../core/database';
import { eraseAccount } from '../social/eraseAccount';
import { setUpAccount } from './newAccount';

/** The living account of an address. Whatever else holds the address in Auth is made to let go of it. */
async function existingAccount(email: string): Promise<string | null> {
  const [holder] = (await accounts().getUsers([{ email }])).users;
  if (!holder) return null;
  const user = (await collection('users').doc(holder.uid).get()).data();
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

/** The user id for an address that has just been proved, with a new account where there is none. */
export async function accountFor(email: string): Promise<string> {
  const existing = await existingAccount(email);
  if (existing) return existing;
  const { uid } = await accounts().createUser({ email, emailVerified: true });
  await setUpAccount(uid, email);
  return uid;
}
