import { useEffect } from 'react';
import { countOf } from '@/lib/format';
import { useAccount } from '@/services/context';
import { isPending, type OutboxItem } from '@/services/outbox/changes';
import { openQueueSheet, useQueueSheet } from '@/store/outbox';
import { showToast, useToast } from '@/store/toast';
import { describeChange } from './wording';

function messageFor([first, ...others]: OutboxItem[]) {
  if (!first) return null;
  return others.length > 0
    ? `${countOf(others.length + 1, 'change')} weren’t saved.`
    : `${describeChange(first.change).title}: not saved. ${first.refusal}`;
}

/** Tells of each refusal on whatever screen the user is, once the toast before it has had its time. */
export function useRefusalToasts() {
  const { outbox } = useAccount();
  useEffect(() => {
    const drafts = () => outbox.state.getState().items.filter((item) => !isPending(item));
    const told = new WeakSet(drafts());

    function tell() {
      const untold = drafts().filter((draft) => !told.has(draft));
      const message = messageFor(untold);
      // If the newest change was refused, its own toast has become untrue and gives way.
      const isUrgent = untold.some(({ position }) => position === outbox.state.getState().lastPosition);
      if (!message || (useToast.getState().toast && !isUrgent)) return;
      untold.forEach((draft) => told.add(draft));
      if (!useQueueSheet.getState().open)
        showToast({ message, tone: 'problem', action: { label: 'Review', onPress: openQueueSheet } });
    }

    const stops = [outbox.state.subscribe(tell), useToast.subscribe(tell)];
    return () => stops.forEach((stop) => stop());
  }, [outbox]);
}
