import { randomUUID } from 'node:crypto';
import { logAscent } from '../../dev/drive/ascents';
import { newClimber } from '../../dev/drive/climbers';
import { freshPlace, seedCrag } from '../../dev/drive/crags';
import { button, expect, expectTopToBottom, field, launchApp, segment, test, text } from './support/app';
import { cragCards, filterBy, routeRows, searchBox, showRoutes, slide } from './support/climb';

const kmNorth = ({ lat, lon }, km) => ({ lat: lat + km / 111.195, lon });

test('acceptance 2: searching 7a in Routes finds the sport route, and the chip switches to the boulder', async ({
  page,
}) => {
  const position = freshPlace();
  await seedCrag({
    name: 'Grade Crag',
    at: kmNorth(position, 2.4),
    routes: [
      { name: 'Seven Up', grade: '7a', bolts: 11, stars: 4.5 },
      { name: 'A Touch Harder', grade: '7a+' },
      { name: 'Sloper Seven', type: 'boulder', grade: '7A' },
      { name: 'Same Index', type: 'boulder', grade: '6B' },
    ],
  });
  await launchApp(page, { as: await newClimber(), position });
  await showRoutes(page);
  await searchBox(page).fill('7a');
  await expect(routeRows(page)).toHaveCount(1);
  await expect(routeRows(page)).toContainText('7aSeven UpSport · ★ 4.5 · 11 bolts2.4 km · Grade Crag');

  await button(page, '7a routes').click();
  await expect(routeRows(page)).toHaveText([/Sloper Seven/]);
  await searchBox(page).fill('9a');
  await expect(text(page, 'No matches — widen filters or add a crag')).toBeVisible();
});

test('filters count live and are remembered; Saved, Not climbed yet and sorting shape the list', async ({
  page,
}) => {
  const position = freshPlace();
  const climber = await newClimber();
  const near = await seedCrag({
    at: kmNorth(position, 2),
    routes: [
      { name: 'Warm Up', grade: '4a' },
      { name: 'Jam Jar', type: 'trad', grade: '6b', stars: 5 },
      { name: 'Pebble', type: 'boulder', grade: '6A' },
    ],
  });
  await seedCrag({ at: kmNorth(position, 20), routes: [{ name: 'Pump House', grade: '8a', stars: 3 }] });
  await seedCrag({ at: kmNorth(position, 70), routes: [{ name: 'Road Trip', grade: '7a' }] });
  await logAscent(climber, near.routes[0].id);
  await launchApp(page, { as: climber, position });
  await showRoutes(page);
  await expectTopToBottom(routeRows(page), [/Warm Up/, /Jam Jar/, /Pebble/, /Pump House/]);

  await button(page, 'Sort: Nearest').click();
  await segment(page, 'Hardest first').click();
  await expectTopToBottom(routeRows(page), [/Pump House/, /Jam Jar/, /Warm Up/, /Pebble/]);

  await button(page, 'Not climbed yet').click();
  await expectTopToBottom(routeRows(page), [/Pump House/, /Jam Jar/, /Pebble/]);

  await filterBy(page, async (sheet) => {
    await button(sheet, 'Sport').click();
    await button(sheet, 'Trad').click();
    await expect(button(sheet, 'Show 2 routes')).toBeVisible();
    await slide(sheet, 'Greatest distance', 11 / 18);
    await expect(button(sheet, 'Show 3 routes')).toBeVisible();
    await slide(sheet, 'From route grade', 15 / 31);
  });
  await page.reload();
  await expect(button(page, '7a–9c')).toBeVisible();
  await expectTopToBottom(routeRows(page), [/Pump House/, /Road Trip/]);

  await button(page, 'Save Road Trip').click();
  await button(page, 'Saved').click();
  await expect(routeRows(page)).toHaveText([/Road Trip/]);
});

test('a name search answers nearby first, and reaches past the distance filter', async ({ page }) => {
  const position = freshPlace();
  const word = `Zé${randomUUID().slice(0, 6)}`;
  await seedCrag({
    at: kmNorth(position, 3),
    routes: [{ name: `Faux ${word}` }, { name: word }, { name: 'Other' }],
  });
  await seedCrag({ name: `${word} Towers`, routes: [{ name: `L’${word} Abroad` }] });
  await launchApp(page, { as: await newClimber(), position });

  await searchBox(page).fill(word.replace('Zé', 'ze'));
  await expect(cragCards(page)).toHaveText([/Towers.*1 route/]);
  await showRoutes(page);
  await expectTopToBottom(routeRows(page), [new RegExp(`^6a${word}`), /Faux/, /Abroad/]);
  await expect(page.getByRole('heading', { name: 'Farther away' })).toBeVisible();
});

test('a far-away name is not called missing while offline, and is found with a word left out', async ({
  page,
  context,
}) => {
  const position = freshPlace();
  const word = `Sabots${randomUUID().slice(0, 6)}`;
  await Promise.all([seedCrag({ at: kmNorth(position, 3) }), seedCrag({ name: `Roche aux ${word}` })]);
  await launchApp(page, { as: await newClimber(), position });
  await expect(cragCards(page)).toHaveCount(1);

  await context.setOffline(true);
  await searchBox(page).fill(`roche ${word}`);
  await expect(text(page, 'No match on this phone')).toBeVisible();
  await expect(button(page, 'Add a crag')).toBeHidden();
  await context.setOffline(false);
  await expect(cragCards(page)).toHaveText([/Roche aux Sabots/]);
});

test('with location denied, distances are measured from a chosen place', async ({ page }) => {
  await launchApp(page, { as: await newClimber(), allowLocation: false });
  await expect(text(page, 'Where are you climbing?')).toBeVisible();
  await field(page, 'Place name').fill('millb');
  await button(page, /^Millbeck/).click();
  await expect(button(page, /^15 crags near Millbeck/)).toBeVisible();

  await button(page, /Choose a place/).click();
  await field(page, 'Place name').fill('owl slabs');
  await button(page, /^Owl Slabs/).click();
  await expect(cragCards(page).filter({ hasText: 'Owl Slabs' })).toContainText('0.0 km');
});
