import { randomUUID } from 'node:crypto';
import {
  type CallableInput,
  type CallableName,
  type CallableResults,
  refusalDetailsSchema,
} from '@/domain/callables';
import { Refusal } from '@/domain/refusal';
import { accounts, collection } from '../../functions/src/core/database';
import { setUpAccount } from '../../functions/src/people/newAccount';
import { PROJECT_ID } from '../ports';
import { urlOf } from '../stack/address';

async function post<Reply>(url: string, body: unknown, headers: Record<string, string> = {}): Promise<Reply> {
  const response = await fetch(url, {
    method: 'POST',
    headers: { 'content-type': 'application/json', ...headers },
    body: JSON.stringify(body),
  });
  return (await response.json()) as Reply;
}

type CallableReply<Result> =
  { result: Result } | { error: { status: string; message: string; details?: unknown } };

/** Calls a function over HTTP as the app does. A refusal rejects as a `Refusal` with its words. */
export async function callFunction<Name extends CallableName>(
  name: Name,
  data: CallableInput<Name>,
  headers?: Record<string, string>,
): Promise<CallableResults[Name]> {
  const url = `${urlOf('functions')}/${PROJECT_ID}/us-central1/${name}`;
  const reply = await post<CallableReply<CallableResults[Name]>>(url, { data }, headers);
  if ('result' in reply) return reply.result;
  const details = refusalDetailsSchema.safeParse(reply.error.details);
  throw details.success
    ? new Refusal(details.data.refusal)
    : new Error(`${reply.error.status}: ${reply.error.message}`);
}

/** Acts as an existing user. The Auth emulator takes plain JSON for a custom token. */
async function actAs(userId: string) {
  const { idToken } = await post<{ idToken: string }>(
    `${urlOf('auth')}/identitytoolkit.googleapis.com/v1/accounts:signInWithCustomToken?key=demo`,
    { token: JSON.stringify({ uid: userId }), returnSecureToken: true },
  );
  const call = <Name extends CallableName>(name: Name, data: CallableInput<Name>) =>
    callFunction(name, data, { authorization: `Bearer ${idToken}` });
  return { userId, call };
}

/** A brand-new account on the emulators. */
export async function newClimber(
  displayName?: string,
  userId: string = randomUUID(),
  email = `${userId}@cragling.example`,
) {
  await accounts().createUser({ uid: userId, email, emailVerified: true });
  await setUpAccount(userId, email);
  if (displayName) await collection('characters').doc(userId).update({ displayName });
  return { ...(await actAs(userId)), email };
}
export type TestClimber = Awaited<ReturnType<typeof newClimber>>;
