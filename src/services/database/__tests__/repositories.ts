import { invariant } from 'es-toolkit';

import type { BoardDocument } from '@/domain/records';
import { createMemoryRepository } from '@test/memoryRepository';
import { openNodeSqlite } from '@test/nodeSqlite';
import { createBoard, createDocument } from '@test/records';

import { openSqliteRepository } from '../sqliteRepository';
import type { Repository } from '../types';

type OpenRepository = () => Promise<Repository>;

/** The contract tests run on each of these, so that the fake cannot differ from SQLite. */
export const REPOSITORIES: [string, OpenRepository][] = [
  ['memory repository', async () => createMemoryRepository()],
  ['SQLite repository', () => openSqliteRepository(openNodeSqlite())],
];

/** Opens a repository that holds one board with `document`. */
export async function openRepositoryWithBoard(
  openRepository: OpenRepository,
  document: BoardDocument = createDocument(),
) {
  const repository = await openRepository();
  const board = createBoard({ thumbnailPath: 'images/thumbnail.png' });
  await repository.createBoard(board, document);

  async function loadBoard() {
    const loadedBoard = await repository.loadBoard(board.id);
    invariant(loadedBoard, `board ${board.id} does not exist`);
    return loadedBoard;
  }

  return {
    repository,
    board,
    loadRecord: async () => (await loadBoard()).board,
    loadDocument: async () => (await loadBoard()).document,
  };
}
