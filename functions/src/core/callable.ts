import { type CallableOptions, type CallableRequest, HttpsError, onCall } from 'firebase-functions/https';
import {
  CALLABLE_INPUTS,
  type CallableInput,
  type CallableName,
  type CallableResults,
} from '@/domain/callables';
import type { UserDoc } from '@/domain/documents';
import { parseOrRefuse, Refusal } from '@/domain/refusal';
import { collection } from './database';

type Handler<Name extends CallableName, Caller> = (
  input: CallableInput<Name>,
  caller: Caller,
) => Promise<CallableResults[Name]>;

/** Makes a kind of callable from the way that it identifies its caller. */
const callableFor =
  <Caller>(identify: (request: CallableRequest) => Caller | Promise<Caller>) =>
  <Name extends CallableName>(name: Name, handle: Handler<Name, Caller>, options: CallableOptions = {}) =>
    onCall(options, async (request) => {
      try {
        const caller = await identify(request);
        return await handle(
          parseOrRefuse(CALLABLE_INPUTS[name], request.data) as CallableInput<Name>,
          caller,
        );
      } catch (error) {
        if (!(error instanceof Refusal)) throw error;
        // The client library appends a status to messages, so the words travel in the details.
        throw new HttpsError('failed-precondition', error.message, { refusal: error.message });
      }
    });

/** Not a refusal: a token that failed to refresh looks the same, and the app must keep its queue. */
export const notSignedIn = () => new HttpsError('unauthenticated', 'Sign in first.');

function tokenHolder(request: CallableRequest): string {
  if (!request.auth) throw notSignedIn();
  return request.auth.uid;
}

/** An ID token outlives its account by up to an hour, so the user document is what counts. */
export function livingUser(user: UserDoc | undefined): UserDoc {
  if (!user || user.deleting) throw new Refusal('This account has been deleted.');
  return user;
}

/** For anyone. The handler gets the request. */
export const openCallable = callableFor((request) => request);

/** For any token, even one whose account is on its way out. The handler gets the user id. */
export const tokenCallable = callableFor(tokenHolder);

/** For a signed-in climber whose account exists. The handler gets the user id. */
export const climberCallable = callableFor(async (request) => {
  const userId = tokenHolder(request);
  livingUser((await collection('users').doc(userId).get()).data());
  return userId;
});
