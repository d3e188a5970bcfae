import { randomUUID } from 'node:crypto';
import jsQR from 'jsqr';
import { PNG } from 'pngjs';
import { docIds } from '@/domain/documents';
import { logAscent } from '../../dev/drive/ascents';
import { newClimber } from '../../dev/drive/climbers';
import { seedCrag } from '../../dev/drive/crags';
import { dayFromToday, seedChallenge } from '../../dev/drive/social';
import { collection } from '../../functions/src/core/database';
import {
  button,
  expect,
  expectTopToBottom,
  field,
  launchApp,
  onScreen,
  openTab,
  segment,
  test,
  text,
} from './support/app';
import { deleteAscent, logRoute } from './support/logging';

const SOCIAL = { tag: '@social' };

const rows = (page, testId) => onScreen(page.getByTestId(testId));
const progress = (page) => rows(page, 'own-progress');
const entryRef = (challenge, userId) => collection('entries').doc(docIds.entry(challenge.id, userId));
const scoreOf = async (challenge, { userId }) =>
  (await entryRef(challenge, userId).get()).data()?.completedCount;

async function enterCode(page, code) {
  await field(page, 'Invitation code').fill(code);
  await button(page, 'Find').click();
}

async function scan(page, content) {
  await expect(page.getByTestId('viewfinder')).toBeVisible();
  await page.evaluate((shown) => window.desk.scan(shown), content);
}

async function seedWorld({ entered = false, ...details } = {}) {
  const [climber, organizer, { routes }] = await Promise.all([
    newClimber('Cleo'),
    newClimber('Orla'),
    seedCrag({ routes: [{ name: 'Arete' }, { name: 'Bulge' }] }),
  ]);
  const challenge = await seedChallenge({
    organizerId: organizer.userId,
    routeIds: routes.map(({ id }) => id),
    entrantIds: entered ? [organizer.userId, climber.userId] : [organizer.userId],
    title: 'Autumn Pair',
    ...details,
  });
  return { climber, organizer, routes, challenge, path: `/challenge/${challenge.code}` };
}

test(
  'acceptance 8: a code typed in lower case leads to the review, and Join lists it as joined',
  SOCIAL,
  async ({ page }) => {
    const { climber, challenge } = await seedWorld({ code: 'AB12CD34', rules: 'No stick clips.' });
    await launchApp(page, { as: climber, path: '/challenges' });
    await enterCode(page, 'OOOO0000');
    await expect(page.getByRole('alert')).toHaveText('Code not found');

    await enterCode(page, 'ab12cd34');
    for (const fact of ['Organized by Orla', '7 days left', 'No stick clips.', '1 participant']) {
      await expect(text(page, fact)).toBeVisible();
    }
    await expectTopToBottom(rows(page, 'route-row'), [/Arete/, /Bulge/]);
    expect(await scoreOf(challenge, climber)).toBeUndefined();

    await button(page, 'Join').click();
    await expect(progress(page)).toContainText('0 of 2 sent');
    await button(page, 'Back').click();
    await expect(rows(page, 'challenge-tile')).toHaveText([/Autumn Pair.*2\sparticipants.*Joined/]);

    await button(page, 'Preview the passport').click();
    await expect(text(page, 'Coming soon')).toBeVisible();
    await expect(page.getByRole('img', { name: /, locked$/ })).toHaveCount(9);
  },
);

test('acceptance 9: an ended challenge can be viewed, and Join is disabled', SOCIAL, async ({ page }) => {
  const { climber, challenge } = await seedWorld({ lastDay: dayFromToday(-1) });
  await launchApp(page, { as: climber, path: '/challenges', allowCamera: false });
  await button(page, 'Scan a QR code').click();
  await expect(text(page, 'Cragling can’t use the camera')).toBeVisible();
  await enterCode(page, challenge.code);
  await expect(page.getByRole('heading', { name: 'Autumn Pair' })).toBeVisible();
  await expect(text(page, 'This challenge has ended')).toBeVisible();
  await expect(button(page, 'Join')).toBeDisabled();
});

test(
  'an invite is held through sign-in, and progress follows the logbook, offline too',
  SOCIAL,
  async ({ page }) => {
    const { climber, organizer, routes, challenge, path } = await seedWorld();
    await logAscent(climber, routes[0].id, { date: dayFromToday(-7) });
    await logAscent(climber, routes[1].id, { date: dayFromToday(-8) });
    await logAscent(organizer, routes[0].id);
    await launchApp(page, { path: path.toLowerCase() });
    await page.evaluate((userId) => window.desk.signInAs(userId), climber.userId);
    await button(page, 'Join').click();
    await expect(progress(page)).toContainText('1 of 2 sent');
    await expect(button(page, 'Log Arete again')).toBeVisible();
    await expect(button(page, 'Log Bulge')).toBeVisible();
    await button(page, 'Back').click();
    await openTab(page, 'Challenges');
    await expect(rows(page, 'challenge-tile')).toContainText('1 of 2 sent');

    const isBackend = (url) => url.origin !== new URL(page.url()).origin;
    await page.route(isBackend, (request) => request.abort());
    await page.reload();
    await rows(page, 'challenge-tile').click();
    await logRoute(page, 'Bulge');
    await expect(progress(page)).toContainText('Complete2 of 2 sent');
    expect(await scoreOf(challenge, climber)).toBe(1);

    await page.unroute(isBackend);
    await page.reload();
    await segment(page, 'Standings').click();
    await expectTopToBottom(rows(page, 'placing'), [/^1Cleo.*2 of 2/, /^2Orla1 of 2/]);
    await segment(page, 'About').click();
    await expect(text(page, '2 participants')).toBeVisible();
    await expect(rows(page, 'placing')).toHaveCount(0);

    await button(page, 'Back').click();
    await deleteAscent(page, 'Arete');
    await openTab(page, 'Challenges');
    await expect(rows(page, 'challenge-tile')).toContainText('1 of 2 sent');
  },
);

test(
  'an organizer’s QR code, read from its picture, lets a climber join, and a correction reaches them',
  SOCIAL,
  async ({ page, otherPhone }) => {
    const word = randomUUID().slice(0, 8);
    const [organizer, climber] = await Promise.all([
      newClimber('Orla'),
      newClimber('Cleo'),
      seedCrag({ routes: [{ name: `${word} Left` }, { name: `${word} Right` }] }),
    ]);
    const climbersPage = await otherPhone();
    await page.emulateMedia({ colorScheme: 'dark' });
    await Promise.all([
      launchApp(page, { as: organizer, path: '/challenges' }),
      launchApp(climbersPage, { as: climber, path: '/challenges' }),
    ]);
    await button(page, 'Organize a challenge').click();
    await field(page, 'Title').fill('Twin Cracks');
    await button(page, 'Create challenge').click();
    await expect(page.getByRole('alert')).toHaveText('Pick at least one route.');
    await button(page, 'Pick routes').click();
    await field(page, 'Search routes').fill(word);
    for (const side of ['Left', 'Right'])
      await page.getByRole('checkbox', { name: `${word} ${side}` }).click();
    await button(page, 'Done 2 routes').click();
    await button(page, 'Create challenge').click();

    const { data, width, height } = PNG.sync.read(
      await page.getByRole('img', { name: 'QR code' }).screenshot(),
    );
    const link = jsQR(new Uint8ClampedArray(data), width, height).data;
    expect(link).toBe(`cragling://challenge/${await page.getByTestId('challenge-code').innerText()}`);

    await button(climbersPage, 'Scan a QR code').click();
    await scan(climbersPage, 'https://cragling.example/menu');
    await expect(climbersPage.getByRole('alert')).toContainText('isn’t a challenge invitation');
    await scan(climbersPage, link);
    await expect(text(climbersPage, 'No participants yet')).toBeVisible();
    await button(climbersPage, 'Join').click();
    await expect(progress(climbersPage)).toContainText('0 of 2 sent');
    await expect(text(page, '1 participant')).toBeVisible();

    await button(page, 'Back').click();
    await button(page, 'Edit challenge').click();
    await field(page, 'Title').fill('Lone Crack');
    await button(page, `Remove ${word} Left`).click();
    await button(page, 'Save changes').click();
    for (const phone of [page, climbersPage])
      await expect(phone.getByRole('heading', { name: 'Lone Crack' })).toBeVisible();
    await expect(button(page, 'Join')).toBeEnabled();
    // One Back is enough, although the camera reported the code several times.
    await button(climbersPage, 'Back').click();
    await expect(rows(climbersPage, 'challenge-tile')).toHaveText([/Lone Crack.*0 of 1 sent/]);
  },
);

test('the standings show a distant place at once, and page down to it', SOCIAL, async ({ page }) => {
  const { climber, challenge, path } = await seedWorld({ entered: true });
  const ahead = {
    challengeId: challenge.id,
    joinedAt: 0,
    completedRouteIds: challenge.routeIds,
    completedCount: 2,
  };
  const rivalIds = Array.from({ length: 30 }, () => randomUUID());
  await Promise.all(rivalIds.map((userId) => entryRef(challenge, userId).set({ ...ahead, userId })));
  await logAscent(climber, challenge.routeIds[0]);
  await launchApp(page, { as: climber, path });
  await segment(page, 'Standings').click();
  await expect(rows(page, 'own-placing')).toHaveText(/^31Cleo.*1 of 2/);
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(rows(page, 'placing').filter({ hasText: /^31Cleo/ })).toBeInViewport({ timeout: 500 });
  }).toPass();
});

test.describe('in Los Angeles', () => {
  test.use({ timezoneId: 'America/Los_Angeles' });

  test('a send at 20:30 on the last day counts', SOCIAL, async ({ page }) => {
    const window = { firstDay: '2025-06-01', lastDay: '2025-06-14', utcOffsetMinutes: -420 };
    const { climber, challenge, path } = await seedWorld({ entered: true, ...window });
    await page.clock.install({ time: '2025-06-14T20:30:00-07:00' });
    await launchApp(page, { as: climber, path });
    await expect(text(page, 'Last day')).toBeVisible();
    await logRoute(page, 'Arete');
    await expect(progress(page)).toContainText('1 of 2 sent');
    await expect.poll(() => scoreOf(challenge, climber)).toBe(1);
  });
});
