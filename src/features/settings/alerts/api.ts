import { subDays } from 'date-fns/subDays';
import { noop } from 'es-toolkit/function';
import { deleteDoc, limit, onSnapshot, orderBy, query, where } from 'firebase/firestore';
import type { Account } from '@/services/account/account';
import { liveQuery } from '@/services/live';
import type { Stop } from '@/services/ports';
import { collectionOf } from '@/services/server';
import { freshSendPicker, WATCHED_ITEMS } from './freshSends';
import { type News, newsOfAlert, newsOfSend } from './news';

type OnNews = (news: News) => void;

// Offline there is nothing to tell, and a refusal means that the user has left: hence each `noop` below.

export const watchAlerts = ({ server: { db }, userId }: Account, onNews: OnNews): Stop =>
  onSnapshot(
    query(collectionOf(db, 'users/*/alerts', userId), orderBy('createdAt')),
    (snapshot) => {
      for (const { doc } of snapshot.docChanges().filter(({ type }) => type === 'added')) {
        onNews({ ...newsOfAlert(doc.id, doc.data()), onDone: () => void deleteDoc(doc.ref).catch(noop) });
      }
    },
    noop,
  );

function watchFeed(
  { server: { db }, userId }: Account,
  crewId: string,
  openedAt: number,
  onNews: OnNews,
): Stop {
  const pickFresh = freshSendPicker(openedAt);
  // A new member's past is copied into the feed, and is no news.
  const since = subDays(openedAt, 1).getTime();
  return liveQuery(
    query(
      collectionOf(db, 'crews/*/feed', crewId),
      where('createdAt', '>', since),
      orderBy('createdAt', 'desc'),
      limit(WATCHED_ITEMS),
    ),
  )({
    onData(newest) {
      for (const send of pickFresh(newest)) if (send.userId !== userId) onNews(newsOfSend(crewId, send));
    },
    onOffline: noop,
    onRefused: noop,
  });
}

/** Follows the feed of each crew for as long as the user is in it. */
export function watchCrewSends(account: Account, onNews: OnNews): Stop {
  const { server, userId } = account;
  const openedAt = Date.now();
  const feeds = new Map<string, Stop>();
  const stopFollowing = onSnapshot(
    query(
      collectionOf(server.db, 'memberships'),
      where('userId', '==', userId),
      where('teamKind', '==', 'crew'),
      where('status', '==', 'active'),
    ),
    (snapshot) => {
      for (const { type, doc } of snapshot.docChanges()) {
        const { teamId, createdAt: joinedAt } = doc.data();
        if (type === 'added')
          feeds.set(teamId, watchFeed(account, teamId, Math.max(openedAt, joinedAt), onNews));
        if (type === 'removed') feeds.get(teamId)?.();
      }
    },
    noop,
  );
  return () => [stopFollowing, ...feeds.values()].forEach((stop) => stop());
}
