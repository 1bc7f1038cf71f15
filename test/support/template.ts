import { createLog } from '@halbeej/server/platform/log';
import { migrate } from '@halbeej/server/platform/migrate';
import type { TestProject } from 'vitest/node';
import { createScratchDatabase } from './databases';

declare module 'vitest' {
  interface ProvidedContext {
    template: string;
  }
}

/** Migrates one database for the run. Each test file then copies it. */
export default async function setup(project: TestProject) {
  const database = await createScratchDatabase();
  await migrate(database.url, createLog('warn'));
  project.provide('template', database.name);
  return database.drop;
}
