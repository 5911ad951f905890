import { Database } from 'node-sqlite3-wasm';

import type { SqlConnection } from '@/services/database/connection';

interface NodeSqliteOptions {
  /** Defaults to a database in memory. */
  readonly filePath?: string;
  /** Called before each statement. A rejection fails that statement. */
  readonly onStatement?: (sql: string) => void | Promise<void>;
}

export interface NodeSqliteConnection extends SqlConnection {
  closeAsync(): Promise<void>;
}

/** Opens real SQLite behind the same methods as expo-sqlite's `SQLiteDatabase`. */
export function openNodeSqlite({
  filePath,
  onStatement,
}: NodeSqliteOptions = {}): NodeSqliteConnection {
  const database = new Database(filePath);
  // Foreign keys start off, as on a device. This build supports WAL only with exclusive locking.
  database.exec('PRAGMA foreign_keys = OFF; PRAGMA locking_mode = EXCLUSIVE');

  async function execAsync(sql: string) {
    await onStatement?.(sql);
    database.exec(sql);
  }

  return {
    execAsync,
    async runAsync(sql, parameters) {
      await onStatement?.(sql);
      return database.run(sql, parameters);
    },
    async getAllAsync(sql, parameters) {
      await onStatement?.(sql);
      // Untyped copies, like the rows that come from native code.
      return JSON.parse(JSON.stringify(database.all(sql, parameters)));
    },
    async withTransactionAsync(task) {
      try {
        await execAsync('BEGIN');
        await task();
        await execAsync('COMMIT');
      } catch (error) {
        await execAsync('ROLLBACK');
        throw error;
      }
    },
    closeAsync: async () => database.close(),
  };
}
