import { randomUUID } from 'node:crypto';
import { logAscent } from '../../dev/drive/ascents';
import { newClimber } from '../../dev/drive/climbers';
import { seedCrag } from '../../dev/drive/crags';
import { dayFromToday } from '../../dev/drive/social';
import { valleyPictures } from '../../dev/valley/pictures';
import { button, expect, field, launchApp, segment, test, text } from './support/app';
import { routeRows } from './support/climb';
import { logSheet, saveAscent } from './support/logging';

const NEW_LINE = {
  name: 'New Line',
  type: 'trad',
  grade: '6b',
  lengthM: null,
  pitches: 1,
  bolts: null,
  description: '',
};

const heading = (page, name) => page.getByRole('heading', { name, exact: true });

test('acceptance 7: a project of 10 days ago shows its climber under Projecting', async ({ page }) => {
  const [ana, ben, lapsed, done] = await Promise.all(
    ['Ana', 'Ben', 'Lapsed', 'Done'].map((name) => newClimber(name)),
  );
  const {
    crag,
    routes: [route],
  } = await seedCrag({
    routes: [
      {
        name: 'Long Neck',
        grade: '7c',
        lengthM: 80,
        pitches: 3,
        bolts: 24,
        description: 'Follow the tufa.',
      },
    ],
  });
  await logAscent(ben, route.id, { style: 'project', date: dayFromToday(-10) });
  await logAscent(lapsed, route.id, { style: 'project', date: dayFromToday(-91) });
  await logAscent(done, route.id, { style: 'project', date: dayFromToday(-10) });
  await logAscent(done, route.id, { style: 'redpoint' });
  await launchApp(page, { as: ana, path: `/crag/${crag.id}/route/${route.id}` });

  const projecting = page.getByRole('button', { name: 'projecting this' });
  await expect(projecting).toHaveText(['Ben']);
  await expect(projecting.locator('svg')).toBeVisible();
  await expect(text(page, 'Follow the tufa.')).toBeVisible();
  for (const name of ['Length: 80 m', 'Pitches: 3', 'Bolts: 24']) {
    await expect(page.getByRole('group', { name })).toBeVisible();
  }

  await button(page, 'Log ascent').click();
  await saveAscent(page, { style: 'Project' });
  await expect(projecting).toHaveText(['You', 'Ben']);
  await page.getByRole('button', { name: 'Project · Today' }).click();
  await expect(segment(logSheet(page), 'Project')).toBeChecked();
  await saveAscent(page, { style: 'Redpoint', stars: 3 });
  await expect(page.getByRole('group', { name: 'Stars: 3.0' })).toBeVisible();
  await expect(projecting).toHaveText(['Ben']);

  await projecting.click();
  await expect(page.getByRole('tab', { name: 'Crew', includeHidden: true })).toHaveAttribute(
    'aria-selected',
    'true',
  );
});

test('the pyramid and the search narrow a crag’s rows, and a route opens with no signal', async ({
  page,
  context,
}) => {
  const { crag, at } = await seedCrag({
    approachMinutes: 12,
    credit: 'From the club’s guide',
    routes: [
      { name: 'Morning Tide', grade: '6a' },
      { name: 'Grey Héron', grade: '7a', description: 'Crimps to a ledge.' },
      { name: 'Long Neck', grade: '7b' },
      { name: 'Mill Race', type: 'boulder', grade: '6B', wall: 'The Block' },
      ...['4a', '5a', '5c'].map((grade) => ({ name: `Slab ${grade}`, grade, wall: 'Slabs' })),
    ],
  });
  await launchApp(page, { as: await newClimber(), position: at, path: `/crag/${crag.id}` });
  await expect(text(page, '0.0 km · 12 min walk · 7 routes')).toBeVisible();

  await button(page, '7a–7b 2 routes').click();
  await expect(routeRows(page)).toHaveCount(2);
  await button(page, '7b: 1 route').click();
  await expect(routeRows(page)).toHaveText([/Long Neck/]);
  await segment(page, 'Boulders').click();
  await button(page, '6B 1 boulder').click();
  await expect(routeRows(page)).toHaveText([/Mill Race/]);
  await expect(heading(page, 'Main Wall')).toBeHidden();
  await expect(text(page, 'From the club’s guide')).toBeVisible();

  await field(page, 'Search this crag').fill('9a');
  await expect(text(page, 'Nothing here matches')).toBeVisible();
  await field(page, 'Search this crag').fill('heron');
  await expect(routeRows(page)).toHaveText([/Grey Héron/]);
  await expect(button(page, 'Save Test Crag')).toBeInViewport();
  // The head has made way, so that the matches are above the keyboard.
  await expect.poll(async () => (await field(page, 'Search this crag').boundingBox()).y).toBeLessThan(140);

  await context.setOffline(true);
  await routeRows(page).getByText('Grey Héron').click();
  await expect(text(page, 'Crimps to a ledge.')).toBeVisible();
});

test('a topo opens full screen, and zooms by buttons, double tap and pinch @stewards', async ({
  page,
  context,
}) => {
  const steward = await newClimber();
  const { crag, wallId } = await seedCrag({ stewardId: steward.userId, routes: [{ name: 'Eel Pie' }] });
  const [topoPhotoKey] = valleyPictures().keys();
  await steward.call('editCrag', {
    cragId: crag.id,
    edit: { action: 'updateWall', wallId, changes: { topoPhotoKey } },
  });
  await launchApp(page, { as: steward, path: `/crag/${crag.id}` });
  await expect(routeRows(page)).toHaveText([/1 Eel Pie/]);
  await button(page, 'Open the topo of Main Wall').click();

  await expect(button(page, 'Zoom out')).toBeDisabled();
  const topo = page.getByRole('img', { name: 'Topo of Main Wall' });
  const measured = (side) => expect.poll(async () => Math.round((await topo.boundingBox())[side]));
  await button(page, 'Zoom in').click();
  await measured('width').toBe(780);
  await button(page, 'Look right').click();
  await measured('x').toBe(-390);
  await page.mouse.move(50, 400);
  await page.mouse.down();
  await page.mouse.move(350, 400, { steps: 8 });
  await page.mouse.up();
  await measured('x').toBeGreaterThan(-200);
  await page.mouse.dblclick(200, 400);
  await measured('width').toBe(390);

  const screen = await context.newCDPSession(page);
  for (const apart of [40, 60, 90, 130, 180]) {
    await screen.send('Input.dispatchTouchEvent', {
      type: apart === 40 ? 'touchStart' : 'touchMove',
      touchPoints: [-apart, apart].map((offset, id) => ({ id, x: 195 + offset, y: 400 })),
    });
  }
  await measured('width').toBeGreaterThan(600);
});

test('a suggestion’s outcome reaches its author live, and nobody else can open it @stewards', async ({
  page,
}) => {
  const [steward, author, stranger] = await Promise.all([newClimber(), newClimber(), newClimber()]);
  const { crag, sectorId } = await seedCrag({ stewardId: steward.userId });
  const routeId = randomUUID();
  const edit = (by, change) => by.call('editCrag', { cragId: crag.id, edit: { routeId, ...change } });
  await edit(author, { action: 'addRoute', sectorId, route: NEW_LINE });
  await launchApp(page, { as: author, path: `/crag/${crag.id}` });
  await expect(routeRows(page)).toHaveText([/New Line.*Pending/]);

  await edit(steward, { action: 'rejectRoute', reason: 'Which crack?' });
  await routeRows(page).getByText('Rejected: Which crack?').click();
  await expect(button(page, 'Edit route')).toBeVisible();
  await button(page, 'Back').click();
  await edit(steward, { action: 'approveRoute' });
  await button(page, '6b 1 route').click();
  await expect(routeRows(page)).toHaveText([/New Line.*Trad/]);

  const hiddenId = randomUUID();
  await edit(stranger, { action: 'addRoute', routeId: hiddenId, sectorId, route: NEW_LINE });
  await page.goto(`/crag/${crag.id}/route/${hiddenId}`);
  await expect(text(page, 'This route is gone')).toBeVisible();

  await edit(steward, { action: 'removeRoute' });
  await page.goto(`/crag/${crag.id}/route/${routeId}`);
  await expect(text(page, 'Removed from the guide')).toBeVisible();
  await expect(button(page, /^(Save New Line|Log ascent)$/)).toHaveCount(0);
});

test('a steward’s badge counts suggested routes and join requests as they come @stewards', async ({
  page,
}) => {
  const [steward, visitor] = await Promise.all([newClimber(), newClimber()]);
  const { crag, sectorId } = await seedCrag({ stewardId: steward.userId });
  await launchApp(page, { as: steward, path: `/crag/${crag.id}` });
  await expect(button(page, 'Manage crag You are the steward')).toBeVisible();

  await visitor.call('editCrag', {
    cragId: crag.id,
    edit: { action: 'addRoute', routeId: randomUUID(), sectorId, route: NEW_LINE },
  });
  await visitor.call('changeTeam', {
    team: { teamKind: 'crag', teamId: crag.id },
    change: { action: 'join' },
  });
  await expect(button(page, 'Manage crag 1 route · 1 join request 2 waiting')).toBeVisible();
});
