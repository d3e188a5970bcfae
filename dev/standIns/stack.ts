import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';
import type { FirebaseClient, Services } from '@/services/ports';
import { portsFrom, PROJECT_ID } from '../ports';
import { deskMedia } from './media';
import { scriptedPush } from './push';

export const EMULATOR_PROJECT = { projectId: PROJECT_ID, apiKey: 'demo' };

type AppAddress = Pick<URL, 'hostname' | 'port'>;

export const deskUrlOf = ({ hostname, port }: AppAddress) =>
  `http://${hostname}:${portsFrom(Number(port)).desk}`;

/** Points Firebase at the emulators beside the address that served the app, and gives the fakes that go with them. */
export function connectStack(
  { auth, db, functions }: FirebaseClient,
  app: AppAddress,
): Pick<Services, 'media' | 'push'> {
  const ports = portsFrom(Number(app.port));
  connectAuthEmulator(auth, `http://${app.hostname}:${ports.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(db, app.hostname, ports.firestore);
  connectFunctionsEmulator(functions, app.hostname, ports.functions);
  return { media: deskMedia(deskUrlOf(app)), push: scriptedPush };
}
