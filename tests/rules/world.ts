import { readFileSync } from 'node:fs';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { setLogLevel } from 'firebase/firestore';
import { memoize } from 'es-toolkit/function';
import { docIds } from '@/domain/documents';
import { pleasantLook } from '@/domain/look';
import { FIRST_PREFERENCES } from '@/domain/people';

export const USER = {
  ...FIRST_PREFERENCES,
  email: 'a@cragling.example',
  createdAt: 1,
  logRevision: 0,
  deleting: false,
};
export const CHARACTER = {
  displayName: 'Keen Pika',
  look: pleasantLook(() => 0),
  equipped: [],
  xp: 0,
  level: 1,
};

export const accountsOf = (...userIds) => Object.fromEntries(userIds.map((id) => [`users/${id}`, USER]));

export function membership(teamKind, teamId, userId, role = 'member', status = 'active') {
  const id = docIds.membership({ teamKind, teamId }, userId);
  return { [`memberships/${id}`]: { teamKind, teamId, userId, role, status } };
}

/** Whether the rules let a request through. Any other failure fails the test. */
export const allowed = (request) =>
  request.then(
    () => true,
    (error) => {
      if (error.code !== 'permission-denied') throw error;
      return false;
    },
  );

/** Gives a test file the real rules on an empty project of its own. */
export function rulesWorld(name) {
  const projectId = `demo-rules-${name}`;
  const admin = getFirestore(initializeApp({ projectId }, projectId));
  let environment;

  beforeAll(async () => {
    // The client logs every denial.
    setLogLevel('silent');
    const rules = readFileSync('firestore.rules', 'utf8');
    environment = await initializeTestEnvironment({ projectId, firestore: { rules } });
    await environment.clearFirestore();
  });
  afterAll(() => environment.cleanup());

  return {
    /** The database as a user sees it, or with `null` as someone who is signed out. */
    as: memoize((userId) =>
      (userId ? environment.authenticatedContext(userId) : environment.unauthenticatedContext()).firestore(),
    ),
    /** Writes documents by path, past the rules. `null` deletes. */
    seed(documents) {
      const batch = admin.batch();
      for (const [path, data] of Object.entries(documents)) {
        if (data) batch.set(admin.doc(path), data);
        else batch.delete(admin.doc(path));
      }
      return batch.commit();
    },
  };
}
