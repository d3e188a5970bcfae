import { noop } from 'es-toolkit/function';
import { useEffect } from 'react';
import { useAccount, useServices } from '@/services/context';
import { useChoice } from '@/store/choice';
import { useIsOffline } from '@/store/connection';
import { dropPushToken, registerPhone, storePushToken, unregisterFormerUser, unregisterPhone } from './api';
import { PUSH_CHOICE } from './choice';

/**
 * Keeps the server's copy of this phone's token in step with the switch. Tokens change and permission can be
 * taken back, so it runs on each launch and each return of the signal, which also makes up for a failure.
 */
export function usePushTokenUpkeep() {
  const phone = useServices();
  const account = useAccount();
  const offline = useIsOffline();
  const [{ enabled, tokenId }, choose] = useChoice(PUSH_CHOICE);

  useEffect(() => {
    if (offline || !tokenId) return undefined;
    let current = true;
    const publish = async () => {
      await unregisterFormerUser(phone, tokenId);
      const token = await registerPhone(phone);
      if (!current) return;
      if (token) await storePushToken(account, tokenId, token);
      else choose({ enabled: false, tokenId });
    };
    const withdraw = async () => {
      await Promise.all([unregisterPhone(phone), dropPushToken(account, tokenId)]);
      if (current) choose(PUSH_CHOICE.initial);
    };
    (enabled ? publish() : withdraw()).catch(noop);
    return () => void (current = false);
  }, [phone, account, offline, enabled, tokenId, choose]);
}
