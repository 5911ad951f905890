import { createTaskQueue } from '../taskQueue';
import { upsertRows } from './batch';
import type { SqlConnection, SqlValue } from './connection';
import { migrateDatabase } from './migrations';
import { readDocument } from './readDocument';
import { type BoardRow, decodeBoard, encodeBoard, encodeSettings, encodeText } from './rows';
import { readPrices, readSettings, writeCurrency } from './settings';
import type { Repository } from './types';
import { writePatch } from './writePatch';

function createSqliteRepository(connection: SqlConnection): Repository {
  // A transaction includes every statement on its connection, so calls must not overlap.
  // `withExclusiveTransactionAsync` is no substitute: its connection has foreign keys off.
  const enqueueTask = createTaskQueue();

  function runTransaction(task: () => Promise<void>) {
    return enqueueTask(() => connection.withTransactionAsync(task));
  }

  function runStatement(sql: string, parameters: SqlValue[]) {
    return enqueueTask(() => connection.runAsync(sql, parameters));
  }

  function queryRows<Row>(sql: string) {
    return enqueueTask(() => connection.getAllAsync<Row>(sql, []));
  }

  return {
    loadSettings: () => enqueueTask(() => readSettings(connection)),

    saveSettings: (settings) =>
      enqueueTask(() => upsertRows(connection, 'Settings', [encodeSettings(settings)])),

    saveSnapToGrid: async (snapToGrid) => {
      await runStatement('UPDATE Settings SET snapToGrid = ?', [Number(snapToGrid)]);
    },

    listPrices: async () => {
      const rows = await enqueueTask(() => readPrices(connection));
      return rows.map(({ priceMinor }) => priceMinor);
    },

    changeCurrency: (currency) => runTransaction(() => writeCurrency(connection, currency)),

    listBoards: async () => {
      const rows = await queryRows<BoardRow>(
        'SELECT * FROM Board ORDER BY updatedAt DESC, rowid DESC',
      );
      return rows.map(decodeBoard);
    },

    loadBoard: (boardId) =>
      enqueueTask(async () => {
        const sql = 'SELECT * FROM Board WHERE id = ?';
        const [row] = await connection.getAllAsync<BoardRow>(sql, [boardId]);
        if (!row) return null;
        return { board: decodeBoard(row), document: await readDocument(connection, boardId) };
      }),

    createBoard: (board, document) =>
      runTransaction(async () => {
        await upsertRows(connection, 'Board', [encodeBoard(board)]);
        await writePatch(connection, board.id, document);
      }),

    renameBoard: async (boardId, name) => {
      await runStatement('UPDATE Board SET name = ? WHERE id = ?', [encodeText(name), boardId]);
    },

    deleteBoard: async (boardId) => {
      await runStatement('DELETE FROM Board WHERE id = ?', [boardId]);
    },

    applyPatch: (boardId, patch, updatedAt) =>
      runTransaction(async () => {
        const { changes } = await connection.runAsync(
          'UPDATE Board SET updatedAt = ?, thumbnailPath = NULL WHERE id = ?',
          [updatedAt, boardId],
        );
        if (changes > 0) await writePatch(connection, boardId, patch);
      }),

    saveViewport: async (boardId, { x, y, zoom }) => {
      await runStatement(
        'UPDATE Board SET viewportX = ?, viewportY = ?, viewportZoom = ? WHERE id = ?',
        [x, y, zoom, boardId],
      );
    },

    saveThumbnailPath: async ({ id, updatedAt }, thumbnailPath) => {
      const { changes } = await runStatement(
        'UPDATE Board SET thumbnailPath = ? WHERE id = ? AND updatedAt = ?',
        [thumbnailPath, id, updatedAt],
      );
      return changes > 0;
    },

    listImagePaths: async () => {
      const rows = await queryRows<{ imagePath: string }>(
        `SELECT imagePath FROM FloorplanData
         UNION SELECT imagePath FROM Product WHERE imagePath IS NOT NULL
         UNION SELECT thumbnailPath FROM Board WHERE thumbnailPath IS NOT NULL`,
      );
      return rows.map(({ imagePath }) => imagePath);
    },
  };
}

/** Migrates the database if needed. The repository must be the only user of `connection`. */
export async function openSqliteRepository(connection: SqlConnection): Promise<Repository> {
  // Migrations run before foreign keys are on, so that rebuilding a table cascades nothing.
  await migrateDatabase(connection);
  await connection.execAsync('PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON');
  return createSqliteRepository(connection);
}
