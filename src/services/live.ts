import {
  type DocumentReference,
  onSnapshot,
  type Query,
  type QueryDocumentSnapshot,
  type SnapshotMetadata,
} from 'firebase/firestore';
import { afterFrame } from '@/lib/afterFrame';
import type { Slot } from './answers/slots';
import { SILENCE } from './failure';
import type { Stop } from './ports';

interface LiveListener<Value> {
  onData(value: Value): void;
  onOffline(error: Error): void;
  /** The rules said no, and the source has ended. */
  onRefused(error: Error): void;
}

export type LiveSource<Value> = (listener: LiveListener<Value>) => Stop;

/** A source whose last answer the device keeps. */
export type KeptSource<Value> = LiveSource<Value> & { slot?: Slot<Value> };

export const keptIn = <Value>(slot: Slot<Value>, source: LiveSource<NoInfer<Value>>): KeptSource<Value> =>
  Object.assign(source, { slot });

const WITH_METADATA = { includeMetadataChanges: true };

// Offline, Firestore answers from its memory cache, where "nothing" does not mean that there is nothing.
function report<Value>(listener: LiveListener<Value>, { fromCache }: SnapshotMetadata, value: Value) {
  if (fromCache) listener.onOffline(SILENCE);
  else listener.onData(value);
}

export const liveSnapshots =
  <Doc>(source: Query<Doc>): LiveSource<QueryDocumentSnapshot<Doc>[]> =>
  (listener) =>
    onSnapshot(
      source,
      WITH_METADATA,
      ({ docs, metadata }) => report(listener, metadata, docs),
      listener.onRefused,
    );

/** A time that the server has yet to set reads as the device's. */
export const contentOf = <Doc>(found: QueryDocumentSnapshot<Doc>) =>
  found.data({ serverTimestamps: 'estimate' });

export const liveQuery =
  <Doc>(source: Query<Doc>): LiveSource<Doc[]> =>
  (listener) =>
    liveSnapshots(source)({
      ...listener,
      onData: (docs) => listener.onData(docs.map(contentOf)),
    });

export const liveDocument =
  <Doc>(source: DocumentReference<Doc>): LiveSource<Doc | null> =>
  (listener) =>
    onSnapshot(
      source,
      WITH_METADATA,
      (found) => report(listener, found.metadata, found.data() ?? null),
      listener.onRefused,
    );

/** Starting a listener is work for Firestore, which would hold up the screen that asks for it. */
export function followAfterPaint<Value>(source: LiveSource<Value>, listener: LiveListener<Value>): Stop {
  let wanted = true;
  let stop: Stop | undefined;
  void afterFrame().then(() => wanted && (stop = source(listener)));
  return () => {
    wanted = false;
    stop?.();
  };
}
