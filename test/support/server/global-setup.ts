import {
  createDatabaseIfMissing,
  dropDatabase,
  exitIfDatabaseIsUnreachable,
  generateDatabaseName,
  getDatabaseUrl,
} from '@food-journal/dev-server/local-database.ts';
import { createPool } from '@food-journal/server/database/database.ts';
import { migrateDatabase } from '@food-journal/server/database/migrate.ts';
import { createLogger } from '@food-journal/server/logger.ts';

/** Migrates the template from which each test file clones its database. */
export default async function createTemplateDatabase(project) {
  const templateName = generateDatabaseName('template');
  // Vitest reports an error thrown here as "No test files found".
  await createDatabaseIfMissing(templateName).catch(exitIfDatabaseIsUnreachable);
  const pool = createPool(getDatabaseUrl(templateName), createLogger('silent'));
  await migrateDatabase(pool);
  await pool.end();

  project.provide('templateDatabaseName', templateName);
  return () => dropDatabase(templateName);
}
