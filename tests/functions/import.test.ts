import { randomUUID } from 'node:crypto';
import { range } from 'es-toolkit/math';
import { docIds } from '@/domain/documents';
import { routesOf } from '@/domain/guide';
import { logAscent } from '../../dev/drive/ascents';
import { newClimber } from '../../dev/drive/climbers';
import { freshPlace, routeInput } from '../../dev/drive/crags';
import { applyCragEdit } from '../../functions/src/catalogue/editCrag';
import { collection } from '../../functions/src/core/database';
import { importListings } from '../../scripts/catalogue/importListings';
import { digestsNear, expectCopiesToMatchSources, routeDocsAt, stored, storedGuide } from '../support/guides';

const row = (name, grade = '6a', wall = 'South') => ({
  wall,
  name,
  type: 'sport',
  grade,
  lengthM: null,
  pitches: 1,
  bolts: null,
});
const listingOf = (routes, changes) => ({
  sourceId: randomUUID(),
  name: 'Owl Slabs',
  ...freshPlace(),
  routes,
  ...changes,
});
const cragsAt = async (point) =>
  (await digestsNear(point)).filter(({ lat, lon }) => lat === point.lat && lon === point.lon);
const routesAt = async (cragId) => routesOf(await storedGuide(cragId));

async function imported(listing, imprint) {
  expect(await importListings([listing], imprint)).toEqual([]);
  const crags = (await cragsAt(listing)).filter(({ name }) => name === listing.name);
  expect(crags).toHaveLength(1);
  await expectCopiesToMatchSources(crags[0].id);
  return crags[0].id;
}

test('the same rows, in any order, write nothing the second time', async () => {
  const listing = listingOf([row('Twin'), row('Twin'), row('Twin', '7a'), row('Other', '5a', 'North')]);
  const cragId = await imported(listing);
  const writtenAt = async () => (await collection('imports').doc(cragId).get()).updateTime;
  const before = [await routesAt(cragId), await writtenAt()];

  await imported({ ...listing, routes: [...listing.routes].reverse() });
  expect(before[0]).toHaveLength(4);
  expect([await routesAt(cragId), await writtenAt()]).toEqual(before);
});

test('namesakes keep their own ascents and stars when both are regraded and swapped', async () => {
  const listing = listingOf([row('Twin', '5a'), row('Twin', '7a')]);
  const cragId = await imported(listing);
  const [easy, hard] = await routesAt(cragId);
  await logAscent(await newClimber(), hard.id, { rating: 5 });

  await imported({ ...listing, routes: [row('Twin', '9a'), row('Twin', '7a+'), row('Twin', '5b')] });
  expect(await routesAt(cragId)).toMatchObject([
    { id: easy.id, gradeLabel: '5b', stars: null },
    { id: hard.id, gradeLabel: '7a+', stars: 5 },
    { gradeLabel: '9a', stars: null },
  ]);
});

test('a changed file keeps all that stewards have done', async () => {
  const listing = listingOf([row('Corrected'), row('Removed'), row('Fallen', '6a', 'North')]);
  const cragId = await imported(listing, { stewardId: 'first', credit: 'The club' });
  const [corrected, removed] = await routesAt(cragId);
  const notice = { id: 'n', kind: 'closure', text: 'Nesting', from: null, until: null, yearly: false };
  for (const edit of [
    { action: 'updateCrag', changes: { heroPhotoKey: 'hero', approachText: 'Uphill' } },
    { action: 'putNotice', notice },
    { action: 'updateWall', wallId: 'w0', changes: { name: 'Sunny', topoPhotoKey: 'topo' } },
    {
      action: 'updateRoute',
      routeId: corrected.id,
      changes: { name: 'Right', bolts: 8, description: 'Fine' },
    },
    { action: 'removeRoute', routeId: removed.id },
    { action: 'removeWall', wallId: 'w1' },
    { action: 'addRoute', routeId: randomUUID(), sectorId: 's0', route: routeInput('By hand') },
  ]) {
    await applyCragEdit('first', cragId, edit);
  }

  const routes = [
    row('New'),
    row('Far', '6a', 'East'),
    ...listing.routes.map((route) => ({ ...route, grade: '7a' })),
  ];
  await imported({ ...listing, routes }, { stewardId: 'second' });
  expect(await storedGuide(cragId)).toMatchObject({
    crag: {
      heroPhotoKey: 'hero',
      approachText: 'Uphill',
      notices: [notice],
      credit: 'The club',
      stewardIds: ['first', 'second'],
    },
    walls: [
      {
        name: 'Sunny',
        topoPhotoKey: 'topo',
        sectors: [
          {
            routes: [
              { name: 'Right', gradeLabel: '7a', bolts: 8, description: 'Fine' },
              { name: 'By hand' },
              { name: 'New' },
            ],
          },
        ],
      },
      { name: 'East', sectors: [{ routes: [{ name: 'Far' }] }] },
    ],
  });
  expect(
    await stored('memberships', docIds.membership({ teamKind: 'crag', teamId: cragId }, 'second')),
  ).toMatchObject({ role: 'steward', status: 'active' });
});

test('a crag stays itself when the file renames it or moves it', async () => {
  const listing = listingOf([row('A'), row('B')]);
  const cragId = await imported(listing);
  const renamed = { ...listing, name: 'Barn Owl Slabs' };
  expect([await imported(renamed), await imported({ ...renamed, ...freshPlace() })]).toEqual([
    cragId,
    cragId,
  ]);
  expect(await cragsAt(listing)).toEqual([]);
});

test('catalogues that use the same crag_id stay apart', async () => {
  const first = listingOf([row('A')]);
  const listings = [
    first,
    { ...first, name: 'Next Door', routes: [row('B')] },
    { ...first, ...freshPlace(), routes: [row('C')] },
  ];
  for (const listing of [...listings, ...listings]) {
    expect(await routesAt(await imported(listing))).toMatchObject([{ name: listing.routes[0].name }]);
  }
});

test('an import that stopped before its last commit is finished by the next, even with the rows changed', async () => {
  const listing = listingOf([row('A'), row('B')]);
  const cragId = await imported(listing);
  const [, unwritten] = await routesAt(cragId);
  await Promise.all(
    [
      collection('crags').doc(cragId),
      collection('guides').doc(cragId),
      collection('routes').doc(unwritten.id),
    ].map((ref) => ref.delete()),
  );

  await imported({ ...listing, routes: [row('C'), row('B'), row('A', '7a')] });
  expect((await routeDocsAt(cragId)).map(({ name, gradeLabel }) => name + gradeLabel)).toEqual([
    'A7a',
    'B6a',
    'C6a',
  ]);
});

test('a crag that new rows would take past a limit is left as it was, and named', async () => {
  const listing = listingOf([row('A')]);
  const cragId = await imported(listing);
  const routes = range(2000).map((index) => row(`Route ${index}`));
  expect(await importListings([{ ...listing, routes }])).toMatchObject([
    { reason: 'A crag can have at most 2,000 routes.' },
  ]);
  expect(await routeDocsAt(cragId)).toHaveLength(1);
});
