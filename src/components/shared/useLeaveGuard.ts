import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { askToDiscard } from '@/store/question';

/**
 * Asks before a screen with unsaved changes is left. Gives a way to leave without the question, for after
 * a save: back, or wherever `go` leads.
 */
export function useLeaveGuard(dirty: boolean) {
  const navigation = useNavigation();
  const saved = useRef(false);

  usePreventRemove(dirty, async ({ data }) => {
    if (saved.current || (await askToDiscard())) navigation.dispatch(data.action);
  });

  return (go = () => navigation.goBack()) => {
    saved.current = true;
    go();
  };
}
