import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    setupFiles: ['test/support/seedProperties.ts'],
    // The server's tests mostly wait, so even two cores serve four of them.
    maxWorkers: 4,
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
      // Each file starts a server and a database of its own. Loading Nest anew for each would double the time.
      {
        extends: true,
        test: { name: 'server', isolate: false, include: ['{server,dev,test/support}/**/*.test.ts'] },
      },
    ],
  },
});
