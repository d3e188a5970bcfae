import type { ConfigContext } from 'expo/config';
import type { ReleaseSettings } from './src/services/phone';

export default function withReleaseSettings({ config }: ConfigContext) {
  const missing: string[] = [];
  function required(name: string): string {
    if (!process.env[name]) missing.push(name);
    return process.env[name] ?? '';
  }

  const appId = required('APP_ID');
  const settings: ReleaseSettings = {
    firebase: {
      apiKey: required('FIREBASE_API_KEY'),
      projectId: required('FIREBASE_PROJECT_ID'),
      appId: required('FIREBASE_APP_ID'),
    },
    mapboxToken: required('MAPBOX_TOKEN'),
  };
  if (missing.length > 0)
    throw new Error(`Missing release settings: ${missing.join(', ')}. See .env.example.`);

  return {
    ...config,
    ios: { ...config.ios, bundleIdentifier: appId },
    android: { ...config.android, package: appId, googleServicesFile: process.env.GOOGLE_SERVICES_JSON },
    extra: { ...config.extra, settings },
  };
}
