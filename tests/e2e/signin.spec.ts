import { randomUUID } from 'node:crypto';
import { seedCrag } from '../../dev/drive/crags';
import { urlOf } from '../../dev/stack/address';
import { button, expect, field, launchApp, test, text } from './support/app';
import { loseNextAnswer } from './support/signal';

const newAddress = () => `${randomUUID()}@cragling.example`;
const mailedCodes = async (email) =>
  (await (await fetch(`${urlOf('desk')}/mail?to=${email}`)).json()).map(({ subject }) => subject.slice(0, 8));

async function requestCode(page, email) {
  await field(page, 'E-mail address').fill(email);
  await button(page, 'Send me a code').click();
  await expect(field(page, 'Sign-in code')).toBeVisible();
  return (await mailedCodes(email))[0];
}

async function enterCode(page, code) {
  await field(page, 'Sign-in code').fill(code);
  await button(page, 'Sign in').click();
}

test('a mailed code signs in after a wrong one and a lost answer, and a restart stays signed in', async ({
  page,
}) => {
  await launchApp(page);
  const code = await requestCode(page, newAddress());

  await enterCode(page, 'AAAAAAAA');
  await expect(page.getByRole('alert')).toContainText('code');

  await loseNextAnswer(page, 'verifyCode');
  await enterCode(page, ` ${code.slice(0, 4)} ${code.slice(4)} `.toLowerCase());
  await button(page, 'Retry').click();
  await expect(page.getByRole('heading', { name: 'Climb' })).toBeVisible();
  await page.reload();
  await expect(page.getByRole('heading', { name: 'Climb' })).toBeVisible();
});

test('a link that arrived first opens after signing in with a pasted code', async ({ page, context }) => {
  const { crag } = await seedCrag({ name: 'Linked Crag', routes: [] });
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await launchApp(page, { path: `/crag/${crag.id}` });
  const code = await requestCode(page, newAddress());
  await page.evaluate((copied) => navigator.clipboard.writeText(copied), code);
  await button(page, 'Paste').click();

  await expect(page.getByRole('heading', { name: 'Linked Crag' })).toBeVisible();
  await button(page, 'Back').click();
  await expect(page.getByRole('heading', { name: 'Climb' })).toBeVisible();
});

test('a bad address, an unreachable server and a slow one each leave the user on Sign-in', async ({
  page,
}) => {
  const email = newAddress();
  await page.clock.install();
  await launchApp(page);
  await field(page, 'E-mail address').fill('not an address');
  await button(page, 'Send me a code').click();
  await expect(page.getByRole('alert')).toContainText('Enter an e-mail address');

  await page.route('**/requestCode', (request) => request.abort());
  await field(page, 'E-mail address').fill(email);
  await button(page, 'Send me a code').click();
  await expect(page.getByRole('alert')).toContainText('Can’t reach Cragling');

  await page.route('**/requestCode', () => {});
  await button(page, 'Retry').click();
  await expect(button(page, 'Send me a code')).toHaveAttribute('aria-busy', 'true');
  await page.clock.fastForward(7000);
  await expect(text(page, 'This is taking longer than usual.')).toBeVisible();

  await page.route('**/requestCode', (request) => request.continue());
  await button(page, 'Retry').click();
  await button(page, 'Change address').click();
  await expect(field(page, 'E-mail address')).toHaveValue(email);
});
