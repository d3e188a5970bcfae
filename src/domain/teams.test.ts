import { admittedAs, standingAfter } from './teams';

const STANDINGS = {
  stranger: undefined,
  requester: { role: 'member', status: 'requested', needsApproval: false },
  member: admittedAs('member'),
  steward: admittedAs('steward'),
  removed: { role: 'member', status: 'removed', needsApproval: true },
  returning: { role: 'member', status: 'requested', needsApproval: true },
};

test.each([
  ['stranger', 'join', 'open', 'member'],
  ['stranger', 'join', 'approval', 'requester'],
  ['requester', 'join', 'open', 'member'],
  ['steward', 'join', 'approval', 'steward'],
  ['removed', 'join', 'open', 'returning'],
  ['requester', 'leave', 'approval', 'stranger'],
  ['member', 'leave', 'open', 'stranger'],
  ['removed', 'leave', 'open', 'removed'],
  ['returning', 'leave', 'open', 'removed'],
  ['requester', 'approve', 'approval', 'member'],
  ['returning', 'approve', 'open', 'member'],
  ['steward', 'approve', 'open', 'steward'],
  ['requester', 'refuse', 'approval', 'stranger'],
  ['returning', 'refuse', 'open', 'removed'],
  ['steward', 'remove', 'open', 'removed'],
  ['stranger', 'remove', 'open', 'stranger'],
])('a %s, after "%s" once or twice at an %s gate, is a %s', (before, action, gateMode, after) => {
  const once = standingAfter({ action }, STANDINGS[before], gateMode);
  expect(once).toEqual(STANDINGS[after]);
  expect(standingAfter({ action }, once, gateMode)).toEqual(once);
});

test.each([
  ['stranger', 'approve', 'no longer waiting'],
  ['removed', 'approve', 'no longer waiting'],
  ['member', 'refuse', 'already been approved'],
  ['stranger', 'setRole', 'Only a member'],
  ['requester', 'setRole', 'Only a member'],
  ['removed', 'setRole', 'Only a member'],
])('for a %s, "%s" is refused', (before, action, words) => {
  expect(() => standingAfter({ action, role: 'steward' }, STANDINGS[before], 'open')).toThrow(words);
});
