import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useAccount } from '../context';
import { answerIn, answersOf } from './answers';
import type { Slot } from './slots';

/** What the server last said, on this launch or an earlier one. */
export const useLastAnswer = <Value>(slot: Slot<Value> | undefined) =>
  useStore(answersOf(useAccount()).state, (known) => slot && answerIn(known, slot));

/** Reads the device's answers ahead of need, so that the first tap on a tab finds them at hand. */
export function useAnswersAtHand() {
  const account = useAccount();
  useEffect(() => void answersOf(account), [account]);
}
