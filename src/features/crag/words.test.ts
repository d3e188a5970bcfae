import { opening } from './words';

test.each([
  ['Dry rock', 'Dry rock'],
  ['Dry rock, no midges', 'Dry rock…'],
  ['🦇🦇🦇🦇🦇🦇🦇', '🦇🦇🦇🦇🦇…'],
])('%p opens with %p', (text, start) => {
  expect(opening(text, 11)).toBe(start);
});
