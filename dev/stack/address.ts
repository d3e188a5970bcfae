import { DEV_PORT, portsFrom, PROJECT_ID } from '../ports';

export const host = () => process.env.CRAGLING_HOST ?? '127.0.0.1';
export const ports = () => portsFrom(Number(process.env.CRAGLING_PORT ?? DEV_PORT));
export const urlOf = (server: keyof ReturnType<typeof ports>) => `http://${host()}:${ports()[server]}`;

/** Points this process's Admin SDK at the emulators. */
export function targetEmulators() {
  process.env.GCLOUD_PROJECT = PROJECT_ID;
  process.env.FIRESTORE_EMULATOR_HOST = `${host()}:${ports().firestore}`;
  process.env.FIREBASE_AUTH_EMULATOR_HOST = `${host()}:${ports().auth}`;
  process.env.METADATA_SERVER_DETECTION = 'none';
}

/** Moves away from the ports of `npm run dev`, so that both can run at once. */
export function takeSparePorts() {
  process.env.CRAGLING_PORT ??= '18081';
}
