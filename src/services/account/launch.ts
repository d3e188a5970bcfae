import type { CatalogueStore } from '../catalogue/catalogue';

/** For a launch that has no stored crags to show. */
const LONGEST_WAIT_MS = 300;

/** Resolves once the first cards have had their frame. What they do not need waits for this. */
export const afterFirstCards = (catalogue: CatalogueStore) =>
  new Promise<void>((resolve) => {
    const givingUp = setTimeout(afterFrame, LONGEST_WAIT_MS);
    const stopWatching = catalogue.subscribe(afterFrame);
    function afterFrame() {
      clearTimeout(givingUp);
      stopWatching();
      requestAnimationFrame(() => setTimeout(resolve));
      // No frame comes while the app is out of sight.
      setTimeout(resolve, LONGEST_WAIT_MS);
    }
  });
