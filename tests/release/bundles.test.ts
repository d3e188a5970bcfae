import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { parseEnv } from 'node:util';
import spawnAsync from '@expo/spawn-async';
import { build } from 'esbuild';
import appConfig from '../../app.config';
import { PROJECT_ID } from '../../dev/ports';
import { SAMPLE_CHALLENGE_CODES, SAMPLE_LOGINS } from '../../dev/sample/logins';
import { EXPO_OFFLINE } from '../../dev/stack/expoOffline';
import { CRAG_SITES } from '../../dev/valley/geography';
import { functionsBundle } from '../../scripts/lib/functionsBundle';

const read = (file) => readFileSync(file, 'utf8');
const EXAMPLE_SETTINGS = parseEnv(read('.env.example'));

const DEV_WORDS = [
  PROJECT_ID,
  ...Object.values(SAMPLE_LOGINS).flatMap(({ userId, email }) => [userId, email]),
  ...Object.values(SAMPLE_CHALLENGE_CODES),
  ...CRAG_SITES.map(({ name }) => name),
];

const output = mkdtempSync(join(tmpdir(), 'cragling-release-'));
afterAll(() => rmSync(output, { recursive: true }));

/** Gives the bundle's source files, having checked that nothing from a developer's desk is among them. */
function expectShippable(bundleFile) {
  const { sources, sourcesContent } = JSON.parse(read(`${bundleFile}.map`));
  const code = read(bundleFile);
  const namesEmulator = (file, at) =>
    !file.includes('node_modules') &&
    /127\.0\.0\.1|localhost|EMULATOR|connect\w+Emulator/.test(sourcesContent[at]);
  expect(
    sources.filter((file) => /^[./]*(dev|tests|bench)\/|maplibre/.test(file.replace(process.cwd(), ''))),
  ).toEqual([]);
  expect(sources.filter(namesEmulator)).toEqual([]);
  expect(DEV_WORDS.filter((word) => code.includes(word))).toEqual([]);
  return sources;
}

test('the iOS and Android bundles hold Mapbox, and no stand-in, test login or sample data', async () => {
  const flags = ['--no-bytecode', '--no-minify', '--source-maps', `--output-dir=${output}`];
  await spawnAsync('npx', ['expo', 'export', '-p', 'ios', '-p', 'android', ...flags], {
    env: {
      ...process.env,
      ...EXPO_OFFLINE,
      ...EXAMPLE_SETTINGS,
      NODE_ENV: 'production',
      EXPO_NO_DOTENV: '1',
    },
  });
  for (const platform of ['ios', 'android']) {
    const folder = join(output, '_expo/static/js', platform);
    const sources = expectShippable(
      join(
        folder,
        readdirSync(folder).find((file) => file.endsWith('.js')),
      ),
    );
    expect(sources).toContainEqual(expect.stringContaining('@rnmapbox/maps'));
    expect(sources).toContainEqual(expect.stringContaining('@firebase/auth/dist/rn/'));
  }
}, 600_000);

test('the functions hold none either, and their example file names every setting', async () => {
  await build({ ...functionsBundle(output), sourcemap: true });
  const bundle = join(output, 'lib/index.js');
  expect(expectShippable(bundle)).toContainEqual(expect.stringContaining('src/domain/xp.ts'));

  const settings = [...read(bundle).matchAll(/define(?:Secret|String)\)\("(\w+)"/g)].map(([, name]) => name);
  expect(settings).toContain('SMTP_URL');
  expect(settings.filter((name) => !read('functions/.env.example').includes(name))).toEqual([]);
});

test('a build without release settings stops, naming each one', () => {
  jest.replaceProperty(process, 'env', {});
  for (const name of Object.keys(EXAMPLE_SETTINGS)) expect(() => appConfig({ config: {} })).toThrow(name);
  jest.restoreAllMocks();
});
