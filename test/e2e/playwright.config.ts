import { defineConfig } from '@playwright/test';
import { findChromium } from '../../dev/scripts/findChromium';

const PORT = 5183;
const VITE_OPTIONS = '--config dev/vite.config.mts --logLevel error';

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
  webServer: {
    // A build loads several times faster than the dev server's separate modules.
    command: `vite build ${VITE_OPTIONS} && vite preview ${VITE_OPTIONS} --port ${PORT} --strictPort`,
    cwd: '../..',
    port: PORT,
    timeout: 300_000,
  },
  projects: [
    { name: 'e2e', testMatch: '*.spec.ts' },
    { name: 'screenshots', testMatch: 'screenshots.ts' },
  ],
});
