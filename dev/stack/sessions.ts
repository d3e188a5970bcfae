import { accounts } from '../../functions/src/core/database';
import { PROJECT_ID } from '../ports';
import { urlOf } from './address';

/** Loading saved accounts makes the Auth emulator revoke their tokens, which would sign everyone out. */
export async function keepEarlierSignIns() {
  for (const { uid } of (await accounts().listUsers()).users) {
    await fetch(`${urlOf('auth')}/identitytoolkit.googleapis.com/v1/projects/${PROJECT_ID}/accounts:update`, {
      method: 'POST',
      headers: { authorization: 'Bearer owner', 'content-type': 'application/json' },
      body: JSON.stringify({ localId: uid, validSince: '1' }),
    });
  }
}
