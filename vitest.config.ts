import { defineConfig } from 'vitest/config';
import type { Reporter } from 'vitest/node';

const skippedTestReporter: Reporter = {
  onTestRunEnd(testModules) {
    const skippedTests = testModules.flatMap((testModule) => [...testModule.children.allTests('skipped')]);
    for (const test of skippedTests) console.error(`Skipped in CI: ${test.fullName}`);
    if (skippedTests.length > 0) process.exitCode = 1;
  },
};

const ENGINE_TESTS = '**/*.engine.test.ts';
const EXCLUDED_PATHS = ['**/node_modules/**', '**/*.models.test.ts'];

export default defineConfig({
  test: {
    reporters: process.env.CI ? ['default', skippedTestReporter] : ['default'],
    projects: [
      {
        test: {
          name: 'unit',
          include: ['**/*.test.ts'],
          exclude: [...EXCLUDED_PATHS, ENGINE_TESTS],
          testTimeout: 60_000,
          hookTimeout: 60_000,
        },
      },
      {
        // Each engine uses every core, so these files run one at a time. The first run downloads and converts models.
        test: {
          name: 'engines',
          include: [ENGINE_TESTS],
          exclude: EXCLUDED_PATHS,
          fileParallelism: false,
          sequence: { groupOrder: 1 },
          testTimeout: 300_000,
          hookTimeout: 600_000,
        },
      },
    ],
  },
});
