import { emailSchema } from '@/domain/codes';
import { parseOrRefuse, Refusal } from '@/domain/refusal';
import { collection } from '../../functions/src/core/database';

/** The id of the account that signs in with this address. */
export async function userIdByEmail(address: string): Promise<string> {
  const email = parseOrRefuse(emailSchema, address);
  const { docs } = await collection('users').where('email', '==', email).get();
  const user = docs.find((doc) => !doc.data().deleting);
  if (!user) throw new Refusal(`Nobody has signed in as ${email} yet.`);
  return user.id;
}
