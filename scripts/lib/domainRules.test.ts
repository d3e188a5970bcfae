import { readFileSync } from 'node:fs';
import { z } from 'zod';
import { RULES_FILE, withDomainRules } from './domainRules';
import { conditionsFor } from './schemaConditions';

const rules = readFileSync(RULES_FILE, 'utf8');

test('the security rules match the domain (if not, run `npm run rules`)', () => {
  expect(rules).toBe(withDomainRules(rules));
});

test('a stale value is rewritten', () => {
  const stale = rules.replace(`'first-lid': 2`, `'first-lid': 1`);
  expect(stale).not.toBe(rules);
  expect(withDomainRules(stale)).toBe(withDomainRules(rules));
});

test('a check that has no translation fails instead of being dropped', () => {
  expect(() => conditionsFor('data.stars', z.toJSONSchema(z.int().max(5)))).toThrow();
});
