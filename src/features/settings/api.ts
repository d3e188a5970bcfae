import { noop } from 'es-toolkit/function';
import { withTimeout } from 'es-toolkit/promise';
import { deleteDoc, doc, serverTimestamp, setDoc } from 'firebase/firestore';
import type { FeedbackDoc } from '@/domain/documents';
import type { Account } from '@/services/account/account';
import type { Services } from '@/services/ports';
import { collectionOf } from '@/services/server';
import { PUSH_CHOICE } from './pushChoice';

/** Signing out waits no longer than this for a weak signal. */
const PARTING_PATIENCE_MS = 3000;

const pushTokenDoc = ({ server, userId }: Account, tokenId: string) =>
  doc(collectionOf(server.db, 'users/*/pushTokens', userId), tokenId);

export const storePushToken = (account: Account, tokenId: string, token: string) =>
  account.server.request(() => setDoc(pushTokenDoc(account, tokenId), { token, createdAt: Date.now() }));

export const dropPushToken = (account: Account, tokenId: string) =>
  account.server.request(() => deleteDoc(pushTokenDoc(account, tokenId)));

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
export async function leaveAccount({ push }: Services, account: Account) {
  const { tokenId } = account.choice(PUSH_CHOICE).getState().value;
  if (tokenId) {
    const stopPushes = () => Promise.allSettled([dropPushToken(account, tokenId), push.unregister()]);
    await withTimeout(stopPushes, PARTING_PATIENCE_MS).catch(noop);
  }
  await account.signOut();
}

/** Deletes the account on the server, and then what only the device can reach. */
export async function destroyAccount({ media, push }: Services, account: Account) {
  const { photoKeys } = await account.server.call('deleteAccount', {});
  void Promise.allSettled([push.unregister(), ...photoKeys.map((key) => media?.remove(key))]);
  await account.forget();
}
