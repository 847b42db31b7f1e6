import { and, eq, getTableColumns, sql, type SQL } from 'drizzle-orm';
import { getTableConfig, type PgColumn, type PgTable } from 'drizzle-orm/pg-core';
import type { Database } from '../../../database/database.ts';

const PAGE_ROW_COUNT = 500;
export const RECORD_SEPARATOR = ',\n';

export interface TableExport {
  table: PgTable;
  /** Selects the rows that belong to the user. */
  buildFilter(userId: string): SQL | undefined;
  /** Secrets, other people's private fields and values derived for the server's own use. */
  omittedColumns: PgColumn[];
  /** Unique columns that order the rows; by default the primary key. */
  sortKey?: PgColumn[];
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

/**
 * Yields the JSON text of non-empty pages of rows. No connection is held between pages,
 * however slow the reader. PostgreSQL builds the text, since an object per glucose reading grows the heap.
 */
export async function* readRowPages(
  database: Database,
  tableExport: TableExport,
  userId: string,
): AsyncGenerator<string> {
  const sortKey = tableExport.sortKey ?? getPrimaryKey(tableExport.table);
  // As text, a key returns to PostgreSQL without the precision that a JavaScript value could lose.
  const keyAsText = sql.join(
    sortKey.map((column) => sql`${column}::text`),
    sql`, `,
  );
  let lastKey: string[] | null = null;

  do {
    const condition = and(
      tableExport.buildFilter(userId),
      lastKey ? sql`(${joinColumns(sortKey)}) > ${lastKey}` : undefined,
    );
    const { rows }: { rows: Page[] } = await database.execute<Page>(sql`
      select
        string_agg(record, ${RECORD_SEPARATOR}) as text,
        (array_agg(to_json(key)))[${PAGE_ROW_COUNT}] as "lastKey"
      from (
        select ${buildRecordJson(tableExport)} as record, array[${keyAsText}] as key
        from ${tableExport.table} where ${condition} order by ${joinColumns(sortKey)} limit ${PAGE_ROW_COUNT}
      ) as page`);
    const [page] = rows;
    if (page?.text) yield page.text;
    lastKey = page?.lastKey ?? null;
  } while (lastKey !== null);
}

interface Page extends Record<string, unknown> {
  text: string | null;
  /** `null` unless the page is full. */
  lastKey: string[] | null;
}

/** A row as JSON text, with the API's names and instant format. */
function buildRecordJson(tableExport: TableExport): SQL {
  const fields = Object.entries(getExportedColumns(tableExport)).map(([name, column]) => {
    const isInstant = column.getSQLType() === 'timestamp with time zone';
    const value = isInstant
      ? sql`to_char(${column} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`
      : column;
    return sql`${value} as ${sql.identifier(name)}`;
  });
  return sql`(select row_to_json(fields)::text from (select ${sql.join(fields, sql`, `)}) as fields)`;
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
