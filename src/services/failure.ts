import { z } from 'zod';
import { refusalDetailsSchema } from '@/domain/callables';
import { Refusal } from '@/domain/refusal';

export interface Failure {
  /** Trying again may work. This is also the outbox's decision to keep a change or give it up. */
  temporary: boolean;
  message: string;
}

/** Given in place of an answer while the server is known to be out of reach. */
export const SILENCE = new Error('The server does not answer.');

const refusedCall = z.object({ details: refusalDetailsSchema });
const refusedByRules = z.object({ code: z.literal('permission-denied') });

/**
 * The one place where errors become words. Only our own server's "no" is definite: a time-out, a stale
 * token and a captive portal's page all are not.
 */
export function failureOf(error: unknown): Failure {
  if (error instanceof Refusal) return { temporary: false, message: error.message };
  const refusal = refusedCall.safeParse(error).data?.details.refusal;
  if (refusal) return { temporary: false, message: refusal };
  if (refusedByRules.safeParse(error).success) {
    return { temporary: false, message: 'You don’t have permission for that.' };
  }
  return { temporary: true, message: 'Can’t reach Cragling. Check your connection and try again.' };
}
