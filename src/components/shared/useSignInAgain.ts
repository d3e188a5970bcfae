import { useAccount } from '@/services/context';
import { ask } from '@/store/question';

/** Leads to Sign-in, after a warning: with no signal there is no way back in. */
export function useSignInAgain() {
  const { signOut } = useAccount();
  return async () => {
    const message =
      'You’ll need a signal and a new code. All that you have logged waits for you on this phone.';
    if (await ask({ title: 'Sign in again?', message, yes: 'Sign in', no: 'Later' })) await signOut();
  };
}
