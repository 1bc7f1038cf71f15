import { prepareDemoDatabase } from '@halbeej/dev-server/demoDatabase';
import type { TestProject } from 'vitest/node';
import { createScratchDatabase } from '../support/databases';

/** Fills one demo shop for the run. Each test file then copies it. */
export default async function setup(project: TestProject) {
  const database = await createScratchDatabase();
  await prepareDemoDatabase(database.url);
  project.provide('template', database.name);
  return database.drop;
}
