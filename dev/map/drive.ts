/** Reads what the map has drawn and works it with the mouse, for browser tests and benchmarks. */
import { expect, type Page } from '@playwright/test';
import type { SurfaceElement } from './MapLibreSurface';

export const surfaceOf = (page: Page, label = 'Map of the matches') =>
  page.getByRole('group', { name: label }).getByTestId('map-surface');

/** Waits until the map has stopped moving and has drawn all that it was given. */
export async function restingView(page: Page, label?: string) {
  await surfaceOf(page, label).locator('canvas').waitFor();
  return surfaceOf(page, label).evaluate(async ({ map }: SurfaceElement) => {
    await new Promise(requestAnimationFrame);
    map.triggerRepaint();
    await map.once('idle');
    return {
      lat: map.getCenter().lat,
      lon: map.getCenter().wrap().lng,
      zoom: map.getZoom(),
      bearing: map.getBearing(),
    };
  });
}

/** The features of a layer that are drawn, from left to right, each with its place on the page. */
export async function drawn(page: Page, layer: string, label?: string) {
  await restingView(page, label);
  return surfaceOf(page, label).evaluate(({ map }: SurfaceElement, id) => {
    const corner = map.getContainer().getBoundingClientRect();
    const features = map.queryRenderedFeatures({ layers: [id] }).map(({ geometry, properties }) => {
      const [lon = 0, lat = 0] = geometry.type === 'Point' ? geometry.coordinates : [];
      const { x, y } = map.project([lon + Math.round((map.getCenter().lng - lon) / 360) * 360, lat]);
      return {
        ...properties,
        label: String(properties.label),
        count: Number(properties.count),
        x: corner.x + x,
        y: corner.y + y,
      };
    });
    return features.sort((a, b) => a.x - b.x);
  }, layer);
}

export const drawnPins = (page: Page) => drawn(page, 'pins-discs');

export async function tapPin(page: Page, label: string) {
  await expect(async () => {
    const pin = (await drawnPins(page)).find((each) => each.label === label);
    if (!pin) throw new Error(`No pin is labelled ${label}.`);
    await page.mouse.click(pin.x, pin.y);
  }).toPass({ timeout: 20_000 });
}

/** How many cards `work` mounts, even for a moment. */
export async function cardsMountedBy(page: Page, work: () => Promise<unknown>) {
  const watch = await page.evaluateHandle(() => {
    const cards = new Set<Element>();
    const observer = new MutationObserver(() =>
      document
        .querySelectorAll('[data-testid=crag-card], [data-testid=route-row]')
        .forEach((card) => cards.add(card)),
    );
    observer.observe(document, { childList: true, subtree: true });
    return { cards, observer };
  });
  await work();
  return watch.evaluate(({ cards, observer }) => {
    observer.disconnect();
    return cards.size;
  });
}

/** Drags sideways across the uncovered part of the Climb tab's map. The right button turns it. */
export async function dragMap(page: Page, fromX: number, toX: number, button: 'left' | 'right' = 'left') {
  const y = 210;
  await page.mouse.move(fromX, y);
  await page.mouse.down({ button });
  await page.mouse.move(toX, y, { steps: 3 });
  await page.mouse.up({ button });
  return restingView(page);
}
