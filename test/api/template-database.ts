import { randomBytes } from 'node:crypto';
import type { TestProject } from 'vitest/node';
import { migrateDatabase } from '@sesafar/database';
import { createDatabase, dropDatabase } from '../../dev/database';

declare module 'vitest' {
  export interface ProvidedContext {
    templateDatabase?: string;
  }
}

/** Migrates one database for the whole run. Copying it for a file takes a tenth of the time. */
export async function setup(project: TestProject): Promise<() => Promise<void>> {
  const name = `sesafar_template_${randomBytes(4).toString('hex')}`;
  await migrateDatabase(await createDatabase(name));
  project.provide('templateDatabase', name);
  return () => dropDatabase(name);
}
