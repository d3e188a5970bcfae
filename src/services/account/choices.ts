import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { UserShelf } from './base';

/** Something small that the user chose on this device, such as their filters. */
export interface Choice<Value> {
  name: string;
  schema: z.ZodType<Value>;
  initial: Value;
}

const storedSchema = z.object({ name: z.string(), value: z.unknown() });

/** Read from the device once, before the first screen, and synchronously from then on. */
export async function openChoices({ shelf, keys }: UserShelf) {
  const stored = await shelf.read(await shelf.keysIn(keys.choices).catch(() => []), storedSchema);
  const stores = new Map<string, unknown>();

  function open<Value>({ name, schema, initial }: Choice<Value>) {
    const found = schema.safeParse(stored.find((entry) => entry.name === name)?.value, { jitless: true });
    const store = createStore(() => ({ value: found.success ? found.data : initial }));
    store.subscribe(({ value }) => void shelf.cache({ [keys.choices + name]: { name, value } }));
    return store;
  }

  return function storeOf<Value>(choice: Choice<Value>) {
    if (!stores.has(choice.name)) stores.set(choice.name, open(choice));
    return stores.get(choice.name) as StoreApi<{ value: Value }>;
  };
}
export type Choices = Awaited<ReturnType<typeof openChoices>>;
