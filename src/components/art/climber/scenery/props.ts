/** What the scenes are furnished with. Each stands on its origin. */
import { bird, pine, pineShade, type Placing, puff, several, tuft } from '../../motifs';
import { disc, fill, type Shape, softFill, type Spot, stroke } from '../../shapes';
import { at } from '../layout';
import { type Tone, WHITE } from '../palette';

export const pines = (needles: Tone, ...placings: Placing[]): Shape[] => [
  fill(several(pine, ...placings), needles.base),
  fill(several(pineShade, ...placings), needles.shade),
];

export const boulder = (x: number, y: number, scale: number, rock: Tone): Shape[] =>
  at(
    x,
    y,
    [
      softFill('M-42 0L-52-34L-34-66L10-76L44-58L54-26L40 0Z', rock.base, 5),
      softFill('M44-58L54-26L40 0H8L22-22L18-50Z', rock.shade, 5),
      softFill('M-34-66L10-76L44-58L18-50L-20-54Z', rock.light, 5),
      stroke('M-20-50L-24-34L-16-22', rock.shade, 1.5),
    ],
    { scale },
  );

export const cloud = (x: number, y: number, scale: number, opacity = 0.75) =>
  fill(puff(x, y, 80 * scale), WHITE, opacity);

export const tufts = (color: string, ...spots: Spot[]) =>
  stroke(spots.map(([x, y]) => tuft(x, y, 9)).join(''), color, 2);

export const birds = (x: number, y: number, color: string) =>
  stroke(several(bird, [x, y, 18], [x + 24, y + 13, 14]), color, 1.6);

export const cactus = (x: number, y: number, scale: number): Shape[] =>
  at(
    x,
    y,
    [
      stroke('M0-22H-9Q-15-22-15-28V-40M0-30H8Q14-30 14-36V-48', '#5F8F62', 8),
      stroke('M0-3V-58', '#6FA171', 12),
      stroke('M-2-8V-56', '#9BC493', 1.5),
      fill(disc(2, -64, 3.5), '#F0718A'),
    ],
    { scale },
  );

const FLAG_COLORS = ['#3C8FC4', WHITE, '#DB4B45', '#62A86F', '#F4C247'];

/** A string of ten flags that sags between two points. */
export function bunting(x: number, y: number, across: number, down: number): Shape[] {
  const flags = [...FLAG_COLORS, ...FLAG_COLORS].flatMap((color, index) => {
    const along = (index + 0.6) / 10.5;
    const turn = (Math.atan((down + 60 * (1 - 2 * along)) / across) * 180) / Math.PI;
    return at(across * along, down * along + 60 * along * (1 - along), [fill('M-4.5 0h9l1 12h-9Z', color)], {
      turn,
    });
  });
  return at(x, y, [stroke(`M0 0Q${across / 2} ${down / 2 + 30} ${across} ${down}`, '#5B5560', 1), ...flags]);
}
