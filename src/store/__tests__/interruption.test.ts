import { copyFileSync } from 'node:fs';

import { isEqual, uniqWith } from 'es-toolkit';

import { openSqliteRepository } from '@/services/database/sqliteRepository';
import { createDeletionPatch, createFurnishedDocument } from '@test/documents';
import { createMemoryFileStore } from '@test/memoryFileStore';
import { openNodeSqlite } from '@test/nodeSqlite';
import { createBoard } from '@test/records';
import { startStore } from '@test/startStore';
import { setUpTemporaryDirectory } from '@test/temporaryDirectory';

import { deleteBoardAtom, duplicateBoardAtom } from '../boards';
import { enqueuePatchAtom, flushSaveQueueAtom } from '../saveQueue';
import type { AppStore } from '../services';
import { changeCurrencyAtom } from '../settings';

type Operation = (store: AppStore) => Promise<unknown>;

/** What is on disk if the process is killed at one moment. */
interface DiskSnapshot {
  readonly filePath: string;
  readonly imagePaths: readonly string[];
}

const IMAGE_PATHS = ['images/plan.png', 'images/fridge.jpg'];
const board = createBoard();
const document = createFurnishedDocument();
const resolveTemporaryPath = setUpTemporaryDirectory();

/** Runs `operation`, with a snapshot before each SQL statement and one at the end. */
async function recordSnapshots(operation: Operation) {
  const sourcePath = resolveTemporaryPath('planstead.db');
  const onStatement = jest.fn();
  const connection = openNodeSqlite({ filePath: sourcePath, onStatement });
  const repository = await openSqliteRepository(connection);
  await repository.createBoard(board, document);
  const fileStore = createMemoryFileStore(IMAGE_PATHS);
  const store = await startStore(repository, { fileStore });
  const snapshots: DiskSnapshot[] = [];

  function takeSnapshot() {
    const filePath = resolveTemporaryPath(`snapshot-${snapshots.length}.db`);
    copyFileSync(sourcePath, filePath);
    copyFileSync(`${sourcePath}-wal`, `${filePath}-wal`);
    snapshots.push({ filePath, imagePaths: [...fileStore.storedFiles.keys()] });
  }

  onStatement.mockImplementation(takeSnapshot);
  await operation(store);
  takeSnapshot();
  await connection.closeAsync();
  return snapshots;
}

/** Launches the app on a snapshot and returns all that is stored after startup. */
async function relaunchApp({ filePath, imagePaths }: DiskSnapshot) {
  const connection = openNodeSqlite({ filePath });
  const repository = await openSqliteRepository(connection);
  const fileStore = createMemoryFileStore(imagePaths);
  await startStore(repository, { fileStore });
  const boards = await repository.listBoards();
  const state = {
    settings: await repository.loadSettings(),
    boards: await Promise.all(boards.map(({ id }) => repository.loadBoard(id))),
    referencedPaths: new Set(await repository.listImagePaths()),
    storedPaths: new Set(fileStore.storedFiles.keys()),
  };
  await connection.closeAsync();
  return state;
}

async function relaunchAfterEachStep(operation: Operation) {
  const snapshots = await recordSnapshots(operation);
  return Promise.all(snapshots.map(relaunchApp));
}

const saveReplacedElements: Operation = (store) => {
  store.set(enqueuePatchAtom, board.id, createDeletionPatch([...document.elements.keys()]));
  store.set(enqueuePatchAtom, board.id, createFurnishedDocument());
  return store.set(flushSaveQueueAtom);
};

describe.each<[string, Operation]>([
  ['duplication', (store) => store.set(duplicateBoardAtom, board.id)],
  ['deletion', (store) => store.set(deleteBoardAtom, board.id)],
  ['currency change', (store) => store.set(changeCurrencyAtom, 'JPY')],
  ['save', saveReplacedElements],
])('a %s interrupted at any SQL statement', (_name, operation) => {
  it('leaves either the initial or the final state', async () => {
    const states = await relaunchAfterEachStep(operation);

    expect(uniqWith(states, isEqual)).toEqual([states.at(0), states.at(-1)]);
  });

  it('leaves exactly the image files that records refer to', async () => {
    const states = await relaunchAfterEachStep(operation);

    expect(states.map(({ storedPaths }) => storedPaths)).toEqual(
      states.map(({ referencedPaths }) => referencedPaths),
    );
  });
});
