import { retry } from 'es-toolkit/function';
import { collection, orderBy, query } from 'firebase/firestore';
import { livePages } from '@/services/livePages';
import { accountsOf, membership, rulesWorld } from './world';

const { as, seed } = rulesWorld('pages');

const logs = (dates) =>
  Object.fromEntries(
    Object.entries(dates).map(([id, date]) => [`crews/tor/feed/${id}`, date && { id, date }]),
  );

test('a member’s pages of a feed lose and double nothing as logs come, move and go', async () => {
  await seed({
    ...accountsOf('member'),
    ...membership('crew', 'tor', 'member'),
    ...logs({ a: 10, b: 20, c: 30, d: 40, e: 50, f: 60 }),
  });
  const { source, showMore } = livePages(
    query(collection(as('member'), 'crews/tor/feed'), orderBy('date')),
    2,
  );
  const heard = [];
  const stop = source({
    onData: ({ docs, hasMore }) => heard.push(docs.map(({ id }) => id).join('') + (hasMore ? '…' : '')),
    onOffline() {},
    onRefused: () => heard.push('refused'),
  });
  const hear = (head) => retry(async () => expect(heard.at(-1)).toBe(head), { retries: 200, delay: 50 });

  // As when the device's page is scrolled before the server has answered.
  showMore();
  await hear('abcd…');
  await seed(logs({ x: 15 }));
  await hear('axbcd…');
  await seed(logs({ a: 35, b: null }));
  await hear('xca…');
  showMore();
  await hear('xcade…');
  showMore();
  await hear('xcadef');
  stop();
  expect(heard.filter((head) => /(.).*\1/.test(head))).toEqual([]);
});
