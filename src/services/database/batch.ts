import { chunk } from 'es-toolkit';

import type { SqlConnection, SqlValue } from './connection';

/** Each statement costs several native calls, and SQLite binds at most 32,766 parameters to one. */
const ROWS_PER_STATEMENT = 500;

function formatPlaceholders(values: readonly SqlValue[]) {
  return `(${values.map(() => '?').join(', ')})`;
}

/**
 * Inserts `rows`, or updates those that exist. Every row lists the same columns in the same order,
 * the primary key first. `INSERT OR REPLACE` would delete the dependent rows by cascade.
 */
export async function upsertRows(
  connection: SqlConnection,
  table: string,
  rows: readonly Record<string, SqlValue>[],
): Promise<void> {
  const [firstRow] = rows;
  if (!firstRow) return;
  const columns = Object.keys(firstRow).map((column) => `"${column}"`);
  const assignments = columns.slice(1).map((column) => `${column} = excluded.${column}`);

  for (const batch of chunk(rows, ROWS_PER_STATEMENT)) {
    const tuples = batch.map((row) => Object.values(row));
    await connection.runAsync(
      `INSERT INTO ${table} (${columns.join(', ')})
       VALUES ${tuples.map(formatPlaceholders).join(', ')}
       ON CONFLICT DO UPDATE SET ${assignments.join(', ')}`,
      tuples.flat(),
    );
  }
}

/** Deletes the rows whose `column` holds one of `ids`. */
export async function deleteRows(
  connection: SqlConnection,
  table: string,
  column: string,
  ids: readonly string[],
): Promise<void> {
  for (const batch of chunk(ids, ROWS_PER_STATEMENT)) {
    const sql = `DELETE FROM ${table} WHERE ${column} IN ${formatPlaceholders(batch)}`;
    await connection.runAsync(sql, batch);
  }
}
