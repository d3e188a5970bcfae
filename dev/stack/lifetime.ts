import { spawn } from 'node:child_process';
import { createWriteStream } from 'node:fs';
import { constants } from 'node:os';
import { once } from 'es-toolkit/function';

const cleanups: (() => unknown)[] = [];

export const onStop = (cleanup: () => unknown) => void cleanups.unshift(cleanup);

const stop = once(async (exitCode: number, problem?: unknown) => {
  if (problem) console.error(problem instanceof Error ? problem.message : problem);
  for (const cleanup of cleanups) await cleanup();
  process.exit(exitCode);
});

/** Runs `main`, which may give an exit code, then stops all that it started: also when it fails, and on Ctrl-C. */
export function runThenStop(main: () => Promise<number | void>) {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP'] as const) {
    process.on(signal, () => void stop(128 + constants.signals[signal]));
  }
  main().then(
    (exitCode) => stop(exitCode ?? 0),
    (problem: unknown) => stop(1, problem),
  );
}

interface ServerProgram {
  title: string;
  command: [string, ...string[]];
  cwd?: string;
  env: Record<string, string>;
  /** What it prints when it is ready. */
  ready: RegExp;
  logFile: string;
}

/** Resolves once the program is ready, with a way to stop it early. */
export async function startProgram({
  title,
  command: [program, ...args],
  cwd,
  env,
  ready,
  logFile,
}: ServerProgram) {
  // Detached, so that it hears Ctrl-C once, from here: a second one would cut its clean-up short.
  const child = spawn(program, args, {
    cwd,
    env: { ...process.env, ...env },
    detached: true,
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const log = createWriteStream(logFile);
  for (const output of [child.stdout, child.stderr]) output.pipe(log, { end: false });

  const exited = new Promise((resolve) => child.on('exit', resolve));
  const end = () => child.kill('SIGINT') && exited;
  onStop(end);
  void exited.then(() => child.killed || stop(1, `${title} stopped. The reason is in ${logFile}`));
  await new Promise<void>((resolve) =>
    child.stdout.on('data', (text) => ready.test(String(text)) && resolve()),
  );
  return end;
}
