import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['packages/**/*.test.ts', 'apps/server/**/*.test.ts', 'dev/**/*.test.ts', 'test/api/**/*.test.ts'],
    // Each file starts a server and a database of its own, so files can share a worker's loaded modules.
    isolate: false,
    // Three servers fit in PostgreSQL's default of 100 connections.
    maxWorkers: 3,
    testTimeout: 120_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 30_000 } },
  },
});
