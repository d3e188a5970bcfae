import { startTransition, useOptimistic } from 'react';
import type { Preferences } from '@/domain/people';
import { useAccount } from '@/services/context';
import { useStanding } from '@/store/standing';
import { showFailure } from '@/store/toast';

/** A control answers before the lists behind it are redrawn, and goes back if its change cannot be stored. */
export function usePreferenceEditing() {
  const { outbox } = useAccount();
  const [shown, show] = useOptimistic(useStanding(({ preferences }) => preferences));
  const prefer = (changes: Partial<Preferences>) =>
    startTransition(async () => {
      show((preferences) => ({ ...preferences, ...changes }));
      await outbox.add({ kind: 'setPreferences', changes }).catch(showFailure);
    });
  return [shown, prefer] as const;
}
