import { randomUUID } from 'node:crypto';
import { kmBetween } from '@/domain/geo';
import { travel } from '@/services/map/geometry';
import { newClimber } from '../../dev/drive/climbers';
import { freshPlace, seedCrag } from '../../dev/drive/crags';
import {
  cardsMountedBy,
  dragMap,
  drawn,
  drawnPins,
  restingView,
  surfaceOf,
  tapPin,
} from '../../dev/map/drive';
import { button, expect, field, launchApp, onScreen, test, text, toast } from './support/app';
import { cragCards, filterBy, routeRows, searchBox, showRoutes } from './support/climb';
import { logRoute } from './support/logging';

const pinsOf = async (page) =>
  Object.fromEntries((await drawnPins(page)).map(({ label, count }) => [label, count]));
const expectPins = (page, pins) => expect.poll(() => pinsOf(page)).toEqual(pins);
const expectLit = (page, ...labels) =>
  expect.poll(async () => (await drawn(page, 'chosen-discs')).map(({ label }) => label)).toEqual(labels);
const expectView = (page, { lat, lon, zoom }) =>
  expect
    .poll(() => restingView(page))
    .toMatchObject({ lat: expect.closeTo(lat, 4), lon: expect.closeTo(lon, 4), zoom: expect.closeTo(zoom) });

const press = (page, name) => onScreen(button(page, name)).first().click();

/** Crags in a row from west to east of a fresh place, by name: `[km east, routes]`. */
async function seedRow(crags) {
  const centre = freshPlace();
  await Promise.all(
    Object.entries(crags).map(([name, [km, routes]]) =>
      seedCrag({ name, at: travel(centre, 90, km), routes }),
    ),
  );
  return centre;
}

async function openMap(page, position) {
  await launchApp(page, { as: await newClimber(), position });
  await press(page, 'Show map');
}

test.describe('the map', { tag: '@map' }, () => {
  test('acceptance 3: filtered by trad, only the trad route shows and its pin counts 1', async ({ page }) => {
    const routes = [
      { name: 'Low Roof', type: 'boulder', grade: 'V3' },
      { name: 'Long Crack', type: 'trad' },
    ];
    await openMap(page, await seedRow({ 'Mixed Rocks': [1, routes] }));
    await showRoutes(page);
    await expect.poll(() => drawnPins(page)).toMatchObject([{ count: 2, icon: 'pin-6-0-6' }]);

    await filterBy(page, (sheet) => press(sheet, 'Trad'));
    await expect.poll(() => drawnPins(page)).toMatchObject([{ count: 1, icon: 'pin-0-0-12' }]);

    await tapPin(page, 'Mixed Rocks');
    await expect(text(page, '1 route · Mixed Rocks')).toBeVisible();
    await expect(routeRows(page)).toHaveText([/Long Crack/]);

    await press(page, 'Save Long Crack');
    await logRoute(page, 'Long Crack');
    await press(page, 'Saved');
    await expect(button(page, 'Log Long Crack again')).toBeVisible();
    await press(page, 'Not climbed yet');
    await expectPins(page, {});
    await expect(text(page, 'No matches — widen filters or add a crag')).toBeVisible();
  });

  test('a cluster opens its cards and zooms in, a card lights its pin, and Back retraces each view', async ({
    page,
  }) => {
    await openMap(page, await seedRow({ Lone: [-8], Wall: [7], Stones: [7], Cave: [7.6] }));
    await expectPins(page, { Lone: 1, '3 crags': 3 });
    const overview = await restingView(page);

    await tapPin(page, '3 crags');
    await expect(cragCards(page)).toHaveCount(3);
    await expectLit(page, '3 crags');
    await press(page, 'Zoom in');
    await expectPins(page, { '2 crags': 2, Cave: 1 });
    const inside = await restingView(page);

    await press(page, 'Raise the list');
    await press(page, 'Show Cave on the map');
    await expectLit(page, 'Cave');
    await press(page, 'Back');
    await expectView(page, inside);

    await tapPin(page, '2 crags');
    await expect(cragCards(page)).toHaveCount(2);
    await cragCards(page).filter({ hasText: 'Stones' }).click();
    await press(page, 'Save Stones');
    await press(page, 'Back');
    await expect.poll(() => drawn(page, 'pins-saved')).toMatchObject([{ label: '2 crags' }]);

    await press(page, 'Back');
    await expect(cragCards(page)).toHaveCount(3);
    await press(page, 'Back');
    await expectView(page, overview);
    await expectLit(page);
    await expect(cragCards(page)).toHaveCount(4);
  });

  test('pins count a name’s matches, and the list and the map keep search, selection and camera', async ({
    page,
  }) => {
    const named = (...names) => names.map((name) => ({ name }));
    const word = `zq${randomUUID().slice(0, 6)}`;
    await openMap(
      page,
      await seedRow({
        West: [-3, named(`${word} Left`, `${word} Right`, 'Slab')],
        Middle: [0, named(...Array(60).fill('Corner'), 'Last Corner')],
        East: [3, named(`Old ${word}`, 'Groove')],
      }),
    );
    await showRoutes(page);
    await expectPins(page, { West: 3, Middle: 61, East: 2 });

    await press(page, 'Show list');
    const showMap = () =>
      press(page, 'Show map').then(() => button(page, 'Show Middle on the map').first().waitFor());
    expect(await cardsMountedBy(page, () => showMap().then(() => restingView(page)))).toBeLessThan(25);

    await tapPin(page, 'Middle');
    await page.mouse.move(195, 700);
    await expect(async () => {
      await page.mouse.wheel(0, 4000);
      await expect(text(page, 'Last Corner')).toBeInViewport({ timeout: 500 });
    }).toPass({ intervals: [0] });

    await searchBox(page).fill(word);
    await expectPins(page, { West: 2, East: 1 });

    await tapPin(page, 'West');
    await expect(routeRows(page)).toHaveCount(2);
    const view = await restingView(page);

    await press(page, 'Show list');
    await expect(searchBox(page)).toHaveValue(word);
    await expect(routeRows(page)).toHaveCount(3);

    await press(page, 'Show map');
    await expect(routeRows(page)).toHaveCount(2);
    await expectLit(page, 'West');
    await expectView(page, view);

    await page.emulateMedia({ colorScheme: 'dark' });
    await expect(async () => {
      const figures = await surfaceOf(page).evaluate(({ map }) =>
        map.getPaintProperty('pins-discs', 'text-color'),
      );
      expect(figures).toBe('#F4F3F2');
    }).toPass();
    await expectView(page, view);
  });

  test('a climber pans away, searches there, comes back, faces north and adds a crag', async ({ page }) => {
    const home = await seedRow({ Near: [-45], Beyond: [90] });
    await openMap(page, home);
    await expectPins(page, { Near: 1 });
    await page.evaluate(() => window.desk.setDevice({ heading: 120 }));
    await expect.poll(() => drawn(page, 'position-heading')).toMatchObject([{ heading: 120 }]);
    expect(await drawn(page, 'reach-edge')).not.toEqual([]);
    await expect(page.getByRole('img', { name: /^Scale: \d+ (km|mi)$/ })).toBeVisible();
    await expect(button(page, 'Search here')).toBeHidden();
    await expect(button(page, 'Map type')).toBeHidden();

    await dragMap(page, 290, 60);
    await press(page, 'Search here');
    await expectPins(page, { Beyond: 1 });
    await expect(button(page, 'Search here')).toBeHidden();

    await press(page, 'Locate me');
    await expect(text(page, '1 crag near you')).toBeVisible();
    await expect.poll(() => drawn(page, 'position-dot')).toMatchObject([{ x: expect.closeTo(195, 0) }]);

    expect((await dragMap(page, 100, 200, 'right')).bearing).not.toBeCloseTo(0);
    await press(page, 'Face north');
    await press(page, 'Fit the results');
    await expect.poll(() => restingView(page)).toMatchObject({ bearing: expect.closeTo(0), zoom: 13 });

    const [pin] = await drawnPins(page);
    await page.mouse.move(pin.x - 80, pin.y);
    await page.mouse.down();
    await expect(button(page, 'Add crag here')).toBeVisible();
    await page.mouse.up();
    await press(page, 'Add crag here');

    async function typed() {
      const [lat, lon] = (await field(page, 'Position').inputValue()).split(',').map(Number);
      return { lat, lon };
    }
    const pressed = await typed();
    expect(kmBetween(pressed, travel(home, 90, -45))).toBeLessThan(1);
    const [marker] = await drawn(page, 'marker', 'Map for placing the crag');
    await page.mouse.click(marker.x - 60, marker.y);
    await expect.poll(async () => (await typed()).lon).toBeCloseTo(pressed.lon - 0.0051, 3);
  });

  test('with location denied, the map centres on the chosen place', async ({ page }) => {
    const name = `Far Tor ${randomUUID().slice(0, 6)}`;
    await seedCrag({ name });
    await launchApp(page, { as: await newClimber(), allowLocation: false });
    await page.getByLabel('Place name').fill(name);
    await page.getByRole('button', { name }).click();
    await press(page, 'Show map');

    await expect.poll(() => drawnPins(page)).toMatchObject([{ label: name, x: expect.closeTo(195, 0) }]);
    expect(await drawn(page, 'position-dot')).toEqual([]);

    await press(page, 'Locate me');
    await expect(toast(page)).toContainText('Allow location');
    await page.evaluate(() => window.desk.setDevice({ allowLocation: true, hasFix: false }));
    await press(page, 'Locate me');
    await expect(toast(page)).toContainText('No position yet');
    await tapPin(page, name);
    await expect(text(page, `1 crag · ${name}`)).toBeVisible();
  });

  test('a failed basemap offers Retry, and the pins and the list go on working', async ({ page }) => {
    await page.context().route('**/*.mvt', (request) => request.abort());
    await openMap(page, await seedRow({ 'Blank Edge': [-2], 'Other Edge': [2] }));
    await expect(text(page, 'Map partly missing')).toBeVisible();
    await expect(cragCards(page)).toHaveCount(2);
    await tapPin(page, 'Blank Edge');
    await expect(cragCards(page)).toHaveText([/Blank Edge/]);
    const view = await restingView(page);
    expect(await drawn(page, 'sea')).toEqual([]);

    await page.context().unroute('**/*.mvt');
    await press(page, 'Retry');
    await expect.poll(() => drawn(page, 'sea')).not.toEqual([]);
    await expect(text(page, 'Map partly missing')).toBeHidden();
    await expectView(page, view);
    await expectLit(page, 'Blank Edge');
  });
});
