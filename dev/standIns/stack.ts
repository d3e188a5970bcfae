import { once } from 'es-toolkit/function';
import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';
import type { Services } from '@/services/ports';
import { portsFrom, PROJECT_ID } from '../ports';
import { deskMedia } from './media';
import { scriptedPush } from './push';

export const EMULATOR_PROJECT = { projectId: PROJECT_ID, apiKey: 'demo' };

type AppAddress = Pick<URL, 'hostname' | 'port'>;

export const deskUrlOf = ({ hostname, port }: AppAddress) =>
  `http://${hostname}:${portsFrom(Number(port)).desk}`;

/** Firebase, pointed at the emulators beside the address that served the app, and the fakes that go with them. */
export function stackServices(
  startFirebase: Services['firebase'],
  app: AppAddress,
): Pick<Services, 'firebase' | 'media' | 'push'> {
  const ports = portsFrom(Number(app.port));
  const firebase = once(() => {
    const client = startFirebase();
    connectAuthEmulator(client.auth, `http://${app.hostname}:${ports.auth}`, { disableWarnings: true });
    connectFirestoreEmulator(client.db, app.hostname, ports.firestore);
    connectFunctionsEmulator(client.functions, app.hostname, ports.functions);
    return client;
  });
  return { firebase, media: deskMedia(deskUrlOf(app)), push: scriptedPush };
}
