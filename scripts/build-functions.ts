import { buildSync } from 'esbuild';
import { functionsBundle } from './lib/functionsBundle';

buildSync(functionsBundle('functions'));
