import { useMutation } from '@tanstack/react-query';
import { GroupRow } from '@/components/ui/RowGroup';
import { countOf } from '@/lib/format';
import { useAccount, useServices } from '@/services/context';
import { isPending } from '@/services/outbox/changes';
import { useIsOffline } from '@/store/connection';
import { ask } from '@/store/question';
import { showFailure } from '@/store/toast';
import { leaveAccount } from '../api';

function signOutWarning(pendingCount: number) {
  const [has, it] = pendingCount === 1 ? ['hasn’t', 'It'] : ['haven’t', 'They'];
  const waiting = `${countOf(pendingCount, 'change')} ${has} synced yet. ${it} will wait for you on this phone, and sync when you’re back. `;
  return `${pendingCount > 0 ? waiting : ''}To sign in again you’ll need a signal and a new code.`;
}

export function SignOutRow() {
  const services = useServices();
  const account = useAccount();
  const offline = useIsOffline();
  const leaving = useMutation({
    mutationFn: () => leaveAccount(services, account),
    onError: showFailure,
  });

  async function confirm() {
    const message = signOutWarning(account.outbox.state.getState().items.filter(isPending).length);
    const title = offline ? 'Sign out while offline?' : 'Sign out?';
    if (await ask({ title, message, yes: 'Sign out', destructive: true })) leaving.mutate();
  }

  return (
    <GroupRow
      destructive
      icon="log-out-outline"
      title="Sign out"
      busy={leaving.isPending}
      onPress={confirm}
    />
  );
}
