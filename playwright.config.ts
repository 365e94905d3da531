import { defineConfig } from '@playwright/test';
import { findChromium } from './scripts/findChromium';

const PREVIEW_PORT = 4817;
// Set to the address of a running `npm run dev` to skip the export.
const externalBaseUrl = process.env.E2E_BASE_URL;

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: externalBaseUrl ?? `http://localhost:${PREVIEW_PORT}`,
    launchOptions: { executablePath: findChromium() },
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    locale: 'en-US',
    actionTimeout: 20_000,
  },
  projects: [
    { name: 'e2e', testMatch: '*.spec.ts' },
    {
      name: 'screenshots',
      testMatch: '*.capture.ts',
      timeout: 600_000,
      use: { deviceScaleFactor: 2, locale: 'en-GB' },
    },
  ],
  webServer: externalBaseUrl
    ? undefined
    : {
        command: `expo export --platform web --output-dir dist dev && tsx e2e/servePreview.ts ${PREVIEW_PORT}`,
        port: PREVIEW_PORT,
        timeout: 600_000,
      },
});
