import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['test/data/**/*.test.ts'],
    globalSetup: 'test/support/globalSetup.ts',
    maxWorkers: 2,
    testTimeout: 600_000,
    hookTimeout: 600_000,
  },
});
