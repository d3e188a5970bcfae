import { once } from 'node:events';
import { createServer } from 'node:http';
import spawnAsync from '@expo/spawn-async';
import { build } from 'esbuild';
import sirv from 'sirv';
import { host, ports } from './address';
import { stackFolder } from './backend';
import { EXPO_OFFLINE } from './expoOffline';
import { startProgram } from './lifetime';

const ENTRIES = {
  preview: ['dev/preview', '--web'],
  phone: ['dev/phone', '--dev-client', '--scheme=cragling'],
};

/** Serves a dev entry, reloading on edits. */
export const startMetro = (entry: keyof typeof ENTRIES) =>
  startProgram({
    title: 'Expo',
    command: [
      'expo',
      'start',
      ...ENTRIES[entry],
      `--port=${ports().app}`,
      process.env.CRAGLING_HOST ? '--lan' : '--localhost',
    ],
    // Metro cannot serve a lazy chunk from outside the entry's folder.
    env: {
      ...EXPO_OFFLINE,
      EXPO_NO_METRO_LAZY: '1',
      BROWSER: 'none',
      NODE_OPTIONS: '--dns-result-order=ipv4first',
    },
    ready: /Waiting on http/,
    logFile: `${stackFolder()}/expo.log`,
  });

/** Takes a second, where Metro's own minifier takes longer than it saves the tests. */
const minifyScripts = (folder: string) =>
  build({
    entryPoints: [`${folder}/*.js`],
    outdir: folder,
    allowOverwrite: true,
    minify: true,
    logLevel: 'error',
  });

/** Serves a production build of the browser preview, which is what tests and benchmarks drive. */
export async function serveBuiltPreview({ quickly = false } = {}) {
  const output = `dist/${ports().app}`;
  const flags = quickly ? ['--no-minify'] : [];
  await spawnAsync('expo', ['export', '-p', 'web', ...flags, '--output-dir', output, 'dev/preview'], {
    env: { ...process.env, ...EXPO_OFFLINE },
  });
  if (quickly) await minifyScripts(`dev/preview/${output}/_expo/static/js/web`);
  const server = createServer(sirv(`dev/preview/${output}`, { single: true, etag: true }));
  await once(server.listen(ports().app, host()), 'listening');
}
