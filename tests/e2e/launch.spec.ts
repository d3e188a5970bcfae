import { newClimber } from '../../dev/drive/climbers';
import { seedCrag } from '../../dev/drive/crags';
import { expect, launchApp, test } from './support/app';
import { cragCards } from './support/climb';
import { signalOf, storedKeys } from './support/signal';

/** Runs in the page: notes each card's words and where they stand, when it first appears. */
function noteFirstCards() {
  window.firstCards = {};
  new MutationObserver(() => {
    for (const kind of ['crag-outline', 'crag-card']) {
      const words = [...document.querySelectorAll(`[data-testid=${kind}] [dir=auto]`)];
      if (words.length === 0) continue;
      window.firstCards[kind] ??= words.map((line) => {
        const { x, y } = line.getBoundingClientRect();
        return `${line.textContent} at ${Math.round(x)}, ${Math.round(y)}`;
      });
    }
  }).observe(document, { childList: true, subtree: true });
}

test('a launch somewhere new paints that place’s stored cards first, where the whole app then has them @offline', async ({
  page,
}) => {
  const { at } = await seedCrag({ name: 'Home Wall', routes: [{ name: 'Eel Pie', grade: '6c' }] });
  const away = { ...at, lat: at.lat + 0.18 };
  await seedCrag({ name: 'Far Tor', at: away });
  const setSignal = await signalOf(page);
  await launchApp(page, { as: await newClimber(), position: at });
  await expect(cragCards(page)).toHaveCount(2);
  await expect.poll(() => storedKeys(page, '/areas/')).not.toEqual([]);

  await page.evaluate(() => window.desk.quit());
  await page.evaluate((position) => window.desk.setDevice({ position }), away);
  await setSignal('hanging');
  await page.addInitScript(noteFirstCards);
  await page.reload();
  await expect(cragCards(page)).toHaveCount(2);
  await expect(page.getByTestId('opening')).toHaveCount(0);

  const first = await page.evaluate(() => window.firstCards);
  expect(first['crag-outline'].map((line) => line.split(' at ')[0])).toEqual([
    ...['Far Tor', '0.0 km', 'No routes yet'],
    ...['Home Wall', '20.0 km', '6c · 1 route'],
  ]);
  expect(first['crag-card']).toEqual(first['crag-outline']);
});

test('a launch close to the last one paints the same cards as the whole app @offline', async ({ page }) => {
  const { at } = await seedCrag({ name: 'Edge 0' });
  const north = (km) => ({ ...at, lat: at.lat + km / 111.195 });
  for (const km of [1, 2, 3, 4]) await seedCrag({ name: `Edge ${km}`, at: north(km) });
  await launchApp(page, { as: await newClimber(), position: north(-2) });
  await expect.poll(() => storedKeys(page, '/neighbourhood')).toHaveLength(1);

  await page.evaluate(() => window.desk.quit());
  await page.evaluate((position) => window.desk.setDevice({ position }), north(6));
  await page.addInitScript(noteFirstCards);
  await page.reload();
  await expect(cragCards(page)).toHaveCount(5);

  const first = await page.evaluate(() => window.firstCards);
  expect(first['crag-outline'][0]).toContain('Edge 4');
  expect(first['crag-card']).toEqual(first['crag-outline']);
});
