import AsyncStorage from '@react-native-async-storage/async-storage';
import { type FirebaseOptions, initializeApp } from 'firebase/app';
import {
  getReactNativePersistence,
  initializeAuth,
  type Persistence,
  type ReactNativeAsyncStorage,
} from 'firebase/auth';
import { getFunctions } from 'firebase/functions';
import { openFirestore } from '../firestore';
import type { FirebaseClient } from '../ports';

// The package's React Native build exports this, but its default typings leave it out.
declare module 'firebase/auth' {
  export function getReactNativePersistence(storage: ReactNativeAsyncStorage): Persistence;
}

export function connectFirebase(options: FirebaseOptions): FirebaseClient {
  const app = initializeApp(options);
  return {
    auth: initializeAuth(app, { persistence: getReactNativePersistence(AsyncStorage) }),
    db: openFirestore(app),
    functions: getFunctions(app),
  };
}
