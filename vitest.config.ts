import { defineConfig } from 'vitest/config';

const shared = {
  // Files share a worker's imports. Each still has its own server and database.
  isolate: false,
  testTimeout: 60_000,
  hookTimeout: 120_000,
  setupFiles: 'test/support/seed.ts',
  expect: { poll: { timeout: 15_000 } },
};

export default defineConfig({
  test: {
    globalSetup: 'test/support/loadTemplate.ts',
    // Most of a test is spent waiting on PostgreSQL or Chromium.
    maxWorkers: 3,
    projects: [
      {
        test: {
          ...shared,
          name: 'node',
          include: ['test/{rules,content,server,offline}/**/*.test.ts'],
        },
      },
      {
        test: {
          ...shared,
          name: 'browser',
          include: ['test/browser/*.test.ts'],
          globalSetup: 'test/support/buildPreview.ts',
        },
      },
    ],
  },
});
