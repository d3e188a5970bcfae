import { escape, kebabCase } from 'es-toolkit/string';
import { HORIZON, type Scene, type Shape, type Spot } from '@/components/art/shapes';

export interface Label {
  text: string;
  centre: Spot;
  size: number;
  color: string;
}

export function pathMarkup(shape: Shape): string {
  const attributes = Object.entries(shape).filter(([, value]) => value !== undefined);
  return `<path ${attributes.map(([name, value]) => `${kebabCase(name)}="${value}"`).join(' ')}/>`;
}

const labelMarkup = ({ text, centre: [x, y], size, color }: Label) =>
  `<text x="${x.toFixed(1)}" y="${(y + size * 0.36).toFixed(1)}" font-size="${size}" fill="${color}">${escape(text)}</text>`;

export const svgDocument = ({ width, height, sky, shapes }: Scene, labels: Label[] = []) =>
  [
    `<svg xmlns="http://www.w3.org/2000/svg" width="${width * 4}" height="${height * 4}" viewBox="0 0 ${width} ${height}">`,
    `<linearGradient id="sky" x2="0" y2="1"><stop stop-color="${sky[0]}"/><stop offset="${HORIZON}" stop-color="${sky[1]}"/></linearGradient>`,
    `<rect width="${width}" height="${height}" fill="url(#sky)"/>`,
    `<g fill="none" stroke-linecap="round" stroke-linejoin="round">${shapes.map(pathMarkup).join('')}</g>`,
    `<g font-family="Helvetica, Arial, sans-serif" font-weight="700" text-anchor="middle">${labels.map(labelMarkup).join('')}</g>`,
    '</svg>',
  ].join('');
