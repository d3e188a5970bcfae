import { takeRightWhile } from 'es-toolkit/array';
import { isEqual } from 'es-toolkit/predicate';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import type { UserShelf } from '../account/base';
import { type Kind, KINDS, OWN, OWN_KINDS, type Slot } from './slots';

/** Of each kind: the first pages of as many crews as a climber can be in. */
export const MOST_DOCUMENTS = 500;

/** Each kind's answers by id, oldest first. */
type Known = Partial<Record<Kind, ReadonlyMap<string, unknown>>>;
type Entry = [id: string, answer: unknown];

export const answerIn = <Value>(known: Known, { kind, id }: Slot<Value>) =>
  known[kind]?.get(id) as Value | undefined;

const weightOf = (answer: unknown) => (Array.isArray(answer) ? Math.max(answer.length, 1) : 1);

function newestThatFit(entries: Entry[]) {
  let room = MOST_DOCUMENTS;
  const fitting = entries.filter(([, answer]) => weightOf(answer) <= MOST_DOCUMENTS);
  return new Map(takeRightWhile(fitting, ([, answer]) => (room -= weightOf(answer)) >= 0));
}

/** The server's last word on crews, challenges and climbers, so that their screens paint at once, and with no signal. */
export function openAnswers({ shelf, keys }: UserShelf) {
  const state = createStore<Known>(() => ({}));
  const entriesOf = (kind: Kind) => [...(state.getState()[kind] ?? [])];
  const unsaved = new Set<Kind>();

  async function readKind(kind: Kind) {
    const schema: z.ZodType<Entry[]> =
      kind in OWN_KINDS
        ? KINDS[kind].transform((answer): Entry[] => [[OWN, answer]])
        : z.array(z.tuple([z.string(), KINDS[kind]]));
    const [stored] = await shelf.read([keys.answers + kind], schema);
    if (stored) state.setState({ [kind]: new Map([...stored, ...entriesOf(kind)]) });
  }
  const read = Promise.all((Object.keys(KINDS) as Kind[]).map(readKind));

  async function save(kind: Kind) {
    await read;
    unsaved.delete(kind);
    const entries = entriesOf(kind);
    await shelf.cache({ [keys.answers + kind]: kind in OWN_KINDS ? (entries[0]?.[1] ?? null) : entries });
  }

  function replace(kind: Kind, entries: Entry[]) {
    state.setState({ [kind]: newestThatFit(entries) });
    // A screenful of answers arrives together, and makes one write.
    if (!unsaved.has(kind)) setTimeout(() => save(kind));
    unsaved.add(kind);
  }

  return {
    state,
    read,

    /** Gives the answer back, as the object that screens already have when nothing has changed. */
    note<Value>(slot: Slot<Value>, answer: Value): Value {
      const known = answerIn(state.getState(), slot);
      const { success, data } = slot.schema.safeParse(answer);
      if (known !== undefined && isEqual(known, data)) return known;
      const others = entriesOf(slot.kind).filter(([id]) => id !== slot.id);
      replace(slot.kind, success ? [...others, [slot.id, data]] : others);
      return success ? data : answer;
    },

    async keepOnly(kind: Kind, ids: readonly string[]) {
      await read;
      const kept = entriesOf(kind).filter(([id]) => ids.includes(id));
      if (kept.length < entriesOf(kind).length) replace(kind, kept);
    },
  };
}

const opened = new WeakMap<UserShelf, ReturnType<typeof openAnswers>>();

/** Opened on first use, which keeps it out of the launch. */
export function answersOf(account: UserShelf) {
  const answers = opened.get(account) ?? openAnswers(account);
  opened.set(account, answers);
  return answers;
}
