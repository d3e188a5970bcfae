import { parseArgs } from 'node:util';
import { loadSampleWorld } from './sample/load';
import { stackFolder, startBackend } from './stack/backend';
import { urlOf } from './stack/address';
import { startMetro } from './stack/bundler';
import { runThenStop } from './stack/lifetime';
import { checkPrerequisites } from './stack/prerequisites';
import { keepEarlierSignIns } from './stack/sessions';

runThenStop(async () => {
  const { phone, empty } = parseArgs({
    options: { phone: { type: 'boolean' }, empty: { type: 'boolean' } },
  }).values;
  await checkPrerequisites();
  console.log('Starting the emulators and the app…');
  await Promise.all([
    startBackend(`${stackFolder()}/${empty ? 'empty-data' : 'data'}`),
    startMetro(phone ? 'phone' : 'preview'),
  ]);
  await keepEarlierSignIns();
  if (!empty) await loadSampleWorld();
  console.log(`\nCragling is running at ${urlOf('app')}\nCtrl-C saves the data and stops everything.`);
  await new Promise(() => {});
});
