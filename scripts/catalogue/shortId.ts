import { createHash } from 'node:crypto';

/** Letters and digits that the same parts always give again. */
export const shortId = (length: number, ...parts: (string | number)[]): string =>
  createHash('sha256').update(JSON.stringify(parts)).digest('base64').replace(/\W/g, '').slice(0, length);
