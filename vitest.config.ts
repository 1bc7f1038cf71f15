import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    setupFiles: 'test/support/seed.ts',
    testTimeout: 120_000,
    hookTimeout: 120_000,
    // Each worker can hold ten of PostgreSQL's hundred connections.
    maxWorkers: 4,
    projects: [
      { extends: true, test: { name: 'core', include: ['core/**/*.test.ts'] } },
      {
        extends: true,
        test: {
          name: 'server',
          include: ['server/**/*.test.ts', 'dev/server/**/*.test.ts'],
          globalSetup: 'test/support/template.ts',
        },
      },
      {
        extends: true,
        test: {
          name: 'whole shop',
          include: ['test/wholeShop/*.test.ts'],
          globalSetup: 'test/wholeShop/demoTemplate.ts',
        },
      },
    ],
  },
});
