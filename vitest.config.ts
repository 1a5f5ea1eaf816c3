import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    setupFiles: ['test/support/seedProperties.ts'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
    // Its imports lack file extensions, which Node alone cannot follow.
    server: { deps: { inline: ['@material/material-color-utilities'] } },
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
