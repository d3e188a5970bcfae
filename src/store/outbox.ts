import { create, useStore } from 'zustand';
import { useAccount } from '@/services/context';
import type { OutboxState } from '@/services/outbox/outbox';

export const useOutbox = <Slice>(select: (state: OutboxState) => Slice): Slice =>
  useStore(useAccount().outbox.state, select);

/** Any screen can open the queue, which the offline feature draws above them all. */
export const useQueueSheet = create(() => ({ open: false }));

export const openQueueSheet = () => useQueueSheet.setState({ open: true });
export const closeQueueSheet = () => useQueueSheet.setState({ open: false });
