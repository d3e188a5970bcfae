import { newClimber } from '../../dev/drive/climbers';
import { SAMPLE_CHALLENGE_CODES, SAMPLE_LOGINS } from '../../dev/sample/logins';
import { field, launchApp, onScreen, test } from './support/app';
import { audit } from './support/audit';

const { regular, steward, organizer } = SAMPLE_LOGINS;

/** Each stop is the controls to press, then words that show on arriving. The tours change no sample data. */
async function tour(page, stops) {
  for (const stop of stops) {
    for (const words of stop.slice(0, -1)) {
      const [button, radio, tab] = ['button', 'radio', 'tab'].map((role) =>
        page.getByRole(role, { name: words }),
      );
      await onScreen(button.or(radio).or(tab)).last().click();
    }
    await audit(page, stop.at(-1));
  }
}

test.describe('axe and target sizes, light and dark', { tag: '@a11y' }, () => {
  test.slow();

  test('signing in, and a new climber’s empty and offline screens', async ({ page, context }) => {
    const climber = await newClimber();
    await launchApp(page);
    await field(page, 'E-mail address').fill(climber.email);
    await tour(page, [['E-mail address'], ['Send me a code', 'Check your mail']]);
    await page.evaluate((userId) => window.desk.signInAs(userId), climber.userId);
    await tour(page, [
      [/^Logbook$/, /^Logbook$/],
      [/^Crew$/, 'Climb with a crew'],
      ['Search crews', 'Heron Regulars'],
      ['Alder Trad Club', 'Request to join'],
      [/^Back$/, /^Back$/, /^Challenges$/, 'No challenges yet'],
      [/^Climb$/, /^Routes$/, 'Grey Heron'],
    ]);
    await context.setOffline(true);
    await tour(page, [
      ['Save Grey Heron', /^Offline/],
      [/pending/, 'Sync now'],
    ]);
  });

  test('Climb, the map and adding a crag', async ({ page }) => {
    await launchApp(page, { as: regular });
    await tour(page, [
      ['Owl Slabs'],
      ['All types', 'Discipline'],
      [/^Close$/, 'Sort:', 'Hardest first'],
      [/^Close$/, 'Choose a place', 'Use my location'],
      [/^Back$/, 'Add crag', 'Save crag'],
      [/^Back$/, 'Show map', 'Natural Earth'],
    ]);
  });

  test('a crag, a route and logging', async ({ page }) => {
    await launchApp(page, { as: regular, path: '/crag/heron-buttress' });
    await tour(page, [
      ['routes by grade'],
      ['Report conditions', 'Parking'],
      [/^Close$/, /^Conditions$/, 'Sample forecast'],
      [/^Approach$/, 'Directions'],
      [/^Routes$/, 'Open the topo of Main Wall', 'Main Wall'],
      [/^(Back|Close)/, /^7a.*Grey Heron/, 'Projecting'],
      ['Log ascent', 'Felt like'],
      [/^Date/, /^28$/],
    ]);
  });

  test('the logbook, the character and Settings', async ({ page }) => {
    await launchApp(page, { as: regular, path: '/logbook' });
    await tour(page, [
      ['Show pyramid', 'Your pyramid'],
      [/^Character$/, 'How XP works'],
      ['Edit look', 'Skin tone'],
      [/^Back$/, /^Settings$/, 'Grades and units'],
      ['Offline storage', /^Offline storage$/],
      [/^Back$/, 'Send feedback', 'Screenshot'],
      [/^Back$/, 'About and credits', 'OpenStreetMap'],
      [/^Back$/, 'Delete account', /^Delete account$/],
    ]);
  });

  test('a steward’s editor and team', async ({ page }) => {
    await launchApp(page, { as: steward, path: '/crag/heron-buttress/manage' });
    await tour(page, [
      ['Guidebook'],
      ['Edit the details', 'Approach'],
      [/^Back$/, /^Inbox/, 'Fish out of Water'],
      ['Reject Fish', 'Reason'],
      [/^Close$/, /^Back$/, /^Team/, 'Approve'],
      [/^Back$/, /^Notices/, /^Notices$/],
      [/^Add (a )?notice/, 'Closure'],
      [/^Back$/, /^Back$/, /^Main Wall/, 'Left sector'],
      [/^Add route$/, 'Pitches'],
      [/^Back$/, /^Back$/, 'Add wall', 'Topo'],
    ]);
  });

  test('crews and challenges', async ({ page }) => {
    await launchApp(page, { as: organizer, path: `/challenge/${SAMPLE_CHALLENGE_CODES.active}` });
    await tour(page, [
      ['Pooh Sticks'],
      ['Standings', 'Rosa Marsh'],
      [/^About$/, 'participants'],
      ['Invite climbers', 'Copy code'],
      [/^Back$/, /^(Edit|Correct)/, 'Target routes'],
      [/^Back$/, /^Back$/, /^Challenges$/, 'Under way'],
      ['Scan a QR code', /code/],
      [/^(Back|Close)/, 'Preview the passport', 'Coming soon'],
      [/^Back$/, 'New challenge', 'Target routes'],
      ['Pick routes', 'Early Bird'],
      [/^Close$/, /^Back$/, /^Crew$/, 'Activity'],
      ['Projects', 'Grey Heron'],
      ['Heron Regulars', 'Home crag'],
      [/^Back$/, 'New crew', 'Crew name'],
    ]);
  });
});
