import type { BuildOptions } from 'esbuild';

/** One file with the domain rules inside, needing only the two packages in `functions/package.json`. */
export const functionsBundle = (folder: string): BuildOptions => ({
  entryPoints: ['functions/src/index.ts'],
  outfile: `${folder}/lib/index.js`,
  bundle: true,
  platform: 'node',
  target: 'node20',
  external: ['firebase-admin', 'firebase-functions'],
});
