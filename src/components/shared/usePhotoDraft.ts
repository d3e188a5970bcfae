import { invariant } from 'es-toolkit/util';
import { randomUUID } from 'expo-crypto';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useServices } from '@/services/context';
import { discardPhotos } from '@/services/photos/discards';
import { openPhotoDraft, type PhotoShelf } from '@/services/photos/draft';
import { prepareJpeg } from '@/services/photos/picking';
import type { Services } from '@/services/ports';

const shelfIn = ({ media, storage }: Services): PhotoShelf => ({
  async put(uri) {
    invariant(media, 'Without a media store there is no control to pick a photo with.');
    return media.upload(await prepareJpeg(uri), `${randomUUID()}.jpg`);
  },
  remove: (key) => discardPhotos({ media, storage }, [key]),
});

/** The state behind a `PhotoField`. Send the form through `save`, which hands over the photo's key. */
export function usePhotoDraft(savedKey: string | null = null) {
  const services = useServices();
  const [{ state, save, abandon, ...actions }] = useState(() => openPhotoDraft(shelfIn(services), savedKey));
  const shown = useStore(state);
  const [heldUpBy, setHeldUpBy] = useState<unknown>();
  useEffect(() => abandon, [abandon]);
  return {
    ...shown,
    ...actions,
    dirty: shown.incoming !== null || shown.key !== state.getInitialState().key,
    save: <Result>(send: (key: string | null) => Promise<Result>) =>
      save(send, savedKey).catch((error: unknown) => {
        if (state.getState().incoming?.failed) setHeldUpBy(error);
        throw error;
      }),
    /** A save's failure, unless it was the photo's and that has since been retried or dropped. */
    unresolved: (error: unknown) => (error === heldUpBy && !shown.incoming?.failed ? null : error),
  };
}
export type PhotoDraft = ReturnType<typeof usePhotoDraft>;
