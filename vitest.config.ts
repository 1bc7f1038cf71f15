import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    projects: [
      {
        test: { name: 'core', include: ['core/**/*.test.ts'], setupFiles: 'test/support/seed.ts' },
      },
      {
        test: {
          name: 'server',
          include: ['server/**/*.test.ts', 'dev/server/**/*.test.ts'],
          globalSetup: 'test/support/template.ts',
          setupFiles: 'test/support/seed.ts',
          testTimeout: 60_000,
          hookTimeout: 60_000,
        },
      },
    ],
  },
});
