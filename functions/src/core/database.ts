import { getApps, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { type CollectionReference, getFirestore } from 'firebase-admin/firestore';
import { collectionPath, type ParentId } from '@/domain/documents';
import type { ServerCollections } from './serverDocuments';

// Started on first use: deploys import this file without credentials, and commands pick a target first.
const app = () => getApps().find(({ name }) => name === '[DEFAULT]') ?? initializeApp();

export const database = () => getFirestore(app());
export const accounts = () => getAuth(app());

export const collection = <Path extends keyof ServerCollections>(path: Path, ...[parentId]: ParentId<Path>) =>
  database().collection(collectionPath(path, parentId)) as CollectionReference<ServerCollections[Path]>;
