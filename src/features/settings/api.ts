import { compact, difference } from 'es-toolkit/array';
import { noop } from 'es-toolkit/function';
import { withTimeout } from 'es-toolkit/promise';
import { doc, query, serverTimestamp, setDoc, where } from 'firebase/firestore';
import type { FeedbackDoc } from '@/domain/documents';
import type { Account } from '@/services/account/account';
import { failureOf } from '@/services/failure';
import type { MediaStore, Services } from '@/services/ports';
import { collectionOf, patiently } from '@/services/server';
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

/** Gives the keys that went. A store that fails must not keep anyone from deleting their account. */
async function removePhotos(media: MediaStore, keys: string[]) {
  const outcomes = await Promise.allSettled(keys.map((key) => patiently(() => media.remove(key))));
  return keys.filter((_, at) => outcomes[at]?.status === 'fulfilled');
}

async function screenshotKeysOf({ server, userId }: Account) {
  const sent = await server
    .readAll(query(collectionOf(server.db, 'feedback'), where('userId', '==', userId)))
    // The rules refuse an account whose deletion has begun, and that must still be able to finish it.
    .catch((error) => (failureOf(error).temporary ? Promise.reject(error) : []));
  return compact(sent.map(({ screenshotKey }) => screenshotKey));
}

/** Screenshots go first: only a device can reach them, and the server may finish a deletion without one. */
export async function destroyAccount({ media }: Services, account: Account) {
  const removed = media ? await removePhotos(media, await screenshotKeysOf(account)) : [];
  const { photoKeys } = await account.server.call('deleteAccount', {});
  if (media) void removePhotos(media, difference(photoKeys, removed));
  await account.forget();
}
