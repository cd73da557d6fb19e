import type { PlaywrightTestConfig } from '@playwright/test';

import baseConfig from '../../playwright.config';

const config: PlaywrightTestConfig = {
  ...baseConfig,
  testDir: '.',
  testIgnore: [],
  outputDir: '../../test-results',
  timeout: 600_000,
};

export default config;
