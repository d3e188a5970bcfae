import { newClimber } from '../../dev/drive/climbers';
import { freshPlace, seedCrag } from '../../dev/drive/crags';
import { routeDocsAt, storedGuide } from '../support/guides';
import { button, expect, expectTopToBottom, field, launchApp, segment, test, text } from './support/app';
import { cragCards, routeRows } from './support/climb';
import { answer, fillIn, openAsSteward, part, parts, problem, saveSheet } from './support/editing';

test('acceptance 1: a crag added at the current location is 0.0 km away, and its creator is its steward', async ({
  page,
}) => {
  await launchApp(page, { as: await newClimber(), position: freshPlace() });
  await button(page, 'Add crag').click();
  await field(page, 'Name').fill('Test Crag');
  await page.route('**/createCrag', async (request) => {
    await expect(field(page, 'Name')).not.toBeEditable();
    await request.fallback();
  });
  await button(page, 'Save crag').click();
  await expect(text(page, 'You are the steward')).toBeVisible();

  await button(page, 'Back').click();
  await expect(cragCards(page)).toHaveText([/Test Crag.*0\.0 km/]);

  await test.step('a second one of a like name offers the first, and its form waits', async () => {
    await button(page, 'Add crag').click();
    await field(page, 'Name').fill('the test crags');
    await button(page, 'Save crag').click();
    await button(page.getByRole('dialog', { name: 'Is it already here?' }), 'Open').click();
    await expect(text(page, 'You are the steward')).toBeVisible();
    await button(page, 'Back').click();
    await expect(field(page, 'Name')).toHaveValue('the test crags');
    await button(page, 'Back').click();
    await answer(page, 'Discard');
    await expect(cragCards(page)).toHaveCount(1);
  });
});

test('a club builds a crag from nothing @stewards', async ({ page }) => {
  const { lat, lon } = freshPlace();
  await launchApp(page, { as: await newClimber(), allowLocation: false });

  await test.step('the crag, from typed coordinates', async () => {
    await button(page, 'Add crag').click();
    await expect(text(page, /Location is off for Cragling/)).toBeVisible();
    await fillIn(page, { Name: 'Club Rocks', Position: '48,40,2', 'Walk (minutes)': '12' });
    await button(page, 'Save crag').click();
    await expect(problem(page)).toContainText('more than one way');
    await field(page, 'Position').fill(`${lat}; ${lon}`.replaceAll('.', ','));
    await button(page, 'Back').click();
    await answer(page, 'Keep editing');
    await button(page, 'Save crag').click();
    await button(page, /Manage crag/).click();
  });

  await test.step('a wall, entered route after route', async () => {
    await button(page, 'Add wall').click();
    await field(page, 'Wall name').fill('Sunny Wall');
    await saveSheet(page, 'Save wall');
    await button(page, 'Add route').click();
    await segment(page, 'Trad').click();
    await fillIn(page, { Name: 'Alpha', Grade: '6z' });
    await button(page, 'Save and add another').click();
    await expect(problem(page)).toContainText('“6z” is not a route grade');
    await field(page, 'Grade').fill('5.11D');
    await expect(text(page, 'Reads as 7a · 5.11d')).toBeVisible();
    for (const name of ['Bravo', 'Charlie']) {
      await button(page, 'Save and add another').click();
      await expect(field(page, 'Name')).toBeEmpty();
      await expect(field(page, 'Name')).toBeFocused();
      await fillIn(page, { Name: name, Grade: '6a' });
    }
    await button(page, 'Save').click();
    await expectTopToBottom(parts(page, 'route'), [/Alpha.*Trad/, /Bravo.*Trad/, /Charlie.*Trad/]);
  });

  await test.step('reordering, moving and removing', async () => {
    await button(page, 'Move Charlie').click();
    await part(page, /Alpha.*Above/).click();
    await button(page, 'Add sector').click();
    await field(page, 'Sector name').fill('The Cave');
    await saveSheet(page, 'Save sector');
    await button(page, 'Move Bravo').click();
    await button(page, 'Move to the end of The Cave').click();
    await button(page, 'Move The Cave').click();
    await part(page, /Main sector.*Above/).click();
    await expectTopToBottom(parts(page, 'route'), [/Bravo/, /Charlie/, /Alpha/]);

    await button(page, 'Move Alpha').click();
    await button(page, 'To another wall').click();
    await segment(page, 'Main Wall').click();
    await part(page, 'The Cave').click();
    await button(page, 'Remove sector').click();
    expect(await answer(page, 'Remove')).toContain('also removes its 1 route');
    await expect(parts(page, 'route')).toHaveText([/Charlie/]);
    await button(page, 'Back').click();
    await button(page, 'Move Sunny Wall').click();
    await part(page, /Main Wall.*Above/).click();
    await expectTopToBottom(parts(page, 'wall'), [/Sunny Wall1 route/, /Main Wall1 route/]);

    await part(page, 'Main Wall').click();
    await button(page, /^Main Wall.*Edit the wall/).click();
    await field(page, 'Wall name').fill('Unsaved');
    await button(page, 'Remove wall').click();
    await answer(page, 'Remove');
    await expect(parts(page, 'wall')).toHaveText([/Sunny Wall/]);
  });

  await test.step('a yearly closure', async () => {
    await button(page, /^Notices/).click();
    await button(page, 'Add notice').click();
    await field(page, 'Notice').fill('Falcons nest here.');
    for (const [label, day] of [
      ['First day', 10],
      ['Last day', 20],
    ]) {
      await button(page, `${label}: Pick a day`).click();
      await page.getByRole('dialog', { name: label }).getByText(String(day), { exact: true }).click();
    }
    await page.getByRole('switch', { name: 'Repeat every year' }).click();
    await button(page, 'Save notice').click();
    await expect(text(page, /^10 \w+ to 20 \w+, every year/)).toBeVisible();
  });

  const [, cragId] = page.url().match(/crag\/([^/]+)/);
  expect(await storedGuide(cragId)).toMatchObject({
    crag: { name: 'Club Rocks', lat, lon, approachMinutes: 12, notices: [{ kind: 'closure', yearly: true }] },
    walls: [{ name: 'Sunny Wall', sectors: [{ routes: [{ name: 'Charlie', type: 'trad' }] }] }],
  });
});

test('a form takes no typing while it is saved, and a push asks before closing a sheet @stewards', async ({
  page,
}) => {
  await openAsSteward(page, 'manage');
  await page.evaluate(() => window.desk.services.push.register());
  await button(page, 'Add wall').click();
  await field(page, 'Wall name').fill('Sunny Wall');
  const held = [];
  await page.route('**/editCrag', (request) => void held.push(request));
  await button(page, 'Save wall').click();
  await expect(field(page, 'Wall name')).not.toBeEditable();
  await expect(button(page, 'Pick photo')).toBeDisabled();
  await expect.poll(() => held.length).toBe(1);
  await held[0].abort();
  await expect(field(page, 'Wall name')).toBeEditable();

  await page.evaluate(() =>
    window.desk.push({
      title: 'A send',
      body: '',
      data: { topic: 'crewSends', path: 'crews' },
      tapped: true,
    }),
  );
  await answer(page, 'Keep editing');
  await expect(field(page, 'Wall name')).toHaveValue('Sunny Wall');
});

test('an author, a steward and a visitor each see their part of a review @stewards', async ({
  page,
  otherPhone,
}) => {
  const { crag } = await openAsSteward(page, 'manage', { routes: [{ name: 'Old Line' }] });
  const [author, visitor] = [await otherPhone(), await otherPhone()];
  await launchApp(author, { as: await newClimber('Ada'), path: `/crag/${crag.id}` });

  await button(author, 'Suggest a route').click();
  await expect(text(author, /stays pending/)).toBeVisible();
  await fillIn(author, { Name: 'Good Line', Grade: '6b' });
  await button(author, 'Send and add another').click();
  await expect(field(author, 'Name')).toBeEmpty();
  await fillIn(author, { Name: 'Vague Line', Grade: '7a' });
  await button(author, 'Send').click();
  await expect(text(author, /^Pending/)).toHaveCount(2);

  await launchApp(visitor, { as: await newClimber(), path: `/crag/${crag.id}` });
  await expect(routeRows(visitor)).toHaveText([/Old Line/]);

  await button(page, /^Inbox.*2 waiting/).click();
  await button(page, 'Reject Vague Line').click();
  await button(page, 'Reject route').click();
  await expect(problem(page)).toHaveText('Tell the author why.');
  await field(page, 'Reason').fill('Where does it start?');
  await saveSheet(page, 'Reject route');
  await button(page, 'Correct Good Line').click();
  await field(page, 'Grade').fill('6b+');
  await button(page, 'Save and approve').click();
  await expect(text(page, 'Nothing to review')).toBeVisible();

  await text(author, 'Rejected: Where does it start?').click();
  await button(author, 'Edit route').click();
  await field(author, 'Description').fill('At the oak.');
  await button(author, 'Send again').click();
  await expect(page.getByTestId('suggestion')).toContainText(/At the oak.*Ada/);

  await visitor.reload();
  await expectTopToBottom(routeRows(visitor), [/Old Line/, /6b\+Good Line/]);

  await expect(text(author, /^Pending/)).toBeVisible();
  await button(page, 'Approve Vague Line').click();
  await expect(text(author, /^Pending/)).toBeHidden();

  await test.step('a withdrawn suggestion leaves the inbox', async () => {
    await button(visitor, 'Suggest a route').click();
    await fillIn(visitor, { Name: 'Second Thoughts', Grade: '5a' });
    await button(visitor, 'Send').click();
    await expect(page.getByTestId('suggestion')).toContainText('Second Thoughts');
    await text(visitor, /^Pending/).click();
    await button(visitor, 'Edit route').click();
    await button(visitor, 'Withdraw route').click();
    await answer(visitor, 'Withdraw');
    await expect(button(visitor, 'Suggest a route')).toBeVisible();
    await expect(text(page, 'Nothing to review')).toBeVisible();
  });
});

test('a crag moved 60 km leaves one list and joins another on a second phone @stewards', async ({
  page,
  otherPhone,
}) => {
  // The equator parts two areas.
  const at = { lat: -0.27, lon: freshPlace().lon };
  const moved = { ...at, lat: 0.27 };
  await openAsSteward(page, 'details', { name: 'Wandering Stone', at });
  const visitor = await otherPhone();
  const card = cragCards(visitor).filter({ hasText: 'Wandering Stone' });
  await launchApp(visitor, { as: await newClimber(), position: at });
  await expect(card).toContainText('0.0 km');

  await field(page, 'Position').fill(`${moved.lat}, ${moved.lon}`);
  await expect(text(page, /60\.0 km from you/)).toBeVisible();
  await button(page, 'Save crag').click();
  await expect(text(page, /^No matches/)).toBeVisible();

  await visitor.reload();
  await expect(text(visitor, /^No matches/)).toBeVisible();
  await visitor.evaluate((position) => window.desk.setDevice({ position }), moved);
  await expect(card).toHaveText([/Stone\s*0\.0 km/]);
});

test('two stewards in one route’s form both keep their changes @stewards', async ({ page, otherPhone }) => {
  const stewards = await Promise.all([newClimber(), newClimber()]);
  const { crag } = await seedCrag({
    stewardIds: stewards.map(({ userId }) => userId),
    routes: [{ name: 'Grey Heron', lengthM: 28 }],
  });
  const other = await otherPhone();
  for (const [index, phone] of [page, other].entries()) {
    await launchApp(phone, { as: stewards[index], path: `/crag/${crag.id}/manage` });
    await field(phone, 'Find a wall or route').fill('heron');
    await part(phone, 'Grey Heron').click();
  }

  await field(page, 'Name').fill('Purple Heron');
  await field(other, 'Grade').fill('7b');
  await Promise.all([page, other].map((phone) => button(phone, 'Save').click()));

  for (const phone of [page, other]) await expect(parts(phone, 'route')).toHaveText([/7bPurple Heron/]);
  expect(await routeDocsAt(crag.id)).toMatchObject([{ name: 'Purple Heron', gradeLabel: '7b', lengthM: 28 }]);
});

test('a save whose answer is lost keeps the form, and Retry adds one corrected route @stewards', async ({
  page,
}) => {
  const { crag } = await openAsSteward(page, 'manage/wall-0');
  await button(page, 'Add route').click();
  await fillIn(page, { Name: 'Eel Pye', Grade: '6c', Bolts: '9' });
  await page.route('**/editCrag', (call) => call.fetch().then(() => call.abort()), { times: 1 });
  await button(page, 'Save').click();
  await expect(problem(page)).toContainText('Can’t reach Cragling');

  await field(page, 'Name').fill('Eel Pie');
  await button(page, 'Retry').click();
  await expect(parts(page, 'route')).toHaveText([/Eel Pie.*9 bolts/]);
  expect(await routeDocsAt(crag.id)).toHaveLength(1);

  await part(page, 'Eel Pie').click();
  await button(page, 'Remove route').click();
  expect(await answer(page, 'Remove')).toContain('Ascents stay');
  await expect(button(page, /^Main Wall.*Edit the wall/)).toContainText('0 routes');
});
