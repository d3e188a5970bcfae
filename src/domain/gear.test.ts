import { GEAR, GEAR_SLOTS, gearAfterLevelChange, isFirstOfSlot, wearing } from './gear';

test('each slot has six pieces, and the first ones come at levels 2, 4, 6 and 8', () => {
  expect(GEAR_SLOTS.map((slot) => GEAR.filter((piece) => piece.slot === slot).length)).toEqual([6, 6, 6, 6]);
  expect(GEAR.filter(isFirstOfSlot).map(({ slot, unlockLevel }) => `${slot} ${unlockLevel}`)).toEqual([
    'helmet 2',
    'harness 4',
    'shoes 6',
    'chalkbag 8',
  ]);
});

test('the table is in unlock order', () => {
  const levels = GEAR.map((piece) => piece.unlockLevel);
  expect(levels).toEqual(levels.toSorted((a, b) => a - b));
});

test('a piece replaces only what its own slot held', () => {
  const breeze = GEAR.find(({ id }) => id === 'breeze');
  expect(wearing(['first-lid', 'dust-pot'], breeze)).toEqual(['dust-pot', 'breeze']);
});

test.each([
  ['first pieces go on by themselves', [], 1, 5, ['first-lid', 'club-loaner']],
  ['later pieces wait to be chosen', ['first-lid'], 8, 10, ['first-lid']],
  ['a piece that was taken off stays off', [], 2, 3, []],
  ['pieces that lock again come off', ['breeze', 'dust-pot'], 9, 8, ['dust-pot']],
])('on a change of level, %s', (_, equipped, from, to, expected) => {
  expect(gearAfterLevelChange(equipped, from, to)).toEqual(expected);
});
