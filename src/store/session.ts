import { noop } from 'es-toolkit/function';
import { useEffect, useState } from 'react';
import { type Account, openAccount } from '@/services/account/account';
import type { Services } from '@/services/ports';
import { type SignedIn, watchSession } from '@/services/session';
import { SESSION_KEY } from '@/services/storage/keys';

interface Session {
  account: Account | null;
  /** The launch has found a user, and their account is being read. */
  isResuming: boolean;
}

const RESUMING: Session = { account: null, isResuming: true };
const SIGNED_OUT: Session = { account: null, isResuming: false };

/** `undefined` until the launch has found out whether anybody is signed in. */
export function useSession(services: Services): Session | undefined {
  const [session, setSession] = useState<Session>();

  useEffect(() => {
    // The first read opens the device's database, which can go on while the session's code is being loaded.
    void services.storage.multiGet([SESSION_KEY]).catch(noop);
    let latest: SignedIn | null = null;
    const stop = watchSession(services, (signedIn) => {
      latest = signedIn;
      if (!signedIn) return setSession(SIGNED_OUT);
      // Passing through no account unmounts one user's screens before the next one's appear.
      setSession((before = RESUMING) =>
        !before.account || before.account.userId === signedIn.userId ? before : SIGNED_OUT,
      );
      void openAccount(services, signedIn).then(
        (account) => latest === signedIn && setSession({ account, isResuming: false }),
      );
    });
    return () => {
      latest = null;
      stop();
    };
  }, [services]);

  return session;
}

/** Keeps the account in step with the server. Tells whether the first cards are up, and other work may begin. */
export function useSyncing(account: Account) {
  const [launchedAccount, setLaunchedAccount] = useState<Account>();
  useEffect(() => {
    void account.launched.then(() => setLaunchedAccount(account));
    return account.start();
  }, [account]);
  return launchedAccount === account;
}
