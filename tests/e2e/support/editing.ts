import { newClimber } from '../../../dev/drive/climbers';
import { seedCrag } from '../../../dev/drive/crags';
import { button, expect, field, launchApp, onScreen } from './app';

export const parts = (page, kind) => onScreen(page.getByTestId(`${kind}-part`));
/** Tapping it edits that wall, sector or route, or puts the one that is picked up above it. */
export const part = (page, name) =>
  onScreen(page.getByTestId(/-part$/))
    .getByRole('button', { name })
    .first();
export const problem = (page) => onScreen(page.getByRole('alert'));

/** Seeds a crag, and opens a page of it on its steward's phone. */
export async function openAsSteward(page, pathInCrag, seed = {}) {
  const steward = await newClimber();
  const seeded = await seedCrag({ stewardId: steward.userId, ...seed });
  await launchApp(page, { as: steward, position: seeded.at, path: `/crag/${seeded.crag.id}/${pathInCrag}` });
  return { ...seeded, steward };
}

export async function fillIn(page, values) {
  for (const [label, value] of Object.entries(values)) await field(page, label).fill(value);
}

export async function saveSheet(page, label) {
  await button(page, label).click();
  await expect(button(page, label)).toBeHidden();
}

/** Answers the open question, and gives what it said. */
export async function answer(page, label) {
  const question = page.getByRole('alertdialog');
  const words = await question.textContent();
  await button(question, label).click();
  return words;
}
