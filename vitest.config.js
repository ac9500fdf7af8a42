import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { alias: { '@': import.meta.dirname } },
  test: {
    include: ['{core,server,website,dev}/**/__tests__/**/*.test.ts'],
    setupFiles: ['dev/testing/seedProperties.ts'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 20_000 } },
    // Each file has a server and a database of its own, so files can share loaded modules.
    isolate: false,
    maxWorkers: 3,
  },
});
