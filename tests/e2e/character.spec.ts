import { HAIR } from '../../src/components/art/climber/palette';
import { stampOf } from '../../src/domain/routes';
import { logAscent, writeHistory } from '../../dev/drive/ascents';
import { newClimber } from '../../dev/drive/climbers';
import { seedCrag } from '../../dev/drive/crags';
import { collection } from '../../functions/src/core/database';
import { button, expect, field, launchApp, onScreen, openTab, segment, test, text } from './support/app';
import { showRoutes } from './support/climb';
import { deleteAscent, fillLogSheet, savePill, startLog } from './support/logging';
import { pendingBadge } from './support/signal';

const rewardCard = (page) => page.getByRole('region', { name: 'New level' });
const figure = (page) => onScreen(page.getByRole('button', { name: 'Your climber' }));
const stored = async ({ userId }) => (await collection('characters').doc(userId).get()).data();
const onServer = (climber) => expect.poll(() => stored(climber));

/** Its one route is a 6a, which is gradeIndex 10. */
async function aClimberAtACrag(earlierAscents = 0) {
  const [climber, { crag, routes, at }] = await Promise.all([
    newClimber(),
    seedCrag({ routes: [{ name: 'Grey Heron', grade: '6a' }] }),
  ]);
  if (earlierAscents > 0) await writeHistory(climber.userId, [stampOf(routes[0], crag.name)], earlierAscents);
  return { climber, route: routes[0], launch: { as: climber, position: at } };
}

/** They come to 3,180 XP, which is 20 short. */
const ASCENTS_BEFORE_LEVEL_9 = 60;

test.describe('the character', { tag: '@character' }, () => {
  test('acceptance 4: a first onsight earns 120 XP, level 2 and the helmet', async ({ page }) => {
    const { climber, launch } = await aClimberAtACrag();
    await launchApp(page, { ...launch, path: '/character' });
    await expect(button(page, 'First Lid, level 2, locked')).toBeVisible();
    await expect(text(page, 'Redpoint one route at 5b')).toBeVisible();

    await button(page, 'Find a route').click();
    await showRoutes(page);
    await startLog(page, 'Grey Heron');
    await fillLogSheet(page, { style: 'Onsight' });
    await savePill(page).click();
    await expect(rewardCard(page)).toContainText(/Level 2.*First Lid.*Now wearing/);

    await openTab(page, 'Character');
    await expect(text(page, '120 / 200 XP')).toBeVisible();
    await expect(text(page, 'Onsight · Today')).toBeVisible();
    await expect(figure(page)).toHaveAccessibleName('Your climber, wearing First Lid helmet');
    await onServer(climber).toMatchObject({ xp: 120, level: 2, equipped: ['first-lid'] });
  });

  test('acceptance 6: deleting that ascent returns to 0 XP and level 1, without the helmet', async ({
    page,
  }) => {
    const { climber, route, launch } = await aClimberAtACrag();
    await logAscent(climber, route.id, { style: 'onsight' });
    await launchApp(page, { ...launch, path: '/character' });
    await expect(button(page, 'First Lid, wearing')).toBeVisible();

    expect(await deleteAscent(page, 'Grey Heron')).toMatch(/level 1.*First Lid helmet/);

    await openTab(page, 'Character');
    await expect(text(page, '0 / 50 XP')).toBeVisible();
    await expect(button(page, 'First Lid, level 2, locked')).toBeVisible();
    await expect(figure(page)).toHaveAccessibleName('Your climber, wearing no gear');
    await onServer(climber).toMatchObject({ xp: 0, level: 1, equipped: [] });
  });

  test('with no signal a level brings its card at once, and no sync or restart repeats it', async ({
    page,
    context,
  }) => {
    const { climber, launch } = await aClimberAtACrag(ASCENTS_BEFORE_LEVEL_9);
    await launchApp(page, { ...launch, path: '/character' });
    await expect(text(page, '+60 XP')).toHaveCount(5);
    await openTab(page, 'Climb');
    await showRoutes(page);
    await startLog(page, 'Grey Heron');

    await context.setOffline(true);
    await savePill(page).click();
    const [card, badge] = await Promise.all([
      rewardCard(page).boundingBox(),
      pendingBadge(page).boundingBox(),
    ]);
    expect(card.y).toBeGreaterThanOrEqual(badge.y + badge.height);
    await button(rewardCard(page), 'Wear it').click();
    await openTab(page, 'Character');
    await expect(button(page, 'Breeze, wearing')).toBeVisible();
    await expect(rewardCard(page)).toHaveCount(0);

    await context.setOffline(false);
    await onServer(climber).toMatchObject({ level: 9, equipped: expect.arrayContaining(['breeze']) });
    // Counted without waiting, since a card would go away by itself.
    expect(await rewardCard(page).count()).toBe(0);
    await page.reload();
    await expect(text(page, 'Redpoint · Today')).toBeVisible();
    expect(await rewardCard(page).count()).toBe(0);
  });

  test('one tap removes or wears a piece, and a locked one is tried on but not kept', async ({ page }) => {
    const { climber, launch } = await aClimberAtACrag(ASCENTS_BEFORE_LEVEL_9);
    await launchApp(page, { ...launch, path: '/character' });

    await button(page, 'First Lid, wearing').click();
    await button(page, 'Ibex, level 26, locked').click();
    await expect(figure(page)).toHaveAccessibleName(/Ibex helmet/);
    await button(page, 'Settings').click();
    await button(page, 'Back').click();
    await expect(figure(page)).toHaveAccessibleName(
      'Your climber, wearing Club Loaner harness, Slab Slippers, Dust Pot chalk bag',
    );
    await onServer(climber).toMatchObject({ equipped: ['club-loaner', 'slab-slippers', 'dust-pot'] });

    await button(page, 'First Lid, tap to wear').click();
    await onServer(climber).toMatchObject({ equipped: expect.arrayContaining(['first-lid']) });
  });

  test('a cancelled look is dropped, and a saved one appears for another climber', async ({
    page,
    otherPhone,
  }) => {
    const { climber, route, launch } = await aClimberAtACrag();
    const { character } = await logAscent(climber, route.id, { style: 'project' });
    await launchApp(page, { ...launch, path: '/character' });

    await button(page, 'Edit look').click();
    await button(page, 'Shuffle').click();
    await button(page, 'Cancel').click();
    await button(page, 'Discard').click();

    await button(page, 'Edit look').click();
    await segment(page, 'Name').click();
    await field(page, 'Display name').fill(' ');
    for (const choice of ['Hair', 'Locs', 'Plum']) await segment(page, choice).click();
    await button(page, 'Save').click();
    await expect(page.getByRole('alert')).toHaveText('Enter a name.');
    await field(page, 'Display name').fill(' Juno ');
    await button(page, 'Save').click();
    await expect(text(page, 'Juno')).toBeVisible();
    await onServer(climber).toMatchObject({
      displayName: 'Juno',
      look: { ...character.look, hairStyle: 'locs', hairColor: 'plum' },
    });

    const friend = await otherPhone();
    await launchApp(friend, { as: await newClimber(), path: `/crag/${route.cragId}/route/${route.id}` });
    const avatar = button(friend, 'Juno is projecting this');
    await expect(avatar.locator(`path[stroke="${HAIR.plum.base}"]`).first()).toBeVisible();
  });

  test('the climber breathes and chalks up, and holds still with reduced motion', async ({ page }) => {
    const movingParts = () =>
      figure(page).evaluate((view) => view.firstChild.getAnimations({ subtree: true }).length);
    await page.emulateMedia({ reducedMotion: 'no-preference' });
    await launchApp(page, { as: await newClimber(), path: '/character' });
    await expect.poll(movingParts).toBeGreaterThan(0);
    const breathing = await movingParts();
    await figure(page).click();
    await expect.poll(movingParts).toBeGreaterThan(breathing);

    await page.emulateMedia({ reducedMotion: 'reduce' });
    await page.reload();
    await figure(page).click();
    expect(await movingParts()).toBe(0);
  });
});
