import { openConnection } from './connection';

const hang = () => new Promise(() => {});
const answerIn = (ms) => () => new Promise((resolve) => setTimeout(resolve, ms, 'answer'));

function started() {
  jest.useFakeTimers().clearAllTimers();
  const line = { restart: jest.fn(), ping: jest.fn(hang), onAnswer: jest.fn() };
  const connection = openConnection(line);
  connection.start();
  return { ...connection, line, isOffline: () => connection.state.getState().offline };
}

async function outcomeAfter(ms, request) {
  let outcome = 'waiting';
  request.then(
    (answer) => (outcome = answer),
    () => (outcome = 'failed'),
  );
  await jest.advanceTimersByTimeAsync(ms);
  return outcome;
}

test('a launch on a hanging signal counts as offline after ten seconds, and then fails requests unsent', async () => {
  const { request, isOffline, line } = started();
  expect(await outcomeAfter(10_000, request(hang))).toBe('failed');
  expect(isOffline()).toBe(true);

  const send = jest.fn(hang);
  expect(await outcomeAfter(0, request(send))).toBe('failed');
  expect(await outcomeAfter(0, request(send))).toBe('failed');
  expect(send).not.toHaveBeenCalled();
  expect(line.restart).toHaveBeenCalledTimes(1);
});

test('a reconnect restarts Firestore and lets requests through before the server has been heard', async () => {
  const { request, report, setConnected, isOffline, line } = started();
  report(true);
  const cutOff = request(hang);
  setConnected(false);
  expect(await outcomeAfter(0, cutOff)).toBe('failed');

  setConnected(true);
  expect(line.restart).toHaveBeenCalledTimes(1);
  report(false);
  expect(await outcomeAfter(500, request(answerIn(500)))).toBe('answer');
  report(true);
  await jest.runAllTimersAsync();
  expect(isOffline()).toBe(false);
});

test('a signal that begins to hang is noticed, while the slow request still gets its time', async () => {
  const { request, report, isOffline, line } = started();
  report(true);
  line.ping.mockImplementation(answerIn(17_000));
  const slow = request(answerIn(20_000));
  await jest.advanceTimersByTimeAsync(14_000);
  expect(isOffline()).toBe(true);
  expect(await outcomeAfter(0, request(hang))).toBe('failed');
  expect(line.restart).not.toHaveBeenCalled();

  expect(await outcomeAfter(7000, slow)).toBe('answer');
  expect(isOffline()).toBe(false);
});

test('a slow function on a good signal does not count as being offline', async () => {
  const { request, report, state, line } = started();
  report(true);
  line.ping.mockImplementation(answerIn(100));
  const seen = new Set();
  state.subscribe(({ offline }) => seen.add(offline));
  expect(await outcomeAfter(25_000, request(answerIn(25_000)))).toBe('answer');
  expect([...seen]).toEqual([false]);
});

test('the outbox tries a silent server anyway, but never without its user', async () => {
  const { insist, report, lapse, line } = started();
  report(false);
  expect(await outcomeAfter(100, insist(answerIn(100)))).toBe('answer');
  expect(line.restart).toHaveBeenCalledTimes(1);
  lapse();
  report(true);
  expect(await outcomeAfter(0, insist(answerIn(0)))).toBe('failed');
});
