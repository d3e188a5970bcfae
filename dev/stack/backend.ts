import { mkdirSync } from 'node:fs';
import { startDeskServers } from '../desk/server';
import { ports, targetEmulators } from './address';
import { startEmulators } from './emulators';

/** Where this stack keeps its generated files and logs. */
export function stackFolder() {
  const folder = `.cache/stack-${ports().app}`;
  mkdirSync(folder, { recursive: true });
  return folder;
}

export async function startBackend(dataFolder?: string) {
  targetEmulators();
  await Promise.all([startDeskServers(), startEmulators(stackFolder(), dataFolder)]);
}
