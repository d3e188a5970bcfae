import { once } from 'node:events';
import { connect } from 'node:net';
import { Refusal } from '@/domain/refusal';
import { UsageError } from './command';

/** `npm run dev` runs Firestore four ports above the app. */
const EMULATOR_HOST = `127.0.0.1:${Number(process.env.CRAGLING_PORT ?? 8081) + 4}`;
const EMULATOR_PROJECT = 'demo-cragling';
const CONNECT_TIMEOUT_MS = 3000;

/** For `parseArgs`. */
export const TARGET_OPTIONS = { emulators: { type: 'boolean' }, project: { type: 'string' } } as const;

export const TARGET_USAGE = `  --emulators        use the emulators that "npm run dev" runs, or those at FIRESTORE_EMULATOR_HOST
  --project ID       use a Firebase project, with your application default credentials`;

async function expectEmulatorAt(host: string) {
  try {
    const { hostname, port } = new URL(`http://${host}`);
    const socket = connect({
      host: hostname.replace(/^\[|\]$/g, ''),
      port: Number(port),
      signal: AbortSignal.timeout(CONNECT_TIMEOUT_MS),
    });
    await once(socket, 'connect');
    socket.destroy();
  } catch {
    throw new Refusal(`No Firestore emulator answers at ${host}. Start it with "npm run dev".`);
  }
}

/** Points the Admin SDK at the target that the operator named, and gives that target in words. */
export async function connectTo({ emulators, project }: { emulators?: boolean; project?: string }) {
  const host = process.env.FIRESTORE_EMULATOR_HOST || (emulators && EMULATOR_HOST);
  if (!host && !project) throw new UsageError('Name a target: --emulators or --project ID.');
  const projectId = project || EMULATOR_PROJECT;
  // The SDK prefers this to the project of the credentials, which may be another one.
  process.env.FIREBASE_CONFIG = JSON.stringify({ projectId });
  if (!host) return `the project ${projectId}`;

  process.env.FIRESTORE_EMULATOR_HOST = host;
  process.env.METADATA_SERVER_DETECTION = 'none';
  await expectEmulatorAt(host);
  return `the emulators at ${host} (${projectId})`;
}
