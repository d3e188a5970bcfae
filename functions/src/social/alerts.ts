import { addDays } from 'date-fns/addDays';
import { without } from 'es-toolkit/array';
import type { Transaction } from 'firebase-admin/firestore';
import type { AlertDoc } from '@/domain/documents';
import { collection } from '../core/database';

const KEPT_DAYS = 30;

/** Tells everyone but the actor. It only writes, so it comes after the transaction's reads. */
export function sendAlerts(transaction: Transaction, recipientIds: readonly string[], alert: AlertDoc): void {
  const expiring = { ...alert, expiresAt: addDays(alert.createdAt, KEPT_DAYS) };
  for (const recipientId of without(recipientIds, alert.actorId)) {
    transaction.create(collection('users/*/alerts', recipientId).doc(), expiring);
  }
}
