import { chunk } from 'es-toolkit/array';
import { withTimeout } from 'es-toolkit/promise';
import {
  collection,
  type CollectionReference,
  documentId,
  type DocumentReference,
  type Firestore,
  getDocFromServer,
  getDocsFromServer,
  query,
  type Query,
  where,
} from 'firebase/firestore';
import { httpsCallable } from 'firebase/functions';
import {
  CALLABLE_INPUTS,
  type CallableInput,
  type CallableName,
  type CallableResults,
} from '@/domain/callables';
import { collectionPath, type Collections, type ParentId } from '@/domain/documents';
import { LIMITS } from '@/domain/limits';
import { parseOrRefuse } from '@/domain/refusal';
import type { Services } from './ports';

/** A weak signal hangs rather than fails, so nothing waits longer than this. */
const PATIENCE_MS = 30_000;

export const collectionOf = <Path extends keyof Collections>(
  db: Firestore,
  path: Path,
  ...[parentId]: ParentId<Path>
) =>
  collection(db, collectionPath(path, parentId)) as CollectionReference<Collections[Path], Collections[Path]>;

export const inQueryBatches = (ids: readonly string[]) => chunk(ids, LIMITS.idsPerQuery);

/** Decides whether a request is sent, and how long it is waited for. */
export type Requester = <Result>(send: () => Promise<Result>) => Promise<Result>;

export const patiently: Requester = (send) => withTimeout(send, PATIENCE_MS);

/** Reads never come from Firestore's memory cache, which would answer an offline query with nothing and call it a success. */
export function connectServer(firebase: Services['firebase'], request = patiently) {
  /** The documents by id, in the query's order. */
  async function readMap<Doc>(source: Query<Doc>): Promise<Map<string, Doc>> {
    const { docs } = await request(() => getDocsFromServer(source));
    return new Map(docs.map((snapshot) => [snapshot.id, snapshot.data()]));
  }

  return {
    get db() {
      return firebase().db;
    },
    request,
    readMap,

    readAll: async <Doc>(source: Query<Doc>) => [...(await readMap(source)).values()],

    readOne: async <Doc>(source: DocumentReference<Doc>) =>
      (await request(() => getDocFromServer(source))).data() ?? null,

    /** Leaves out the ids that have no document. */
    async readByIds<Doc>(
      source: CollectionReference<Doc>,
      ids: readonly string[],
    ): Promise<Map<string, Doc>> {
      const batches = inQueryBatches(ids).map((batch) =>
        readMap(query(source, where(documentId(), 'in', batch))),
      );
      return new Map((await Promise.all(batches)).flatMap((found) => [...found]));
    },

    async call<Name extends CallableName>(
      name: Name,
      input: CallableInput<Name>,
    ): Promise<CallableResults[Name]> {
      const checked = parseOrRefuse(CALLABLE_INPUTS[name], input);
      const send = () => httpsCallable<unknown, CallableResults[Name]>(firebase().functions, name)(checked);
      return (await request(send)).data;
    },
  };
}
export type Server = ReturnType<typeof connectServer>;
