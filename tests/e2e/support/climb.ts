import { button, expect, field, onScreen, segment } from './app';

export const routeRows = (page) => onScreen(page.getByTestId('route-row'));
export const cragCards = (page) => onScreen(page.getByTestId('crag-card'));
export const searchBox = (page) => field(page, 'Search by name or grade');
export const showRoutes = (page) => segment(page, 'Routes').click();

export async function filterBy(page, choose) {
  const sheet = page.getByRole('dialog', { name: 'Filters' });
  await button(page, /^\d+ (km|mi)$/).click();
  await choose(sheet);
  await button(sheet, /^Show /).click();
  await expect(sheet).toBeHidden();
}

/** Drags a slider's thumb to a fraction of its track. */
export async function slide(sheet, name, fraction) {
  const slider = sheet.getByRole('slider', { name });
  const { width, height } = await slider.boundingBox();
  await slider.click({ position: { x: 10 + (width - 20) * fraction, y: height / 2 } });
}
