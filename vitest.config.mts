import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { alias: { '@': import.meta.dirname } },
  test: {
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 10_000 } },
    projects: [
      {
        extends: true,
        test: { name: 'unit', include: ['tests/{config,domain,store}/**/*.test.ts'] },
      },
      {
        extends: true,
        // These need PostgreSQL and Chromium.
        test: {
          name: 'integration',
          include: ['tests/{server,api,viewer,files}/**/*.test.ts'],
          globalSetup: 'tests/support/viewerSetup.ts',
        },
      },
    ],
  },
});
