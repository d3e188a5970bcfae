import { noop } from 'es-toolkit/function';
import { use, useEffect } from 'react';
import { afterFrame } from '@/lib/afterFrame';
import { AccountContext, useServices } from '../context';
import { finishDiscards } from './discards';

/** At each launch and each change of user, since a store may take removals only from someone signed in. */
export function useDiscardRetries() {
  const phone = useServices();
  const account = use(AccountContext);
  useEffect(() => {
    afterFrame()
      .then(() => finishDiscards(phone))
      .catch(noop);
  }, [phone, account]);
}
