import { defineConfig } from '@playwright/test';
import { launchOptions, phoneOptions } from './dev/drive/browser';
import { targetEmulators } from './dev/stack/address';

targetEmulators();

export default defineConfig({
  testDir: 'tests/e2e',
  testMatch: '*.spec.ts',
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  timeout: 90_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    ...phoneOptions(),
    launchOptions: launchOptions(),
    // Without a GPU, drawing every frame of each animation is most of a test's work.
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
});
