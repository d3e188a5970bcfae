import { onSchedule } from 'firebase-functions/scheduler';
import { tokenCallable } from '../core/callable';
import { collection } from '../core/database';
import { eraseAccount } from './eraseAccount';

const timeoutSeconds = 540;

export const deleteAccount = tokenCallable('deleteAccount', (_, userId) => eraseAccount(userId), {
  timeoutSeconds,
});

/** Finishes the deletions that were interrupted and that nobody asked for again. */
export const finishDeletions = onSchedule({ schedule: 'every 60 minutes', timeoutSeconds }, async () => {
  const { docs } = await collection('users').where('deleting', '==', true).get();
  const outcomes = await Promise.allSettled(docs.map(({ id }) => eraseAccount(id)));
  const failures = outcomes.flatMap((outcome) => (outcome.status === 'rejected' ? [outcome.reason] : []));
  if (failures.length > 0) throw new AggregateError(failures, 'Some accounts are not fully deleted yet.');
});
