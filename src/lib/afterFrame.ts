/** No frame comes while the app is out of sight. */
const LONGEST_FRAME_MS = 300;

/** Resolves once what has been rendered is on the screen. */
export const afterFrame = () =>
  new Promise<void>((resolve) => {
    requestAnimationFrame(() => setTimeout(resolve));
    setTimeout(resolve, LONGEST_FRAME_MS);
  });
