import { freshSendPicker } from './freshSends';

const item = (createdAt, style = 'redpoint') => ({ id: `at-${createdAt}`, createdAt, style });
const feed = (...times) => times.map((time) => item(time));

test('what a feed held before the app opened is no news, but a send that syncs late is, once', () => {
  const pick = freshSendPicker(100);
  expect(pick(feed(101, 90, 80))).toEqual(feed(101));
  expect(pick(feed(101, 90, 80, 20))).toEqual(feed(20));
  expect(pick(feed(101, 90, 80, 20))).toEqual([]);
});

test('an old send that moves up after a deletion is no news', () => {
  const pick = freshSendPicker(100);
  pick(feed(90, 80, 70, 60, 50));
  expect(pick(feed(80, 70, 60, 50, 40))).toEqual([]);
});

test('a project is news only once it is edited into a send', () => {
  const pick = freshSendPicker(100);
  expect(pick([item(110, 'project')])).toEqual([]);
  expect(pick(feed(110))).toEqual(feed(110));
});
