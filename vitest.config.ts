import { defineConfig } from 'vitest/config';
import { BaseSequencer, type TestSpecification } from 'vitest/node';

const LONG_FILES = /\/(access|fuzz|samples|order-model)\.test\.ts$/;

/** On a fresh checkout Vitest starts with the largest files. These are small, and would end the run on one core. */
class LongFilesFirst extends BaseSequencer {
  override async sort(files: TestSpecification[]): Promise<TestSpecification[]> {
    const isLong = ({ moduleId }: TestSpecification): number => Number(LONG_FILES.test(moduleId));
    return (await super.sort(files)).sort((a, b) => isLong(b) - isLong(a));
  }
}

export default defineConfig({
  test: {
    // Each file starts a server and a database of its own, so files can share a worker's loaded modules.
    isolate: false,
    // Three servers fit in PostgreSQL's default of 100 connections.
    maxWorkers: 3,
    sequence: { sequencer: LongFilesFirst },
    testTimeout: 120_000,
    hookTimeout: 120_000,
    restoreMocks: true,
    expect: { poll: { timeout: 30_000 } },
    projects: [
      {
        extends: true,
        test: {
          name: 'quick',
          include: ['{packages,apps/server,apps/mobile/lib,dev,test/api}/**/*.test.ts'],
          globalSetup: 'test/api/template-database.ts',
        },
      },
      { extends: true, test: { name: 'faults', include: ['test/faults/**/*.test.ts'], testTimeout: 1_800_000 } },
      { extends: true, test: { name: 'adapters', include: ['test/adapters/**/*.test.ts'] } },
    ],
  },
});
