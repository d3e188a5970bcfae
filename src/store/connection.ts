import { useStore } from 'zustand';
import { useAccount } from '@/services/context';

/** No connection, or one over which the server does not answer. */
export const useIsOffline = () =>
  useStore(useAccount().connection, ({ connected, reachable }) => !connected || !reachable);
