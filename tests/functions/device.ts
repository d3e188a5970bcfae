import { retry } from 'es-toolkit/function';
import { runAs } from '../../dev/drive/reads';
import * as functions from '../../functions/src';

/**
 * A caller that tries again after anything but a refusal, as the outbox does. Its calls run in this process,
 * because the Functions emulator starts a process of its own for each call that overlaps another.
 */
export const deviceOf = (userId) => ({
  userId,
  call: (name, data) =>
    retry(() => runAs(userId, functions[name], data), {
      retries: 3,
      shouldRetry: (error) => !error.details?.refusal,
    }),
});
