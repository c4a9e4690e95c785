import os from 'node:os';
import {defineConfig} from 'vitest/config';

const PROJECT_PATTERNS = {
  shared: ['packages/shared/src/**/*.test.js', 'web/src/**/*.test.js'],
  server: ['server/test/**/*.test.js'],
  integration: ['test/integration/**/*.test.js'],
  native: ['test/native/**/*.test.js'],
  deployment: ['test/deployment/**/*.test.js'],
  corpus: ['test/corpus/**/*.test.js'],
};

// Node loads these itself, because Vite's transform turns each use of an import into a getter call.
const NATIVE_MODULE_PATTERN = /\/(packages\/shared|server)\/src\/(?!.*\.test\.js$)/;

export default defineConfig({
  test: {
    // Each worker opens connection pools, and PostgreSQL allows 100 connections by default.
    maxWorkers: Math.min(os.availableParallelism(), 4),
    projects: Object.entries(PROJECT_PATTERNS).map(([name, include]) => ({
      test: {
        name,
        include,
        setupFiles: ['test/support/seedPropertyTests.js', 'test/support/resetGlobalState.js'],
        // These files leave no global state behind, so they share their worker's modules.
        isolate: !['shared', 'server', 'integration'].includes(name),
        server: {deps: {external: [NATIVE_MODULE_PATTERN]}},
        testTimeout: 120_000,
        hookTimeout: 120_000,
      },
    })),
  },
});
