import { defineConfig } from '@playwright/test';
import { findChromium } from './e2e/support/find-chromium.mjs';

const buildScreenshotProject = (language, locale, viewport) => ({
  name: `screenshots-${language}`,
  testDir: 'e2e/screenshots',
  use: { locale, viewport, deviceScaleFactor: 2 },
});

export default defineConfig({
  globalSetup: './e2e/support/global-setup.mjs',
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 180_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  use: {
    launchOptions: {
      executablePath: findChromium(),
      args: ['--disable-gpu', '--disable-quic', '--use-fake-device-for-media-stream'],
    },
    actionTimeout: 30_000,
    locale: 'en-GB',
    viewport: { width: 390, height: 844 },
    hasTouch: true,
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testIgnore: 'screenshots/**' },
    buildScreenshotProject('en', 'en-GB', { width: 390, height: 844 }),
    buildScreenshotProject('ru', 'ru-RU', { width: 360, height: 780 }),
    buildScreenshotProject('es', 'es-ES', { width: 360, height: 780 }),
  ],
});
