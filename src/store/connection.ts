import { useStore } from 'zustand';
import type { ConnectionState } from '@/services/account/connection';
import { useAccount } from '@/services/context';

export const useConnection = <Slice>(select: (state: ConnectionState) => Slice): Slice =>
  useStore(useAccount().connection.state, select);

/** No connection, or one over which the server does not answer. */
export const useIsOffline = () => useConnection(({ offline }) => offline);
