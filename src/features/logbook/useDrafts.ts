import { useShallow } from 'zustand/react/shallow';
import type { Change, OutboxItem } from '@/services/outbox/changes';
import { useOutbox } from '@/store/outbox';

type Draft = OutboxItem & { change: Extract<Change, { kind: 'putAscent' }>; refusal: string };

const isDraft = (item: OutboxItem): item is Draft =>
  item.refusal !== null && item.change.kind === 'putAscent';

/** The ascents that the server refused, which wait to be fixed or discarded. */
export const useDrafts = () => useOutbox(useShallow(({ items }) => items.filter(isDraft)));
