import { button, expect, field, onScreen, openTab, segment } from './app';

export const logSheet = (page) => page.getByRole('dialog', { name: /^(Log|Edit) ascent$/ });

/** Its name ends with the XP, as in "Save ascent +95 XP". */
export const savePill = (page) => logSheet(page).getByRole('button', { name: 'Save ascent' });

/** The logbook's rows, or those of one route. The list recycles them, so they are in no order. */
export const ascentRows = (page, routeName = '') =>
  onScreen(page.getByTestId('ascent-row')).filter({ hasText: routeName });

interface Entry {
  /** As on screen, such as "Flash". */
  style?: string;
  attempts?: number;
  stars?: number;
  notes?: string;
}

export async function fillLogSheet(page, { style, attempts, stars, notes }: Entry) {
  const sheet = logSheet(page);
  if (style) await segment(sheet, style).click();
  if (attempts !== undefined) await field(sheet, 'Attempts').fill(String(attempts));
  if (stars) await sheet.getByRole('radio', { name: `${stars} star` }).click();
  if (notes !== undefined) await field(sheet, 'Notes').fill(notes);
}

/** Fills in the open log sheet, saves, and waits for it to close. */
export async function saveAscent(page, entry: Entry = {}) {
  await fillLogSheet(page, entry);
  await savePill(page).click();
  await expect(logSheet(page)).toHaveCount(0);
}

/** Taps "+" on a route row that is on screen. */
export const startLog = (page, routeName) =>
  onScreen(button(page, `Log ${routeName}`).or(button(page, `Log ${routeName} again`)))
    .first()
    .click();

export async function logRoute(page, routeName, entry: Entry = {}) {
  await startLog(page, routeName);
  await saveAscent(page, entry);
}

/** Opens the edit sheet from the Logbook tab. */
export async function openAscent(page, routeName) {
  await openTab(page, 'Logbook');
  await ascentRows(page, routeName).first().click();
}

/** Deletes an ascent from the Logbook tab, and gives the words of the confirmation. */
export async function deleteAscent(page, routeName) {
  await openAscent(page, routeName);
  await button(logSheet(page), 'Delete ascent').click();
  const warning = await page.getByRole('alertdialog').innerText();
  await button(page.getByRole('alertdialog'), 'Delete').click();
  await expect(logSheet(page)).toHaveCount(0);
  return warning;
}
