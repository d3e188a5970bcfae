import { source as axeSource } from 'axe-core';
import { expect, onScreen } from './app';

const CONTROLS =
  'button, input, textarea, [role=button], [role=radio], [role=tab], [role=slider], [role=checkbox], [role=link]';

async function axeFindings(page, colorScheme, rules?) {
  await page.emulateMedia({ colorScheme });
  await page.evaluate(
    () => new Promise((painted) => requestAnimationFrame(() => requestAnimationFrame(painted))),
  );
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(`${axeSource};null`);
  const violations = await page.evaluate(
    async (runOnly) => (await window.axe.run({ runOnly, resultTypes: ['violations'] })).violations,
    rules,
  );
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(
        ({ html }) => `${colorScheme}, ${id}: ${html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 160)}`,
      ),
    );
}

const smallTargets = (page) =>
  onScreen(page.locator(CONTROLS)).evaluateAll((controls) =>
    controls
      // A note can time out between being found and being measured.
      .filter(({ isConnected }) => isConnected)
      .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < 44)
      .map(
        (control) =>
          `${control.offsetWidth}×${control.offsetHeight}: ${control.ariaLabel ?? control.textContent}`,
      ),
  );

/** Once `landmark` shows and nothing is loading: no serious axe finding in either theme, and 44-point targets. */
export async function audit(page, landmark) {
  await expect(onScreen(page.getByText(landmark)).first()).toBeVisible();
  await expect(page.getByRole('progressbar', { name: /^Loading/ }).first()).not.toBeInViewport();
  const findings = [
    // A theme changes nothing but colours.
    ...(await axeFindings(page, 'dark', ['color-contrast', 'link-in-text-block'])),
    ...(await axeFindings(page, 'light')),
    ...(await smallTargets(page)),
  ];
  expect.soft(findings, `The screen with “${landmark}”`).toEqual([]);
}
