/** Redraws the icons and the splash in assets/ from the app's mark. */
import { chromium } from '@playwright/test';
import which from 'which';
import { MARK } from '@/components/art/mark';
import { type Shape, transformed } from '@/components/art/shapes';
import { pathMarkup } from './valley/svg';

const CRAGLING = [...MARK.crag, ...MARK.cheeks, ...MARK.face];
/** Keeps the mark inside the circle that every Android launcher shows. */
const SAFE_ZONE = 0.62;

const draw = (shapes: Shape[], scale = 1) =>
  transformed(`translate(50 50) scale(${scale}) translate(-50 -50)`, shapes).map(pathMarkup).join('');

const painted = (color: string, shapes: Shape[]) =>
  shapes.map((shape) => ({ ...shape, fill: shape.fill && color, stroke: shape.stroke && color }));

/** Android tints these itself and reads only their alpha, so the face is cut out. */
const stencil = (scale: number) =>
  `<mask id="mark">${draw([...painted('white', MARK.crag), ...painted('black', MARK.face)], scale)}</mask>` +
  '<rect width="100" height="100" fill="white" mask="url(#mark)"/>';

const ICONS = [
  { name: 'icon', size: 1024, markup: draw([{ ...MARK.tile, d: 'M0 0H100V100H0Z' }, ...CRAGLING]) },
  { name: 'adaptive-icon', size: 1024, markup: draw(CRAGLING, SAFE_ZONE) },
  { name: 'adaptive-monochrome', size: 1024, markup: stencil(SAFE_ZONE) },
  { name: 'splash', size: 1024, markup: draw([MARK.tile, ...CRAGLING]) },
  { name: 'notification-icon', size: 96, markup: stencil(1.25) },
];

async function renderIcons() {
  const browser = await chromium.launch({ executablePath: await which('chromium') });
  for (const { name, size, markup } of ICONS) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(
      `<svg style="position:fixed;inset:0" viewBox="0 0 100 100" fill="none" stroke-linecap="round" stroke-linejoin="round">${markup}</svg>`,
    );
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

void renderIcons();
