import { subMinutes } from 'date-fns/subMinutes';
import { docIds } from '@/domain/documents';
import { newClimber } from '../../dev/drive/climbers';
import { seedCrag } from '../../dev/drive/crags';
import { collection } from '../../functions/src/core/database';
import { button, expect, field, launchApp, segment, test, text } from './support/app';
import { cragCards } from './support/climb';
import { loseNextAnswer } from './support/signal';

const card = (page, name) => cragCards(page).filter({ hasText: name });
const conditions = (page) => page.getByRole('region', { name: 'Forecast and reports' });
const weather = (within) => within.getByRole('img', { name: 'Weather' });
const reportBy = ({ userId }, crag) => collection('reports').doc(docIds.report(crag.id, userId));

const seedReport = (climber, crag, minutesAgo) =>
  reportBy(climber, crag).set({
    cragId: crag.id,
    userId: climber.userId,
    crowd: 'busy',
    parking: 'full',
    note: '',
    createdAt: subMinutes(Date.now(), minutesAgo),
  });

test('acceptance 10: a busy report of 7 hours ago reads “No recent report” @stewards', async ({
  page,
  context,
}) => {
  const climber = await newClimber();
  const { crag, at } = await seedCrag({ name: 'Quiet Quarry' });
  const { crag: neighbour } = await seedCrag({ name: 'Noon Wall', at });
  await Promise.all([seedReport(climber, crag, 7 * 60), seedReport(climber, neighbour, 5 * 60 + 50)]);
  await page.clock.install();
  await launchApp(page, { as: climber, position: at });

  await expect(card(page, 'Quiet Quarry')).toContainText('No recent report');
  await expect(card(page, 'Noon Wall')).toContainText('Busy · 5 h ago');
  await page.clock.fastForward('11:00');
  await expect(card(page, 'Noon Wall')).not.toContainText('Busy');

  await context.setOffline(true);
  await expect(card(page, 'Quiet Quarry')).toContainText('Crowd unknown');
});

test('a report is never queued, shows live on another phone, and allows no second for 30 minutes @stewards', async ({
  page,
  context,
  otherPhone,
}) => {
  const [ana, ben, watcher] = await Promise.all([newClimber('Ana'), newClimber('Ben'), otherPhone()]);
  const { crag, at } = await seedCrag({ name: 'Ferry Cliff' });
  await seedReport(ana, crag, 31);
  await Promise.all([
    launchApp(page, { as: ana, position: at }),
    launchApp(watcher, { as: ben, path: `/crag/${crag.id}` }),
  ]);
  await expect(watcher.getByRole('region', { name: 'Conditions now' })).toContainText('Parking full');
  await segment(watcher, 'Conditions').click();
  await card(page, 'Ferry Cliff').click();
  await button(page, 'Report conditions').click();
  await segment(page, 'Empty').click();
  await field(page, 'Note').fill('Everyone went home.');
  await button(page, 'Send report').click();
  await expect(page.getByRole('alert')).toHaveText('Say how the parking is.');

  await segment(page, 'Free').click();
  await context.setOffline(true);
  await button(page, 'Send report').click();
  await expect(page.getByRole('alert')).toContainText('Can’t reach Cragling');
  await context.setOffline(false);
  await button(page, 'Send report').click();
  await expect(text(page, 'your report is live')).toBeVisible();
  await expect(conditions(watcher)).toContainText(/Empty.*Parking free.*Everyone went home\..*Ana/);

  await button(page, 'Report conditions').click();
  await expect(text(page, /You can report here again at \d\d:\d\d/)).toBeVisible();
  await expect(button(page, 'Send report')).toBeDisabled();
  await button(page, 'Close').click();
  await button(page, 'Back').click();
  await expect(card(page, 'Ferry Cliff')).toContainText('Empty · ');
});

test('a report that timed out does not land later, and a fast clock does not shorten the 30 minutes @stewards', async ({
  page,
}) => {
  const [climber, { crag }] = await Promise.all([newClimber(), seedCrag()]);
  await page.clock.install();
  await launchApp(page, { as: climber, path: `/crag/${crag.id}` });
  await button(page, 'Report conditions').click();
  await segment(page, 'Empty').click();
  await segment(page, 'Free').click();

  const held = [];
  await page.route(/:batchGet/, (read) => void held.push(read));
  await button(page, 'Send report').click();
  await expect.poll(() => held.length).toBe(1);
  await page.clock.fastForward('05:00');
  await expect(page.getByRole('alert')).toContainText('Can’t reach Cragling');
  await Promise.all([page.waitForResponse(/:commit/), held[0].continue()]);
  expect((await reportBy(climber, crag).get()).exists).toBe(false);

  await page.unrouteAll();
  await seedReport(climber, crag, 27);
  await button(page, 'Send report').click();
  await expect(page.getByRole('alert')).toContainText('One report every 30 minutes');

  await test.step('one whose answer is lost counts as sent', async () => {
    await reportBy(climber, crag).delete();
    await loseNextAnswer(page, 'documents:commit*');
    await button(page, 'Send report').click();
    await expect(text(page, 'your report is live')).toBeVisible();
  });
});

test('a yearly closure from 15 September to 1 March shows on 10 January @stewards', async ({ page }) => {
  const yearly = (id, kind, words, from, until) => ({ id, kind, text: words, from, until, yearly: true });
  const { at } = await seedCrag({
    name: 'Bat Cave',
    routes: [{ name: 'Echo' }],
    notices: [
      yearly('bats', 'closure', 'Bats are hibernating.', '2020-09-15', '2021-03-01'),
      yearly('hay', 'parking', 'The meadow is mown.', '2020-06-01', '2020-06-30'),
    ],
  });
  await page.clock.setSystemTime(new Date(2026, 0, 10, 12));
  await launchApp(page, { as: await newClimber(), position: at });
  await expect(card(page, 'Bat Cave')).toContainText('Closure');
  await expect(card(page, 'Bat Cave')).not.toContainText('Parking');

  await card(page, 'Bat Cave').click();
  await expect(text(page, '15 Sep to 1 Mar, every year')).toBeVisible();
  await button(page, 'Coming parking notice 1 Jun to 30 Jun, every year').click();
  await expect(text(page, 'The meadow is mown.')).toBeVisible();
  await text(page, 'Echo').click();
  await expect(button(page, 'Log ascent')).toBeVisible();
  await expect(text(page, 'Bats are hibernating.')).toBeVisible();
  await expect(text(page, 'The meadow is mown.')).toBeHidden();
});

test('cards do not wait for the weather, and after a failure show the last value with its age, or a dash @stewards', async ({
  page,
}) => {
  const { crag, at } = await seedCrag({ name: 'Sunny Slab' });
  await seedCrag({ name: 'Hidden Gully', at });
  const forecast = {
    fetchedAt: subMinutes(Date.now(), 190).getTime(),
    tempC: 14.2,
    code: 'clear',
    days: [{ date: '2099-01-05', code: 'rain', highC: 9, lowC: null, rainMm: 4.2 }],
    attribution: 'Forecast by the Met Hut',
  };
  const calls = [];
  await page.route('**/getWeather', (call) => void calls.push(call));
  await launchApp(page, { as: await newClimber(), position: at });
  await expect(card(page, 'Hidden Gully')).toContainText('No recent report');
  await expect.poll(() => calls.length).toBe(1);
  await calls[0].fulfill({ json: { result: { [crag.id]: forecast } } });
  await expect(weather(card(page, 'Sunny Slab'))).toContainText('14°');

  await page.route('**/getWeather', (call) => call.abort());
  await page.reload();
  await expect(weather(card(page, 'Hidden Gully'))).toContainText('–');
  await expect(weather(card(page, 'Sunny Slab'))).toHaveAccessibleName('Weather: Clear, 14° · 3 h ago');
  await card(page, 'Sunny Slab').click();
  await segment(page, 'Conditions').click();
  await expect(conditions(page)).toContainText(/Mon.*9°\/–4\.2 mm.*Forecast by the Met Hut/);
});
