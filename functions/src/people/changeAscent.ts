import { pick } from 'es-toolkit/object';
import { warn } from 'firebase-functions/logger';
import { Refusal } from '@/domain/refusal';
import { notSignedIn, tokenCallable } from '../core/callable';
import { shareRouteActivity } from '../social/activity';
import { deleteAscent, type LogChange, putAscent } from './logbook';
import { countNewAscent, refreshRouteStats } from './routeStats';

/** Replays get here too: when this fails so does the call, and the device's retry makes up for it. */
async function followUp(userId: string, { routeId, ascent, isNew }: LogChange) {
  if (!routeId) return;
  try {
    await Promise.all([
      ascent && isNew ? countNewAscent(userId, ascent) : refreshRouteStats(userId, routeId),
      shareRouteActivity(userId, routeId),
    ]);
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    // The ascent is stored, so the device must not hear "no", and a retry would only block its queue.
    warn(`Route ${routeId} could not follow an ascent: ${error.message}`);
  }
}

export const changeAscent = tokenCallable('changeAscent', async (change, userId) => {
  // Not a refusal: the change belongs to another user's queue, and must wait there for them.
  if (change.userId !== userId) throw notSignedIn();

  const changed = await (change.action === 'put'
    ? putAscent(userId, change.ascent)
    : deleteAscent(userId, change.ascentId));
  await followUp(userId, changed);
  return pick(changed, ['ascent', 'character', 'revision']);
});
