/** Where the pretend device is remembered. Browser tests write it before the app starts. */
export const DEVICE_KEY = 'pretend-device';
