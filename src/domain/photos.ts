import { LIMITS } from './limits';
import { Refusal } from './refusal';

interface Size {
  width: number;
  height: number;
}

/** Rounded up, so that a photo just over the limit never reads as the limit itself. */
const inMegabytes = (bytes: number) => `${Math.ceil((bytes / 1024 / 1024) * 10) / 10} MB`;

export function expectPhotoWithinLimit(bytes: number, fileName?: string | null) {
  if (bytes <= LIMITS.photoBytes) return;
  const subject = fileName ? `“${fileName}”` : 'That photo';
  throw new Refusal(
    `${subject} is ${inMegabytes(bytes)}. A photo can be at most ${inMegabytes(LIMITS.photoBytes)}.`,
  );
}

/** The size to shrink a photo to, or `null` when it is small enough. */
export function shrunkSize({ width, height }: Size): Size | null {
  const scale = LIMITS.photoPixels / Math.max(width, height);
  const scaled = (side: number) => Math.max(1, Math.round(side * scale));
  return scale < 1 ? { width: scaled(width), height: scaled(height) } : null;
}
