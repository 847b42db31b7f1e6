import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { generateDatabaseName } from './local-database.ts';

const DATA_DIRECTORY = fileURLToPath(new URL('../../.data', import.meta.url));

/**
 * Returns this checkout's development database and photo directory. The database's name is stored beside the
 * photos, so that no other checkout uses its rows without their files, and deleting .data resets both.
 */
export function prepareDevData(): { databaseName: string; photoDirectory: string } {
  const nameFilePath = path.join(DATA_DIRECTORY, 'database-name');
  if (!existsSync(nameFilePath)) {
    mkdirSync(DATA_DIRECTORY, { recursive: true });
    writeFileSync(nameFilePath, generateDatabaseName('dev'));
  }
  return {
    databaseName: readFileSync(nameFilePath, 'utf8').trim(),
    photoDirectory: path.join(DATA_DIRECTORY, 'photos'),
  };
}
