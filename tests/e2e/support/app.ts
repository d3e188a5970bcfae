import { test as base, expect, type Page } from '@playwright/test';
import { phoneOptions } from '../../../dev/drive/browser';

export { launchApp } from '../../../dev/drive/browser';
export { expect };

/** What the browser and Firestore log by themselves when a request fails or is refused. */
const NETWORK_NOISE = /Failed to load resource|Could not reach Cloud Firestore backend/;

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

  page: ({ page, watchConsole }, use) => use(watchConsole(page)),

  async otherPhone({ browser, watchConsole }, use) {
    const pages: Page[] = [];
    await use(async () => {
      const page = watchConsole(await browser.newPage(phoneOptions()));
      pages.push(page);
      return page;
    });
    await Promise.all(pages.map((page) => page.close()));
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
