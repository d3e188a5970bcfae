const FIRST_PAUSE_MS = 1000;
const LONGEST_PAUSE_MS = 60_000;

/** Tries again for as long as it takes, after pauses that double and are jittered. */
export function backOff(tryAgain: () => void) {
  let failures = 0;
  let pause: ReturnType<typeof setTimeout> | undefined;
  return {
    schedule() {
      clearTimeout(pause);
      const longest = Math.min(FIRST_PAUSE_MS * 2 ** failures++, LONGEST_PAUSE_MS);
      pause = setTimeout(tryAgain, longest * (0.5 + Math.random() / 2));
    },
    cancel: () => clearTimeout(pause),
    /** Makes the next pause the shortest. */
    reset: () => void (failures = 0),
  };
}
