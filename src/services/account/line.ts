import { disableNetwork, doc, enableNetwork, getDocFromServer } from 'firebase/firestore';
import { z } from 'zod';
import type { Services } from '../ports';
import { collectionOf } from '../server';
import type { Choice, Choices } from './choices';

/** When the server last answered, to the minute: the age of what the device shows. */
export const LAST_HEARD: Choice<number | null> = {
  name: 'last-heard',
  schema: z.number().nullable(),
  initial: null,
};

const MINUTE_MS = 60_000;

/** What the connection needs of Firestore. */
export const firestoreLine = (firebase: Services['firebase'], choice: Choices) => ({
  // Firestore works through its calls in order, so a read that follows finds the network on again.
  restart: () => void Promise.allSettled([disableNetwork(firebase().db), enableNetwork(firebase().db)]),

  // No such area exists. A document that is listened to would be answered from memory.
  ping: () => getDocFromServer(doc(collectionOf(firebase().db, 'areas'), 'ping')),

  onAnswer() {
    const heard = choice(LAST_HEARD);
    if (Math.abs(Date.now() - (heard.getState().value ?? 0)) >= MINUTE_MS)
      heard.setState({ value: Date.now() });
  },
});
