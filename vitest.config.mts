import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { alias: { '@': import.meta.dirname } },
  test: {
    testTimeout: 60_000,
    hookTimeout: 60_000,
    include: ['tests/{domain,store,server,api,viewer}/**/*.test.ts'],
  },
});
