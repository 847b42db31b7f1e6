import { and, eq, getTableColumns, sql, type SQL } from 'drizzle-orm';
import { getTableConfig, type PgColumn, type PgTable } from 'drizzle-orm/pg-core';
import type { Database } from '../../../database/database.ts';

// Larger pages outlive V8's young generation, and the process's memory grows with their garbage.
const PAGE_ROW_COUNT = 500;

export interface TableExport {
  table: PgTable;
  /** Selects the rows that belong to the user. */
  buildFilter(userId: string): SQL | undefined;
  /** Secrets, other people's private fields and values derived for the server's own use. */
  omittedColumns: PgColumn[];
}

/** Exports the rows whose `userId` is the user's. */
export function exportUserRows(
  table: PgTable & { userId: PgColumn },
  omittedColumns: PgColumn[] = [],
): TableExport {
  return { table, omittedColumns, buildFilter: (userId) => eq(table.userId, userId) };
}

/** Exports the rows whose `foreignKey` references a row that `parent` exports. */
export function exportChildRows(
  parent: TableExport,
  foreignKey: PgColumn,
  omittedColumns: PgColumn[] = [],
): TableExport {
  const parentKey = joinColumns(getPrimaryKey(parent.table));
  return {
    table: foreignKey.table,
    omittedColumns,
    buildFilter: (userId) =>
      sql`${foreignKey} in (select ${parentKey} from ${parent.table} where ${parent.buildFilter(userId)})`,
  };
}

export function getExportedColumns({ table, omittedColumns }: TableExport): Record<string, PgColumn> {
  const columns = Object.entries(getTableColumns(table));
  return Object.fromEntries(columns.filter(([, column]) => !omittedColumns.includes(column)));
}

/** Yields non-empty pages in primary key order. No connection is held between pages, however slow the reader. */
export async function* readRowPages(
  database: Database,
  tableExport: TableExport,
  userId: string,
): AsyncGenerator<object[]> {
  const primaryKey = getPrimaryKey(tableExport.table);
  // As text, a key returns to PostgreSQL without the precision that a JavaScript value could lose.
  const keyAsText = sql<string[]>`array[${sql.join(
    primaryKey.map((column) => sql`${column}::text`),
    sql`, `,
  )}]`;
  let lastKey: string[] | undefined;

  do {
    const rows = await database
      .select({ key: keyAsText, fields: getExportedColumns(tableExport) })
      .from(tableExport.table)
      .where(and(tableExport.buildFilter(userId), lastKey && sql`(${joinColumns(primaryKey)}) > ${lastKey}`))
      .orderBy(...primaryKey)
      .limit(PAGE_ROW_COUNT);
    if (rows.length > 0) yield rows.map((row) => row.fields);
    lastKey = rows[PAGE_ROW_COUNT - 1]?.key;
  } while (lastKey !== undefined);
}

function getPrimaryKey(table: PgTable): PgColumn[] {
  const { columns, primaryKeys } = getTableConfig(table);
  const compositeKeyNames = primaryKeys[0]?.columns.map((column) => column.name);
  if (compositeKeyNames === undefined) return columns.filter((column) => column.primary);
  // The columns of a composite key are schema descriptors; a query needs the table's own columns.
  return compositeKeyNames.flatMap((name) => columns.filter((column) => column.name === name));
}

function joinColumns(columns: PgColumn[]): SQL {
  return sql.join(columns, sql`, `);
}
