import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useAccount } from '@/services/context';
import type { Change, OutboxItem } from '@/services/outbox/changes';

type Draft = OutboxItem & { change: Extract<Change, { kind: 'putAscent' }>; refusal: string };

const isDraft = (item: OutboxItem): item is Draft =>
  item.refusal !== null && item.change.kind === 'putAscent';

/** The ascents that the server refused, which wait to be fixed or discarded. */
export const useDrafts = () =>
  useStore(
    useAccount().outbox.state,
    useShallow(({ items }) => items.filter(isDraft)),
  );
