import { randomUUID } from 'node:crypto';
import { stampOf } from '@/domain/routes';
import { admittedAs } from '@/domain/teams';
import { editAscent, logAscent, removeAscent, writeHistory } from '../../dev/drive/ascents';
import { newClimber } from '../../dev/drive/climbers';
import { seedCrag } from '../../dev/drive/crags';
import { dayFromToday, seedCrew } from '../../dev/drive/social';
import { membershipRef } from '../../functions/src/social/memberships';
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
  toast,
} from './support/app';
import { loseNextAnswer, signalOf, storedKeys } from './support/signal';

const rows = (page, testId) => onScreen(page.getByTestId(testId));
const press = (page, name) => onScreen(page.getByRole('button', { name })).click();
const confirm = (page, answer) => button(page.getByRole('alertdialog'), answer).click();
const statusOf = async (team, { userId }) => (await membershipRef(team, userId).get()).data()?.status;
/** Names are searched across the whole database, which all tests share. */
const unique = (name) => `${randomUUID().slice(0, 6)} ${name}`;

test(
  'acceptance 12: a request waits at the gate until a steward approves it',
  { tag: '@social' },
  async ({ page, otherPhone }) => {
    const [steward, asker] = await Promise.all([newClimber('Stella'), newClimber('Askel')]);
    const { name, team } = await seedCrew({
      stewardId: steward.userId,
      name: unique('Gatekeepers'),
      gateMode: 'approval',
    });
    const stewardsPage = await otherPhone();
    await Promise.all([
      launchApp(page, { as: asker, path: '/crews' }),
      launchApp(stewardsPage, { as: steward, path: '/crews' }),
    ]);

    await button(page, 'Find a crew').click();
    await field(page, 'Search crews').fill(name.toUpperCase().slice(0, 11));
    await press(page, name);
    await button(page, 'Request to join').click();
    await button(page, 'Withdraw request').click();
    await button(page, 'Request to join').click();
    await expect(text(page, 'You’re in as soon as a steward approves.')).toBeVisible();
    await expect(text(page, 'The feed is for members')).toBeVisible();
    expect(await statusOf(team, asker)).toBe('requested');

    await expect(rows(stewardsPage, 'my-crew')).toContainText('1 request');
    await rows(stewardsPage, 'my-crew').click();
    await press(stewardsPage, 'Members and gate');
    await button(stewardsPage, 'Approve Askel').click();
    await expectTopToBottom(rows(stewardsPage, 'member-row'), [/Stella.*Steward/, /Askel.*Member/]);
    await expect(segment(page, 'Activity')).toBeVisible();
    expect(await statusOf(team, asker)).toBe('active');

    await button(page, 'Leave').click();
    await confirm(page, 'Leave');
    await expect(text(page, 'The feed is for members')).toBeVisible();
    await expect(rows(stewardsPage, 'member-row')).toHaveCount(1);
  },
);

test(
  'a new crew is found by its link, is renamed, and is found by its home crag',
  { tag: '@social' },
  async ({ page, context, otherPhone }) => {
    const [founder, friend, { crag }] = await Promise.all([
      newClimber(),
      newClimber(),
      seedCrag({ name: unique('Scar') }),
    ]);
    await context.grantPermissions(['clipboard-read', 'clipboard-write']);
    await launchApp(page, { as: founder, path: '/crews' });
    await button(page, 'New crew').click();
    await button(page, 'Create crew').click();
    await expect(page.getByRole('alert')).toHaveText('Enter a name.');
    await test.step('what follows corrects a first try whose answer was lost', async () => {
      await loseNextAnswer(page, 'createCrew');
      await field(page, 'Crew name').fill('Dwan');
      await button(page, 'Create crew').click();
      await expect(page.getByRole('alert')).toContainText('Can’t reach Cragling');
    });
    await field(page, 'Crew name').fill('Dawn Patrol');
    await segment(page, 'Open to all').click();
    await press(page, 'Choose a home crag');
    await field(page, 'Search crags').fill(crag.name);
    await press(page, crag.name);
    await button(page, 'Create crew').click();
    await button(page, 'Invite climbers').click();
    await button(page, 'Copy link').click();
    await expect(toast(page)).toContainText('Copied');
    const link = await page.evaluate(() => navigator.clipboard.readText());

    const friendsPage = await otherPhone();
    await launchApp(friendsPage, { as: friend, path: link.replace('cragling:/', '') });
    await button(friendsPage, 'Join').click();
    await expect(text(page, '2 members · Open to all')).toBeVisible();
    await expect(friendsPage.getByRole('heading', { name: 'Dawn Patrol' })).toBeVisible();
    await expect(segment(friendsPage, 'Activity')).toBeVisible();
    await expect(button(friendsPage, 'Edit crew')).toHaveCount(0);

    await button(page, 'Close').click();
    await button(page, 'Edit crew').click();
    await field(page, 'Crew name').fill('Dusk Patrol');
    await button(page, 'Save changes').click();
    await expect(friendsPage.getByRole('heading', { name: 'Dusk Patrol' })).toBeVisible();

    await button(friendsPage, 'Back').click();
    await openTab(friendsPage, 'Crew');
    await button(friendsPage, 'Search crews').click();
    await field(friendsPage, 'Search crews').fill(crag.name);
    await expect(rows(friendsPage, 'crew-row')).toHaveText([
      new RegExp(`Dusk Patrol2 members · ${crag.name}.*Member`),
    ]);
  },
);

test(
  'the feed follows an edit, a deletion and a removal, and opens offline, with no doubles and no notes',
  { tag: '@social' },
  async ({ page }) => {
    const [viewer, mate, { routes }] = await Promise.all([
      newClimber('Vera'),
      newClimber('Matti'),
      seedCrag({ routes: [{ name: 'Arete' }, { name: 'Bulge' }, { name: 'Corner' }] }),
    ]);
    const crew = { stewardId: mate.userId, memberIds: [viewer.userId] };
    const crews = [await seedCrew(crew), await seedCrew(crew)];
    await launchApp(page, { as: viewer, path: '/crews' });
    await expect(text(page, 'No climbs yet')).toBeVisible();

    const { ascent } = await logAscent(mate, routes[0].id, { notes: 'Secret kneebar' });
    await logAscent(mate, routes[1].id, { style: 'project' });
    await logAscent(mate, routes[2].id, { style: 'project', date: dayFromToday(-91) });
    await expectTopToBottom(rows(page, 'outing'), [
      /Matti1 send.*Bulge.*Project.*Arete.*Redpoint/,
      /Matti.*Corner/,
    ]);
    await expect(rows(page, 'outing').getByRole('button')).toHaveCount(3);
    await expect(page.getByText('kneebar')).toHaveCount(0);

    await editAscent(mate, ascent, { style: 'flash', date: dayFromToday(-1) });
    await expectTopToBottom(rows(page, 'outing'), [/Bulge/, /Arete.*Flash/, /Corner/]);
    await removeAscent(mate, ascent.id);
    await expectTopToBottom(rows(page, 'outing'), [/Bulge/, /Corner/]);
    await segment(page, 'Projects').click();
    await expect(rows(page, 'project')).toHaveText([/Bulge.*MattiToday$/]);

    const setSignal = await signalOf(page);
    await setSignal('none');
    await page.reload();
    await expect(rows(page, 'my-crew').first()).toContainText('Test Crew2 members');
    await expectTopToBottom(rows(page, 'outing'), [/Matti.*Bulge/, /Matti.*Corner/]);

    const removeFrom = ({ team }) =>
      mate.call('changeTeam', { team, change: { action: 'remove', userId: viewer.userId } });
    await removeFrom(crews[0]);
    await setSignal('good');
    await page.reload();
    await segment(page, 'Projects').click();
    await expect(rows(page, 'my-crew')).toHaveCount(1);
    await removeFrom(crews[1]);
    await expect(text(page, 'Climb with a crew')).toBeVisible();
    await expect(page.getByTestId('project')).toHaveCount(0);
    const answers = await storedKeys(page, 'answers/');
    await expect
      .poll(() => page.evaluate((keys) => window.desk.services.storage.multiGet(keys).then(String), answers))
      .not.toContain('Bulge');
  },
);

test(
  'the feed and the team page to their ends, and a Projecting avatar leads to a crew mate or to the crag’s crews',
  { tag: '@social' },
  async ({ page }) => {
    const [viewer, mate, stranger, { crag, routes }] = await Promise.all([
      newClimber('Vera'),
      newClimber('Matti'),
      newClimber('Sten'),
      seedCrag({
        name: 'Long Wall',
        routes: Array.from({ length: 30 }, (_, at) => ({ name: `Line ${at}.` })),
      }),
    ]);
    await writeHistory(
      viewer.userId,
      routes.map((route) => stampOf(route, crag.name)),
      routes.length,
    );
    const { team } = await seedCrew({ stewardId: mate.userId, memberIds: [viewer.userId], name: 'Ours' });
    const latecomerIds = [
      ...Array.from({ length: 35 }, () => randomUUID()),
      (await newClimber('Lotte')).userId,
    ];
    await Promise.all(
      latecomerIds.map((userId, at) =>
        membershipRef(team, userId).set({
          ...team,
          ...admittedAs(at < 35 ? 'member' : 'steward'),
          userId,
          createdAt: Date.now() + at,
        }),
      ),
    );
    await seedCrew({ stewardId: stranger.userId, cragId: crag.id, name: 'Locals' });
    for (const climber of [mate, stranger]) await logAscent(climber, routes[0].id, { style: 'project' });
    await launchApp(page, { as: viewer, path: '/crews' });

    const oldest = rows(page, 'outing').filter({ hasText: /Vera.*Line 0\./ });
    await rows(page, 'outing').first().hover();
    await expect(async () => {
      await page.mouse.wheel(0, 3000);
      await expect(oldest).toBeInViewport({ timeout: 500 });
    }).toPass();
    await oldest.getByRole('button').click();

    await button(page, 'Matti is projecting this').click();
    await expect(rows(page, 'spotlight')).toContainText('MattiClimbs with Ours');
    await expect(rows(page, 'outing')).toHaveText([/Matti.*Line 0\./]);
    await rows(page, 'outing').getByRole('button').click();

    await button(page, 'Sten is projecting this').click();
    await expect(rows(page, 'spotlight')).toContainText('Crews at Long Wall');
    await expect(rows(page, 'crew-row')).toHaveText([/Locals/]);
    await button(page, 'Show all my crews').click();
    await expect(rows(page, 'my-crew')).toContainText('Ours');

    await rows(page, 'my-crew').click();
    await press(page, /Members/);
    await expect(text(page, '2 stewards')).toBeVisible();
    await expect(text(page, 'Lotte')).toBeInViewport();
    await expect(async () => {
      await page.mouse.wheel(0, 5000);
      await page.waitForTimeout(200);
      await page.mouse.wheel(0, -5000);
      await expect(text(page, '36 other members')).toBeVisible({ timeout: 500 });
    }).toPass();
  },
);

test(
  'a crag’s last steward stays until another is made, and runs its gate',
  { tag: '@stewards' },
  async ({ page }) => {
    const [steward, heir, other] = await Promise.all([
      newClimber('Stella'),
      newClimber('Hedda'),
      newClimber('Otto'),
    ]);
    const { crag } = await seedCrag({ stewardId: steward.userId, gateMode: 'open' });
    const team = { teamKind: 'crag', teamId: crag.id };
    const join = (climber) => climber.call('changeTeam', { team, change: { action: 'join' } });
    for (const climber of [heir, other]) await join(climber);
    await launchApp(page, { as: steward, path: `/crag/${crag.id}` });
    await segment(page, 'Approach').click();
    await press(page, 'Stewards and team');

    await button(page, 'Leave').click();
    await confirm(page, 'Leave');
    await expect(text(page, 'The last steward can’t leave')).toBeVisible();

    await button(page, 'Manage Otto').click();
    await button(page, 'Remove member').click();
    await confirm(page, 'Remove');
    await expect(rows(page, 'member-row')).toHaveCount(2);
    await join(other);
    await expect(rows(page, 'request-row')).toContainText('Removed before');
    await button(page, 'Refuse Otto').click();
    await expect(rows(page, 'request-row')).toHaveCount(0);

    await segment(page, 'By approval').click();
    await expect(text(page, '2 members · By approval')).toBeVisible();
    await button(page, 'Manage Hedda').click();
    await button(page, 'Make steward').click();
    await expect(text(page, '2 stewards')).toBeVisible();
    await button(page, 'Leave').click();
    await confirm(page, 'Leave');
    await expect(button(page, 'Request to join')).toBeVisible();
    await expect(rows(page, 'member-row')).toHaveText([/Hedda.*Steward/]);
    await button(page, 'Back').click();
    await expect(page.getByRole('button', { name: 'Stewards and team' })).toContainText('Hedda');
  },
);

test('leaving a crew of one dissolves it', { tag: '@social' }, async ({ page }) => {
  const founder = await newClimber();
  const crew = await seedCrew({ stewardId: founder.userId });
  await launchApp(page, { as: founder, path: `/crew/${crew.id}` });
  await button(page, 'Leave').click();
  await button(page, 'Dissolve').click();
  await expect(text(page, 'Climb with a crew')).toBeVisible();
});
