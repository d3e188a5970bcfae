import { mkdirSync, rmSync, symlinkSync, writeFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { context } from 'esbuild';
import functionsPackage from '../../functions/package.json';
import { functionsBundle } from '../../scripts/lib/functionsBundle';
import { PROJECT_ID } from '../ports';
import { host, ports, urlOf } from './address';
import { onStop, startProgram } from './lifetime';

function emulatorConfig() {
  const at = (port: number) => ({ host: host(), port });
  const { auth, firestore, firestoreSocket, functions, hub, logging, eventarc, tasks } = ports();
  return {
    firestore: { rules: 'firestore.rules' },
    functions: { source: 'functions' },
    emulators: {
      auth: at(auth),
      firestore: { ...at(firestore), websocketPort: firestoreSocket },
      functions: at(functions),
      hub: at(hub),
      logging: at(logging),
      eventarc: at(eventarc),
      tasks: at(tasks),
      ui: { enabled: false },
      singleProjectMode: false,
    },
  };
}

/** A Firebase project of its own around the real rules and functions, so no local setting can be deployed. */
function writeProject(folder: string) {
  const files = {
    'firebase.json': JSON.stringify(emulatorConfig()),
    // The emulator runs on this machine's Node whatever is asked, and older CLIs refuse newer versions.
    'functions/package.json': JSON.stringify({ ...functionsPackage, engines: { node: '22' } }),
    'functions/.env': [
      'MAIL_FROM="Cragling <hello@cragling.example>"',
      `WEATHER_URL=${urlOf('desk')}`,
      'WEATHER_ATTRIBUTION="Sample forecast"',
    ].join('\n'),
    'functions/.secret.local': `SMTP_URL=smtp://${host()}:${ports().smtp}`,
  };
  for (const inner of ['functions', 'tmp']) mkdirSync(`${folder}/${inner}`, { recursive: true });
  for (const [name, text] of Object.entries(files)) writeFileSync(`${folder}/${name}`, text);
  rmSync(`${folder}/firestore.rules`, { force: true });
  symlinkSync(resolve('firestore.rules'), `${folder}/firestore.rules`);
}

/** With a `dataFolder`, the data is read from it at the start and written back at the end. */
export async function startEmulators(folder: string, dataFolder?: string) {
  writeProject(folder);
  const bundler = await context(functionsBundle(`${folder}/functions`));
  onStop(() => bundler.dispose());
  await bundler.rebuild();
  await bundler.watch();

  if (dataFolder) mkdirSync(dataFolder, { recursive: true });
  const keepData = dataFolder ? ['--import', resolve(dataFolder), '--export-on-exit'] : [];
  return startProgram({
    title: 'The Firebase emulators',
    command: [
      'firebase',
      'emulators:start',
      '--only=auth,firestore,functions',
      `--project=${PROJECT_ID}`,
      ...keepData,
    ],
    cwd: folder,
    // The CLI finds its running emulators through a file in the temporary folder, so each stack has its own.
    env: {
      METADATA_SERVER_DETECTION: 'none',
      TMPDIR: resolve(folder, 'tmp'),
      FUNCTIONS_DISCOVERY_TIMEOUT: '90',
      NO_UPDATE_NOTIFIER: '1',
    },
    ready: /All emulators ready/,
    logFile: `${folder}/emulators.log`,
  });
}
