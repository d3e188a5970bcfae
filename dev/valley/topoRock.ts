/** The rock of one sector on a topo: a buttress or a boulder, seen from the front. */
import { range } from 'es-toolkit/math';
import { puff } from '@/components/art/motifs';
import type { Dice } from '@/components/art/scenery/dice';
import type { SceneryPalette } from '@/components/art/scenery/palette';
import { fill, oval, type Shape, softFill, type Spot, stroke, through } from '@/components/art/shapes';

export const GROUND = 218;

/** Finds a spot on the rock from how far across and how far up it is, both from 0 to 1. */
export type Face = (across: number, up: number) => Spot;

/** How tall each kind of rock stands, how far its shoulders drop, and how much it narrows and leans. */
const PROFILES = {
  boulder: { tallest: 132, shoulder: 0.2, squareness: 4, taper: 0.14, lean: 0.34 },
  buttress: { tallest: 184, shoulder: 0.15, squareness: 3, taper: 0.1, lean: 0.14 },
  summit: { tallest: 188, shoulder: 0.42, squareness: 1.2, taper: 0.3, lean: 0.2 },
};
export type Profile = keyof typeof PROFILES;

export function faceBetween(left: number, right: number, profile: Profile, { between }: Dice): Face {
  const { tallest, shoulder, squareness, taper, lean } = PROFILES[profile];
  const height = tallest * between(0.9, 1);
  const tilt = between(-lean, lean);
  const phase = between(0, 6);
  return (across, up) => {
    const side = across * 2 - 1;
    const skyline =
      1 - shoulder * Math.abs(side) ** squareness + (tilt * side) / 2 + 0.018 * Math.sin(across * 13 + phase);
    const girth = 1.01 - taper * up ** 2;
    const sway = 2.4 * up * Math.sin(up * 11 + phase + across * 2);
    return [(left + right) / 2 + (side * girth * (right - left)) / 2 + sway, GROUND - up * height * skyline];
  };
}

const STEPS = range(7).map((step) => step / 6);

/** The rock between two creases that wander from the ground to the top. */
function pillar(face: Face, from: number, to: number, { between }: Dice): string {
  const crease = (across: number) =>
    STEPS.map((up) => face(across + (across % 1 && up < 1 ? between(-0.045, 0.045) : 0), up));
  const top = STEPS.filter((across) => across > from && across < to).map((across) => face(across, 1));
  return `${through([...crease(from), ...top, ...crease(to).reverse()])}Z`;
}

export function texturedRock(face: Face, { stone, grassShade }: SceneryPalette, dice: Dice): Shape[] {
  const { between } = dice;
  const scattered = (count: number, draw: (across: number, up: number) => string) =>
    range(count)
      .map((n) => draw(between(0.05, 0.78), 0.22 + (0.7 * (n + between(0, 1))) / count))
      .join('');
  const crack = (across: number, up: number) =>
    through(range(5).map((n) => face(across + 0.1 + between(-0.015, 0.015), up - n * 0.05)));
  const bedding = (across: number, up: number) =>
    through(range(4).map((n) => face(across + n * 0.06, up + between(-0.007, 0.007))));
  const roof = (across: number, up: number) =>
    `${through([face(across, up), face(across + 0.08, up + 0.016), face(across + 0.2, up + 0.006), face(across + 0.13, up - 0.034), face(across + 0.04, up - 0.022)])}Z`;
  const streak = (across: number, up: number) =>
    `${through([face(across, up), face(across + 0.05, up), face(across + 0.03, up * 0.4)])}Z`;
  const speck = (across: number, up: number) =>
    oval(...face(across * 1.2, up - 0.08), between(0.5, 1.7), between(0.4, 1));
  const shrub = (across: number) => puff(...face(across, 0.975), between(20, 32));

  return [
    softFill(pillar(face, 0, 1, dice), stone.body, 1),
    softFill(pillar(face, 0, 1 / 6, dice), stone.light, 1),
    fill(pillar(face, 3 / 6, 4 / 6, dice), stone.light, 0.45),
    fill(pillar(face, 2 / 6, 3 / 6, dice), stone.shade, 0.35),
    softFill(pillar(face, 5 / 6, 1, dice), stone.shade, 1),
    fill(scattered(9, streak), stone.deep, 0.11),
    fill(scattered(4, roof), stone.deep, 0.5),
    stroke(scattered(7, crack), stone.deep, 0.8, 0.45),
    stroke(scattered(14, bedding), stone.deep, 0.6, 0.3),
    fill(scattered(44, speck), stone.deep, 0.28),
    fill(scattered(30, speck), '#FFFFFF', 0.3),
    fill(shrub(1 / 3) + shrub(dice.pick([0.42, 2 / 3])), grassShade),
  ];
}
