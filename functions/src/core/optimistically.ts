import { retry } from 'es-toolkit/function';
import { random } from 'es-toolkit/math';
import { GrpcStatus } from 'firebase-admin/firestore';
import { z } from 'zod';

const overtaken = z.object({
  code: z.literal([
    GrpcStatus.FAILED_PRECONDITION,
    GrpcStatus.ALREADY_EXISTS,
    GrpcStatus.NOT_FOUND,
    GrpcStatus.ABORTED,
  ]),
});

/** Whether a write with preconditions failed because someone else wrote first. */
export const wasOvertaken = (error: unknown) => overtaken.safeParse(error).success;

/**
 * Repeats `attempt`, which reads and then writes with preconditions, until nobody has written in between.
 * For documents that a crowd changes at once: transactions would abort each other, while here one always wins.
 */
export const optimistically = (attempt: () => Promise<void>): Promise<void> =>
  retry(attempt, {
    retries: 20,
    delay: (attempts) => random(50 * (attempts + 1)),
    shouldRetry: wasOvertaken,
  });
