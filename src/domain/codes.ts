import { z } from 'zod';

export const CODE_LENGTH = 8;

/** New codes leave out the look-alikes 0, O, 1, I and L. */
export const CODE_ALPHABET = 'ABCDEFGHJKMNPQRSTUVWXYZ23456789';

/** Case, spaces and dashes do not matter in a sign-in or challenge code. */
export const tidyCode = (text: string) => text.replace(/[\s-]/g, '').toUpperCase();

export const codeSchema = z
  .string()
  .overwrite(tidyCode)
  .regex(new RegExp(`^[A-Z0-9]{${CODE_LENGTH}}$`), `A code has ${CODE_LENGTH} letters and numbers.`);

const NOT_AN_ADDRESS = 'Enter an e-mail address, like name@example.com.';
export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254, NOT_AN_ADDRESS)
  .pipe(z.email(NOT_AN_ADDRESS));

export const SIGN_IN_CODE = { validMinutes: 10, tries: 5, resendAfterSeconds: 30 } as const;
