import type { BrowserContextOptions, LaunchOptions, Page } from '@playwright/test';
import type { PretendDevice } from '../preview/device';
import { DEVICE_KEY } from '../preview/deviceKey';
import { host, urlOf } from '../stack/address';
import { chromiumPath } from '../stack/prerequisites';

/** Software WebGL for the map, and no host but this machine's loopback can be reached. */
export const launchOptions = (): LaunchOptions => ({
  executablePath: chromiumPath(),
  args: [
    '--enable-unsafe-swiftshader',
    `--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE ${host()}`,
    // Even headless, each window would spend most of a second building its address bar.
    '--disable-features=WebUIOmniboxPopup,WebUIOmniboxAimPopup',
  ],
});

export const phoneOptions = () =>
  ({
    baseURL: urlOf('app'),
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
  }) satisfies BrowserContextOptions;

export interface Launch extends Partial<PretendDevice> {
  /** Who is signed in. Without it the app opens on Sign-in. */
  as?: { userId: string };
  path?: string;
}

/** Starts the preview on a pretend device. A later `page.reload()` is a restart of the app. */
export async function launchApp(page: Page, { as, path = '/', ...device }: Launch = {}) {
  await page.addInitScript(
    ({ key, state }) => void (localStorage[key] ??= JSON.stringify({ state, version: 0 })),
    { key: DEVICE_KEY, state: device },
  );
  await page.goto(path);
  await page.getByRole('button', { name: 'Send me a code' }).waitFor();
  if (!as) return;
  await page.evaluate((userId) => window.desk.signInAs(userId), as.userId);
  await page.getByRole('button', { name: 'Send me a code' }).waitFor({ state: 'detached' });
}
