import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{contract,server,dev,benchmarks}/**/*.test.ts'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 20_000, interval: 20 } },
    // Each test file starts a server with its own connection pool; PostgreSQL allows 100 by default.
    maxWorkers: 3,
  },
});
