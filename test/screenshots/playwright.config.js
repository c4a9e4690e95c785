import {defineConfig} from '@playwright/test';
import baseConfig from '../../playwright.config.js';

// The seed data is generated in this process, so it needs the browser's time zone.
process.env.TZ = baseConfig.use.timezoneId;

export default defineConfig(baseConfig, {
  testDir: '.',
  outputDir: '../../test-results/screenshots',
  globalSetup: '../e2e/support/globalSetup.js',
  timeout: 600_000,
  projects: [
    {name: 'capture', testIgnore: 'routeCoverage.spec.js'},
    {name: 'coverage', testMatch: 'routeCoverage.spec.js', dependencies: ['capture']},
  ],
});
