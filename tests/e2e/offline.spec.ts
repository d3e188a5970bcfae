import { collection } from '../../functions/src/core/database';
import { logAscent, removeAscent } from '../../dev/drive/ascents';
import { newClimber } from '../../dev/drive/climbers';
import { seedCrag } from '../../dev/drive/crags';
import { drawnPins } from '../../dev/map/drive';
import { button, expect, field, launchApp, onScreen, openTab, test, text, toast } from './support/app';
import { cragCards, routeRows, searchBox, showRoutes } from './support/climb';
import { ascentRows, deleteAscent, logRoute, openAscent, saveAscent, savePill } from './support/logging';
import {
  comeForward,
  offlineLine,
  pendingBadge,
  queueSheet,
  signalOf,
  storedKeys,
  storedPhotos,
} from './support/signal';

const ROUTES = [
  { name: 'Morning Tide', grade: '6a' },
  { name: 'Grey Heron', grade: '7a' },
  { name: 'Eel Pie', grade: '6c' },
];

/** A climber two kilometres from a crag, with the Routes list open and everything stored. */
async function nearACrag(page) {
  const [climber, seeded] = await Promise.all([newClimber(), seedCrag({ routes: ROUTES })]);
  const setSignal = await signalOf(page);
  await launchApp(page, { as: climber, position: { ...seeded.at, lat: seeded.at.lat + 0.018 } });
  await showRoutes(page);
  await expect(routeRows(page)).toHaveCount(3);
  await expect.poll(() => storedKeys(page, '/logbook')).toHaveLength(65);
  return { ...seeded, climber, setSignal };
}

const ascentsOf = async ({ userId }) =>
  (await collection('ascents').where('userId', '==', userId).get()).docs
    .map((doc) => doc.data())
    .sort((a, b) => a.revision - b.revision);
const expectOnServer = (climber, entries) =>
  expect
    .poll(async () => (await ascentsOf(climber)).map(({ routeName, style }) => `${routeName} ${style}`))
    .toEqual(entries);

const moveTo = (page, position) => page.evaluate((to) => window.desk.setDevice({ position: to }), position);

test('acceptance 11: an ascent logged in airplane mode is pending until the connection returns @offline', async ({
  page,
  context,
}) => {
  const { climber } = await nearACrag(page);
  await context.setOffline(true);
  await logRoute(page, 'Morning Tide', { style: 'Onsight' });
  await expect(pendingBadge(page)).toHaveText(/^\W*1 pending$/);
  await expect(offlineLine(page)).toBeVisible();
  await openTab(page, 'Character');
  await expect(text(page, '120 / 200 XP')).toBeVisible();
  await openTab(page, 'Logbook');
  await expect(ascentRows(page)).toContainText('Pending');
  await expectOnServer(climber, []);

  await context.setOffline(false);
  await expect(pendingBadge(page)).toHaveCount(0);
  await expect(offlineLine(page)).toHaveCount(0);
  await expect(ascentRows(page)).not.toContainText('Pending');
  await expectOnServer(climber, ['Morning Tide onsight']);
});

test('a restart with the backend unreachable opens a saved crag’s topo from the device @offline', async ({
  page,
}) => {
  const { setSignal, crag } = await nearACrag(page);
  await searchBox(page).fill('Long Neck');
  await routeRows(page)
    .filter({ hasText: 'Heron Buttress' })
    .getByRole('button', { name: 'Save Long Neck' })
    .click();
  await expect
    .poll(() => storedPhotos(page))
    .toContainEqual(expect.objectContaining({ key: 'valley/topo-heron-buttress-main-wall.svg' }));

  await setSignal('none');
  await page.reload();
  await expect(offlineLine(page)).toBeVisible();
  await searchBox(page).fill('7a');
  await expect(routeRows(page)).toHaveText([/Grey Heron/]);
  await searchBox(page).fill('long ne');
  await expect(routeRows(page)).toHaveText([/Long Neck.*Heron Buttress/]);
  await searchBox(page).clear();
  await button(page, 'Show map').click();
  await expect.poll(() => drawnPins(page)).toMatchObject([{ count: 3 }]);

  await page.goto('/crag/heron-buttress/topo/heron-buttress-main-wall');
  const topo = onScreen(page.getByRole('img', { name: 'Topo of Main Wall' }));
  await expect(topo).toHaveAttribute('src', /^blob:/);
  await expect.poll(() => topo.evaluate((image) => image.naturalWidth)).toBeGreaterThan(0);

  // A damaged guide counts as one that was never stored, and is mended with the next signal.
  const [guideKey] = await storedKeys(page, `/guides/${crag.id}`);
  await page.evaluate(
    (key) => window.desk.services.storage.multiSet([[key, '{"version":"1","packed":"[1,']]),
    guideKey,
  );
  await page.goto(`/crag/${crag.id}`);
  await expect(text(page, 'This crag isn’t stored on your phone')).toBeVisible();
  await setSignal('good');
  await comeForward(page);
  await expect(text(page, /3 routes/).first()).toBeVisible();
});

test('over a hanging signal the app opens at the crag, takes a send in two taps, and keeps edits in order @offline', async ({
  page,
}) => {
  const { climber, at, routes, setSignal } = await nearACrag(page);
  await logAscent(climber, routes[1].id, { style: 'project' });
  await button(page, 'Save Eel Pie').click();
  await openTab(page, 'Logbook');
  await expect(ascentRows(page)).toHaveCount(1);
  await expect.poll(() => storedKeys(page, '/outbox/')).toEqual([]);

  await moveTo(page, at);
  await setSignal('hanging');
  await page.goto('/');
  const card = page.getByTestId('at-crag');
  await expect(card).toContainText('You’re at Test Crag');
  await expect(card.getByTestId('route-row')).toHaveText([/Grey Heron.*Project/, /Eel Pie.*Saved/]);
  await button(card, 'Log Grey Heron').click();
  await savePill(page).click();
  await expect(toast(page)).toContainText('+95 XP');

  await logRoute(page, 'Eel Pie');
  await logRoute(page, 'Morning Tide');
  await openAscent(page, 'Eel Pie');
  await saveAscent(page, { style: 'Flash' });
  await deleteAscent(page, 'Morning Tide');
  await expect(pendingBadge(page)).toContainText('5 pending');
  await expect(offlineLine(page)).toBeVisible();

  // Well within the 30 s that a request would hang for.
  await openTab(page, 'Climb');
  await button(page, 'Add crag').click();
  await field(page, 'Name').fill('Otter Wall');
  await button(page, 'Save crag').click();
  await expect(text(page, /Can’t reach Cragling/)).toBeVisible();
  await expect(field(page, 'Name')).toHaveValue('Otter Wall');

  await setSignal('good');
  await comeForward(page);
  await expectOnServer(climber, ['Grey Heron project', 'Grey Heron redpoint', 'Eel Pie flash']);
});

test('the same onsight from two devices: the refusal is told, the XP corrected, and the rest goes on @offline', async ({
  page,
  context,
}) => {
  const { climber, routes } = await nearACrag(page);
  await context.setOffline(true);
  await logRoute(page, 'Grey Heron', { style: 'Onsight', notes: 'Kneebar at the lip' });
  await logRoute(page, 'Morning Tide', { style: 'Onsight' });
  await logRoute(page, 'Eel Pie', { style: 'Onsight' });
  await openTab(page, 'Character');
  await expect(text(page, '470 / 800 XP')).toBeVisible();
  // This leaves on a harness that the refusal will lock again.
  await button(page, 'First Lid, wearing').click();
  await logAscent(climber, routes[1].id, { style: 'flash' });

  await context.setOffline(false);
  await expect(toast(page)).toContainText('Grey Heron: not saved. You already flashed this route.');
  await button(toast(page), 'Review').click();
  await expect(queueSheet(page).getByTestId('queue-row')).toHaveText([/Grey Heron/]);
  await expect(text(page, '423 / 450 XP')).toBeVisible();
  const character = await collection('characters').doc(climber.userId).get();
  expect(character.data()).toMatchObject({ xp: 423, equipped: [] });

  await button(queueSheet(page), 'Fix Grey Heron').click();
  await expect(field(page, 'Notes')).toHaveValue('Kneebar at the lip');
  await saveAscent(page, { style: 'Redpoint' });
  await expectOnServer(climber, [
    'Grey Heron flash',
    'Morning Tide onsight',
    'Eel Pie onsight',
    'Grey Heron redpoint',
  ]);
  await expect.poll(() => storedKeys(page, '/outbox/')).toEqual([]);
});

test('a lost reply doubles nothing, and its replay does not revive what another device deleted @offline', async ({
  page,
}) => {
  const { climber } = await nearACrag(page);
  await page.route('**/changeAscent', async (route) => {
    await route.fetch();
    await route.abort();
  });
  await logRoute(page, 'Grey Heron');
  await logRoute(page, 'Eel Pie');
  await pendingBadge(page).click();
  await expect(queueSheet(page).getByTestId('queue-row')).toHaveText([/Grey Heron/, /Eel Pie/]);
  await button(page, 'Sync now').click();
  await expect(text(page, /Still can’t reach Cragling/)).toBeVisible();
  await expectOnServer(climber, ['Grey Heron redpoint']);

  await removeAscent(climber, (await ascentsOf(climber))[0].id);
  await page.unrouteAll({ behavior: 'wait' });
  await page.goto('/logbook');
  await expectOnServer(climber, ['Eel Pie redpoint']);
  await expect(ascentRows(page)).toHaveText([/Eel Pie/]);
});

test('a queue waits for its own user, through a sign-out on a hanging signal and another user’s visit @offline', async ({
  page,
}) => {
  const [{ climber, setSignal }, friend] = await Promise.all([nearACrag(page), newClimber()]);
  const signInAs = ({ userId }) => page.evaluate((id) => window.desk.signInAs(id), userId);
  await setSignal('hanging');
  await logRoute(page, 'Grey Heron');
  await page.goto('/settings');
  await button(page, 'Sign out').click();
  await expect(page.getByRole('alertdialog')).toContainText('1 change hasn’t synced yet');
  await button(page.getByRole('alertdialog'), 'Sign out').click();
  await expect(button(page, 'Send me a code')).toBeVisible();

  await setSignal('good');
  await signInAs(friend);
  await showRoutes(page);
  await logRoute(page, 'Eel Pie');
  await expectOnServer(friend, ['Eel Pie redpoint']);
  await openTab(page, 'Logbook');
  await expect(ascentRows(page)).toHaveText([/Eel Pie/]);
  await expectOnServer(climber, []);

  await signInAs(climber);
  await expectOnServer(climber, ['Grey Heron redpoint']);
  await expectOnServer(friend, ['Eel Pie redpoint']);
});

test('behind a captive portal, with an expired token, the app opens into Climb and loses nothing @offline', async ({
  page,
}) => {
  const { climber, setSignal } = await nearACrag(page);
  await setSignal('portal');
  await page.evaluate(() => {
    const key = Object.keys(localStorage).find((name) => name.startsWith('firebase:authUser'));
    localStorage[key] = localStorage[key].replace(/"expirationTime":\d+/, '"expirationTime":1');
  });
  await page.reload();
  await logRoute(page, 'Grey Heron');
  await expect(pendingBadge(page)).toContainText('1 pending');
  await setSignal('good');
  await comeForward(page);
  await expect(pendingBadge(page)).toHaveCount(0);

  // An answer in JSON is not taken for a success, although at launch it makes Auth drop its user.
  await setSignal('jsonPortal');
  await logRoute(page, 'Eel Pie');
  await expect(pendingBadge(page)).toContainText('1 pending');
  await page.reload();
  await logRoute(page, 'Morning Tide');
  await expect(text(page, /Sign in again to sync/)).toBeVisible();

  await setSignal('good');
  await button(page, 'Sign in').click();
  await button(page.getByRole('alertdialog'), 'Sign in').click();
  await expect(button(page, 'Send me a code')).toBeVisible();
  await page.evaluate((userId) => window.desk.signInAs(userId), climber.userId);
  await expectOnServer(climber, ['Grey Heron redpoint', 'Eel Pie redpoint', 'Morning Tide redpoint']);
  await expect(offlineLine(page)).toHaveCount(0);
});

test('a kept trip works on arrival with no signal, and clearing the storage spares the queue @offline', async ({
  page,
}) => {
  const [{ setSignal }, trip] = await Promise.all([
    nearACrag(page),
    seedCrag({
      name: `Zawn ${Date.now()}`,
      heroPhotoKey: 'valley/topo-heron-buttress-main-wall.svg',
      routes: [{ name: 'Sea Fret' }],
    }),
  ]);
  await page.getByRole('button', { name: 'Choose a place' }).click();
  await field(page, 'Place name').fill(trip.crag.name);
  await page.getByRole('button', { name: trip.crag.name }).click();
  await page.getByRole('button', { name: 'Keep offline' }).click();
  await expect(text(page, '1 crag on this phone')).toBeVisible();
  await page.getByRole('button', { name: 'Choose a place' }).click();
  await button(page, 'Use my location').click();
  await expect(routeRows(page)).toHaveCount(3);

  await setSignal('none');
  await page.reload();
  await moveTo(page, { ...trip.at, lat: trip.at.lat + 0.018 });
  await logRoute(page, 'Sea Fret');
  await page.getByRole('radio', { name: 'Crags' }).click();
  await expect(cragCards(page).locator('img')).toHaveAttribute('src', /^blob:/);

  await page.goto('/settings/storage');
  const summary = page.getByTestId('storage-summary');
  await expect(summary).toContainText(/2 crags.*1 photo or topo/);
  await button(page, 'Clear stored crags').click();
  await button(page.getByRole('alertdialog'), 'Clear').click();
  await expect(summary).toContainText(/0 crags.*0 photos/);
  expect(await storedKeys(page, '/outbox/')).toHaveLength(1);
});
