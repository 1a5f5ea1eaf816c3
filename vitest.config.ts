import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    setupFiles: ['test/support/seedProperties.ts'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
    projects: [
      { extends: true, test: { name: 'core', include: ['core/src/**/*.test.ts'] } },
      {
        extends: true,
        test: { name: 'app', include: ['app/src/**/*.test.ts', 'test/simulation/*.test.ts'] },
      },
      { extends: true, test: { name: 'server', include: ['{server,dev}/**/*.test.ts'] } },
    ],
  },
});
