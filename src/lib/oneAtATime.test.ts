import { oneAtATime } from './oneAtATime';

test('a job that throws before it makes a promise still lets the next one run', async () => {
  const inTurn = oneAtATime();
  await expect(inTurn(() => JSON.parse('{'))).rejects.toThrow();
  expect(await inTurn(async () => 'ran')).toBe('ran');
});
