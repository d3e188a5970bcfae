import { logAscent } from '../../dev/drive/ascents';
import { newClimber } from '../../dev/drive/climbers';
import { seedCrag } from '../../dev/drive/crags';
import { dayFromToday } from '../../dev/drive/social';
import { collection } from '../../functions/src/core/database';
import {
  button,
  expect,
  expectTopToBottom,
  field,
  launchApp,
  openTab,
  segment,
  test,
  text,
  toast,
} from './support/app';
import {
  ascentRows,
  deleteAscent,
  fillLogSheet,
  logRoute,
  logSheet,
  openAscent,
  saveAscent,
  savePill,
  startLog,
} from './support/logging';

async function aClimberAndARoute() {
  const [climber, { crag, routes, at }] = await Promise.all([
    newClimber(),
    seedCrag({ name: 'Heron Buttress', routes: [{ name: 'Grey Heron', grade: '7a' }] }),
  ]);
  return {
    climber,
    routeId: routes[0].id,
    atTheCrag: { as: climber, position: at, path: `/crag/${crag.id}` },
  };
}

const onServer = ({ userId }) =>
  expect.poll(async () =>
    (await collection('ascents').where('userId', '==', userId).get()).docs.map((doc) => doc.data()),
  );

async function openLogbook(page) {
  await button(page, 'Back').click();
  await openTab(page, 'Logbook');
}

const total = (page, name) => page.getByRole('group', { name, exact: true });
const chart = (page) => page.getByRole('img', { name: 'Hardest send per month' });
const refusal = (page) => logSheet(page).getByRole('alert');

test('on a small phone two taps are a whole log, a double tap logs once, and Undo takes it back', async ({
  page,
}) => {
  const { climber, atTheCrag } = await aClimberAndARoute();
  await page.setViewportSize({ width: 320, height: 568 });
  await launchApp(page, atTheCrag);

  await startLog(page, 'Grey Heron');
  await expect(savePill(page)).toBeInViewport({ ratio: 1 });
  await expect(savePill(page)).toContainText('+95 XP');
  await savePill(page).click();
  await expect(toast(page)).toContainText('Logged Grey Heron+95 XP');
  await button(toast(page), 'Undo').click();
  await expect(button(page, 'Log Grey Heron')).toBeVisible();

  await startLog(page, 'Grey Heron');
  await savePill(page).dblclick();
  await openLogbook(page);
  await expect(ascentRows(page)).toHaveText(['7aGrey Heron+95Redpoint · Sport']);
  await onServer(climber).toMatchObject([
    { date: dayFromToday(0), style: 'redpoint', attempts: 1, rating: null, feltGradeIndex: null },
  ]);
});

test('a project is sent with every field filled in, then edited and deleted in the logbook', async ({
  page,
}) => {
  const { climber, routeId, atTheCrag } = await aClimberAndARoute();
  await logAscent(climber, routeId, { style: 'project', date: '2024-09-12' });
  await launchApp(page, atTheCrag);

  await startLog(page, 'Grey Heron');
  await expect(logSheet(page)).toContainText('Your project since 12 Sep 2024');
  await fillLogSheet(page, { attempts: 11, stars: 4, notes: 'Heel hook at the lip' });
  for (const step of ['More attempts', 'Felt harder', 'A day earlier', 'Close'])
    await button(logSheet(page), step).click();
  await button(page, 'Keep editing').click();
  await saveAscent(page);
  const send = {
    date: dayFromToday(-1),
    attempts: 12,
    rating: 4,
    feltGradeIndex: 18,
    notes: 'Heel hook at the lip',
  };
  await onServer(climber).toContainEqual(expect.objectContaining(send));

  await button(page, 'Back').click();
  await openAscent(page, 'Heel hook');
  await saveAscent(page, { style: 'Attempt' });
  await expect(toast(page)).toContainText('−95 XP');
  await button(toast(page), 'Undo').click();
  await onServer(climber).toContainEqual(
    expect.objectContaining({ ...send, style: 'redpoint', revision: 4 }),
  );

  await page.reload();
  await expect(chart(page)).toHaveAccessibleName(/: 7a$/);
  expect(await deleteAscent(page, 'Heel hook')).toContain(
    'You drop to level 1, which locks the First Lid helmet.',
  );
  await expect(total(page, 'Sends: 0')).toBeVisible();
  await onServer(climber).toMatchObject([{ style: 'project' }]);
});

test('acceptance 5: a second onsight or flash of a route is refused with a message', async ({ page }) => {
  const { climber, routeId, atTheCrag } = await aClimberAndARoute();
  await launchApp(page, atTheCrag);
  await logRoute(page, 'Grey Heron', { style: 'Onsight' });

  await startLog(page, 'Grey Heron');
  await fillLogSheet(page, { notes: 'Even better this time' });
  for (const style of ['Onsight', 'Flash']) {
    await fillLogSheet(page, { style });
    await savePill(page).click();
    await expect(refusal(page)).toHaveText(
      'You already onsighted this route. Only one onsight or flash counts.',
    );
  }
  await onServer(climber).toMatchObject([{ style: 'onsight' }]);
  await expect(logAscent(climber, routeId, { style: 'flash' })).rejects.toThrow('already onsighted');

  await saveAscent(page, { style: 'Redpoint' });
  await onServer(climber).toContainEqual(
    expect.objectContaining({ style: 'redpoint', notes: 'Even better this time' }),
  );
});

test('wrong attempts, a full phone and the server’s refusal each say why and lose nothing', async ({
  page,
  context,
}) => {
  const { climber, routeId, atTheCrag } = await aClimberAndARoute();
  await launchApp(page, atTheCrag);
  await startLog(page, 'Grey Heron');
  await context.setOffline(true);

  await fillLogSheet(page, { attempts: 1000, notes: 'Sprayed by Sam' });
  await expect(refusal(page)).toHaveText('Attempts must be a whole number from 1 to 999.');
  await fillLogSheet(page, { attempts: 2 });
  await fillLogSheet(page, { style: 'Flash' });
  await expect(refusal(page)).toHaveText('An onsight or flash takes exactly 1 attempt.');
  await button(page, 'Fewer attempts').click();

  const freeSpace = await page.evaluateHandle(() => {
    const { storage } = window.desk.services;
    const { multiSet } = storage;
    storage.multiSet = () => Promise.reject(new Error('The disk is full.'));
    return () => Object.assign(storage, { multiSet });
  });
  await savePill(page).click();
  await expect(refusal(page)).toContainText('storage is full');
  await freeSpace.evaluate((free) => void free());
  await saveAscent(page);
  await openLogbook(page);
  await expect(ascentRows(page)).toContainText('Pending');

  await logAscent(climber, routeId, { style: 'onsight' });
  await context.setOffline(false);
  await expect(page.getByTestId('draft-card')).toContainText('You already onsighted this route.');
  await button(page, 'Fix the draft of Grey Heron').click();
  await saveAscent(page, { style: 'Redpoint' });
  await expect(page.getByTestId('draft-card')).toHaveCount(0);
  await onServer(climber).toContainEqual(
    expect.objectContaining({ style: 'redpoint', notes: 'Sprayed by Sam' }),
  );
});

test('a logbook that cannot be downloaded offers Retry, and arrives once it can', async ({ page }) => {
  const { climber, routeId } = await aClimberAndARoute();
  const stored = collection('ascents').where('userId', '==', climber.userId);
  await logAscent(climber, routeId);
  const [{ ref }] = (await stored.get()).docs;
  await ref.update({ style: 'unreadable' });
  await launchApp(page, { as: climber, path: '/logbook' });
  await button(page, 'Retry').click();
  await ref.update({ style: 'redpoint' });
  await expect(ascentRows(page)).toContainText('Grey Heron');
});

test('the logbook keeps routes and boulders apart, counts a repeat once, filters and searches', async ({
  page,
}) => {
  const [climber, { routes }] = await Promise.all([
    newClimber(),
    seedCrag({
      routes: [
        { name: 'Arête Crack', type: 'trad', grade: '5.11d' },
        { name: 'The Egg', type: 'boulder', grade: 'V7' },
        { name: 'Dipper' },
      ],
    }),
  ]);
  await launchApp(page, { as: climber, path: '/logbook' });
  await expect(text(page, 'No ascents yet')).toBeVisible();
  for (const date of ['2025-05-01', '2025-05-02', '2025-05-03'])
    await logAscent(climber, routes[0].id, { date });
  await logAscent(climber, routes[1].id, { date: '2025-05-04', style: 'flash' });
  await logAscent(climber, routes[2].id, { date: '2025-04-30', style: 'flash' });

  await expectTopToBottom(ascentRows(page), [/The Egg/, /Arête/, /Arête/, /Arête.*New best/, /Dipper/]);
  await expect(chart(page)).toHaveAccessibleName(/month\. May 2025: 7A\+$/);
  await segment(page, 'Routes').click();
  for (const figure of ['Sends: 2', 'Hardest: 7a', 'Days out: 4'])
    await expect(total(page, figure)).toBeVisible();
  await expect(chart(page)).toHaveAccessibleName(/month\. April 2025: 6a, May 2025: 7a$/);
  await button(page, 'Show pyramid').click();
  await expect(page.getByRole('img', { name: 'Your pyramid. 7a: 1 redpoint. 6a: 1 flash' })).toBeVisible();

  await button(page, 'Flash').click();
  await expect(ascentRows(page)).toHaveCount(2);
  await button(page, 'Boulder').click();
  await expect(ascentRows(page)).toHaveText([/The Egg/]);
  await field(page, 'Search your logbook').fill('arete');
  await button(page, 'Show all ascents').click();
  await field(page, 'Search your logbook').pressSequentially('arete');
  await expect(text(page, '3 of 5 ascents')).toBeVisible();
  await expect(ascentRows(page)).toHaveText([/Arête/, /Arête/, /Arête/]);
});

for (const [timezoneId, time] of [
  ['Pacific/Auckland', '00:30+13:00'],
  ['America/Los_Angeles', '20:30-07:00'],
]) {
  test.describe(() => {
    test.use({ timezoneId });
    test(`today is the climber’s own day in ${timezoneId} at ${time}`, async ({ page }) => {
      const { climber, atTheCrag } = await aClimberAndARoute();
      await page.clock.setSystemTime(`2025-03-15T${time}`);
      await launchApp(page, atTheCrag);
      await logRoute(page, 'Grey Heron');
      await onServer(climber).toMatchObject([{ date: '2025-03-15' }]);
      await openLogbook(page);
      await expect(text(page, 'Today · Heron Buttress')).toBeVisible();

      await ascentRows(page).click();
      await button(page, 'Date: Today').click();
      await expect(button(page, 'Sunday 16 March 2025')).toBeDisabled();
      await button(page, 'Saturday 1 March 2025').click();
      await page.clock.setSystemTime(`2025-02-28T${time}`);
      await savePill(page).click();
      await expect(refusal(page)).toHaveText('An ascent can’t be dated in the future.');
      await page.clock.setSystemTime(`2025-03-16T${time}`);
      await saveAscent(page);
      await expect(text(page, '1 Mar · Heron Buttress')).toBeVisible();
      await expect(chart(page)).toHaveAccessibleName(/March 2025: 7a$/);
      await onServer(climber).toMatchObject([{ date: '2025-03-01' }]);
    });
  });
}
