import { useEffect, useState } from 'react';
import { type Account, openAccount } from '@/services/account/account';
import type { Services } from '@/services/ports';
import { type SignedIn, watchSession } from '@/services/session';

/** The open account, `null` when nobody is signed in, and `undefined` until the launch has found out. */
export function useSignedInAccount(services: Services): Account | null | undefined {
  const [signedIn, setSignedIn] = useState<SignedIn | null>(null);
  const [account, setAccount] = useState<Account | null>();

  useEffect(
    () =>
      watchSession(services, (now) => {
        setSignedIn(now);
        // Passing through `null` unmounts one user's screens before the next one's appear.
        setAccount((open) => (now && (!open || open.userId === now.userId) ? open : null));
      }),
    [services],
  );

  useEffect(() => {
    if (!signedIn) return undefined;
    let wanted = true;
    void openAccount(services, signedIn).then((opened) => wanted && setAccount(opened));
    return () => void (wanted = false);
  }, [services, signedIn]);

  return account;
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
