import { once } from 'es-toolkit/function';
import { z } from 'zod';

export const LIMITS = {
  nameChars: 120,
  textChars: 4000,
  routesPerCrag: 2000,
  wallsPerCrag: 500,
  sectorsPerCrag: 1000,
  noticesPerCrag: 10,
  routesPerChallenge: 200,
  crewsPerClimber: 20,
  maxAttempts: 999,
  photoBytes: 10 * 1024 * 1024,
  photoPixels: 2048,
  importBytes: 100 * 1024 * 1024,
  /** Firestore's limit on the values of an `in` filter. */
  idsPerQuery: 30,
} as const;

// A formatter is slow to make, and most counts need none.
const thousands = once(() => new Intl.NumberFormat('en-US'));
export const inWords = (count: number) => (count < 1000 ? String(count) : thousands().format(count));

const NOT_AN_ID = 'That item could not be identified.';

/**
 * Ids become document paths, and are joined with `_` into composite ids, so neither `/` nor `_` fits. They
 * also key plain objects, where one such as "constructor" would find what every object inherits.
 */
export const idSchema = z
  .string()
  .regex(/^[A-Za-z0-9-]{1,64}$/, NOT_AN_ID)
  .refine((id) => !(id in Object.prototype), NOT_AN_ID);

/** Drops half an emoji, which a cut can leave behind and Firestore cannot store. */
const typedText = z.string().overwrite((text) => text.replace(/\p{Cs}/gu, ''));

export const nameSchema = typedText
  .trim()
  .min(1, 'Enter a name.')
  .max(LIMITS.nameChars, `A name can have at most ${LIMITS.nameChars} characters.`);

export const longText = (subject: string) =>
  typedText.max(LIMITS.textChars, {
    error: () => `${subject} can have at most ${inWords(LIMITS.textChars)} characters.`,
  });

export const wholeNumber = (subject: string, min: number, max: number) => {
  const message = { error: () => `${subject} must be a whole number from ${min} to ${inWords(max)}.` };
  return z.int(message).min(min, message).max(max, message);
};

export const photoKeySchema = z.string().min(1).max(200);
