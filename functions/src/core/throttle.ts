import { addMinutes } from 'date-fns/addMinutes';
import { formatDistanceToNowStrict } from 'date-fns/formatDistanceToNowStrict';
import { Timestamp } from 'firebase-admin/firestore';
import { Refusal } from '@/domain/refusal';
import { fingerprint } from './codes';
import { collection } from './database';
import { optimistically } from './optimistically';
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
export const throttle = (limit: RateLimit, who: string): Promise<void> =>
  optimistically(async () => {
    const counter = await counterOf(limit, who).get();
    const { count, expiresAt } = unlessExpired(counter.data()) ?? {
      count: 0,
      expiresAt: Timestamp.fromDate(addMinutes(Date.now(), limit.minutes)),
    };
    if (count >= limit.most) {
      const wait = formatDistanceToNowStrict(expiresAt.toDate(), { unit: 'minute', roundingMethod: 'ceil' });
      throw new Refusal(`Too many tries. Try again in ${wait}.`);
    }
    const counted = { count: count + 1, expiresAt };
    if (counter.exists) await counter.ref.update(counted, { lastUpdateTime: counter.updateTime });
    else await counter.ref.create(counted);
  });

export const resetThrottle = (limit: RateLimit, who: string) => counterOf(limit, who).delete();
