import { addMinutes } from 'date-fns/addMinutes';
import { formatDistanceToNowStrict } from 'date-fns/formatDistanceToNowStrict';
import { Timestamp } from 'firebase-admin/firestore';
import { Refusal } from '@/domain/refusal';
import { fingerprint } from './codes';
import { collection, database } from './database';
import { unlessExpired } from './serverDocuments';

/** At most `most` tries in the `minutes` that follow the first. */
export interface RateLimit {
  name: string;
  most: number;
  minutes: number;
}

const counterOf = (limit: RateLimit, who: string) =>
  collection('throttles').doc(fingerprint(limit.name, who));

/** Counts a try by `who` (an address, a network or a user id), or refuses it and says how long to wait. */
export function throttle(limit: RateLimit, who: string): Promise<void> {
  const counter = counterOf(limit, who);
  return database().runTransaction(async (transaction) => {
    const { count, expiresAt } = unlessExpired((await transaction.get(counter)).data()) ?? {
      count: 0,
      expiresAt: Timestamp.fromDate(addMinutes(Date.now(), limit.minutes)),
    };
    if (count >= limit.most) {
      const wait = formatDistanceToNowStrict(expiresAt.toDate(), { unit: 'minute', roundingMethod: 'ceil' });
      throw new Refusal(`Too many tries. Try again in ${wait}.`);
    }
    transaction.set(counter, { count: count + 1, expiresAt });
  });
}

export const resetThrottle = (limit: RateLimit, who: string) => counterOf(limit, who).delete();
