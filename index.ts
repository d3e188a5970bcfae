import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { createElement } from 'react';
import { App } from './src/App';
import { phoneServices, type ReleaseSettings } from './src/services/phone';

const settings: ReleaseSettings = Constants.expoConfig?.extra?.settings;

// Photos need a `MediaStore` in place of `null`: see docs/photos.md.
const services = { ...phoneServices(settings), media: null };

registerRootComponent(() => createElement(App, { services }));
