import { onAuthStateChanged } from 'firebase/auth';
import { z } from 'zod';
import type { Services, Stop } from './ports';
import { SESSION_KEY } from './storage/keys';
import { openShelf } from './storage/shelf';

const sessionSchema = z.object({ userId: z.string().nullable() });

/**
 * Reports who is signed in. On a weak signal Auth takes up to a minute to say, so the answer comes
 * from the app's own record first.
 */
export function watchSession({ firebase, storage }: Services, onUser: (userId: string | null) => void): Stop {
  const shelf = openShelf(storage);
  let authHasAnswered = false;
  void shelf.read([SESSION_KEY], sessionSchema).then(([stored]) => {
    if (stored && !authHasAnswered) onUser(stored.userId);
  });
  return onAuthStateChanged(firebase.auth, (user) => {
    authHasAnswered = true;
    const userId = user?.uid ?? null;
    void shelf.cache({ [SESSION_KEY]: { userId } });
    onUser(userId);
  });
}
