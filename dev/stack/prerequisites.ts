import { once } from 'node:events';
import { createServer } from 'node:net';
import which from 'which';
import { host, ports } from './address';

const PROGRAMS = {
  java: 'Java is missing. The Firestore emulator needs a JDK on the PATH.',
  firebase: 'The Firebase CLI is missing. Install it with: npm install --global firebase-tools',
};

export function chromiumPath(): string {
  const found = [process.env.CHROMIUM_PATH, 'chromium', 'chromium-browser', 'google-chrome']
    .map((name) => name && which.sync(name, { nothrow: true }))
    .find(Boolean);
  if (!found) throw new Error('Chromium is missing. Put it on the PATH, or set CHROMIUM_PATH.');
  return found;
}

async function requireFreePort(server: string, port: number) {
  const probe = createServer().listen(port, host());
  await once(probe, 'listening').catch(() => {
    throw new Error(`Port ${port} (${server}) is busy. Free it, or move every port with CRAGLING_PORT.`);
  });
  await once(probe.close(), 'close');
}

export async function checkPrerequisites() {
  for (const [program, missing] of Object.entries(PROGRAMS)) {
    if (!which.sync(program, { nothrow: true })) throw new Error(missing);
  }
  for (const [server, port] of Object.entries(ports())) await requireFreePort(server, port);
}
