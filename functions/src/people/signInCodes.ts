import { randomUUID, scrypt } from 'node:crypto';
import { promisify } from 'node:util';
import { addMinutes } from 'date-fns/addMinutes';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { delay } from 'es-toolkit/promise';
import { Timestamp, type Transaction } from 'firebase-admin/firestore';
import { SIGN_IN_CODE } from '@/domain/codes';
import { Refusal } from '@/domain/refusal';
import { fingerprint, randomCode } from '../core/codes';
import { collection, database } from '../core/database';
import { unlessExpired } from '../core/serverDocuments';

export const codeRef = (email: string) => collection('signInCodes').doc(fingerprint(email));

const AUTH_ID_LENGTH = 28;
/** How often a retry looks whether the mail of the request before it has gone. */
const SENDING_POLL_MS = 1000;

const slowHash = promisify<string, string, number, Buffer>(scrypt);

/** A fast hash of eight characters could be reversed within the life of the code. */
const hashOf = async (code: string, email: string) => (await slowHash(code, email, 32)).toString('hex');

/** Replaces the address's earlier code, unless that is brand new. Gives the earlier one either way. */
const storeCode = (email: string, codeHash: string) =>
  database().runTransaction(async (transaction) => {
    const now = Date.now();
    const stored = (await transaction.get(codeRef(email))).data();
    const earlier = stored?.triesLeft && !stored.usedBy ? stored : undefined;
    // A retry after a slow answer must not void the code that is already in the inbox.
    if (earlier && differenceInSeconds(now, earlier.issuedAt) < SIGN_IN_CODE.resendAfterSeconds) {
      return { isStored: false, earlier };
    }
    transaction.set(codeRef(email), {
      codeHash,
      triesLeft: SIGN_IN_CODE.tries,
      isSending: true,
      issuedAt: now,
      expiresAt: Timestamp.fromDate(addMinutes(now, SIGN_IN_CODE.validMinutes)),
    });
    return { isStored: true, earlier };
  });

/** Waits for the mail of a brand new code that is still being sent. */
async function storeCodeInTurn(email: string, codeHash: string): ReturnType<typeof storeCode> {
  const outcome = await storeCode(email, codeHash);
  if (outcome.isStored || !outcome.earlier?.isSending) return outcome;
  await delay(SENDING_POLL_MS);
  return storeCodeInTurn(email, codeHash);
}

/** While the mail server takes its time to answer, a code can be replaced, or arrive and be used. */
const unlessOvertaken = (email: string, codeHash: string, write: (transaction: Transaction) => unknown) =>
  database().runTransaction(async (transaction) => {
    const stored = (await transaction.get(codeRef(email))).data();
    if (stored?.codeHash === codeHash && !stored.usedBy) write(transaction);
  });

/** Succeeds only once the address has been sent a usable code. A failure leaves the last mailed one good. */
export async function issueCode(email: string, send: (code: string) => Promise<void>): Promise<void> {
  const [code, ref] = [randomCode(), codeRef(email)];
  const codeHash = await hashOf(code, email);
  const { isStored, earlier } = await storeCodeInTurn(email, codeHash);
  if (!isStored) return;
  const mailed = earlier?.isSending ? undefined : earlier;
  try {
    await send(code);
  } catch (error) {
    await unlessOvertaken(email, codeHash, (transaction) =>
      mailed ? transaction.set(ref, mailed) : transaction.delete(ref),
    );
    throw error;
  }
  await unlessOvertaken(email, codeHash, (transaction) => transaction.update(ref, { isSending: false }));
}

/** Uses up the address's code for all but the holder of `retryKey`, or refuses. Gives an id that retries share. */
export async function redeemCode(email: string, code: string, retryKey: string = randomUUID()) {
  const usedBy = fingerprint(retryKey);
  const codeHash = await hashOf(code, email);
  // The refusal is thrown outside the transaction, which would otherwise roll back the failed try.
  const refusal = await database().runTransaction(async (transaction) => {
    const issued = unlessExpired((await transaction.get(codeRef(email))).data());
    const isUsedUp = issued?.usedBy !== undefined && issued.usedBy !== usedBy;
    if (!issued?.triesLeft || isUsedUp) return 'That code has expired. Ask for a new one.';
    if (issued.codeHash === codeHash) {
      transaction.update(codeRef(email), { usedBy });
      return null;
    }
    const triesLeft = issued.triesLeft - 1;
    transaction.update(codeRef(email), { triesLeft });
    return triesLeft > 0
      ? 'That code is wrong. Check the newest mail and try again.'
      : 'That code is wrong, and that was the last try. Ask for a new one.';
  });
  if (refusal) throw new Refusal(refusal);
  return fingerprint(codeHash, usedBy).slice(0, AUTH_ID_LENGTH);
}
