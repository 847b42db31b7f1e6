import { once } from 'node:events';
import { Readable } from 'node:stream';
import { ZipArchive } from 'archiver';
import type { ServerDependencies } from '../../../dependencies.ts';
import { selectPhotoMealIds } from '../../journal/photos/queries.ts';
import { getPhotoPath, readEntryPages } from './entry-export.ts';
import { EXPORTED_TABLES } from './exported-tables.ts';
import { readRowPages, RECORD_SEPARATOR } from './table-export.ts';

const FORMAT_VERSION = 1;

/** Streams one JSON object with the entries and an array per other table, holding one page of rows in memory at a time. */
export function createJsonStream(dependencies: ServerDependencies, userId: string): Readable {
  return Readable.from(generateJson(dependencies, userId), { objectMode: false });
}

/** Streams `journal.json` and `photos/<meal id>.jpg`, holding one photo in memory at a time. */
export function createZipStream(dependencies: ServerDependencies, userId: string): Readable {
  const archive = new ZipArchive();
  writeArchive(dependencies, userId, archive).catch((cause: unknown) =>
    archive.destroy(new Error('Cannot write the export archive', { cause })),
  );
  return archive;
}

async function* generateJson(
  { database, clock }: ServerDependencies,
  userId: string,
): AsyncGenerator<string> {
  yield `{\n"formatVersion": ${FORMAT_VERSION},\n"exportedAt": "${clock.getCurrentTime().toISOString()}"`;
  yield* generateArrayProperty('entries', readEntryPages(database, userId));
  for (const [key, tableExport] of Object.entries(EXPORTED_TABLES)) {
    yield* generateArrayProperty(key, readRowPages(database, tableExport, userId));
  }
  yield '\n}\n';
}

async function* generateArrayProperty(key: string, pages: AsyncIterable<string>): AsyncGenerator<string> {
  yield `,\n"${key}": [`;
  let separator = '\n';
  for await (const page of pages) {
    yield separator + page;
    separator = RECORD_SEPARATOR;
  }
  yield '\n]';
}

async function writeArchive(
  dependencies: ServerDependencies,
  userId: string,
  archive: ZipArchive,
): Promise<void> {
  // archiver applies backpressure only to stream sources, and buffers every entry that it has not started.
  async function appendEntry(source: Readable, entry: { name: string; store?: boolean }): Promise<void> {
    source.once('error', (error) => archive.destroy(error));
    archive.append(source, entry);
    await once(archive, 'entry');
  }

  await appendEntry(createJsonStream(dependencies, userId), { name: 'journal.json' });
  for (const mealId of await selectPhotoMealIds(dependencies.database, userId)) {
    if (archive.destroyed) return;
    const jpeg = await dependencies.photoStorage.readPhoto({ userId, mealId }, 'full');
    // The meal can have been deleted since the query.
    if (jpeg !== null) await appendEntry(Readable.from(jpeg), { name: getPhotoPath(mealId), store: true });
  }
  await archive.finalize();
}
