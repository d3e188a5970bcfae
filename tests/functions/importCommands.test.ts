import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import spawnAsync from '@expo/spawn-async';
import { namePrefixOf } from '@/domain/search';
import { seedCrag } from '../../dev/drive/crags';
import { applyCragEdit } from '../../functions/src/catalogue/editCrag';
import { collection } from '../../functions/src/core/database';
import { setUpAccount } from '../../functions/src/people/newAccount';
import { readHoldings, repairCopies } from '../../scripts/catalogue/rebuild';
import { digestsNear, expectCopiesToMatchSources, stored, storedGuide } from '../support/guides';

// A rebuild covers a whole database, so this file has a project of its own on the emulator.
const projectId = `demo-${randomUUID().slice(0, 8)}`;
process.env.GCLOUD_PROJECT = projectId;
const TARGET = ['--project', projectId];

const folder = mkdtempSync(join(tmpdir(), 'cragling-'));
afterAll(() => rmSync(folder, { recursive: true }));

function file(name, ...lines) {
  writeFileSync(join(folder, name), lines.join('\n'));
  return join(folder, name);
}
const crags = file('crags.csv', 'crag_id,name,lat,lon', '1,Owl Slabs,48.4,2.6');
const routes = file(
  'routes.csv',
  'crag_id,wall,name,type,grade',
  '1,,Fang &amp; Fist,trad,5.9',
  '1,,Vague,boulder,V?',
);

const run = (command, args, env = {}) =>
  spawnAsync(process.execPath, ['--import', 'tsx', `scripts/${command}.ts`, ...args], {
    env: { ...process.env, ...env },
  }).catch((failure) => failure);

test('import-catalogue writes the crags with their steward and credit, and lists what it skipped', async () => {
  await setUpAccount('sam', 'sam@cragling.example');
  const { stdout, stderr } = await run('import-catalogue', [
    crags,
    routes,
    ...TARGET,
    '--steward',
    'Sam@cragling.example',
    '--credit',
    'The club',
  ]);

  expect(stderr).toContain('1 of 1 crags');
  expect(stdout).toBe(
    `Skipped ${routes}, line 3: “V?” is not a boulder grade. Use one like 6B+ or V4.\n1 crags, 1 routes, 1 skipped\n`,
  );
  const [{ id }] = await digestsNear({ lat: 48.4, lon: 2.6 });
  expect(await storedGuide(id)).toMatchObject({
    crag: { name: 'Owl Slabs', stewardIds: ['sam'], credit: 'The club' },
    walls: [{ name: 'Main Wall', sectors: [{ routes: [{ name: 'Fang & Fist', gradeIndex: 9 }] }] }],
  });
});

test('only a dry run needs no target, and an emulator that is not running is named', async () => {
  const closed = createServer();
  await once(closed.listen(0, '127.0.0.1'), 'listening');
  const host = `127.0.0.1:${closed.address().port}`;
  await once(closed.close(), 'close');

  expect(
    await Promise.all([
      run('import-catalogue', [crags, routes, '--dry-run'], { FIRESTORE_EMULATOR_HOST: host }),
      run('import-catalogue', [crags, routes], { FIRESTORE_EMULATOR_HOST: '' }),
      run('import-catalogue', [crags, routes, '--emulators'], { FIRESTORE_EMULATOR_HOST: host }),
    ]),
  ).toMatchObject([
    { status: 0, stdout: expect.stringMatching(/1 crags, 1 routes, 1 skipped\n$/) },
    { status: 1, stderr: expect.stringMatching(/^Name a target.*Usage:/s) },
    { status: 1, stderr: expect.stringContaining(`No Firestore emulator answers at ${host}.`) },
  ]);
});

test('import-places makes places findable by name, once each', async () => {
  const args = [
    file('places.csv', 'Name;Region;Latitude;Longitude', 'Milly-la-Forêt;Essonne;48,40;2,47'),
    ...TARGET,
  ];
  const runs = await Promise.all([run('import-places', args), run('import-places', args)]);
  expect(runs.map(({ stdout }) => stdout)).toEqual(Array(2).fill('1 places, 0 skipped\n'));

  const { docs } = await collection('places')
    .where('namePrefixes', 'array-contains', namePrefixOf('foret'))
    .get();
  expect(docs.map((doc) => doc.data())).toMatchObject([
    { name: 'Milly-la-Forêt', region: 'Essonne', lat: 48.4, lon: 2.47 },
  ]);
});

test('rebuild-guides restores lost and stale copies, and removes stray ones', async () => {
  const [lost, stale] = await Promise.all([
    seedCrag({ routes: [{ name: 'A' }] }),
    seedCrag({ routes: [{ name: 'B' }] }),
  ]);
  await collection('guides').doc(lost.crag.id).delete();
  await collection('routes').doc(stale.routes[0].id).update({ name: 'Changed by hand' });
  await collection('areas')
    .doc('zzz')
    .set({ crags: { [stale.crag.id]: '[]', gone: '[]' } });

  expect((await run('rebuild-guides', TARGET)).stdout).toMatch(/^\d crags, 3 rebuilt\n$/);
  await Promise.all([lost, stale].map(({ crag }) => expectCopiesToMatchSources(crag.id)));
  expect(await stored('areas', 'zzz')).toEqual({ crags: {} });
});

test('a rebuild never undoes an edit that is made while it runs', async () => {
  const { crag } = await seedCrag({ stewardId: 'sam' });
  await collection('areas')
    .doc('zzy')
    .set({ crags: { [crag.id]: '[]' } });
  const holdings = await readHoldings();
  await applyCragEdit('sam', crag.id, { action: 'updateCrag', changes: { name: 'Renamed' } });

  expect(await repairCopies(holdings)).toEqual({ rebuilt: 0, editedMeanwhile: 1 });
  expect((await storedGuide(crag.id)).crag.name).toBe('Renamed');
});
