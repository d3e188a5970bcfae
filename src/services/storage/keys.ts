/** Every key that the app stores on the device. A change of shape needs a new version and a migration. */
export const KEY_ROOT = 'cragling/v1/';

export const SESSION_KEY = `${KEY_ROOT}session`;

/** Whose notifications this phone is registered for. It outlasts a sign-out that could not end them. */
export const PUSH_KEY = `${KEY_ROOT}push`;

/** A folder of the photos that have yet to leave the store. It outlasts a deleted account. */
export const DISCARDED_PHOTOS = `${KEY_ROOT}discarded-photos/`;

/** Copies of what the server has, which may be dropped to make room. */
export const isCacheKey = (key: string) => /^users\/[^/]+\/cache\//.test(key.slice(KEY_ROOT.length));

export const USERS = `${KEY_ROOT}users/`;

/** Whose key it is, of those in `USERS`. */
export const ownerOf = (key: string) => key.slice(USERS.length, key.indexOf('/', USERS.length));

/** One user's keys. Those that end in `/` are folders, with a key per item. */
export function keysOf(userId: string) {
  const user = `${USERS}${userId}/`;
  return {
    everything: user,
    outbox: `${user}outbox/`,
    profile: `${user}profile`,
    choices: `${user}choices/`,
    logbook: `${user}cache/logbook/`,
    logbookRevision: `${user}cache/logbook-revision`,
    areas: `${user}cache/areas/`,
    guides: `${user}cache/guides/`,
    /** A key for each of the kinds in `answers/slots.ts`. */
    answers: `${user}cache/answers/`,
    weather: `${user}cache/answers/weather/`,
  };
}
export type UserKeys = ReturnType<typeof keysOf>;
