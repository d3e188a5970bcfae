import { use, useEffect } from 'react';
import { AccountContext, useServices } from '@/services/context';
import { backOff } from '@/services/outbox/backOff';
import { unregisterFormerUser } from './api';
import { PUSH_CHOICE } from './choice';

/** Ends a former user's notifications, whoever is signed in now. Android needs a signal for that, so it keeps trying. */
export function usePushFarewell() {
  const phone = useServices();
  const account = use(AccountContext);
  useEffect(() => {
    let current = true;
    const tries = backOff(() => {
      const ownTokenId = account?.choice(PUSH_CHOICE).getState().value.tokenId ?? null;
      unregisterFormerUser(phone, ownTokenId).catch(() => current && tries.schedule());
    });
    // Even the first try comes after a pause, which keeps it out of the launch.
    tries.schedule();
    return () => {
      current = false;
      tries.cancel();
    };
  }, [phone, account]);
}
