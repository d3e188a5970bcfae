import { accounts, collection } from '../../functions/src/core/database';
import { setUpAccount } from '../../functions/src/people/newAccount';
import { loadValleyCatalogue } from './catalogue';
import { SAMPLE_LOGINS } from './logins';

export async function loadSampleWorld() {
  if ((await collection('guides').doc('heron-buttress').get()).exists) return;
  const logins = Object.values(SAMPLE_LOGINS);
  await accounts().importUsers(
    logins.map(({ userId, email }) => ({ uid: userId, email, emailVerified: true })),
  );
  for (const { userId, email, name } of logins) {
    await setUpAccount(userId, email);
    await collection('characters').doc(userId).update({ displayName: name });
  }
  await loadValleyCatalogue(SAMPLE_LOGINS.steward.userId);
}
