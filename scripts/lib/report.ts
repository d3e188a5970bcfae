import type { SkippedRow } from './table';

export function listSkipped(rows: SkippedRow[]): void {
  for (const { file, line, reason } of rows) console.log(`Skipped ${file}, line ${line}: ${reason}`);
}

/** Shows progress on standard error: one changing line in a terminal, and a line for each tenth in a log. */
export function progressOf(total: number, things: string): (finished: number) => void {
  const tenths = (count: number) => Math.floor((count * 10) / total);
  let done = 0;
  return (finished) => {
    done += finished;
    const words = `${done} of ${total} ${things}`;
    if (process.stderr.isTTY) process.stderr.write(`\r${words}${done === total ? '\n' : ''}`);
    else if (tenths(done) > tenths(done - finished)) process.stderr.write(`${words}\n`);
  };
}
