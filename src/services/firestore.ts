import type { FirebaseApp } from 'firebase/app';
import { initializeFirestore, memoryEagerGarbageCollector, memoryLocalCache } from 'firebase/firestore';

/**
 * By default Firestore holds on to some 40 MB of what it has read, and searches it at every query.
 * The app keeps copies of its own, so a document may go as soon as nothing listens to it.
 */
export const openFirestore = (app: FirebaseApp) =>
  initializeFirestore(app, {
    localCache: memoryLocalCache({ garbageCollector: memoryEagerGarbageCollector() }),
  });
