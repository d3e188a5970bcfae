import { signInWithCustomToken } from 'firebase/auth';
import { create } from 'zustand';
import { emitPush } from '../standIns/push';
import { type PretendDevice, usePretendDevice } from './device';
import { previewServices } from './services';
import { showToScanner } from './standIns/scanner';

export const useRunning = create(() => true);

/** What the side panel can do. Browser tests reach it as `window.desk`. */
export const desk = {
  /** The Auth emulator takes plain JSON for a custom token. */
  async signInAs(userId: string) {
    await signInWithCustomToken(previewServices.firebase().auth, JSON.stringify({ uid: userId }));
  },
  setDevice: (changes: Partial<PretendDevice>) => void usePretendDevice.setState(changes),
  scan: showToScanner,
  push: emitPush,
  /** The emulator reruns a vanished page's queries after every write, so tests close the app first. */
  quit: () => useRunning.setState(false),
  services: previewServices,
};

declare global {
  interface Window {
    desk: typeof desk;
  }
}
