import { defineConfig, type Project } from '@playwright/test';
import which from 'which';

const PREVIEW_PORT = 8091;
const PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 320, height: 568 };
const TABLET = { width: 820, height: 1180 };

/** Set to the preview of `npm run dev` to skip the build. */
const runningPreviewUrl = process.env.PREVIEW_URL;

function createScreenshotProject(name: string, use: Project['use']): Project {
  return { name: `screenshots-${name}`, testMatch: '*.screens.ts', use };
}

export default defineConfig({
  testDir: 'e2e',
  outputDir: 'build/playwright',
  reporter: 'list',
  workers: 2,
  retries: process.env.CI ? 2 : 0,
  timeout: 600_000,
  expect: { timeout: 60_000 },
  use: {
    baseURL: runningPreviewUrl ?? `http://localhost:${PREVIEW_PORT}`,
    actionTimeout: 60_000,
    screenshot: 'only-on-failure',
    viewport: PHONE,
    locale: 'en-AU',
    timezoneId: 'Australia/Sydney',
    permissions: ['geolocation'],
    geolocation: { latitude: -35.71204, longitude: 150.17731, accuracy: 4 },
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
      args: ['--disable-gpu'],
    },
  },
  projects: [
    { name: 'e2e', testMatch: '*.spec.ts' },
    createScreenshotProject('phone-light', { viewport: PHONE, colorScheme: 'light' }),
    createScreenshotProject('phone-dark', { viewport: PHONE, colorScheme: 'dark' }),
    createScreenshotProject('small-light', { viewport: SMALL_PHONE, colorScheme: 'light' }),
    createScreenshotProject('small-dark', { viewport: SMALL_PHONE, colorScheme: 'dark' }),
    createScreenshotProject('tablet-light', { viewport: TABLET, colorScheme: 'light' }),
  ],
  webServer: runningPreviewUrl
    ? undefined
    : {
        command: `expo export dev/preview --platform web && sirv dev/preview/dist --quiet --port ${PREVIEW_PORT}`,
        env: { EXPO_OFFLINE: '1' },
        port: PREVIEW_PORT,
        timeout: 600_000,
      },
});
