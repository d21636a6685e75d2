import { getTableColumns, type InferSelectModel, type SQL, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';

/** A subquery whose value is the matching rows of `table`, decoded as a plain select decodes them. */
export function aggregateRows<Table extends PgTable>(
  table: Table,
  condition: SQL,
  orderBy: PgColumn[],
): SQL<InferSelectModel<Table>[]> {
  const columns = Object.entries(getTableColumns(table)).map(([key, column]) => ({
    key,
    column,
    sqlName: toSnakeCase(key),
  }));

  function decodeRow(row: Record<string, unknown>): InferSelectModel<Table> {
    const entries = columns.map(({ key, column, sqlName }) => [
      key,
      row[sqlName] === null ? null : column.mapFromDriverValue(row[sqlName]),
    ]);
    return Object.fromEntries(entries);
  }

  const rows = sql`json_agg(${table} order by ${sql.join(orderBy, sql`, `)})`;
  return sql`(select coalesce(${rows}, '[]') from ${table} where ${condition})`.mapWith(
    (value: Record<string, unknown>[]) => value.map(decodeRow),
  );
}
