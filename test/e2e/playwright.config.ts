import { defineConfig } from '@playwright/test';
import { findChromium } from '../../dev/scripts/findChromium';

const PORT = 5183;

export default defineConfig({
  outputDir: '../../build/playwright',
  fullyParallel: true,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'dot',
  use: {
    baseURL: `http://127.0.0.1:${PORT}`,
    launchOptions: { executablePath: findChromium() },
    locale: 'en-GB',
    timezoneId: 'Europe/London',
  },
  webServer: { command: `npm run dev -- --port ${PORT} --strictPort`, port: PORT },
  projects: [
    { name: 'e2e', testMatch: '*.spec.ts' },
    { name: 'screenshots', testMatch: 'screenshots.ts' },
  ],
});
