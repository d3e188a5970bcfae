import { useCallback } from 'react';
import { useStore } from 'zustand';
import type { Choice } from '@/services/account/choices';
import { useAccount } from '@/services/context';

/** Like `useState`, but shared between screens and remembered on this device for this user. */
export function useChoice<Value>(choice: Choice<Value>) {
  const store = useAccount().choice(choice);
  const choose = useCallback((value: Value) => store.setState({ value }), [store]);
  return [useStore(store).value, choose] as const;
}
