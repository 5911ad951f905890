import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { createFurnishedDocument } from '@test/documents';
import { openNodeSqlite } from '@test/nodeSqlite';

import { migrateDatabase } from '../migrations';
import { openSqliteRepository } from '../sqliteRepository';
import { EMPTY_BOARD, FURNISHED_BOARD } from './fixtures/format1Records';

async function openFormat1Database() {
  const connection = openNodeSqlite();
  await connection.execAsync(readFileSync(join(__dirname, 'fixtures/format1.sql'), 'utf8'));
  return openSqliteRepository(connection);
}

describe('a format 1 database', () => {
  it('keeps its settings', async () => {
    const repository = await openFormat1Database();

    expect(await repository.loadSettings()).toEqual({ currency: 'JPY', snapToGrid: true });
  });

  it('keeps every record of every board', async () => {
    const repository = await openFormat1Database();

    const boards = await repository.listBoards();
    const loadedBoards = await Promise.all(boards.map(({ id }) => repository.loadBoard(id)));

    expect(loadedBoards).toEqual([FURNISHED_BOARD, EMPTY_BOARD]);
  });

  it('accepts new records', async () => {
    const repository = await openFormat1Database();
    const document = createFurnishedDocument();

    await repository.applyPatch(EMPTY_BOARD.board.id, document, 2);

    expect((await repository.loadBoard(EMPTY_BOARD.board.id))?.document).toEqual(document);
  });
});

describe('migrateDatabase', () => {
  it('rolls back a migration whose version cannot be stored', async () => {
    const connection = openNodeSqlite({
      onStatement(sql) {
        if (sql.startsWith('PRAGMA user_version =')) throw new Error('disk I/O error');
      },
    });

    await expect(migrateDatabase(connection)).rejects.toThrow('disk I/O error');

    expect(await connection.getAllAsync('SELECT name FROM sqlite_schema', [])).toEqual([]);
  });
});
