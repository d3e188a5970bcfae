import { parseArgs } from 'node:util';
import { difference } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import { longText } from '@/domain/limits';
import { parseOrRefuse } from '@/domain/refusal';
import { importListings } from './catalogue/importListings';
import { readCatalogue } from './catalogue/readCatalogue';
import { runCommand, UsageError } from './lib/command';
import { listSkipped, progressOf } from './lib/report';
import { connectTo, TARGET_OPTIONS, TARGET_USAGE } from './lib/target';
import { userIdByEmail } from './lib/users';

const USAGE = `Usage: npm run import-catalogue -- CRAGS.csv ROUTES.csv (--emulators | --project ID | --dry-run)

Loads crags and routes. Running it again applies what changed in the files, and doubles nothing.

  CRAGS.csv          crag_id,name,lat,lon
  ROUTES.csv         crag_id,wall,name,type,grade,length_m,pitches,bolts
${TARGET_USAGE}
  --dry-run          check the files and write nothing
  --steward EMAIL    make this account a steward of every crag
  --credit TEXT      name the source on every crag's page`;

const OPTIONS = {
  ...TARGET_OPTIONS,
  'dry-run': { type: 'boolean' },
  steward: { type: 'string' },
  credit: { type: 'string' },
} as const;

runCommand(USAGE, async () => {
  const { values, positionals } = parseArgs({ options: OPTIONS, allowPositionals: true });
  const [cragsFile, routesFile, ...extra] = positionals;
  if (!cragsFile || !routesFile || extra.length > 0)
    throw new UsageError('Name two files: the crags, then the routes.');
  const credit = parseOrRefuse(longText('A credit').trim(), values.credit ?? '') || undefined;
  const target = values['dry-run'] ? null : await connectTo(values);
  const stewardId = target && values.steward ? await userIdByEmail(values.steward) : undefined;

  const { listings, skipped, lineOf } = readCatalogue(cragsFile, routesFile);
  listSkipped(skipped);
  if (target) console.error(`Importing into ${target}…`);
  const refused = target
    ? await importListings(listings, { stewardId, credit }, progressOf(listings.length, 'crags'))
    : [];
  listSkipped(refused.map(({ listing, reason }) => ({ file: cragsFile, line: lineOf(listing), reason })));

  const imported = difference(
    listings,
    refused.map(({ listing }) => listing),
  );
  const routeCount = sumBy(imported, ({ routes }) => routes.length);
  const skippedCount = skipped.length + sumBy(refused, ({ listing }) => 1 + listing.routes.length);
  console.log(`${imported.length} crags, ${routeCount} routes, ${skippedCount} skipped`);
});
