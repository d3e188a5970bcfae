import { openCallable } from '../core/callable';
import { accounts } from '../core/database';
import { type RateLimit, resetThrottle, throttle } from '../core/throttle';
import { accountFor } from './account';
import { codeMail } from './codeMail';
import { sendMail, SMTP_URL } from './mailer';
import { networkOf } from './network';
import { issueCode, redeemCode } from './signInCodes';

const PER_ADDRESS: RateLimit = { name: 'codes for an address', most: 8, minutes: 60 };
/** Roomy, since a whole club can share the Wi-Fi of one hut. */
const PER_NETWORK: RateLimit = { name: 'codes from a network', most: 300, minutes: 15 };

/** Never looks at the accounts, so neither its answer nor its timing tells whether one exists. */
export const requestCode = openCallable(
  'requestCode',
  async ({ email }, { rawRequest }) => {
    await throttle(PER_NETWORK, networkOf(rawRequest.get('x-forwarded-for')));
    await throttle(PER_ADDRESS, email);
    await issueCode(email, (code) => sendMail(email, codeMail(code)));
    return null;
  },
  { secrets: [SMTP_URL] },
);

export const verifyCode = openCallable('verifyCode', async ({ email, code, retryKey }) => {
  const newUserId = await redeemCode(email, code, retryKey);
  const [userId] = await Promise.all([accountFor(email, newUserId), resetThrottle(PER_ADDRESS, email)]);
  return { token: await accounts().createCustomToken(userId) };
});
