import { parseArgs } from 'node:util';
import { readHoldings, repairCopies } from './catalogue/rebuild';
import { runCommand } from './lib/command';
import { connectTo, TARGET_OPTIONS, TARGET_USAGE } from './lib/target';

const USAGE = `Usage: npm run rebuild-guides -- (--emulators | --project ID)

Rebuilds areas and guides from the crags, walls, sectors and routes. It is safe while the app is in use.

${TARGET_USAGE}`;

runCommand(USAGE, async () => {
  const { values } = parseArgs({ options: TARGET_OPTIONS });
  console.error(`Reading every crag in ${await connectTo(values)}…`);
  const holdings = await readHoldings();
  console.error('Comparing areas and guides with their sources…');
  const { rebuilt, editedMeanwhile } = await repairCopies(holdings);
  if (editedMeanwhile > 0) console.log(`${editedMeanwhile} edited meanwhile: run this again to check them.`);
  console.log(`${holdings.filter(({ crag }) => crag).length} crags, ${rebuilt} rebuilt`);
});
