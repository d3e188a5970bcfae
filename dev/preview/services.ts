import { asyncNoop, noop } from 'es-toolkit/function';
import { initializeApp } from 'firebase/app';
import { browserLocalPersistence, initializeAuth } from 'firebase/auth';
import { getFunctions } from 'firebase/functions';
import { openFirestore } from '@/services/firestore';
import type { Network, Services } from '@/services/ports';
import { mapLibreProvider } from '../map/provider';
import { EMULATOR_PROJECT, stackServices } from '../standIns/stack';
import { usePretendDevice } from './device';
import { pretendLocator } from './standIns/locator';
import { pretendScanner } from './standIns/scanner';
import { browserPhotoCopies, browserStorage } from './standIns/storage';

function startFirebase() {
  const app = initializeApp(EMULATOR_PROJECT);
  return {
    auth: initializeAuth(app, { persistence: browserLocalPersistence }),
    db: openFirestore(app),
    functions: getFunctions(app),
  };
}
const { firebase, media, push } = stackServices(startFirebase, location);

const network: Network = {
  watch(onChange) {
    const report = () => onChange(navigator.onLine);
    const watching = new AbortController();
    for (const event of ['online', 'offline']) addEventListener(event, report, { signal: watching.signal });
    report();
    return () => watching.abort();
  },
};

export const previewServices: Services = {
  firebase,
  storage: browserStorage,
  network,
  locator: pretendLocator,
  map: mapLibreProvider,
  scanner: pretendScanner,
  push: {
    ...push,
    register: async () => (usePretendDevice.getState().allowNotifications ? push.register() : null),
  },
  media,
  photoCopies: browserPhotoCopies,
  async shareFile({ name, mimeType, text }) {
    const href = URL.createObjectURL(new Blob([text], { type: mimeType }));
    Object.assign(document.createElement('a'), { href, download: name }).click();
  },
  dropSharedFiles: asyncNoop,
  interceptBack: () => noop,
  // The sheet library's own input throws on blur in a browser.
  SheetInput: null,
};
