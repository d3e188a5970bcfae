import { addMinutes } from 'date-fns/addMinutes';
import { omit } from 'es-toolkit/object';
import { deleteDoc, deleteField, doc, serverTimestamp, setDoc, updateDoc } from 'firebase/firestore';
import { GEAR } from '@/domain/gear';
import { nameSchema } from '@/domain/limits';
import { lookSchema } from '@/domain/look';
import { accountsOf, allowed, CHARACTER, rulesWorld } from './world';

const { as, seed } = rulesWorld('writes');

const maySet = (path, data) => allowed(setDoc(doc(as('me'), path), data));
const mayUpdate = (path, changes) => allowed(updateDoc(doc(as('me'), path), changes));

beforeAll(() => seed({ ...accountsOf('me', 'you'), 'crags/tor': {}, 'crags/cove': {} }));

describe('settings', () => {
  test('every preference can be changed', async () => {
    const preferences = {
      units: 'imperial',
      gradeSystemRoute: 'yds',
      gradeSystemBoulder: 'v',
      notifyJoinRequests: false,
      notifyRouteDecisions: false,
      notifyCrewSends: false,
    };
    expect(await mayUpdate('users/me', preferences)).toBe(true);
  });

  test.each([
    ['the address', { email: 'you@cragling.example' }],
    ['the revision', { logRevision: 7 }],
    ['the deletion mark', { deleting: true }],
    ['an entitlement', { premium: true }],
    ['an unknown unit', { units: 'cubits' }],
    ['a boulder system for routes', { gradeSystemRoute: 'font' }],
    ['a switch as text', { notifyCrewSends: 'yes' }],
    ['a missing preference', { units: deleteField() }],
  ])('%s is denied', async (_, changes) => expect(await mayUpdate('users/me', changes)).toBe(false));
});

describe('the character', () => {
  const atLevel = (level) => seed({ 'characters/me': { ...CHARACTER, level } });
  const mayChange = (changes) => mayUpdate('characters/me', changes);

  test.each(GEAR)('$name is worn from level $unlockLevel', async ({ id, unlockLevel }) => {
    await atLevel(unlockLevel - 1);
    expect(await mayChange({ equipped: [id] })).toBe(false);
    await atLevel(unlockLevel);
    expect(await mayChange({ equipped: [id] })).toBe(true);
  });

  test('a full outfit, the last option of every feature and the longest name fit in one write', async () => {
    await atLevel(40);
    const look = Object.fromEntries(
      Object.entries(lookSchema.shape).map(([key, { options }]) => [key, options.at(-1)]),
    );
    const equipped = ['summit-crown', 'stardust', 'swifts', 'rope-gun'];
    expect(await mayChange({ look, equipped, displayName: 'é'.repeat(120) })).toBe(true);
  });

  test.each([120, 121])('a name of %i emoji is judged as the app judges it', async (count) => {
    await atLevel(1);
    const displayName = '🧗'.repeat(count);
    expect(await mayChange({ displayName })).toBe(nameSchema.safeParse(displayName).success);
  });

  test.each([
    ['XP', { xp: 9000 }],
    ['a level', { level: 40 }],
    ['a level together with its gear', { level: 40, equipped: ['summit-crown'] }],
    ['a locked piece behind unlocked ones', { equipped: ['first-lid', 'club-loaner', 'dust-pot', 'swifts'] }],
    ['an unknown piece', { equipped: ['jetpack'] }],
    ['two pieces in one slot', { equipped: ['first-lid', 'breeze'] }],
    ['one piece twice', { equipped: ['first-lid', 'first-lid'] }],
    ['gear that is not a list', { equipped: 'first-lid' }],
    ['an unknown skin', { 'look.skin': 'green' }],
    ['an extra feature', { 'look.wings': 'none' }],
    ['a missing feature', { look: omit(CHARACTER.look, ['beard']) }],
    ['a blank name', { displayName: '   ' }],
    ['a name of 121 characters', { displayName: 'x'.repeat(121) }],
  ])('%s is denied', async (_, changes) => {
    await atLevel(10);
    expect(await mayChange(changes)).toBe(false);
  });
});

describe('saves', () => {
  const SAVE = { userId: 'me', targetType: 'route', targetId: 'arete', cragId: 'tor', createdAt: Date.now() };

  test('saving and unsaving can both be replayed', async () => {
    const save = () => maySet('saves/me_route_arete', SAVE);
    const unsave = () => allowed(deleteDoc(doc(as('me'), 'saves/me_route_arete')));
    expect([await save(), await save(), await unsave(), await unsave()]).toEqual([true, true, true, true]);
  });

  test.each([
    ['under another’s id', 'you_route_arete', {}],
    ['under another target’s id', 'me_route_slab', {}],
    ['of an unknown kind', 'me_crew_arete', { targetType: 'crew' }],
    ['with a path for a crag', 'me_route_arete', { cragId: 'a/b' }],
    ['with text for a time', 'me_route_arete', { createdAt: 'now' }],
    ['with an extra field', 'me_route_arete', { note: '' }],
  ])('a save %s is denied', async (_, id, changes) => {
    expect(await maySet(`saves/${id}`, { ...SAVE, ...changes })).toBe(false);
  });
});

describe('reports', () => {
  const REPORT = { userId: 'me', cragId: 'tor', crowd: 'some', parking: 'free', note: 'x'.repeat(4000) };
  const mayReport = (id, changes) =>
    maySet(`reports/${id}`, { ...REPORT, createdAt: serverTimestamp(), ...changes });
  const reported = (minutesAgo) =>
    seed({ 'reports/tor_me': { ...REPORT, createdAt: addMinutes(Date.now(), -minutesAgo) } });

  test('a climber waits 30 minutes at one crag, but not at the next', async () => {
    await reported(29);
    expect(await mayReport('tor_me')).toBe(false);
    expect(await mayReport('cove_me', { cragId: 'cove' })).toBe(true);
    await reported(30);
    expect([await mayReport('tor_me'), await mayReport('tor_me')]).toEqual([true, false]);
  });

  test.each([
    ['on the device’s own time', 'tor_me', { createdAt: addMinutes(Date.now(), 1) }],
    ['under a second id', 'again_me', {}],
    ['in another’s name', 'tor_you', { userId: 'you' }],
    ['on an unknown crag', 'nowhere_me', { cragId: 'nowhere' }],
    ['with an unknown crowd', 'tor_me', { crowd: 'heaving' }],
    ['with unknown parking', 'tor_me', { parking: null }],
    ['with too long a note', 'tor_me', { note: 'x'.repeat(4001) }],
    ['with an extra field', 'tor_me', { pinned: true }],
  ])('a report %s is denied', async (_, id, changes) => {
    await seed({ 'reports/tor_me': null });
    expect(await mayReport(id, changes)).toBe(false);
  });
});

test.each([
  ['with a screenshot', {}, true],
  ['without words', { text: ' ' }, false],
  ['that is too long', { text: 'x'.repeat(4001) }, false],
  ['with too long a key', { screenshotKey: 'x'.repeat(201) }, false],
  ['on the device’s own time', { createdAt: 1 }, false],
  ['with an extra field', { urgent: true }, false],
])('feedback %s', async (_, changes, expected) => {
  const feedback = { userId: 'me', text: 'Hello', screenshotKey: 'shot.jpg', createdAt: serverTimestamp() };
  expect(await maySet('feedback/mine', { ...feedback, ...changes })).toBe(expected);
});

test('nobody takes over another’s feedback', async () => {
  await seed({ 'feedback/yours': { userId: 'you' } });
  const feedback = { userId: 'me', text: 'Hello', screenshotKey: null, createdAt: serverTimestamp() };
  expect(await maySet('feedback/yours', feedback)).toBe(false);
});

test.each([
  ['that is empty', { token: '' }],
  ['that is too long', { token: 'x'.repeat(4097) }],
  ['with text for a time', { createdAt: 'now' }],
  ['with an extra field', { topic: 'all' }],
])('a push token %s is denied', async (_, changes) => {
  expect(await maySet('users/me/pushTokens/phone', { token: 'abc', createdAt: 1, ...changes })).toBe(false);
});
