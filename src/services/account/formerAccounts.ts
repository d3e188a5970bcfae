import { uniq, without } from 'es-toolkit/array';
import { z } from 'zod';
import type { Services } from '../ports';
import { keysOf, ownerOf, USERS } from '../storage/keys';
import type { AccountBase } from './base';

const addressed = z.object({ email: z.string() });

/**
 * A phone that was off when its account was deleted cannot tell that from a lapsed sign-in. A new account
 * under the same address proves it, and what the phone kept of the old one then goes.
 */
export async function forgetFormerAccounts(
  { dropSharedFiles }: Services,
  { shelf, userId }: AccountBase,
  email: string,
) {
  const others = without(uniq((await shelf.keysIn(USERS)).map(ownerOf)), userId);
  for (const { profile, everything } of others.map(keysOf)) {
    const [stored] = await shelf.read([profile], addressed);
    if (stored?.email !== email) continue;
    await shelf.remove(await shelf.keysIn(everything));
    await dropSharedFiles();
  }
}
