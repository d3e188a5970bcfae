import { codeInLink, inviteLinkFor } from './inviteLink';

test('an invitation gives its code back, in any case', () => {
  expect(codeInLink(inviteLinkFor('ab12CD34'))).toBe('AB12CD34');
});

test.each([
  'AB12CD34',
  'https://example.com/challenge/AB12CD34',
  'https://example.com/?cragling://challenge/AB12CD34',
  'cragling://crew/AB12CD34',
  'cragling://challenge/AB12',
  'cragling://challenge/AB12CD34/edit',
])('%s is no invitation', (text) => expect(codeInLink(text)).toBeNull());
