/** A mistake in the command line. It is shown with the usage. */
export class UsageError extends Error {}

const isUsageError = (error: Error) =>
  error instanceof UsageError || ('code' in error && String(error.code).startsWith('ERR_PARSE_ARGS'));

/** Runs an operator command: answers `--help`, and turns a failure into its message and exit code 1. */
export function runCommand(usage: string, main: () => Promise<void>): void {
  if (process.argv.includes('--help')) return console.log(usage);
  main().catch((error: Error) => {
    const message = isUsageError(error) ? `${error.message}\n\n${usage}` : error.message;
    // Work that is still under way would otherwise carry on after the failure.
    process.stderr.write(`${message}\n`, () => process.exit(1));
  });
}
