import { openSqliteRepository } from '@/services/database/sqliteRepository';
import { createPatch } from '@test/documents';
import { openNodeSqlite } from '@test/nodeSqlite';
import { createBoard, createDocument, createNoteElement } from '@test/records';
import { startStore } from '@test/startStore';

import { deleteBoardAtom } from '../boards';
import {
  enqueuePatchAtom,
  enqueueViewportAtom,
  flushSaveQueueAtom,
  pendingPatchesAtom,
  saveStatusAtom,
} from '../saveQueue';

jest.mock('@/services/toasts');

const board = createBoard();
const otherBoard = createBoard();
const note = createNoteElement();
const movedNote = { ...note, x: 50 };
const otherNote = createNoteElement();

/** Starts with `note` queued for `board`. */
async function startStoreWithQueuedNote() {
  const onStatement = jest.fn();
  const repository = await openSqliteRepository(openNodeSqlite({ onStatement }));
  await repository.createBoard(board, createDocument());
  await repository.createBoard(otherBoard, createDocument());
  const store = await startStore(repository);
  store.set(enqueuePatchAtom, board.id, createPatch([note]));
  return {
    store,
    repository,
    onStatement,
    applyPatch: jest.spyOn(repository, 'applyPatch'),
    loadDocument: async (boardId: string) => (await repository.loadBoard(boardId))?.document,
  };
}

describe('flushSaveQueueAtom', () => {
  it('writes the edits of one board as one merged patch', async () => {
    const { store, applyPatch } = await startStoreWithQueuedNote();
    store.set(enqueuePatchAtom, board.id, createPatch([otherNote]));
    store.set(enqueuePatchAtom, board.id, createPatch([movedNote]));

    await store.set(flushSaveQueueAtom);

    expect(applyPatch.mock.calls).toEqual([
      [board.id, createPatch([movedNote, otherNote]), expect.any(Number)],
    ]);
  });

  it('writes the last viewport and changes nothing else in the board', async () => {
    const { store, repository } = await startStoreWithQueuedNote();
    const viewport = { x: 4, y: 5, zoom: 6 };
    store.set(enqueueViewportAtom, otherBoard.id, { x: 1, y: 2, zoom: 3 });
    store.set(enqueueViewportAtom, otherBoard.id, viewport);

    await store.set(flushSaveQueueAtom);

    expect(await repository.listBoards()).toContainEqual({ ...otherBoard, viewport });
  });

  it('writes a patch once when two flushes overlap', async () => {
    const { store, applyPatch } = await startStoreWithQueuedNote();

    await Promise.all([store.set(flushSaveQueueAtom), store.set(flushSaveQueueAtom)]);

    expect(applyPatch).toHaveBeenCalledTimes(1);
  });

  it('keeps an edit made during a write for the next flush', async () => {
    const { store, onStatement, loadDocument } = await startStoreWithQueuedNote();
    onStatement.mockImplementationOnce(() =>
      store.set(enqueuePatchAtom, board.id, createPatch([movedNote])),
    );

    await store.set(flushSaveQueueAtom);
    await store.set(flushSaveQueueAtom);

    expect(await loadDocument(board.id)).toEqual(createDocument([movedNote]));
  });

  it('resolves to false and keeps the patch when its write fails', async () => {
    const { store, applyPatch } = await startStoreWithQueuedNote();
    applyPatch.mockRejectedValueOnce(new Error('disk I/O error'));

    const isSaved = await store.set(flushSaveQueueAtom);

    expect(isSaved).toBe(false);
    expect(store.get(pendingPatchesAtom)).toEqual([createPatch([note])]);
  });

  it('writes the other boards when the write of one fails', async () => {
    const { store, applyPatch, loadDocument } = await startStoreWithQueuedNote();
    store.set(enqueuePatchAtom, otherBoard.id, createPatch([otherNote]));
    applyPatch.mockRejectedValueOnce(new Error('disk I/O error'));

    await store.set(flushSaveQueueAtom);

    expect(await loadDocument(otherBoard.id)).toEqual(createDocument([otherNote]));
  });

  it('writes only the other boards after one with a failed write is deleted', async () => {
    const { store, applyPatch } = await startStoreWithQueuedNote();
    applyPatch.mockRejectedValueOnce(new Error('disk I/O error'));
    await store.set(flushSaveQueueAtom);
    await store.set(deleteBoardAtom, board.id);
    store.set(enqueuePatchAtom, otherBoard.id, createPatch([otherNote]));
    applyPatch.mockClear();

    const isSaved = await store.set(flushSaveQueueAtom);

    expect(isSaved).toBe(true);
    expect(applyPatch.mock.calls.map(([boardId]) => boardId)).toEqual([otherBoard.id]);
  });
});

describe('pendingPatchesAtom', () => {
  it('includes a patch until its write has been committed', async () => {
    const { store, onStatement } = await startStoreWithQueuedNote();
    onStatement.mockImplementation(() => store.get(pendingPatchesAtom).length);

    await store.set(flushSaveQueueAtom);

    expect(onStatement).toHaveBeenLastCalledWith('COMMIT');
    expect(onStatement).toHaveLastReturnedWith(1);
    expect(store.get(pendingPatchesAtom)).toEqual([]);
  });
});

describe('saveStatusAtom', () => {
  it('keeps reporting a failure when a different board is deleted', async () => {
    const { store, applyPatch } = await startStoreWithQueuedNote();
    applyPatch.mockRejectedValueOnce(new Error('disk I/O error'));
    await store.set(flushSaveQueueAtom);

    await store.set(deleteBoardAtom, otherBoard.id);

    expect(store.get(saveStatusAtom)).toBe('retrying');
  });
});
