import { MAX_ELEMENT_COUNT } from '@/domain/limits';
import type { BoardDocument } from '@/domain/records';
import {
  createDeletionPatch,
  createFurnishedDocument,
  createLargeDocument,
  createPatch,
} from '@test/documents';
import { openNodeSqlite } from '@test/nodeSqlite';
import {
  createBoard,
  createItemElement,
  createLabel,
  createNoteElement,
  createProduct,
} from '@test/records';

import { openSqliteRepository } from '../sqliteRepository';
import { openRepositoryWithBoard } from './repositories';

async function openDatabase(document?: BoardDocument) {
  const statements: string[] = [];
  const connection = openNodeSqlite({ onStatement: (sql) => void statements.push(sql) });
  const context = await openRepositoryWithBoard(() => openSqliteRepository(connection), document);

  async function recordStatements(operation: () => Promise<unknown>) {
    const startIndex = statements.length;
    await operation();
    return statements.slice(startIndex);
  }

  async function queryColumn(sql: string, column: string) {
    const rows = await connection.getAllAsync<Record<string, unknown>>(sql, []);
    return rows.map((row) => row[column]);
  }

  return { ...context, connection, recordStatements, queryColumn };
}

describe('schema', () => {
  it('has an index that starts with each foreign key', async () => {
    const { queryColumn } = await openDatabase();

    const foreignKeys = await queryColumn(
      `SELECT tbl_name || '.' || foreignKey."from" AS path
       FROM sqlite_schema, pragma_foreign_key_list(tbl_name) AS foreignKey WHERE type = 'table'`,
      'path',
    );
    const indexedColumns = await queryColumn(
      `SELECT tbl_name || '.' || indexColumn.name AS path
       FROM sqlite_schema, pragma_index_info(sqlite_schema.name) AS indexColumn
       WHERE type = 'index' AND seqno = 0`,
      'path',
    );

    expect(foreignKeys).toContain('Element.boardId');
    expect(indexedColumns).toEqual(expect.arrayContaining(foreignKeys));
  });

  it.each(['Element', 'FloorplanData', 'RoomData', 'NoteData', 'Product', 'Label', 'ProductLabel'])(
    'cascades the deletion of a board to %s',
    async (table) => {
      const { repository, board, queryColumn } = await openDatabase(createFurnishedDocument());
      const listRowIds = () => queryColumn(`SELECT rowid FROM ${table}`, 'rowid');
      expect(await listRowIds()).not.toEqual([]);

      await repository.deleteBoard(board.id);

      expect(await listRowIds()).toEqual([]);
    },
  );

  it('rejects a board with a missing data row instead of dropping the element', async () => {
    const { connection, loadDocument } = await openDatabase(createFurnishedDocument());
    await connection.execAsync('DELETE FROM RoomData');

    await expect(loadDocument()).rejects.toThrow('RoomData has no row with elementId');
  });
});

describe.each([1, MAX_ELEMENT_COUNT])('on a board of %d elements', (elementCount) => {
  const label = createLabel();
  const note = createNoteElement();
  const item = createItemElement({ product: createProduct({ labelIds: [label.id] }) });

  async function openLargeBoard() {
    const context = await openDatabase(createLargeDocument(elementCount));
    await context.repository.applyPatch(context.board.id, createPatch([note, item], [label]), 2);
    return context;
  }

  it.each([
    ['a note', 5, note],
    ['a labelled item', 7, item],
  ])('moves %s in %d statements', async (_description, expectedCount, element) => {
    const { repository, board, recordStatements } = await openLargeBoard();
    const patch = createPatch([{ ...element, x: 50 }]);

    const statements = await recordStatements(() => repository.applyPatch(board.id, patch, 3));

    expect(statements).toHaveLength(expectedCount);
  });

  it('writes one Board, Element and NoteData row to move a note', async () => {
    const { repository, board, queryColumn } = await openLargeBoard();
    const countChangedRows = async () =>
      Number(await queryColumn('SELECT total_changes() AS rowCount', 'rowCount'));
    const initialRowCount = await countChangedRows();

    await repository.applyPatch(board.id, createPatch([{ ...note, x: 50 }]), 3);

    expect(await countChangedRows()).toBe(initialRowCount + 3);
  });

  it('loads the board in 8 statements', async () => {
    const { loadDocument, recordStatements } = await openLargeBoard();

    expect(await recordStatements(loadDocument)).toHaveLength(8);
  });

  it('deletes the board in 1 statement', async () => {
    const { repository, board, recordStatements } = await openLargeBoard();

    expect(await recordStatements(() => repository.deleteBoard(board.id))).toHaveLength(1);
  });
});

describe('batching', () => {
  const document = createLargeDocument(MAX_ELEMENT_COUNT);

  it('creates a full board in 28 statements', async () => {
    const { repository, recordStatements } = await openDatabase();

    const statements = await recordStatements(() =>
      repository.createBoard(createBoard(), document),
    );

    expect(statements).toHaveLength(28);
  });

  it('loads every element of a full board in order', async () => {
    const { loadDocument } = await openDatabase(document);

    const { elements } = await loadDocument();

    expect([...elements.values()]).toEqual([...document.elements.values()]);
  });

  it('deletes every element of a full board in one patch', async () => {
    const { repository, board, loadDocument } = await openDatabase(document);

    await repository.applyPatch(board.id, createDeletionPatch([...document.elements.keys()]), 2);

    expect((await loadDocument()).elements.size).toBe(0);
  });
});

describe('query plans', () => {
  it('scans no table to load a board', async () => {
    const { loadDocument, recordStatements, queryColumn } = await openDatabase();
    const statements = await recordStatements(loadDocument);

    const plans = await Promise.all(
      statements.map((sql) => queryColumn(`EXPLAIN QUERY PLAN ${sql}`, 'detail')),
    );

    expect(plans.flat()).toContainEqual(expect.stringMatching(/^SEARCH/));
    expect(plans.flat()).not.toContainEqual(expect.stringMatching(/^SCAN/));
  });
});
