import { urlOf } from '../../../dev/stack/address';
import { onScreen, text } from './app';

export const pendingBadge = (page) => onScreen(page.getByTestId('pending-badge'));
export const offlineLine = (page) => text(page, /^Offline · updated /);
export const queueSheet = (page) => page.getByRole('dialog', { name: 'Sync queue' });

const ANSWERS = {
  good: (route) => route.fallback(),
  none: (route) => route.abort(),
  portal: (route) => route.fulfill({ contentType: 'text/html', body: '<h1>Campsite Wi-Fi</h1>' }),
  jsonPortal: (route) => route.fulfill({ json: { result: 'Accept our terms first' } }),
};

/**
 * Puts a signal between the phone and the whole backend, and gives the way to change it. The phone
 * believes that it is connected throughout, and the app itself still loads, so it can be restarted.
 */
export async function signalOf(page) {
  let signal = 'good';
  const hanging = [];
  await page.route(
    (url) => url.protocol === 'http:' && url.origin !== urlOf('app'),
    (route) => (signal === 'hanging' ? void hanging.push(route) : ANSWERS[signal](route)),
  );
  return async (next: keyof typeof ANSWERS | 'hanging') => {
    signal = next;
    await Promise.allSettled(hanging.splice(0).map((route) => route.abort()));
  };
}

/** The next request to this endpoint is carried out, but the phone never hears so. */
export const loseNextAnswer = (page, endpoint) =>
  page.route(`**/${endpoint}`, (route) => route.fetch().then(() => route.abort()), { times: 1 });

export const comeForward = (page) =>
  page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));

export const storedKeys = (page, part) =>
  page.evaluate(
    async (wanted) => (await window.desk.services.storage.getAllKeys()).filter((key) => key.includes(wanted)),
    part,
  );

export const storedPhotos = (page) => page.evaluate(() => window.desk.services.photoCopies.list());
