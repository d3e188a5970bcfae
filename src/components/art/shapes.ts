/** Artwork is plain data, a list of paths from back to front, so that it can be drawn without React too. */
export interface Shape {
  d: string;
  fill?: string;
  stroke?: string;
  strokeWidth?: number;
  strokeDasharray?: string;
  opacity?: number;
  transform?: string;
}

/** A picture that fills a frame: a sky that fades from top to horizon, and shapes in front of it. */
export interface Scene {
  width: number;
  height: number;
  sky: readonly [top: string, horizon: string];
  shapes: Shape[];
}

/** How far down a scene its sky reaches the horizon's colour. */
export const HORIZON = 0.62;

export type Spot = readonly [x: number, y: number];

export const fill = (d: string, color: string, opacity?: number): Shape => ({ d, fill: color, opacity });

export const stroke = (d: string, color: string, strokeWidth: number, opacity?: number): Shape => ({
  d,
  stroke: color,
  strokeWidth,
  opacity,
});

export const dashed = (shape: Shape, strokeDasharray: string): Shape => ({ ...shape, strokeDasharray });

/** A filled shape whose corners are rounded by an outline of its own colour. */
export const softFill = (d: string, color: string, rounding = 3): Shape => ({
  ...stroke(d, color, rounding),
  fill: color,
});

export const transformed = (transform: string, shapes: Shape[]): Shape[] =>
  shapes.map((shape) => ({ ...shape, transform: `${transform} ${shape.transform ?? ''}`.trim() }));

/** Writes path data with its numbers cut to one decimal. */
export const path = (parts: TemplateStringsArray, ...numbers: number[]) =>
  String.raw({ raw: parts }, ...numbers.map((value) => Math.round(value * 10) / 10));

export const through = (spots: readonly Spot[]) => `M${spots.map(([x, y]) => path`${x} ${y}`).join(' ')}`;

export const oval = (x: number, y: number, rx: number, ry: number) =>
  path`M${x - rx} ${y}a${rx} ${ry} 0 1 1 ${2 * rx} 0a${rx} ${ry} 0 1 1 ${-2 * rx} 0Z`;

export const disc = (x: number, y: number, radius: number) => oval(x, y, radius, radius);

export const roundedBox = (x: number, y: number, width: number, height: number, r: number) =>
  path`M${x + r} ${y}h${width - 2 * r}q${r} 0 ${r} ${r}v${height - 2 * r}q0 ${r} ${-r} ${r}` +
  path`h${2 * r - width}q${-r} 0 ${-r} ${-r}v${2 * r - height}q0 ${-r} ${r} ${-r}Z`;

/** Blends two #RRGGBB colours: `share` is how much of the second goes in. */
export function blend(from: string, to: string, share: number): string {
  const channel = (color: string, at: number) => parseInt(color.slice(at, at + 2), 16);
  const mixed = [1, 3, 5].map((at) => Math.round(channel(from, at) * (1 - share) + channel(to, at) * share));
  return `#${mixed.map((value) => value.toString(16).padStart(2, '0')).join('')}`;
}
