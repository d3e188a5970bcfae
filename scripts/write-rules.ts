import { readFileSync, writeFileSync } from 'node:fs';
import { RULES_FILE, withDomainRules } from './lib/domainRules';

writeFileSync(RULES_FILE, withDomainRules(readFileSync(RULES_FILE, 'utf8')));
console.log(`${RULES_FILE} is up to date with src/domain.`);
