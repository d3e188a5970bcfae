import { difference } from 'es-toolkit/array';
import { randomUUID } from 'expo-crypto';
import { useEffect, useEffectEvent, useState } from 'react';
import { useAccount, useServices } from '@/services/context';
import { useIsProfileKnown } from '@/store/standing';
import { watchAlerts, watchCrewSends } from './api';
import { type Destination, type News, newsOfPush, SWITCH_OF } from './news';

/** The news that waits to be shown, oldest first. A push that the user has tapped goes to `onTapped` instead. */
export function useNews(onTapped: (destination: Destination) => void) {
  const { push } = useServices();
  const account = useAccount();
  // Until the profile has arrived, the switches are only their defaults.
  const switchesKnown = useIsProfileKnown();
  const [waiting, setWaiting] = useState<News[]>([]);

  const follow = useEffectEvent(onTapped);
  const take = useEffectEvent((news: News) => {
    if (account.standing.getState().preferences[SWITCH_OF[news.topic]])
      setWaiting((earlier) => [...earlier, news]);
    else news.onDone?.();
  });

  useEffect(() => {
    if (!switchesKnown) return undefined;
    // A send arrives once through each crew that the two climbers share.
    const heard = new Set<string>();
    function takeOnce(news: News) {
      if (!heard.has(news.id)) take(news);
      heard.add(news.id);
    }
    const stops = [
      watchAlerts(account, takeOnce),
      watchCrewSends(account, takeOnce),
      push.onMessage((message) => {
        const news = newsOfPush(randomUUID(), message);
        if (news && message.tapped) follow(news.destination);
        else if (news) take(news);
      }),
    ];
    return () => stops.forEach((stop) => stop());
  }, [account, push, switchesKnown]);

  function finish(done: News[]) {
    for (const news of done) news.onDone?.();
    setWaiting((all) => difference(all, done));
  }
  /** An alert that is put off stays on the server, and comes again at the next launch. */
  const putOff = () => setWaiting((all) => difference(all, waiting));
  return { waiting, finish, putOff };
}
