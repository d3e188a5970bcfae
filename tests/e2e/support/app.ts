import { test as base, expect, type Page } from '@playwright/test';
import { phoneOptions } from '../../../dev/drive/browser';

export { launchApp } from '../../../dev/drive/browser';
export { expect };

/** What the browser and Firestore log by themselves when a request fails or is refused. */
const NETWORK_NOISE = /Failed to load resource|Could not reach Cloud Firestore backend/;

async function quitApp(page) {
  const unlistened = page.waitForResponse(/Listen\/channel/, { timeout: 300 });
  await Promise.allSettled([unlistened, page.evaluate(() => window.desk.quit())]);
}

export const test = base.extend<{ watchConsole: (page: Page) => Page; otherPhone: () => Promise<Page> }>({
  // Any error in a watched page's console fails the test.
  // eslint-disable-next-line no-empty-pattern -- Playwright requires the pattern
  async watchConsole({}, use) {
    const errors: string[] = [];
    await use((page) =>
      page
        .on('pageerror', (error) => errors.push(error.stack ?? error.message))
        .on(
          'console',
          (message) =>
            message.type() === 'error' && !NETWORK_NOISE.test(message.text()) && errors.push(message.text()),
        ),
    );
    expect(errors).toEqual([]);
  },

  async page({ page, watchConsole }, use) {
    await use(watchConsole(page));
    await quitApp(page);
  },

  async otherPhone({ browser, contextOptions, watchConsole }, use) {
    const pages: Page[] = [];
    await use(async () => {
      const page = watchConsole(await browser.newPage({ ...phoneOptions(), ...contextOptions }));
      pages.push(page);
      return page;
    });
    await Promise.all(pages.map((page) => quitApp(page).then(() => page.close())));
  },
});

export const button = (within, name) => within.getByRole('button', { name, exact: true });
export const field = (within, name) => within.getByRole('textbox', { name, exact: true });
export const segment = (within, name) => within.getByRole('radio', { name, exact: true });
export const openTab = (page, name) => page.getByRole('tab', { name }).click();
export const toast = (page) => page.getByRole('status');

/** Screens that are behind the current one stay in the page, so a search by text or test id needs this. */
export const onScreen = (locator) =>
  locator.filter({ visible: true }).and(locator.page().locator(':not([aria-hidden="true"] *, [inert] *)'));

export const text = (within, words) => onScreen(within.getByText(words));

/** Lists recycle their rows, so the order on screen is not the order in the page. */
export const expectTopToBottom = (rows, patterns) =>
  expect
    .poll(() =>
      rows.evaluateAll((elements) =>
        elements
          .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
          .map((element) => element.textContent),
      ),
    )
    .toEqual(patterns.map((pattern) => expect.stringMatching(pattern)));
