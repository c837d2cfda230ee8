import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    // Each file starts a server and a database of its own, so files can share a worker's loaded modules.
    isolate: false,
    // Three servers fit in PostgreSQL's default of 100 connections.
    maxWorkers: 3,
    testTimeout: 120_000,
    hookTimeout: 120_000,
    restoreMocks: true,
    expect: { poll: { timeout: 30_000 } },
    projects: [
      {
        extends: true,
        test: { name: 'quick', include: ['{packages,apps/server,apps/mobile/lib,dev,test/api}/**/*.test.ts'] },
      },
      { extends: true, test: { name: 'faults', include: ['test/faults/**/*.test.ts'], testTimeout: 1_800_000 } },
      { extends: true, test: { name: 'adapters', include: ['test/adapters/**/*.test.ts'] } },
    ],
  },
});
