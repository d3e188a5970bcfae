import { uniq } from 'es-toolkit/array';
import fc from 'fast-check';
import { anAscent, memoryStorage } from '../../../tests/support/device';
import { keysOf } from '../storage/keys';
import { openShelf } from '../storage/shelf';
import { openOutbox } from './outbox';

const keys = keysOf('rosa');
const never = () => new Promise(() => {});
const after = (ms) => new Promise((resolve) => setTimeout(resolve, ms));

const mostlyFine = (...faults) =>
  fc.array(fc.constantFrom(...faults, ...faults.map(() => 'fine'), 'fine', 'fine'), {
    maxLength: 40,
    size: 'max',
  });

const schedules = fc.record({
  steps: fc.array(
    fc.record({
      action: fc.constantFrom('log', 'log', 'log', 'logRefused', 'delete', 'sync', 'kill'),
      id: fc.constantFrom('a', 'b', 'c', 'd'),
      thenWaitMs: fc.constantFrom(0, 0, 50, 5000, 70_000),
    }),
    { minLength: 3, maxLength: 12 },
  ),
  network: mostlyFine(
    'slow',
    'down',
    'hangs',
    'replyLost',
    'landsLate',
    'portal',
    'staleToken',
    'killedOnceSent',
  ),
  disk: mostlyFine('slow', 'full', 'killedBefore', 'killedAfter'),
});

/** Follows the real server: the later edit wins, a deletion is final, and a replay changes nothing. */
function modelServer() {
  const ascents = new Map();
  const arrivals = [];
  function receive({ kind, ascent }) {
    arrivals.push(ascent.editedAt);
    const before = ascents.get(ascent.id);
    if (before === null || before?.editedAt >= ascent.editedAt) return;
    if (ascent.notes === 'refused') throw Object.assign(new Error('400'), { details: { refusal: 'No.' } });
    ascents.set(ascent.id, kind === 'putAscent' ? ascent : null);
  }
  return { ascents, arrivals, receive };
}

/** A phone whose app is launched again each time that it is killed. Once its faults run out, all goes well. */
function faultyPhone(faults, server) {
  const disk = memoryStorage();
  const phone = { disk, app: null, restart };

  function restart() {
    void phone.app?.outbox.then((outbox) => outbox.close());
    const app = (phone.app = {});
    const isDead = () => phone.app !== app;
    const die = () => (restart(), never());

    const faulty = (write) => async (input) => {
      const fault = isDead() || faults.disk.shift();
      if (fault === 'slow') await after(20);
      if (isDead()) return never();
      if (fault === 'killedBefore') return die();
      if (fault === 'full') throw new Error('database or disk is full');
      await write(input);
      if (fault === 'killedAfter') return die();
    };

    async function call(change) {
      const fault = faults.network.shift();
      const fail = (code) => Promise.reject(Object.assign(new Error(code), { code }));
      const deliver = async () => server.receive(change);
      if (fault === 'down' || fault === 'portal') return fail('functions/internal');
      if (fault === 'staleToken') return fail('functions/unauthenticated');
      if (fault === 'landsLate')
        after(45_000)
          .then(deliver)
          .catch(() => {});
      if (fault === 'hangs' || fault === 'landsLate') return after(30_000).then(() => fail('timeout'));
      return deliver().finally(() => {
        if (fault === 'killedOnceSent') return die();
        if (fault === 'replyLost') return fail('functions/internal');
        if (fault === 'slow') return after(8000);
      });
    }

    const shelf = openShelf({
      ...disk,
      multiSet: faulty(disk.multiSet),
      multiRemove: faulty(disk.multiRemove),
    });
    app.outbox = openOutbox(shelf, keys.outbox, async (change) => {
      await (isDead() ? never() : call(change));
      return () => {};
    });
    void app.outbox.then((outbox) => outbox.sync());
  }

  restart();
  return phone;
}

async function play({ steps, network, disk }) {
  const server = modelServer();
  const phone = faultyPhone({ network: [...network], disk: [...disk] }, server);
  /** `told` stays unset when the app was killed before it could answer. */
  const made = [];
  for (const { action, id, thenWaitMs } of steps) {
    const outbox = await phone.app.outbox;
    if (action === 'kill') phone.restart();
    else if (action === 'sync') void outbox.sync();
    else {
      const ascent = anAscent(id, { editedAt: made.length, notes: action === 'logRefused' ? 'refused' : '' });
      const entry = { kind: action === 'delete' ? 'deleteAscent' : 'putAscent', ascent };
      made.push(entry);
      outbox.add(entry).then(
        () => (entry.told = 'saved'),
        () => (entry.told = 'not saved'),
      );
    }
    if (thenWaitMs > 0) await jest.advanceTimersByTimeAsync(thenWaitMs);
  }
  await jest.runAllTimersAsync();
  return { server, made, phone, left: (await phone.app.outbox).state.getState() };
}

test('1,000 seeded fault schedules lose, double and reorder nothing', async () => {
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(0.5);
  const seen = { replays: 0, drafts: 0, notSaved: 0, unanswered: 0 };

  await fc.assert(
    fc.asyncProperty(schedules, async (schedule) => {
      const { server, made, phone, left } = await play(schedule);
      const arrived = uniq(server.arrivals).map((at) => made[at]);

      // All that the user was told is saved arrives, in order, and nothing that they were told is not.
      expect(arrived).toEqual(
        made.filter((entry) => entry.told === 'saved' || (!entry.told && arrived.includes(entry))),
      );

      // The server ends as if each change had been sent once over a perfect line.
      const perfect = modelServer();
      const refused = [];
      for (const change of arrived)
        await (async () => perfect.receive(change))().catch(() => refused.push(change));
      expect(server.ascents).toEqual(perfect.ascents);

      // Only drafts are left: one for each refusal that no later change replaced.
      const isLast = (change) => arrived.findLast(({ ascent }) => ascent.id === change.ascent.id) === change;
      expect(left.items.map(({ change, refusal }) => [change.ascent, refusal])).toEqual(
        refused.filter(isLast).map(({ ascent }) => [ascent, 'No.']),
      );
      expect([left.activity, phone.disk.entries.size]).toEqual(['idle', left.items.length]);

      seen.replays += server.arrivals.length - arrived.length;
      seen.drafts += left.items.length;
      seen.notSaved += made.filter(({ told }) => told === 'not saved').length;
      seen.unanswered += made.filter(({ told }) => !told).length;
    }),
    { seed: 11, numRuns: 1000 },
  );
  expect(Math.min(...Object.values(seen))).toBeGreaterThan(100);
});
