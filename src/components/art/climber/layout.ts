import { path, type Shape, transformed } from '../shapes';

export type Frame = readonly [x: number, y: number, width: number, height: number];

export const at = (x: number, y: number, shapes: Shape[], { turn = 0, scale = 1 } = {}) =>
  transformed(path`translate(${x} ${y}) rotate(${turn}) ` + `scale(${scale})`, shapes);

/** The shapes and their mirror image about x = 0. */
export const bothSides = (...shapes: Shape[]): Shape[] => [...shapes, ...transformed('scale(-1 1)', shapes)];

/** One path for a left and right pair, which costs a list of avatars less than `bothSides`. */
export const pair = (draw: (side: number) => string) => draw(-1) + draw(1);
