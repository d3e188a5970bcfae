import { useFocusEffect } from '@react-navigation/native';
import { startTransition, useCallback, useState } from 'react';
import { useAccount } from '@/services/context';

/** The logbook, followed only while this screen is in front and at low priority, so that it never holds up a Save. */
export function useAscentsInView() {
  const { standing } = useAccount();
  const [{ ascents, loaded }, setShown] = useState(standing.getState);
  useFocusEffect(
    useCallback(() => {
      setShown(standing.getState());
      return standing.subscribe((latest) => startTransition(() => setShown(latest)));
    }, [standing]),
  );
  return { ascents, loaded };
}
