import spawnAsync from '@expo/spawn-async';
import { startDeskServers } from './desk/server';
import { loadSampleWorld } from './sample/load';
import { takeSparePorts, targetEmulators } from './stack/address';
import { stackFolder } from './stack/backend';
import { serveBuiltPreview } from './stack/bundler';
import { startEmulators } from './stack/emulators';
import { runThenStop } from './stack/lifetime';
import { checkPrerequisites, chromiumPath } from './stack/prerequisites';

const [job, ...args] = process.argv.slice(2);
const run = (program: string, ...words: string[]) => spawnAsync(program, words, { stdio: 'inherit' });

takeSparePorts();
targetEmulators();
// In a run this short, Java's optimising compiler would take more of the processor than the emulator's work does.
process.env.JAVA_TOOL_OPTIONS ??= '-XX:TieredStopAtLevel=1';

/** An emulator slows with all that it holds, so the browser tests do not inherit this one. */
async function runJest(...words: string[]) {
  const stopEmulators = await startEmulators(stackFolder());
  await run('jest', ...words);
  await stopEmulators();
}

async function prepareBackend() {
  if (job === 'test') await runJest('--ignoreProjects', 'release');
  await startEmulators(stackFolder());
  await loadSampleWorld();
}

runThenStop(async () => {
  const needsBrowser = job !== 'server';
  if (needsBrowser) chromiumPath();
  await checkPrerequisites();
  console.log(needsBrowser ? 'Starting the emulators and building the app…' : 'Starting the emulators…');
  await startDeskServers();
  if (!needsBrowser) return runJest(...args, '--selectProjects', 'server');

  await Promise.all([prepareBackend(), serveBuiltPreview({ quickly: true })]);
  await run('playwright', 'test', ...(job === 'e2e' ? args : []));
});
