import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['test/**/*.test.ts', 'src/**/*.test.ts'],
    exclude: ['test/data/**'],
    globalSetup: 'test/support/globalSetup.ts',
    // Each worker holds a connection pool, and PostgreSQL allows 100 connections by default.
    maxWorkers: 2,
    testTimeout: 120_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 60_000 } },
  },
});
