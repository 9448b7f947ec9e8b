import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    projects: [
      {
        test: {
          name: 'rules',
          include: ['{core,lib,components,scripts}/**/*.spec.ts'],
          setupFiles: ['tests/support/seeded.ts'],
          testTimeout: 60_000,
        },
      },
      {
        test: {
          name: 'server',
          include: ['server/**/*.spec.ts', 'tests/system/**/*.spec.ts'],
          setupFiles: ['tests/support/seeded.ts'],
          testTimeout: 120_000,
          hookTimeout: 120_000,
        },
      },
      {
        test: {
          name: 'browser',
          include: ['tests/browser/**/*.spec.ts'],
          testTimeout: 180_000,
          hookTimeout: 120_000,
          expect: { poll: { timeout: 15_000 } },
        },
      },
      { test: { name: 'package', include: ['tests/package/*.spec.ts'], testTimeout: 1_800_000 } },
    ],
  },
});
