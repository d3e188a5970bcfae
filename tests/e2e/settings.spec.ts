import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { logAscent } from '../../dev/drive/ascents';
import { newClimber } from '../../dev/drive/climbers';
import { routeInput, seedCrag } from '../../dev/drive/crags';
import { seedCrew } from '../../dev/drive/social';
import { urlOf } from '../../dev/stack/address';
import { collection } from '../../functions/src/core/database';
import {
  button,
  expect,
  field,
  launchApp,
  onScreen,
  openTab,
  segment,
  test,
  text,
  toast,
} from './support/app';
import { ascentRows, logSheet } from './support/logging';

const SOCIAL = { tag: '@social' };

const row = (page, name) => page.getByRole('button', { name });
const toggle = (page, name) => page.getByRole('switch', { name });
const notification = (page) => page.getByRole('log', { name: 'Notification' });
const answer = (page, name) => button(page.getByRole('alertdialog'), name).click();

const documentsOf = async (source) => (await source.get()).docs.map((doc) => doc.data());
const ownedBy = ({ userId }, name) => documentsOf(collection(name).where('userId', '==', userId));
const keptUnder = ({ userId }, name) => expect.poll(() => documentsOf(collection(`users/*/${name}`, userId)));
const userDocument = async ({ userId }) => (await collection('users').doc(userId).get()).data();

const push = (page, { path = 'crews', ...message }) =>
  page.evaluate((sent) => window.desk.push(sent), {
    title: 'A send in your crew',
    body: '',
    data: { topic: 'crewSends', path },
    tapped: false,
    ...message,
  });

test(
  'grade systems and units apply everywhere at once, in the exported CSV too',
  SOCIAL,
  async ({ page }) => {
    const [climber, { routes }] = await Promise.all([
      newClimber(),
      seedCrag({
        name: 'Rocher Écrit',
        routes: [
          { name: 'Grey Heron', grade: '7a', lengthM: 30 },
          { name: 'The Egg', type: 'boulder', grade: '7A' },
        ],
      }),
    ]);
    await logAscent(climber, routes[0].id, { date: '2025-05-01', attempts: 3, rating: 5, notes: '=1+1' });
    await logAscent(climber, routes[1].id, { date: '2025-05-02', style: 'flash', notes: 'Cold, "sticky"' });
    await launchApp(page, { as: climber, path: '/logbook' });
    await expect(ascentRows(page, 'Grey Heron')).toContainText('7a');

    await openTab(page, 'Character');
    await button(page, 'Settings').click();
    for (const choice of ['YDS', 'V', 'Imperial']) await segment(page, choice).click();
    const [download] = await Promise.all([
      page.waitForEvent('download'),
      row(page, 'Export logbook').click(),
    ]);
    expect((await readFile(await download.path(), 'utf8')).split('\r\n')).toEqual([
      '\ufeffDate,Route,Crag,Type,Grade,Style,Attempts,Rating,Felt like,XP,Notes',
      '2025-05-02,The Egg,Rocher Écrit,Boulder,V6,Flash,1,,,173,"Cold, ""sticky"""',
      '2025-05-01,Grey Heron,Rocher Écrit,Sport,5.11d,Redpoint,3,5,,95,"\'=1+1"',
    ]);

    await button(page, 'Back').click();
    await openTab(page, 'Logbook');
    await expect(ascentRows(page, 'The Egg')).toContainText('V6');
    await expect(page.getByRole('img', { name: 'May 2025: V6' })).toBeVisible();
    await ascentRows(page, '5.11d').click();
    await button(page, 'Felt harder').click();
    await expect(logSheet(page)).toContainText('5.12a');
    await button(page, 'View route').click();
    await answer(page, 'Discard');
    await expect(text(page, '98 ft')).toBeVisible();
    await expect
      .poll(() => userDocument(climber))
      .toMatchObject({ gradeSystemRoute: 'yds', gradeSystemBoulder: 'v', units: 'imperial' });
  },
);

test('each notification obeys its switch, and a tap opens its screen', SOCIAL, async ({ page }) => {
  const [me, mate] = await Promise.all([newClimber(), newClimber('Rosa')]);
  const { crag, routes, sectorId } = await seedCrag({
    name: 'Owl Slabs',
    stewardId: mate.userId,
    routes: [{ name: 'Quiet' }, { name: 'Loud' }],
  });
  const crew = await seedCrew({ name: 'Night Owls', stewardId: me.userId, memberIds: [mate.userId] });
  await me.call('changeTeam', { team: crew.team, change: { action: 'setGate', gateMode: 'approval' } });

  const events = {
    'Crew sends': (name) => logAscent(mate, routes.find((route) => route.name === name).id),
    'Join requests': async (name) =>
      (await newClimber(name)).call('changeTeam', { team: crew.team, change: { action: 'join' } }),
    async 'Route decisions'(name) {
      const routeId = randomUUID();
      const route = routeInput(name);
      await me.call('editCrag', { cragId: crag.id, edit: { action: 'addRoute', routeId, sectorId, route } });
      await mate.call('editCrag', { cragId: crag.id, edit: { action: 'approveRoute', routeId } });
    },
  };
  const turn = async (name, checked) => {
    await toggle(page, name).click();
    await expect(toggle(page, name)).toBeChecked({ checked });
  };
  await launchApp(page, { as: me, path: '/settings' });

  // News is shown in order, so a silenced event that got through would come before the loud one.
  for (const [silenced, loud, words, url] of [
    ['Crew sends', 'Join requests', 'Loudasks to join Night Owls', new RegExp(`team.*${crew.id}`, 'i')],
    [
      'Join requests',
      'Route decisions',
      'Rosaapproved your route Loud',
      new RegExp(`crag/${crag.id}/route/`),
    ],
    ['Route decisions', 'Crew sends', 'Rosasent Loud at Owl Slabs', new RegExp(`crew/${crew.id}`)],
  ]) {
    await turn(silenced, false);
    const [first] = await Promise.all([
      notification(page).textContent({ timeout: 60_000 }),
      events[silenced]('Quiet').then(() => events[loud]('Loud')),
    ]);
    expect(first).toContain(words.slice('Rosa'.length));
    await notification(page).getByRole('button').filter({ hasText: words }).click();
    await expect(page).toHaveURL(url);
    await button(page, 'Back').click();
    await turn(silenced, true);
  }

  // What waits at a launch makes one note, which lists it all.
  await page.evaluate(() => window.desk.quit());
  await Promise.all([events['Join requests']('Late'), events['Route decisions']('Late')]);
  await page.reload();
  await notification(page).getByText('and 1 more').click();
  const list = page.getByRole('dialog', { name: 'News' });
  await expect(list.getByRole('button', { name: 'Late' })).toHaveCount(2);
  await button(list, 'Close').click();
  await keptUnder(me, 'alerts').toEqual([]);
  expect(await notification(page).count()).toBe(0);
});

test(
  'push needs permission, opens only our own pages, and ends with its switch, a sign-out or the next user',
  SOCIAL,
  async ({ page }) => {
    const [climber, former] = await Promise.all([newClimber(), newClimber()]);
    await collection('users/*/pushTokens', former.userId).add({ token: 'scripted-push-token', createdAt: 1 });
    await launchApp(page, { as: climber, path: '/settings', allowNotifications: false });
    await toggle(page, 'Push notifications').click();
    await expect(page.getByRole('alert')).toContainText('off for Cragling in your phone’s settings');
    await expect(toggle(page, 'Push notifications')).not.toBeChecked();

    await page.evaluate(() => window.desk.setDevice({ allowNotifications: true }));
    for (const tokens of [[{ token: 'scripted-push-token' }], [], [{ token: 'scripted-push-token' }]]) {
      await toggle(page, 'Push notifications').click();
      await keptUnder(climber, 'pushTokens').toMatchObject(tokens);
    }
    await keptUnder(former, 'pushTokens').toEqual([]);

    await push(page, { body: 'Claim a prize', path: 'https://example.com/crews' });
    await push(page, { body: 'Rosa sent Grey Heron.' });
    expect(await notification(page).textContent()).toContain('Rosa sent Grey Heron.');
    await button(notification(page), 'Dismiss').click();
    await push(page, { tapped: true });
    await expect(page.getByRole('tab', { name: 'Crew', selected: true })).toBeVisible();

    await openTab(page, 'Character');
    await button(page, 'Settings').click();
    await row(page, 'Sign out').click();
    await answer(page, 'Sign out');
    await expect(button(page, 'Send me a code')).toBeVisible();
    await keptUnder(climber, 'pushTokens').toEqual([]);
  },
);

test(
  'signing out on a hanging connection tells what waits, which syncs on the user’s return',
  SOCIAL,
  async ({ page }) => {
    const climber = await newClimber();
    await launchApp(page, { as: climber, path: '/settings' });
    await page.route('**/Write/channel*', () => {});
    await toggle(page, 'Push notifications').click();
    await segment(page, 'Imperial').click();
    await expect(segment(page, 'Imperial')).toBeChecked();
    await row(page, 'Sign out').click();
    await expect(page.getByRole('alertdialog')).toContainText(
      '1 change hasn’t synced yet. It will wait for you on this phone',
    );
    await answer(page, 'Sign out');
    await expect(button(page, 'Send me a code')).toBeVisible();
    expect(await userDocument(climber)).toMatchObject({ units: 'metric' });

    await page.route('**/Write/channel*', (request) => request.continue());
    await launchApp(page, { as: climber });
    await expect.poll(() => userDocument(climber)).toMatchObject({ units: 'imperial' });
  },
);

test(
  'feedback arrives with its screenshot, and deleting the account takes it all, from the phone too',
  SOCIAL,
  async ({ page, context }) => {
    const [climber, { routes }] = await Promise.all([
      newClimber(),
      seedCrag({ routes: [{ name: 'Dipper' }] }),
    ]);
    await logAscent(climber, routes[0].id);
    await launchApp(page, { as: climber, path: '/settings' });
    const problem = onScreen(page.getByRole('alert'));

    await row(page, 'Send feedback').click();
    await button(page, 'Send').click();
    await expect(problem).toHaveText('Write a few words first.');
    await field(page, 'Your feedback').fill('More slabs, please');
    const [chooser] = await Promise.all([
      page.waitForEvent('filechooser'),
      button(page, 'Pick photo').click(),
    ]);
    await chooser.setFiles('assets/notification-icon.png');
    await expect(button(page, 'Remove photo')).toBeVisible();
    await button(page, 'Send').click();
    await expect(toast(page)).toContainText('Feedback sent');
    const feedback = await ownedBy(climber, 'feedback');
    const screenshotStatus = async () =>
      (await fetch(`${urlOf('desk')}/media/${feedback[0].screenshotKey}`)).status;
    expect([feedback, await screenshotStatus()]).toMatchObject([[{ text: 'More slabs, please' }], 200]);

    await row(page, 'Delete account').click();
    await context.setOffline(true);
    await button(page, 'Delete my account').click();
    await answer(page, 'Delete for good');
    await expect(problem).toContainText('Can’t reach Cragling');
    await context.setOffline(false);
    let statusAsDeletionBegan;
    await page.route('**/deleteAccount', async (request) => {
      statusAsDeletionBegan ??= await screenshotStatus();
      await request.continue();
    });
    await button(page, 'Retry').click();

    await expect(toast(page)).toContainText('Your account has been deleted.');
    await expect(button(page, 'Send me a code')).toBeVisible();
    expect([
      await userDocument(climber),
      await ownedBy(climber, 'ascents'),
      await ownedBy(climber, 'feedback'),
    ]).toEqual([undefined, [], []]);
    expect(statusAsDeletionBegan).toBe(404);
    const keys = await page.evaluate(() => window.desk.services.storage.getAllKeys());
    expect(keys.filter((key) => key.includes(climber.userId))).toEqual([]);
  },
);
