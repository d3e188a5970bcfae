import { compact } from 'es-toolkit/array';
import { z } from 'zod';

/** The part of JSON Schema that has a translation. Anything else fails, so that no check is silently lost. */
const translatable = z.strictObject({
  $schema: z.string().optional(),
  type: z.enum(['string', 'boolean', 'null', 'array', 'object']).optional(),
  enum: z.array(z.string()).optional(),
  minLength: z.int().optional(),
  maxLength: z.int().optional(),
  pattern: z.string().optional(),
  items: z.object({ enum: z.array(z.string()) }).optional(),
  anyOf: z.array(z.unknown()).optional(),
  properties: z.record(z.string(), z.unknown()).optional(),
  required: z.array(z.string()).optional(),
  additionalProperties: z.literal(false).optional(),
});

const quoted = (text: string) => `'${text.replace(/['\\]/g, '\\$&')}'`;

export const listOf = (texts: readonly string[]) => `[${texts.map(quoted).join(', ')}]`;

/** Conditions in the security rules language that all hold when `value` fits a JSON Schema. */
export function conditionsFor(value: string, jsonSchema: unknown): string[] {
  const { type, enum: options, items, anyOf, properties, ...text } = translatable.parse(jsonSchema);
  if (options) return [`${value} in ${listOf(options)}`];
  if (items) return [`${value} is list`, `${value}.hasOnly(${listOf(items.enum)})`];
  if (anyOf) return [`(${anyOf.map((choice) => conditionsFor(value, choice).join(' && ')).join(' || ')})`];
  if (properties) {
    return [
      `${value}.keys().hasOnly(${listOf(Object.keys(properties))})`,
      ...Object.entries(properties).flatMap(([field, inner]) => conditionsFor(`${value}.${field}`, inner)),
    ];
  }
  if (type === 'null') return [`${value} == null`];
  if (type === 'boolean') return [`${value} is bool`];
  return compact([
    `${value} is string`,
    text.minLength && `${value}.trim().size() >= ${text.minLength}`,
    // The rules count an emoji as two characters, where the domain counts one.
    text.maxLength && `${value}.replace('[\\\\x{10000}-\\\\x{10FFFF}]', '.').size() <= ${text.maxLength}`,
    text.pattern && `${value}.matches(${quoted(text.pattern)})`,
  ]);
}
