import { getApps, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import {
  type CollectionReference,
  type DocumentData,
  type DocumentReference,
  type Firestore,
  getFirestore,
} from 'firebase-admin/firestore';
import { collectionPath, type ParentId } from '@/domain/documents';
import type { ServerCollections } from './serverDocuments';

// Started on first use: deploys import this file without credentials, and commands pick a target first.
const app = () => getApps().find(({ name }) => name === '[DEFAULT]') ?? initializeApp();

export const database = () => getFirestore(app());
export const accounts = () => getAuth(app());

export const collection = <Path extends keyof ServerCollections>(path: Path, ...[parentId]: ParentId<Path>) =>
  database().collection(collectionPath(path, parentId)) as CollectionReference<ServerCollections[Path]>;

/** The database or a transaction. */
export type Reader = Pick<Firestore, 'getAll'>;

/** Reads documents of different kinds in one round trip. The library's own typing allows only one kind. */
export async function readAll<Docs extends DocumentData[]>(
  reader: Reader,
  ...refs: { [Place in keyof Docs]: DocumentReference<Docs[Place]> }
) {
  const snapshots = await reader.getAll(...refs);
  return snapshots.map((snapshot) => snapshot.data()) as Partial<Docs>;
}
