import { noop, once } from 'es-toolkit/function';
import { onAuthStateChanged, signOut } from 'firebase/auth';
import { z } from 'zod';
import type { Services, Stop } from './ports';
import { SESSION_KEY } from './storage/keys';
import { openShelf } from './storage/shelf';

/** `null` marks a sign-out that Auth has yet to carry out. */
const recordSchema = z.object({ userId: z.string().nullable() });

export interface SignedIn {
  userId: string;
  /** Takes effect at once, however long Auth needs. */
  signOut(): Promise<void>;
  /** Lets Auth correct the app's own record from now on. Until then, Auth is not even started. */
  followAuth(): void;
}

/**
 * Reports each change of user. The app's own record answers first, because on a weak signal Auth takes
 * up to a minute to.
 */
export function watchSession(
  { firebase, storage }: Pick<Services, 'firebase' | 'storage'>,
  onChange: (signedIn: SignedIn | null) => void,
): Stop {
  const shelf = openShelf(storage);
  const dropRecord = () => shelf.remove([SESSION_KEY]).catch(noop);
  // No record is better than a wrong one: Auth then decides.
  const record = async (userId: string | null) =>
    (await shelf.cache({ [SESSION_KEY]: { userId } })) || dropRecord();
  let reported: string | null | undefined;
  let leaving = false;
  let watching = true;
  let stopFollowing = noop;

  function report(userId: string | null) {
    // Asked for late, as at the end of a slow deletion, it must not sign out whoever came next.
    const leaveIfStillHere = async () => (reported === userId ? leave() : undefined);
    if (watching && userId !== reported)
      onChange(userId === null ? null : { userId, signOut: leaveIfStillHere, followAuth });
    reported = userId;
  }

  async function leave() {
    leaving = true;
    followAuth();
    await record(null);
    void signOut(firebase().auth)
      .finally(() => (leaving = false))
      .then(dropRecord, noop);
    report(null);
  }

  const followAuth = once(() => {
    if (!watching) return;
    const wasRecorded = reported !== undefined;
    let answers = 0;
    stopFollowing = onAuthStateChanged(firebase().auth, (user) => {
      // At launch Auth drops its user over any odd answer to its check, or a full disk. That must not
      // lock a climber out at the crag: their account stays open, and asks them to sign in again.
      const dropped = answers++ === 0 && !user && wasRecorded;
      if (leaving || dropped) return;
      void (user ? record(user.uid) : dropRecord());
      report(user?.uid ?? null);
    });
  });

  void shelf.read([SESSION_KEY], recordSchema).then(([stored]) => {
    if (stored?.userId) report(stored.userId);
    else if (stored) void leave();
    else followAuth();
  });

  return () => {
    watching = false;
    stopFollowing();
  };
}
