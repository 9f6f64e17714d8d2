import { defineConfig } from '@playwright/test';
import { LOCALES, SELECTED_LANGUAGES } from './dev/screenshots/support/variants';
import { getChromiumLaunchOptions } from './test/e2e/support/chromium';

// Workers load this file again and inherit the variable, so each run has one output directory.
process.env.E2E_RUN_ID ??= String(process.pid);

export default defineConfig({
  testMatch: '*.spec.ts',
  outputDir: `test-results/${process.env.E2E_RUN_ID}`,
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  // A test that passes only on its retry is reported as flaky.
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    actionTimeout: 15_000,
    launchOptions: getChromiumLaunchOptions(),
    locale: LOCALES.en,
    screenshot: 'only-on-failure',
    timezoneId: 'Europe/London',
    viewport: { width: 390, height: 844 },
  },
  projects: [
    { name: 'e2e', testDir: 'test/e2e' },
    ...SELECTED_LANGUAGES.map(language => ({
      name: `screenshots-${language}`,
      testDir: 'dev/screenshots',
      timeout: 300_000,
      use: { locale: LOCALES[language], deviceScaleFactor: 2 },
    })),
  ],
  webServer: process.env.E2E_BASE_URL
    ? undefined
    : {
        command: 'node --import tsx test/e2e/support/serve.ts',
        // Playwright stores the named group in the variable E2E_BASE_URL.
        wait: { stdout: /E2E_BASE_URL=(?<e2e_base_url>\S+)/ },
        gracefulShutdown: { signal: 'SIGTERM', timeout: 15_000 },
        timeout: 180_000,
      },
});
