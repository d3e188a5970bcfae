import { type Failure, failureOf } from '../failure';
import type { Catalogue } from './catalogue';
import type { PhotoKeeping } from './photoKeeping';

export interface KeepProgress {
  crags: number;
  /** How many of them are wholly on the device. */
  kept: number;
  failure?: Failure;
}

interface KeepOptions {
  signal: AbortSignal;
  /** Given when the crags' heroes and topos are wanted too. */
  photos?: PhotoKeeping;
  onProgress?(progress: KeepProgress): void;
}

/** Puts crags on the device. It goes on past a failure, so that one missing photo costs no more than itself. */
export async function keepCrags(
  { guides }: Catalogue,
  cragIds: string[],
  { signal, photos, onProgress }: KeepOptions,
) {
  const progress: KeepProgress = { crags: cragIds.length, kept: 0 };
  let failures = 0;
  function noteFailure(error: unknown) {
    failures++;
    progress.failure = failureOf(error);
  }

  for (const some of guides.wavesOf(cragIds)) {
    if (signal.aborted || progress.failure?.temporary === false) break;
    await guides.store(some).catch(noteFailure);
    for (const { photoKeys } of some.flatMap((id) => guides.storedCopyOf(id) ?? [])) {
      const failuresBefore = failures;
      for (const key of photoKeys) if (!signal.aborted) await photos?.keep(key).catch(noteFailure);
      if (failures === failuresBefore) progress.kept++;
      onProgress?.({ ...progress });
    }
  }
  return progress;
}
