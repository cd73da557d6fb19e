import { defineConfig } from '@playwright/test';

import { buildMetroCommand } from './dev/scripts/addresses';
import { findChromium } from './dev/scripts/findChromium';
import { ADDRESSES, DATABASE_URL, TIMEZONE } from './e2e/support/environment';

/** The first Go build and the first bundle are slow on a new machine. */
const STARTUP_TIMEOUT_MS = 10 * 60_000;

// The tests build dates in Node and read them in the browser, so both use one zone.
process.env.TZ = TIMEZONE;

const serverOptions = { cwd: __dirname, timeout: STARTUP_TIMEOUT_MS, reuseExistingServer: !process.env.CI };

export default defineConfig({
  testDir: 'e2e',
  testIgnore: '**/screenshots/**',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: '75%',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    timezoneId: TIMEZONE,
    locale: 'en-US',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  webServer: [
    {
      ...serverOptions,
      command: 'go -C server run ./dev -temporary',
      env: { PORT: ADDRESSES.apiPort, PREVIEW_PORT: ADDRESSES.previewPort, DATABASE_URL },
      url: `${ADDRESSES.apiUrl}/healthz`,
      gracefulShutdown: { signal: 'SIGINT', timeout: 30_000 },
    },
    {
      ...serverOptions,
      command: `npx ${buildMetroCommand(ADDRESSES)}`,
      url: ADDRESSES.optimizedBundleUrl,
    },
  ],
});
