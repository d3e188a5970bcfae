import { parseArgs } from 'node:util';
import { readPlaces } from './catalogue/readPlaces';
import { writePlaces } from './catalogue/writePlaces';
import { runCommand, UsageError } from './lib/command';
import { listSkipped, progressOf } from './lib/report';
import { connectTo, TARGET_OPTIONS, TARGET_USAGE } from './lib/target';

const USAGE = `Usage: npm run import-places -- PLACES.csv (--emulators | --project ID | --dry-run)

Loads towns and villages for the place search.

  PLACES.csv         name,lat,lon and, to tell namesakes apart, region
${TARGET_USAGE}
  --dry-run          check the file and write nothing`;

runCommand(USAGE, async () => {
  const { values, positionals } = parseArgs({
    options: { ...TARGET_OPTIONS, 'dry-run': { type: 'boolean' } },
    allowPositionals: true,
  });
  const [file, ...extra] = positionals;
  if (!file || extra.length > 0) throw new UsageError('Name one file of places.');
  const target = values['dry-run'] ? null : await connectTo(values);

  const { places, skipped } = readPlaces(file);
  listSkipped(skipped);
  if (target) {
    console.error(`Importing into ${target}…`);
    await writePlaces(places, progressOf(places.length, 'places'));
  }
  console.log(`${places.length} places, ${skipped.length} skipped`);
});
