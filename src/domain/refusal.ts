import type { z } from 'zod';

/** A definite "no" whose message is written for the climber. Trying again will not help. */
export class Refusal extends Error {
  override name = 'Refusal';
}

/** Parses input, or refuses it with the first problem in words. */
export function parseOrRefuse<Schema extends z.ZodType>(schema: Schema, input: unknown): z.output<Schema> {
  const parsed = schema.safeParse(input, { error: () => 'Some of the details are missing or not valid.' });
  if (!parsed.success) throw new Refusal(parsed.error.issues[0]?.message);
  return parsed.data;
}
