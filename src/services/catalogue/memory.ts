import { takeRight } from 'es-toolkit/array';
import type { Stop } from '../ports';

/** Decides what stays in memory: whatever is held, and the `spare` newest of the rest. */
export function boundedMemory(spare: number) {
  const holds = new Set<ReadonlySet<string>>();
  const isHeld = (id: string) => [...holds].some((ids) => ids.has(id));
  return {
    isHeld,

    hold(ids: readonly string[]): Stop {
      const held = new Set(ids);
      holds.add(held);
      return () => void holds.delete(held);
    },

    /** Newcomers always stay, since whoever asked for them may not have taken hold yet. */
    adding<Value>(known: ReadonlyMap<string, Value>, newcomers: (readonly [string, Value])[]) {
      const recent = new Set(
        takeRight(
          [...known.keys()].filter((id) => !isHeld(id)),
          spare,
        ),
      );
      return new Map([...[...known].filter(([id]) => recent.has(id) || isHeld(id)), ...newcomers]);
    },
  };
}
