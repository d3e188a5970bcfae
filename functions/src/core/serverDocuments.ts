import type { Timestamp } from 'firebase-admin/firestore';
import type { Collections, DeletedAscentDoc } from '@/domain/documents';
import type { Forecast } from '@/domain/weather';

/** Removed by a TTL policy, which can run a day late: readers check `expiresAt` themselves. */
interface Expiring {
  expiresAt: Timestamp;
}

export const unlessExpired = <Doc extends Expiring>(doc: Doc | undefined): Doc | undefined =>
  doc && doc.expiresAt.toMillis() > Date.now() ? doc : undefined;

interface SignInCodeDoc extends Expiring {
  codeHash: string;
  triesLeft: number;
  issuedAt: number;
  /** The mail server has yet to take it. */
  isSending?: boolean;
  /** A hash of the retry key that it was used with. */
  usedBy?: string;
}

interface ThrottleDoc extends Expiring {
  count: number;
}

export type WeatherDoc = Partial<{
  forecast: Forecast;
  viewedAt: number;
  /** Until then, one function is fetching for everyone. */
  claimedUntil: number;
  /** Failed fetches in a row, and when the next may be tried. */
  failures: number;
  retryAt: number;
}>;

/** Every collection: those that the app can reach, and those that only the server can. */
export interface ServerCollections extends Collections {
  /** The route lets a repeated deletion finish its follow-up. It is `null` for an ascent that never arrived. */
  'users/*/deletedAscents': DeletedAscentDoc & { routeId: string | null };
  /** By the fingerprint of the address. */
  signInCodes: SignInCodeDoc;
  /** By the fingerprint of the limit's name and whoever it counts. */
  throttles: ThrottleDoc;
  /** By code. */
  challengeCodes: { challengeId: string };
  /** By crag id. */
  weather: WeatherDoc;
  /** By crag id: the rows that were imported for it, as gzipped JSON. */
  imports: { packed: Uint8Array };
}
