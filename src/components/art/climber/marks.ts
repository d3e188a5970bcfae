/** The artwork is plain data, painted first to last. It uses no gradient or clip, whose ids can collide. */

interface Shape {
  d: string;
  fill: string;
  stroke?: string;
  strokeWidth?: number;
  opacity?: number;
}

interface Group {
  transform: string;
  marks: Mark[];
}

export type Mark = Shape | Group;

export type Frame = readonly [x: number, y: number, width: number, height: number];

export const fill = (color: string, d: string, opacity?: number): Mark => ({ d, fill: color, opacity });

export const line = (color: string, width: number, d: string, opacity?: number): Mark => ({
  d,
  fill: 'none',
  stroke: color,
  strokeWidth: width,
  opacity,
});

/** A filled shape whose corners are rounded off. */
export const soft = (color: string, d: string, rounding = 3): Mark => ({
  d,
  fill: color,
  stroke: color,
  strokeWidth: rounding,
});

export const at = (x: number, y: number, marks: Mark[], { turn = 0, scale = 1 } = {}): Mark => ({
  transform: `translate(${x} ${y}) rotate(${turn}) scale(${scale})`,
  marks,
});

export const flipped = (marks: Mark[]): Mark => ({ transform: 'scale(-1 1)', marks });

/** The marks and their mirror image about x = 0. */
export const bothSides = (...marks: Mark[]): Mark[] => [...marks, flipped(marks)];

export const oval = (x: number, y: number, rx: number, ry: number) =>
  `M${x - rx} ${y}a${rx} ${ry} 0 1 1 ${2 * rx} 0a${rx} ${ry} 0 1 1 ${-2 * rx} 0Z`;

export const dot = (x: number, y: number, radius: number) => oval(x, y, radius, radius);

export const dots = (...all: (readonly [x: number, y: number, radius: number])[]) =>
  all.map((one) => dot(...one)).join('');

export function slab(x: number, y: number, width: number, height: number, radius: number) {
  const [across, down] = [width - 2 * radius, height - 2 * radius];
  const corner = (dx: number, dy: number) => `a${radius} ${radius} 0 0 1 ${dx * radius} ${dy * radius}`;
  return `M${x + radius} ${y}h${across}${corner(1, 1)}v${down}${corner(-1, 1)}h${-across}${corner(-1, -1)}v${-down}${corner(1, -1)}Z`;
}

export function sparkle(x: number, y: number, radius: number) {
  const via = `Q${x} ${y} `;
  return `M${x} ${y - radius}${via}${x + radius} ${y}${via}${x} ${y + radius}${via}${x - radius} ${y}${via}${x} ${y - radius}Z`;
}

/** One path for a left and right pair, which costs a list of avatars less than `bothSides`. */
export const pair = (draw: (side: number) => string) => draw(-1) + draw(1);
