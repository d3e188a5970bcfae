import type { QueryClient } from '@tanstack/react-query';
import { withTimeout } from 'es-toolkit/promise';
import type { Connection } from '../account/connection';
import { SILENCE } from '../failure';
import type { Services } from '../ports';
import { sharedLoads } from './sharedLoads';

const DOWNLOAD_PATIENCE_MS = 60_000;

/** The device's own copies of heroes and topos. */
export function openPhotoKeeping(
  { media, photoCopies }: Pick<Services, 'media' | 'photoCopies'>,
  queries: QueryClient,
  connection: Connection,
) {
  let erased = false;

  const download = sharedLoads(async (keys) => {
    for (const key of keys) {
      if (!media || erased) return;
      await photoCopies.keep(key, await media.urlFor(key));
      if (erased) await photoCopies.remove(key);
      // A picture that is on screen is left alone, since changing its address would make it blink.
      await queries.invalidateQueries({ queryKey: ['photo', key], refetchType: 'none' });
    }
  });

  async function keepOnly(wanted: ReadonlySet<string>) {
    for (const { key } of await photoCopies.list()) {
      if (wanted.has(key)) continue;
      await photoCopies.remove(key);
      void queries.invalidateQueries({ queryKey: ['photo', key] });
    }
  }

  return {
    keepOnly,

    async keep(key: string) {
      if (!media || (await photoCopies.find(key))) return;
      // Behind a captive portal, the download would be the portal's page.
      if (connection.state.getState().offline) throw SILENCE;
      await withTimeout(() => download([key]), DOWNLOAD_PATIENCE_MS);
    },

    /** Removes every copy, those still on their way too. */
    erase() {
      erased = true;
      return keepOnly(new Set());
    },
  };
}
export type PhotoKeeping = ReturnType<typeof openPhotoKeeping>;
