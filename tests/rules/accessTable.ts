import { serverTimestamp } from 'firebase/firestore';
import { accountsOf, CHARACTER, membership, USER } from './world';

/** `owner` owns each document, is in the crew and has entered the challenge. `steward` runs crag and crew. */
export const SURROUNDINGS = {
  ...accountsOf('owner', 'other', 'steward'),
  ...membership('crew', 'crew', 'owner'),
  ...membership('crew', 'crew', 'steward', 'steward'),
  ...membership('crag', 'crag', 'steward', 'steward'),
  'crags/crag': { stewardIds: ['steward'], createdBy: 'owner' },
  'challenges/challenge': { organizerId: 'owner' },
  'entries/challenge_owner': { challengeId: 'challenge', userId: 'owner' },
};

const READ = 'get list';
const ALL = 'get list create update delete';
const EVERYONE_READS = { owner: READ, other: READ, steward: READ };
const OWNED = { userId: 'owner' };

const REPORT = { ...OWNED, cragId: 'crag', crowd: 'busy', parking: 'full', note: '', createdAt: new Date(0) };
const FEEDBACK = { ...OWNED, text: 'More slabs', screenshotKey: null, createdAt: new Date(0) };
const SAVE = { ...OWNED, targetType: 'crag', targetId: 'crag', cragId: 'crag', createdAt: 1 };

/**
 * One document of each collection, and what each role `may` do with it. Nobody else may do anything.
 * Lists are narrowed by `filter`, and writes send `data` with `change`, which are valid for its owner.
 */
export const ACCESS_TABLE = [
  { path: 'users/owner', data: USER, change: { units: 'imperial' }, may: { owner: 'get update' } },
  { path: 'users/owner/pushTokens/phone', data: { token: 'abc', createdAt: 1 }, may: { owner: ALL } },
  { path: 'users/owner/alerts/alert', may: { owner: 'get list delete' } },
  { path: 'users/owner/deletedAscents/ascent', may: { owner: READ } },
  {
    path: 'characters/owner',
    data: CHARACTER,
    change: { displayName: 'Lynn' },
    may: { ...EVERYONE_READS, owner: 'get list update' },
  },
  { path: 'ascents/ascent', filter: OWNED, may: { owner: READ } },
  { path: 'saves/owner_crag_crag', data: SAVE, filter: OWNED, may: { owner: ALL } },
  {
    path: 'feedback/feedback',
    data: FEEDBACK,
    change: { createdAt: serverTimestamp() },
    filter: OWNED,
    may: { owner: 'get list create update' },
  },
  { path: 'areas/u09', may: EVERYONE_READS },
  { path: 'guides/crag', may: EVERYONE_READS },
  { path: 'places/place', may: EVERYONE_READS },
  { path: 'crags/crag', data: SURROUNDINGS['crags/crag'], may: EVERYONE_READS },
  { path: 'crags/crag/walls/wall', may: EVERYONE_READS },
  { path: 'crags/crag/sectors/sector', may: EVERYONE_READS },
  {
    path: 'routes/route',
    data: { cragId: 'crag', status: 'published', createdBy: 'owner' },
    filter: { status: 'published' },
    may: EVERYONE_READS,
  },
  { path: 'routes/route/ratings/owner' },
  { path: 'routes/route/projecting/owner', may: EVERYONE_READS },
  {
    path: 'reports/crag_owner',
    data: REPORT,
    change: { createdAt: serverTimestamp() },
    may: { ...EVERYONE_READS, owner: 'get list create update' },
  },
  {
    path: 'memberships/crew_crew_owner',
    data: SURROUNDINGS['memberships/crew_crew_owner'],
    change: { role: 'steward' },
    filter: { teamKind: 'crew', teamId: 'crew', status: 'active' },
    may: { owner: READ, steward: READ },
  },
  { path: 'crews/crew', may: EVERYONE_READS },
  { path: 'crews/crew/feed/ascent', may: { owner: READ, steward: READ } },
  { path: 'crews/crew/projects/route_owner', may: { owner: READ, steward: READ } },
  {
    path: 'challenges/challenge',
    data: SURROUNDINGS['challenges/challenge'],
    filter: { organizerId: 'owner' },
    may: { owner: READ },
  },
  {
    path: 'entries/challenge_owner',
    data: SURROUNDINGS['entries/challenge_owner'],
    change: { completedCount: 9 },
    filter: { challengeId: 'challenge' },
    may: { owner: READ },
  },
  { path: 'challengeCodes/AB12CD34' },
  { path: 'signInCodes/address' },
  { path: 'throttles/counter' },
  { path: 'weather/crag' },
  { path: 'imports/crag' },
];
