import { codeRef, issueCode } from '../../functions/src/people/signInCodes';

export const dropCode = (email: string) => codeRef(email).delete();

/** A working code, with no mail and no wait after the last one. */
export async function freshCode(email: string) {
  let issued = '';
  await dropCode(email);
  await issueCode(email, async (code) => void (issued = code));
  return issued;
}
