import spawnAsync from '@expo/spawn-async';
import { loadSampleWorld } from './sample/load';
import { takeSparePorts } from './stack/address';
import { startBackend } from './stack/backend';
import { serveBuiltPreview } from './stack/bundler';
import { runThenStop } from './stack/lifetime';
import { checkPrerequisites, chromiumPath } from './stack/prerequisites';

const [job, ...args] = process.argv.slice(2);
const run = (program: string, ...words: string[]) => spawnAsync(program, words, { stdio: 'inherit' });

takeSparePorts();

runThenStop(async () => {
  const needsBrowser = job !== 'server';
  if (needsBrowser) chromiumPath();
  await checkPrerequisites();
  console.log(needsBrowser ? 'Starting the emulators and building the app…' : 'Starting the emulators…');
  await Promise.all([
    startBackend().then(async () => needsBrowser && loadSampleWorld()),
    // Minifying takes longer than it saves the tests.
    needsBrowser && serveBuiltPreview('--no-minify'),
  ]);

  if (job === 'server') await run('jest', ...args, '--selectProjects', 'server');
  if (job === 'e2e') await run('playwright', 'test', ...args);
  if (job === 'test') {
    await run('jest', '--ignoreProjects', 'release');
    await run('playwright', 'test');
  }
});
