import { followLevel, NO_REWARD, useReward } from './reward';

const [queued, next, synced] = [{ id: 'queued' }, { id: 'next' }, { id: 'synced' }];
const standing = (level, ...ascents) => ({
  loaded: true,
  character: { level },
  ascents,
  isAscentPending: (id) => id !== 'synced',
});

beforeEach(() => useReward.setState(NO_REWARD));

test('levels that are reached while a card is up join that card', () => {
  followLevel(standing(3, queued), standing(1));
  followLevel(standing(4, next, queued), standing(3, queued));
  expect(useReward.getState()).toEqual({ shown: { fromLevel: 1, toLevel: 4 }, cheerOwed: true });
});

test('an edit that crosses a level is rewarded', () => {
  followLevel(standing(2, { ...queued }), standing(1, queued));
  expect(useReward.getState().shown).toEqual({ fromLevel: 1, toLevel: 2 });
});

test('a level that arrives from the server is not, even while an ascent waits in the queue', () => {
  followLevel(standing(5, queued, synced), standing(2, queued));
  expect(useReward.getState()).toEqual(NO_REWARD);
});

test('undoing the ascent takes its card away', () => {
  followLevel(standing(2, queued), standing(1));
  followLevel(standing(1), standing(2, queued));
  expect(useReward.getState()).toEqual(NO_REWARD);
});
