import type { NumberRange } from '@food-journal/core';
import { sql } from 'drizzle-orm';
import { check, customType, type AnyPgColumn } from 'drizzle-orm/pg-core';

/** A `timestamptz` column that reads and writes ISO 8601 UTC strings, as the API does. */
export const instant = customType<{ data: string; driverData: string }>({
  dataType: () => 'timestamp with time zone',
  fromDriver: (value) => new Date(value).toISOString(),
});

export function createRangeCheck(name: string, column: AnyPgColumn, { min, max }: NumberRange) {
  return check(name, sql`${column} between ${min} and ${max}`.inlineParams());
}
