import { afterFrame } from '@/lib/afterFrame';
import type { CatalogueStore } from '../catalogue/catalogue';

/** For a launch that has no stored crags to show. */
const LONGEST_WAIT_MS = 300;

const nextChange = (catalogue: CatalogueStore) =>
  new Promise<void>((resolve) => {
    const givingUp = setTimeout(done, LONGEST_WAIT_MS);
    const stopWatching = catalogue.subscribe(done);
    function done() {
      clearTimeout(givingUp);
      stopWatching();
      resolve();
    }
  });

/** Resolves once the first screen's cards have had their frame. What they do not need waits for this. */
export async function afterFirstCards(catalogue: CatalogueStore) {
  if (catalogue.getState().areas.size === 0) await nextChange(catalogue);
  await afterFrame();
}
