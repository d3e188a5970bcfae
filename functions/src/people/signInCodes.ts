import { scrypt } from 'node:crypto';
import { promisify } from 'node:util';
import { addMinutes } from 'date-fns/addMinutes';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { Timestamp } from 'firebase-admin/firestore';
import { SIGN_IN_CODE } from '@/domain/codes';
import { Refusal } from '@/domain/refusal';
import { fingerprint, randomCode } from '../core/codes';
import { collection, database } from '../core/database';
import { unlessExpired } from '../core/serverDocuments';

const codeRef = (email: string) => collection('signInCodes').doc(fingerprint(email));

const slowHash = promisify<string, string, number, Buffer>(scrypt);

/** A fast hash of eight characters could be reversed within the life of the code. */
const hashOf = async (code: string, email: string) => (await slowHash(code, email, 32)).toString('hex');

/** A code that replaces the address's earlier one, or `null` when one has only just been sent. */
export async function issueCode(email: string): Promise<string | null> {
  const code = randomCode();
  const codeHash = await hashOf(code, email);
  return database().runTransaction(async (transaction) => {
    const now = Date.now();
    const earlier = (await transaction.get(codeRef(email))).data();
    // A retry after a slow answer must not void the code that is already in the inbox.
    if (earlier?.triesLeft && differenceInSeconds(now, earlier.issuedAt) < SIGN_IN_CODE.resendAfterSeconds) {
      return null;
    }
    transaction.set(codeRef(email), {
      codeHash,
      triesLeft: SIGN_IN_CODE.tries,
      issuedAt: now,
      expiresAt: Timestamp.fromDate(addMinutes(now, SIGN_IN_CODE.validMinutes)),
    });
    return code;
  });
}

export const withdrawCode = (email: string) => codeRef(email).delete();

/** Uses up the address's code, or refuses. */
export async function redeemCode(email: string, code: string): Promise<void> {
  const codeHash = await hashOf(code, email);
  // The refusal is thrown outside the transaction, which would otherwise roll back the failed try.
  const refusal = await database().runTransaction(async (transaction) => {
    const issued = unlessExpired((await transaction.get(codeRef(email))).data());
    if (!issued?.triesLeft) return 'That code has expired. Ask for a new one.';
    if (issued.codeHash === codeHash) {
      transaction.delete(codeRef(email));
      return null;
    }
    const triesLeft = issued.triesLeft - 1;
    transaction.update(codeRef(email), { triesLeft });
    return triesLeft > 0
      ? 'That code is wrong. Check the newest mail and try again.'
      : 'That code is wrong, and that was the last try. Ask for a new one.';
  });
  if (refusal) throw new Refusal(refusal);
}
