import { localDay } from '@/domain/days';
import { logbookOf } from '../../../tests/support/ascents';
import { deletionWarning, historyLine } from './wording';

test.each([
  [[], undefined],
  [['attempt', 'attempt'], 'Last tried 2 Sep 2020'],
  [['attempt', 'project', 'project', 'attempt'], 'Your project since 2 Sep 2020'],
  [['project', 'redpoint', 'project'], 'Your project since 3 Sep 2020'],
  [['project', 'redpoint'], 'Sent 2 Sep 2020'],
  [['flash', 'attempt'], 'Flashed 1 Sep 2020'],
  [['onsight', 'redpoint'], 'Sent 2 times, most recently 2 Sep 2020'],
])('the history %j reads “%s”', (styles, line) => {
  expect(historyLine(logbookOf(...styles.map((style, at) => ({ style, date: `2020-09-0${at + 1}` }))))).toBe(
    line,
  );
});

test('today is not capitalised inside the line', () => {
  expect(historyLine(logbookOf({ style: 'onsight', date: localDay() }))).toBe('Onsighted today');
});

test('a deletion names the XP, and the level and gear only when they go too', () => {
  const [ascent] = logbookOf({ routeName: 'Dipper', style: 'onsight' });
  const lost = 'Dipper leaves your logbook, with its 120\u00a0XP.';
  const warning = (xp, level, equipped) => deletionWarning(ascent, { xp, level, equipped });
  expect(warning(190, 2, ['first-lid'])).toBe(lost);
  expect(warning(200, 3, ['first-lid'])).toBe(`${lost} You drop to level 2.`);
  expect(warning(120, 2, [])).toBe(`${lost} You drop to level 1, which locks the First Lid helmet.`);
  expect(warning(120, 2, ['first-lid'])).toContain('Your climber takes off the helmet.');
});
