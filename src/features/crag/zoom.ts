/** Offsets are in points from the centre of the frame. */
interface Offset {
  x: number;
  y: number;
}

export interface Zoom extends Offset {
  scale: number;
}

/** The frame's size, and the width over height of the picture that is fitted into it. */
export interface Stage {
  width: number;
  height: number;
  aspect: number;
}

export const FITTED: Zoom = { scale: 1, x: 0, y: 0 };
export const CLOSEST_SCALE = 8;

/** Moves the picture, but never so far that an edge comes away from the frame's. */
export function panned({ scale, x, y }: Zoom, by: Offset, { width, height, aspect }: Stage): Zoom {
  'worklet';
  const within = (offset: number, fitted: number, frame: number) => {
    const slack = Math.max(0, (fitted * scale - frame) / 2);
    return Math.min(Math.max(offset, -slack), slack);
  };
  return {
    scale,
    x: within(x + by.x, Math.min(width, height * aspect), width),
    y: within(y + by.y, Math.min(height, width / aspect), height),
  };
}

/** Scales the picture so that what lies under `focus` stays there. */
export function zoomed({ scale, x, y }: Zoom, factor: number, focus: Offset, stage: Stage): Zoom {
  'worklet';
  const next = Math.min(Math.max(scale * factor, FITTED.scale), CLOSEST_SCALE);
  const growth = next / scale - 1;
  return panned({ scale: next, x, y }, { x: (x - focus.x) * growth, y: (y - focus.y) * growth }, stage);
}
