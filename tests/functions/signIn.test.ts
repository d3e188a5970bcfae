import { randomBytes, randomUUID } from 'node:crypto';
import { range } from 'es-toolkit/math';
import { delay } from 'es-toolkit/promise';
import { Timestamp } from 'firebase-admin/firestore';
import { SIGN_IN_CODE } from '@/domain/codes';
import { characterSchema } from '@/domain/people';
import { callFunction, newClimber } from '../../dev/drive/climbers';
import { urlOf } from '../../dev/stack/address';
import { fingerprint } from '../../functions/src/core/codes';
import { accounts, collection } from '../../functions/src/core/database';
import { throttle } from '../../functions/src/core/throttle';
import { sendMail } from '../../functions/src/people/mailer';
import { requestCode } from '../../functions/src/people/signIn';

// Only in this process: the emulator's functions send real mail.
jest.mock('../../functions/src/people/mailer', () => ({ SMTP_URL: 'SMTP_URL', sendMail: jest.fn() }));

const WRONG_CODE = 'OOOOOOOO';

const newAddress = () => `${randomUUID()}@cragling.example`;
const storedCode = (email) => collection('signInCodes').doc(fingerprint(email));
const request = (email, headers) => callFunction('requestCode', { email }, headers);
const verify = (email, code, retryKey) => callFunction('verifyCode', { email, code, retryKey });
const mailsTo = async (email) => (await fetch(`${urlOf('desk')}/mail?to=${email}`)).json();

async function mailedCode(email) {
  await request(email);
  const [newest] = await mailsTo(email);
  return newest.subject.slice(0, 8);
}

const allowResend = (email) =>
  storedCode(email).update({ issuedAt: Date.now() - SIGN_IN_CODE.resendAfterSeconds * 1000 });

/** Resolves once the request is waiting for the mail server, with the way to make that fail. */
const hangingRequest = (email) =>
  new Promise((resolve) => {
    jest
      .mocked(sendMail)
      .mockImplementationOnce(() => new Promise((_, reject) => resolve(() => fail(reject))));
    const hanging = requestCode.run({ data: { email }, rawRequest: new Map() });
    function fail(reject) {
      reject(new Error('Greeting never received'));
      return expect(hanging).rejects.toThrow('Greeting');
    }
  });

/** The user that Auth takes the custom token for. */
async function userIdOf({ token }) {
  const response = await fetch(
    `${urlOf('auth')}/identitytoolkit.googleapis.com/v1/accounts:signInWithCustomToken?key=demo`,
    { method: 'POST', headers: { 'content-type': 'application/json' }, body: JSON.stringify({ token }) },
  );
  return (await accounts().verifyIdToken((await response.json()).idToken)).uid;
}

const signIn = async (email) => userIdOf(await verify(email, await mailedCode(email)));

describe('accounts', () => {
  test('the first sign-in makes an account, and the next finds it', async () => {
    const email = `lynn.hill.${newAddress()}`;
    const userId = await signIn(email);

    expect((await collection('users').doc(userId).get()).data()).toMatchObject({ email, deleting: false });
    const character = characterSchema.parse((await collection('characters').doc(userId).get()).data());
    expect(character).toMatchObject({ xp: 0, level: 1, equipped: [] });
    expect(character.displayName).not.toMatch(/lynn|hill/i);
    expect(await signIn(email)).toBe(userId);
  });

  test('signing in finishes an interrupted deletion and starts afresh', async () => {
    const { userId, email } = await newClimber();
    await collection('users').doc(userId).update({ deleting: true });

    expect(await signIn(email)).not.toBe(userId);
    expect((await collection('users').doc(userId).get()).exists).toBe(false);
    expect((await collection('characters').doc(userId).get()).exists).toBe(false);
  });

  test('an address that a user gave to Auth without proof does not lead into their account', async () => {
    const other = await newClimber();
    const email = newAddress();
    await accounts().updateUser(other.userId, { email });

    expect(await signIn(email)).not.toBe(other.userId);
    expect(await signIn(other.email)).toBe(other.userId);
  });

  test('the answers are the same with and without an account', async () => {
    const answersFor = async (email) => [
      await verify(email, WRONG_CODE).catch(String),
      await request(email),
      await verify(email, WRONG_CODE).catch(String),
    ];
    expect(await answersFor((await newClimber()).email)).toEqual(await answersFor(newAddress()));
  });
});

describe('codes', () => {
  test('the mail holds the code, and the database holds neither it nor the address', async () => {
    const email = newAddress();
    const code = await mailedCode(email);

    const [mail] = await mailsTo(email);
    expect(mail.text).toContain(code);
    expect(mail.html).toContain(code);
    const stored = (await storedCode(email).get()).data();
    expect(JSON.stringify(stored)).not.toMatch(new RegExp(`${code}|@`));
    expect(stored.expiresAt.toMillis() - stored.issuedAt).toBe(10 * 60_000);
  });

  test('case and stray spaces do not matter, and a code works once', async () => {
    const email = newAddress();
    const code = await mailedCode(email);

    const typed = ` ${code.slice(0, 4)} ${code.slice(4)}\n`.toLowerCase();
    await expect(verify(` ${email.toUpperCase()} `, typed)).resolves.toHaveProperty('token');
    await expect(verify(email, code)).rejects.toThrow('That code has expired');
  });

  test('the device that used a code can retry with it, even at once, and nobody else can', async () => {
    const [email, retryKey] = [newAddress(), randomUUID()];
    const code = await mailedCode(email);

    const userIds = await Promise.all(range(3).map(() => verify(email, code, retryKey).then(userIdOf)));
    const userId = await userIdOf(await verify(email, code, retryKey));
    expect(userIds).toEqual([userId, userId, userId]);
    await expect(verify(email, code, randomUUID())).rejects.toThrow('That code has expired');
    await expect(verify(email, code)).rejects.toThrow('That code has expired');
    await expect(verify(email, WRONG_CODE, retryKey)).rejects.toThrow('That code is wrong');
  });

  test('a code is good only for its own address', async () => {
    const [mine, theirs] = [newAddress(), newAddress()];
    await request(theirs);
    await expect(verify(theirs, await mailedCode(mine))).rejects.toThrow('That code is wrong');
  });

  test('an expired code is refused, though its document is still there', async () => {
    const email = newAddress();
    const code = await mailedCode(email);
    await storedCode(email).update({ expiresAt: Timestamp.fromMillis(Date.now() - 1) });
    await expect(verify(email, code)).rejects.toThrow('That code has expired');
  });

  test.each([
    [SIGN_IN_CODE.tries - 1, 'fulfilled'],
    [SIGN_IN_CODE.tries, 'rejected'],
  ])('after %i wrong tries the right code is %s', async (wrongTries, status) => {
    const email = newAddress();
    const code = await mailedCode(email);
    for (let tried = 0; tried < wrongTries; tried++) {
      await expect(verify(email, WRONG_CODE)).rejects.toThrow('That code is wrong');
    }
    expect(await Promise.allSettled([verify(email, code)])).toMatchObject([{ status }]);
  });

  test('asking again at once keeps the code, and asking later replaces it', async () => {
    const email = newAddress();
    const first = await mailedCode(email);
    await request(email);
    expect(await mailsTo(email)).toHaveLength(1);

    await allowResend(email);
    const second = await mailedCode(email);
    await expect(verify(email, first)).rejects.toThrow('That code is wrong');
    await expect(verify(email, second)).resolves.toHaveProperty('token');
  });

  test('when the mail server fails, so does the request, and the next one sends a mail', async () => {
    const email = newAddress();
    jest.mocked(sendMail).mockRejectedValueOnce(new Error('421 Service not available'));
    await expect(requestCode.run({ data: { email }, rawRequest: new Map() })).rejects.toThrow('421');
    await expect(verify(email, await mailedCode(email))).resolves.toHaveProperty('token');
  });

  test('a retry waits for a mail that hangs, and sends its own when that fails', async () => {
    const email = newAddress();
    const fail = await hangingRequest(email);
    const retry = mailedCode(email);
    expect(await Promise.race([retry, delay(500).then(() => 'waiting')])).toBe('waiting');
    await fail();
    await expect(verify(email, await retry)).resolves.toHaveProperty('token');
  });

  test('a mail that arrived and was used, although its server failed, revives no earlier code', async () => {
    const email = newAddress();
    const earlier = await mailedCode(email);
    await allowResend(email);
    const fail = await hangingRequest(email);
    await verify(email, jest.mocked(sendMail).mock.lastCall[1].subject.slice(0, 8));
    await fail();
    await expect(verify(email, earlier)).rejects.toThrow('That code has expired');
  });

  test('a mail that fails spares the code before it, and the code after it', async () => {
    const [resent, overtaken] = [newAddress(), newAddress()];
    const before = await mailedCode(resent);
    await allowResend(resent);
    const failures = [await hangingRequest(resent), await hangingRequest(overtaken)];
    await allowResend(overtaken);
    const after = await mailedCode(overtaken);
    for (const fail of failures) await fail();

    await expect(verify(resent, before)).resolves.toHaveProperty('token');
    await expect(verify(overtaken, after)).resolves.toHaveProperty('token');
  });
});

describe('throttles', () => {
  test('of a crowd that arrives at once, exactly the allowed number get through', async () => {
    const [limit, who] = [{ name: 'crowd', most: 20, minutes: 1 }, randomUUID()];
    const outcomes = await Promise.allSettled(range(25).map(() => throttle(limit, who)));
    expect(outcomes.flatMap(({ reason }) => reason?.message ?? [])).toEqual(
      Array(5).fill('Too many tries. Try again in 1 minute.'),
    );
  });

  test('an address gets eight requests an hour', async () => {
    const email = newAddress();
    for (let asked = 0; asked < 8; asked++) await request(email);
    await expect(request(email)).rejects.toThrow('Too many tries. Try again in 60 minutes.');

    const counter = collection('throttles').doc(fingerprint('codes for an address', email));
    await counter.update({ expiresAt: Timestamp.fromMillis(Date.now() - 1) });
    await expect(request(email)).resolves.toBeNull();
  });

  test('a network is counted by the address that the front end added, whatever the client claims', async () => {
    const network = `2001:db8:${randomBytes(2).toString('hex')}:${randomBytes(2).toString('hex')}`;
    const from = (forwardedFor) => request(newAddress(), { 'x-forwarded-for': forwardedFor });
    await from(`${network}::1`);
    await collection('throttles').doc(fingerprint('codes from a network', network)).update({ count: 300 });

    await expect(from(`192.0.2.1, ${network}:a:b:c:d`)).rejects.toThrow('Too many tries');
    await expect(from(`${network}::1, 192.0.2.1`)).resolves.toBeNull();
  });
});
