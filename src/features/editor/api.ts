import { compact } from 'es-toolkit/array';
import { noop } from 'es-toolkit/function';
import { doc } from 'firebase/firestore';
import { useEffect } from 'react';
import type { CragEdit, CragInput } from '@/domain/crags';
import type { Account } from '@/services/account/account';
import { useAccount } from '@/services/context';
import { liveDocument } from '@/services/live';
import { collectionOf } from '@/services/server';

const shownVersion = (catalogue: Account['catalogue'], cragId: string) =>
  catalogue.state.getState().guides.get(cragId)?.digest.guideVersion;

export function useCragCreation(cragId: string) {
  const { server, catalogue } = useAccount();
  return async (crag: CragInput) =>
    catalogue.acceptGuides([(await server.call('createCrag', { cragId, crag })).guide]);
}

/** Sends edits in turn, skipping those that are `false`, and shows each one's outcome everywhere. */
export function useCragEdits(cragId: string) {
  const { server, catalogue } = useAccount();
  return async (...edits: (CragEdit | false)[]) => {
    for (const edit of compact(edits)) {
      const before = shownVersion(catalogue, cragId);
      const { guide } = await server.call('editCrag', { cragId, edit });
      const crossed = ![before, guide.version].includes(shownVersion(catalogue, cragId));
      await catalogue.acceptGuides([guide]);
      // Another steward's edit came in meanwhile, and versions do not say which of the two is newer.
      if (crossed) await catalogue.refreshGuide(cragId).catch(noop);
    }
  };
}

/** Shows other stewards' edits as they are made. */
export function useGuideFollowing(cragId: string) {
  const { server, catalogue } = useAccount();
  useEffect(
    () =>
      liveDocument(doc(collectionOf(server.db, 'guides'), cragId))({
        onData(guide) {
          if (guide && guide.version !== shownVersion(catalogue, cragId))
            void catalogue.acceptGuides([guide]);
        },
        onOffline: noop,
        onRefused: noop,
      }),
    [server, catalogue, cragId],
  );
}
