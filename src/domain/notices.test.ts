import { isInForce, noticePhase, noticeSchema } from './notices';

const notice = (from, until, yearly) => ({ id: 'n', kind: 'closure', text: 'Bats', from, until, yearly });

test.each([
  [
    '2026-09-15',
    '2027-03-01',
    true,
    ['2027-01-10', '2031-01-10', '2030-09-15', '2028-02-29', '2030-03-01'],
    ['2030-03-02', '2030-09-14'],
  ],
  ['2026-03-01', '2026-06-30', true, ['2029-03-01', '2029-06-30'], ['2029-01-10', '2029-07-01']],
  [
    '2026-09-15',
    '2027-03-01',
    false,
    ['2026-09-15', '2027-01-10', '2027-03-01'],
    ['2026-09-14', '2028-01-10'],
  ],
  [null, '2027-03-01', false, ['2020-01-01'], ['2027-03-02']],
  ['2027-03-01', null, false, ['2040-01-01'], ['2027-02-28']],
  [null, null, false, ['2027-01-10'], []],
])('a notice from %s until %s (yearly: %s) shows on its days only', (from, until, yearly, shown, hidden) => {
  expect([...shown, ...hidden].filter((day) => isInForce(notice(from, until, yearly), day))).toEqual(shown);
});

test.each([
  ['2027-03-01', null, true, 'A yearly notice needs a first and a last day.'],
  ['2027-03-01', '2028-03-01', true, 'A yearly notice must last less than a year.'],
  ['2027-09-15', '2027-03-01', false, 'The last day can’t be before the first.'],
])('a notice from %s until %s (yearly: %s) is refused', (from, until, yearly, message) => {
  expect(noticeSchema.safeParse(notice(from, until, yearly)).error.issues).toMatchObject([{ message }]);
});

test.each([
  [false, ['coming', 'inForce', 'ended']],
  [true, ['coming', 'inForce', 'coming']],
])('before, in and after its season, a notice (yearly: %s) is %j', (yearly, phases) => {
  const spring = notice('2027-03-01', '2027-06-30', yearly);
  expect(['2027-02-28', '2027-06-30', '2027-07-01'].map((day) => noticePhase(spring, day))).toEqual(phases);
});
