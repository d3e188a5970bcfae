import { compact, difference } from 'es-toolkit/array';
import { noop } from 'es-toolkit/function';
import { withTimeout } from 'es-toolkit/promise';
import { doc, query, serverTimestamp, setDoc, where } from 'firebase/firestore';
import type { FeedbackDoc } from '@/domain/documents';
import type { Account } from '@/services/account/account';
import { failureOf } from '@/services/failure';
import { discardPhotos } from '@/services/photos/discards';
import type { Services } from '@/services/ports';
import { collectionOf } from '@/services/server';
import { dropPushToken, unregisterPhone } from './push/api';
import { PUSH_CHOICE } from './push/choice';

/** Signing out waits no longer than this for a weak signal. */
const PARTING_PATIENCE_MS = 3000;

/** The id is the form's own, so that sending again after a time-out leaves one copy. */
export const postFeedback = (
  { server, userId }: Account,
  feedbackId: string,
  feedback: Pick<FeedbackDoc, 'text' | 'screenshotKey'>,
) =>
  server.request(() =>
    setDoc(doc(collectionOf(server.db, 'feedback'), feedbackId), {
      ...feedback,
      userId,
      createdAt: serverTimestamp(),
    }),
  );

/** Signs out. The user's queue and copies stay on the device for their return. */
export async function leaveAccount(services: Services, account: Account) {
  const { tokenId } = account.choice(PUSH_CHOICE).getState().value;
  if (tokenId) {
    const stopPushes = () => Promise.allSettled([dropPushToken(account, tokenId), unregisterPhone(services)]);
    await withTimeout(stopPushes, PARTING_PATIENCE_MS).catch(noop);
  }
  await account.signOut();
}

async function screenshotKeysOf({ server, userId }: Account) {
  const sent = await server
    .readAll(query(collectionOf(server.db, 'feedback'), where('userId', '==', userId)))
    // The rules refuse an account whose deletion has begun, and that must still be able to finish it.
    .catch((error) => (failureOf(error).temporary ? Promise.reject(error) : []));
  return compact(sent.map(({ screenshotKey }) => screenshotKey));
}

/** Screenshots go first: only a device can reach them, and the server may finish a deletion without one. */
export async function destroyAccount(services: Services, account: Account) {
  const screenshotKeys = services.media ? await screenshotKeysOf(account) : [];
  await discardPhotos(services, screenshotKeys);
  const { photoKeys } = await account.server.call('deleteAccount', {});
  void discardPhotos(services, difference(photoKeys, screenshotKeys));
  await account.forget();
}
