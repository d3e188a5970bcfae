import { signInWithCustomToken } from 'firebase/auth';
import { emitPush } from '../standIns/push';
import { type PretendDevice, usePretendDevice } from './device';
import { previewServices } from './services';
import { showToScanner } from './standIns/scanner';

/** What the side panel can do. Browser tests reach it as `window.desk`. */
export const desk = {
  /** The Auth emulator takes plain JSON for a custom token. */
  async signInAs(userId: string) {
    await signInWithCustomToken(previewServices.firebase.auth, JSON.stringify({ uid: userId }));
  },
  setDevice: (changes: Partial<PretendDevice>) => void usePretendDevice.setState(changes),
  scan: showToScanner,
  push: emitPush,
  services: previewServices,
};

declare global {
  interface Window {
    desk: typeof desk;
  }
}
