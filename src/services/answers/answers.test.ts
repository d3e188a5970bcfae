import { range } from 'es-toolkit/math';
import { delay } from 'es-toolkit/promise';
import { anAscent, memoryStorage } from '../../../tests/support/device';
import { keysOf } from '../storage/keys';
import { openShelf } from '../storage/shelf';
import { answerIn, MOST_DOCUMENTS, openAnswers } from './answers';
import { slotOf } from './slots';

function launch(storage, userId = 'rosa') {
  const answers = openAnswers({ shelf: openShelf(storage), keys: keysOf(userId) });
  const recall = (...slot) => answers.read.then(() => answerIn(answers.state.getState(), slotOf(...slot)));
  return { ...answers, recall };
}
const relaunch = (...device) => delay(5).then(() => launch(...device));

const logs = (count) => range(count).map((at) => anAscent(`log-${at}`, { userId: 'sam' }));

test('an answer opens again after a restart, for its own user alone', async () => {
  const storage = memoryStorage();
  launch(storage).note(slotOf('feeds', 'owls'), logs(2));
  expect(await (await relaunch(storage)).recall('feeds', 'owls')).toMatchObject([
    { id: 'log-0' },
    { id: 'log-1' },
  ]);
  expect(await launch(storage, 'sam').recall('feeds', 'owls')).toBeUndefined();
});

test('an answer that arrives before the device is read wins, and loses none of the others', async () => {
  const storage = memoryStorage();
  const first = launch(storage);
  for (const crewId of ['owls', 'larks']) first.note(slotOf('feeds', crewId), logs(2));
  (await relaunch(storage)).note(slotOf('feeds', 'owls'), []);
  const { recall } = await relaunch(storage);
  expect([(await recall('feeds', 'owls')).length, (await recall('feeds', 'larks')).length]).toEqual([0, 2]);
});

test('the oldest answers make room, and one that is too large pushes out nothing', async () => {
  const { note, state } = launch(memoryStorage());
  for (const crewId of ['a', 'b', 'c']) note(slotOf('feeds', crewId), logs(MOST_DOCUMENTS / 2));
  expect(note(slotOf('feeds', 'd'), logs(MOST_DOCUMENTS + 1))).toHaveLength(MOST_DOCUMENTS + 1);
  expect([...state.getState().feeds.keys()]).toEqual(['b', 'c']);
});

test('a former crew’s answers leave the device', async () => {
  const storage = memoryStorage();
  launch(storage).note(slotOf('feeds', 'owls'), logs(1));
  await (await relaunch(storage)).keepOnly('feeds', ['larks']);
  await relaunch(storage);
  expect([...storage.entries.values()]).toEqual(['[]']);
});

test('challenges are stored as a bare list, and a damaged kind counts as missing', async () => {
  const challenge = {
    id: 'classics',
    title: 'Alder Classics',
    firstDay: '2025-05-01',
    lastDay: '2025-06-14',
    utcOffsetMinutes: 60,
    rules: '',
    routeIds: ['grey-heron'],
    routes: [],
    organizerId: 'omar',
    code: 'ALDER234',
    entrantCount: 3,
    createdAt: 1,
  };
  const folder = 'cragling/v1/users/rosa/cache/answers';
  const stored = {
    [`${folder}/challenges`]: JSON.stringify([{ challenge, joined: true }]),
    [`${folder}/memberships`]: '[{"role":',
  };
  const { recall } = launch(memoryStorage(new Map(Object.entries(stored))));
  expect([await recall('challenges'), await recall('memberships')]).toEqual([
    [{ challenge, joined: true }],
    undefined,
  ]);
});
