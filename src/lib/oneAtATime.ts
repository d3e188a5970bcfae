import { Mutex } from 'es-toolkit/promise';

/** Makes a runner that starts each job only after the ones handed to it earlier have ended. */
export function oneAtATime() {
  const mutex = new Mutex();
  return async <Result>(job: () => Promise<Result>): Promise<Result> => {
    await mutex.acquire();
    try {
      return await job();
    } finally {
      mutex.release();
    }
  };
}
