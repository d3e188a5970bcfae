import { mkdirSync } from 'node:fs';
import { startDeskServers } from '../desk/server';
import { ports, targetEmulators } from './address';
import { startEmulators } from './emulators';

/** Holds this stack's generated files, logs and data. Not a dot folder, in which the emulator sees no edits. */
export function stackFolder() {
  const folder = `local/stack-${ports().app}`;
  mkdirSync(folder, { recursive: true });
  return folder;
}

export async function startBackend(dataFolder?: string) {
  targetEmulators();
  await Promise.all([startDeskServers(), startEmulators(stackFolder(), dataFolder)]);
}
