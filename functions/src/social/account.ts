import type { Transaction } from 'firebase-admin/firestore';
import { livingUser } from '../core/callable';
import { collection } from '../core/database';

/** Keeps the account from starting its deletion until the transaction ends, so that nothing is left behind it. */
export async function holdAccount(transaction: Transaction, userId: string): Promise<void> {
  livingUser((await transaction.get(collection('users').doc(userId))).data());
}
