import type { Preferences } from '@/domain/people';
import { useAccount } from '@/services/context';
import { useStanding } from '@/store/standing';
import { showFailure } from '@/store/toast';

export function usePreferenceEditing() {
  const { outbox } = useAccount();
  const prefer = (changes: Partial<Preferences>) =>
    void outbox.add({ kind: 'setPreferences', changes }).catch(showFailure);
  return [useStanding(({ preferences }) => preferences), prefer] as const;
}
