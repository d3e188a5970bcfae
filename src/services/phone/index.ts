import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { once } from 'es-toolkit/function';
import type { FirebaseOptions } from 'firebase/app';
import { createElement } from 'react';
import { BackHandler } from 'react-native';
import { createMapboxProvider } from '../map/mapbox/provider';
import type { Services } from '../ports';
import { dropSharedPhoneFiles, phonePhotoCopies, sharePhoneFile } from './files';
import { connectFirebase } from './firebase';
import { phoneLocator } from './locator';
import { phonePush } from './push';
import { phoneScanner } from './scanner';

/** The operator's settings, which `app.config.ts` reads from the environment. */
export interface ReleaseSettings {
  firebase: FirebaseOptions;
  mapboxToken: string;
}

export function phoneServices({ firebase, mapboxToken }: ReleaseSettings): Omit<Services, 'media'> {
  // Otherwise it polls a third party. Whether our own server answers is learnt from Firestore.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    firebase: once(() => connectFirebase(firebase)),
    storage: AsyncStorage,
    network: {
      watch: (onChange) => NetInfo.addEventListener(({ isConnected }) => onChange(isConnected !== false)),
    },
    locator: phoneLocator,
    map: createMapboxProvider(mapboxToken),
    scanner: phoneScanner,
    push: phonePush,
    photoCopies: phonePhotoCopies,
    shareFile: sharePhoneFile,
    dropSharedFiles: dropSharedPhoneFiles,
    interceptBack(onBack) {
      const interceptor = BackHandler.addEventListener('hardwareBackPress', () => {
        onBack();
        return true;
      });
      return () => interceptor.remove();
    },
    // Naming it outright would run the sheet and animation libraries at launch.
    SheetInput: (props) => createElement(BottomSheetTextInput, props),
  };
}
