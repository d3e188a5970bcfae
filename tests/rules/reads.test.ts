import {
  collection,
  collectionGroup,
  doc,
  documentId,
  getCountFromServer,
  getDoc,
  getDocs,
  orderBy,
  query,
  where,
} from 'firebase/firestore';
import { LIMITS } from '@/domain/limits';
import { accountsOf, allowed, membership, rulesWorld } from './world';

const { as, seed } = rulesWorld('reads');

/** `rival` is the steward of another crag, and of a crew that shares this crag's id. */
const EVERYONE = ['steward', 'member', 'requester', 'removed', 'rival', 'author', 'outsider'];

const team = (kind, id) => ({
  ...membership(kind, id, 'steward', 'steward'),
  ...membership(kind, id, 'member'),
  ...membership(kind, id, 'requester', 'member', 'requested'),
  ...membership(kind, id, 'removed', 'steward', 'removed'),
});
const route = (status, rejectionReason = null) => ({
  status,
  rejectionReason,
  cragId: 'tor',
  createdBy: 'author',
});

beforeAll(() =>
  seed({
    ...accountsOf(...EVERYONE),
    ...team('crag', 'tor'),
    ...team('crew', 'owls'),
    ...membership('crag', 'cove', 'rival', 'steward'),
    ...membership('crew', 'tor', 'rival', 'steward'),
    'crags/tor': { stewardIds: ['steward'] },
    'crags/cove': { stewardIds: ['rival'] },
    'routes/pending': route('pending'),
    'routes/rejected': route('rejected', 'A duplicate'),
    'routes/archived': route('archived'),
    'routes/withdrawn': route('archived', 'Removed before approval.'),
    'challenges/spring': { organizerId: 'author' },
    'entries/spring_member': { challengeId: 'spring', userId: 'member' },
    'entries/spring_rival': { challengeId: 'spring', userId: 'rival' },
    'entries/autumn_outsider': { challengeId: 'autumn', userId: 'outsider' },
  }),
);

const is = (field, value) => where(field, '==', value);
const get = (path) => (db) => getDoc(doc(db, path));
const list =
  (path, ...constraints) =>
  (db) =>
    getDocs(query(collection(db, path), ...constraints));

const MOST_IDS = Array.from({ length: LIMITS.idsPerQuery }, (_, place) => `id-${place}`);
const BY_NAME = [where('namePrefixes', 'array-contains', 'la'), orderBy('nameLength')];
const OF_CRAG = [is('teamKind', 'crag'), is('teamId', 'tor')];
const ON_THE_TEAM = ['steward', 'member'];
const IN_THE_CHALLENGE = ['member', 'rival', 'author'];

test.each([
  ...['areas', 'guides', 'crags', 'characters'].map((path) => [
    `${path} by id`,
    list(path, where(documentId(), 'in', MOST_IDS)),
    EVERYONE,
  ]),
  ...['crags', 'places', 'crews'].map((path) => [`${path} by name`, list(path, ...BY_NAME), EVERYONE]),
  [
    'recent reports',
    list('reports', where('cragId', 'in', MOST_IDS), where('createdAt', '>', new Date())),
    EVERYONE,
  ],
  ['a report that was never made', get('reports/tor_member'), EVERYONE],

  ['published routes by name', list('routes', is('status', 'published'), ...BY_NAME), EVERYONE],
  ['routes of any status by name', list('routes', ...BY_NAME), []],
  ['a pending route', get('routes/pending'), ['steward', 'author']],
  ['a rejected route', get('routes/rejected'), ['steward', 'author']],
  ['an archived route', get('routes/archived'), EVERYONE],
  ['a route archived before approval', get('routes/withdrawn'), ['steward', 'author']],
  ['a missing route', get('routes/missing'), EVERYONE],
  ['an author’s routes', list('routes', is('createdBy', 'author')), ['author']],
  [
    'an author’s routes at a crag',
    list('routes', is('createdBy', 'author'), is('cragId', 'tor')),
    ['steward', 'author'],
  ],
  ['a crag’s inbox', list('routes', is('cragId', 'tor'), is('status', 'pending')), ['steward']],
  ['all pending routes', list('routes', is('status', 'pending')), []],

  ['changes to a logbook', list('ascents', is('userId', 'member'), where('revision', '>', 3)), ['member']],
  ['the ascents of a route', list('ascents', is('routeId', 'archived')), []],
  ['all saves', list('saves'), []],
  ['all feedback', list('feedback'), []],
  ['users by address', list('users', is('email', 'a@cragling.example')), []],

  ['a climber’s memberships', list('memberships', is('userId', 'requester')), ['requester']],
  ['a missing membership', get('memberships/crag_tor_outsider'), ['outsider']],
  ['a request to join', get('memberships/crag_tor_requester'), ['steward', 'requester']],
  ['a team’s members', list('memberships', ...OF_CRAG, is('status', 'active')), ON_THE_TEAM],
  ['a team’s requests', list('memberships', ...OF_CRAG, is('status', 'requested')), ['steward']],
  ['a whole team', list('memberships', ...OF_CRAG), ['steward']],
  [
    'a crew’s feed',
    list('crews/owls/feed', orderBy('date', 'desc'), orderBy('createdAt', 'desc')),
    ON_THE_TEAM,
  ],
  ['a crew’s projects', list('crews/owls/projects'), ON_THE_TEAM],
  ['every feed at once', (db) => getDocs(collectionGroup(db, 'feed')), []],

  ['a challenge', get('challenges/spring'), IN_THE_CHALLENGE],
  ['an organizer’s challenges', list('challenges', is('organizerId', 'author')), ['author']],
  ['challenges by code', list('challenges', is('code', 'AB12CD34')), []],
  ['a climber’s entries', list('entries', is('userId', 'member')), ['member']],
  ['a missing entry', get('entries/spring_outsider'), ['outsider']],
  [
    'the standings',
    list('entries', is('challengeId', 'spring'), orderBy('completedCount', 'desc'), orderBy('joinedAt')),
    IN_THE_CHALLENGE,
  ],
  [
    'a rank',
    (db) =>
      getCountFromServer(
        query(collection(db, 'entries'), is('challengeId', 'spring'), where('completedCount', '>', 2)),
      ),
    IN_THE_CHALLENGE,
  ],
])('who reads %s', async (_, read, readers) => {
  const outcomes = await Promise.all(EVERYONE.map((userId) => allowed(read(as(userId)))));
  expect(EVERYONE.filter((_, place) => outcomes[place])).toEqual(readers);
});

test('leaving a crew ends access to its feed at once', async () => {
  const readsFeed = () => allowed(list('crews/larks/feed')(as('member')));
  await seed(membership('crew', 'larks', 'member'));
  expect(await readsFeed()).toBe(true);
  await seed({ 'memberships/crew_larks_member': null });
  expect(await readsFeed()).toBe(false);
});
