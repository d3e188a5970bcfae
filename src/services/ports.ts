import type { Auth } from 'firebase/auth';
import type { Firestore } from 'firebase/firestore';
import type { Functions } from 'firebase/functions';
import type { ComponentType } from 'react';
import type { TextInputProps } from 'react-native';
import type { Point } from '@/domain/geo';
import type { MapProvider } from './map/port';

export type Stop = () => void;

export interface FirebaseClient {
  auth: Auth;
  db: Firestore;
  functions: Functions;
}

/** The part of AsyncStorage that the app uses. */
export interface DeviceStorage {
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: string[]): Promise<readonly (readonly [key: string, value: string | null])[]>;
  multiSet(entries: [key: string, value: string][]): Promise<void>;
  multiRemove(keys: string[]): Promise<void>;
}

export interface Network {
  /** Reports whether the device has a connection at all, now and on each change. */
  watch(onChange: (connected: boolean) => void): Stop;
}

export interface Locator {
  requestPermission(): Promise<boolean>;
  /** Reports the last known position at once, if there is one, and then each move. */
  watchPosition(onPosition: (position: Point) => void): Stop;
  /** Degrees clockwise from north. */
  watchHeading(onHeading: (degrees: number) => void): Stop;
  /** Where the device is right now. Rejects when no fix comes in time. */
  freshFix(): Promise<Point>;
}

export interface QrScanner {
  requestPermission(): Promise<boolean>;
  /** Fills its parent, and reports a code again and again while it is in view. */
  Viewfinder: ComponentType<{ onScan: (text: string) => void }>;
}

export interface PushMessage {
  title: string;
  body: string;
  data: unknown;
  /** The user tapped the notification, as opposed to its arriving while the app is open. */
  tapped: boolean;
}

export interface PushService {
  /** Asks for permission, and gives the device's token, or `null` when it is denied. */
  register(): Promise<string | null>;
  onMessage(handler: (message: PushMessage) => void): Stop;
  unregister(): Promise<void>;
}

export interface MediaStore {
  /** Stores a local JPEG, and gives the key that it can be found under. */
  upload(file: { uri: string }, key: string): Promise<string>;
  urlFor(key: string): Promise<string>;
  remove(key: string): Promise<void>;
}

/** The device's own copies of photos, for crags with no signal. */
export interface PhotoCopies {
  /** A local URI, or `null` when there is no copy. */
  find(key: string): Promise<string | null>;
  keep(key: string, url: string): Promise<void>;
  list(): Promise<{ key: string; bytes: number }[]>;
  remove(key: string): Promise<void>;
}

export interface InputProps extends TextInputProps {
  ref?: (input: { focus(): void } | null | undefined) => void;
}

/** Everything that differs between a phone and a desk. An entry point hands it to `<App>`. */
export interface Services {
  /** Starts the SDK when first called, which a launch puts off until its cards are on screen. */
  firebase(): FirebaseClient;
  storage: DeviceStorage;
  network: Network;
  locator: Locator;
  map: MapProvider;
  scanner: QrScanner;
  push: PushService;
  /** Without a store, the photo controls are absent. */
  media: MediaStore | null;
  photoCopies: PhotoCopies;
  shareFile(file: { name: string; mimeType: string; text: string }): Promise<void>;
  /** Removes what `shareFile` left on the device. */
  dropSharedFiles(): Promise<void>;
  /** Hands Android's Back button to the newest interceptor. */
  interceptBack(onBack: () => void): Stop;
  /** The text input that lifts a sheet above the keyboard, where there is a keyboard. */
  SheetInput: ComponentType<InputProps> | null;
}
