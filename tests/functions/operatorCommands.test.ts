import { randomUUID } from 'node:crypto';
import spawnAsync from '@expo/spawn-async';
import { Timestamp } from 'firebase-admin/firestore';
import { seedCrag } from '../../dev/drive/crags';
import { ports } from '../../dev/stack/address';
import { collection } from '../../functions/src/core/database';
import { stewardIdsOf } from '../../functions/src/social/memberships';
import { newClimbers } from '../support/social';

/** With no target flag, a command can reach only this stack's FIRESTORE_EMULATOR_HOST. */
const run = (command, ...args) =>
  spawnAsync(process.execPath, ['--import=tsx', `scripts/${command}.ts`, ...args], {
    env: process.env,
  }).catch((failed) => failed);

const assign = (crag, { email }) => run('assign-steward', '--crag', crag, '--email', email);
const stewardsOf = (crag) => stewardIdsOf({ teamKind: 'crag', teamId: crag.id });

test('assign-steward gives an ownerless crag a steward who can edit it, and only an ownerless one', async () => {
  const [ada, ben] = await newClimbers(2);
  const { crag } = await seedCrag({ name: `Orphan ${randomUUID()}` });
  expect(await assign(crag.name, ada)).toMatchObject({
    status: 0,
    stdout: expect.stringContaining(crag.name),
  });
  await ada.call('editCrag', {
    cragId: crag.id,
    edit: { action: 'updateCrag', changes: { name: 'Adopted' } },
  });

  expect(await assign(crag.id, ben)).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('already has a steward'),
  });
  expect(await stewardsOf(crag)).toEqual([ada.userId]);
});

test('--emulators follows a stack whose ports were moved', async () => {
  const { stdout } = await spawnAsync(
    process.execPath,
    ['--import=tsx', 'scripts/list-feedback.ts', '--emulators'],
    {
      env: { ...process.env, CRAGLING_PORT: String(ports().app), FIRESTORE_EMULATOR_HOST: '' },
    },
  );
  expect(stdout).toContain(`the emulators at 127.0.0.1:${ports().firestore}`);
});

test('assign-steward lists namesakes rather than guessing', async () => {
  const [ada] = await newClimbers(1);
  const name = `Twin ${randomUUID()}`;
  const twins = await Promise.all([seedCrag({ name }), seedCrag({ name })]);
  const { status, stderr } = await assign(name, ada);
  expect(status).toBe(1);
  for (const { crag } of twins) {
    expect(stderr).toContain(crag.id);
    expect(await stewardsOf(crag)).toEqual([]);
  }
});

test('list-feedback shows the newest first, and nothing in it can steer the terminal', async () => {
  const [{ userId, email }] = await newClimbers(1);
  const send = (text, screenshotKey, msAgo) =>
    collection('feedback').add({
      userId,
      text,
      screenshotKey,
      createdAt: Timestamp.fromMillis(Date.now() - msAgo),
    });
  await send('Très bien 🧗', null, 500);
  await send('\u001b[2JCleared\rOver\n\u202eBackwards\u009b', 'shot\n\u0007.jpg', 0);

  const { stdout } = await run('list-feedback');
  const own = stdout.split('\n\n').filter((message) => message.includes(email));
  expect(own.map((message) => message.split('\n').slice(1))).toEqual([
    [
      '  | \\u001b[2JCleared\\u000dOver',
      '  | \\u202eBackwards\\u009b',
      '  Screenshot: shot\\u000a\\u0007.jpg',
    ],
    ['  | Très bien 🧗'],
  ]);
});
