import { isSend } from '@/domain/ascents';
import type { CrewLogDoc } from '@/domain/documents';

/** How many of a feed's newest items are watched. */
export const WATCHED_ITEMS = 5;

/**
 * Makes a function that takes each look at a feed's newest items, and gives the sends that have arrived.
 * A send carries the time that it was logged, perhaps hours before it synced, so the clock can judge only
 * the first look.
 */
export function freshSendPicker(openedAt: number) {
  const seen = new Set<string>();
  let floor: number | undefined;
  return (newest: CrewLogDoc[]): CrewLogDoc[] => {
    const unseen = newest.filter(({ id, style }) => isSend(style) && !seen.has(id));
    const fresh = unseen.filter(({ createdAt }) => createdAt >= (floor ?? openedAt));
    for (const { id } of unseen) seen.add(id);
    // Older items move up into view when newer ones are deleted.
    floor ??= newest[WATCHED_ITEMS - 1]?.createdAt ?? 0;
    return fresh;
  };
}
