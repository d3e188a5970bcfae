import { useEffect, useState } from 'react';
import { type Account, openAccount } from '@/services/account/account';
import type { Services } from '@/services/ports';
import { watchSession } from '@/services/session';

/** The open account, `null` when nobody is signed in, and `undefined` until the launch has found out. */
export function useSignedInAccount(services: Services): Account | null | undefined {
  const [userId, setUserId] = useState<string | null>();
  const [account, setAccount] = useState<Account | null>();

  useEffect(
    () =>
      watchSession(services, (signedIn) => {
        setUserId(signedIn);
        // Passing through `null` unmounts one user's screens before the next one's appear.
        setAccount((open) => (signedIn && (!open || open.userId === signedIn) ? open : null));
      }),
    [services],
  );

  useEffect(() => {
    if (!userId) return undefined;
    let wanted = true;
    void openAccount(services, userId).then((opened) => wanted && setAccount(opened));
    return () => void (wanted = false);
  }, [services, userId]);

  useEffect(() => account?.start(), [account]);

  return account;
}
