import { createFurnishedDocument, createPatch } from '@test/documents';
import { createMemoryFileStore } from '@test/memoryFileStore';
import { createMemoryRepository } from '@test/memoryRepository';
import { createBoard, createDocument, createNoteElement } from '@test/records';
import { startStore } from '@test/startStore';

import {
  boardsAtom,
  createBoardAtom,
  deleteBoardAtom,
  duplicateBoardAtom,
  loadBoardAtom,
  refreshBoardsAtom,
  renameBoardAtom,
  saveThumbnailPathAtom,
} from '../boards';
import { enqueuePatchAtom, enqueueViewportAtom, flushSaveQueueAtom } from '../saveQueue';

jest.mock('@/services/toasts');

const HOUSE_IMAGE_PATHS = ['images/plan.png', 'images/fridge.jpg'];
const house = createBoard({ name: 'House', updatedAt: 20 });
const garage = createBoard({ name: 'Garage', updatedAt: 10, thumbnailPath: 'images/garage.png' });
const note = createNoteElement();

async function startStoreWithBoards() {
  const repository = createMemoryRepository();
  const fileStore = createMemoryFileStore(HOUSE_IMAGE_PATHS);
  await repository.createBoard(house, createFurnishedDocument());
  await repository.createBoard(garage, createDocument());
  const store = await startStore(repository, { fileStore });
  return {
    repository,
    fileStore,
    store,
    editGarage: () => store.set(enqueuePatchAtom, garage.id, createPatch([note])),
    listNames: () => store.get(boardsAtom)?.map(({ name }) => name),
    getListedGarage: () => store.get(boardsAtom)?.find(({ id }) => id === garage.id),
  };
}

describe('boardsAtom', () => {
  it('lists the most recently edited board first', async () => {
    const { store } = await startStoreWithBoards();

    expect(store.get(boardsAtom)).toEqual([house, garage]);
  });

  it('lists a board with a queued edit first, also after a refresh', async () => {
    const { store, editGarage, listNames } = await startStoreWithBoards();
    editGarage();

    await store.set(refreshBoardsAtom);

    expect(listNames()).toEqual(['Garage', 'House']);
  });

  it('has no thumbnail for a board with a queued edit', async () => {
    const { editGarage, getListedGarage } = await startStoreWithBoards();

    editGarage();

    expect(getListedGarage()?.thumbnailPath).toBeNull();
  });

  it('equals the stored list once the edit is written', async () => {
    const { store, repository, editGarage } = await startStoreWithBoards();
    editGarage();

    await store.set(flushSaveQueueAtom);

    expect(store.get(boardsAtom)).toEqual(await repository.listBoards());
  });

  it('does not change when a viewport is saved', async () => {
    const { store } = await startStoreWithBoards();
    const initialBoards = store.get(boardsAtom);
    store.set(enqueueViewportAtom, garage.id, { x: 1, y: 2, zoom: 3 });

    await store.set(flushSaveQueueAtom);

    expect(store.get(boardsAtom)).toBe(initialBoards);
  });
});

describe('loadBoardAtom', () => {
  it('includes the changes whose write has failed', async () => {
    const { store, repository, editGarage } = await startStoreWithBoards();
    const viewport = { x: 1, y: 2, zoom: 3 };
    editGarage();
    store.set(enqueueViewportAtom, garage.id, viewport);
    repository.failWrites(Infinity);
    await store.set(flushSaveQueueAtom);

    const { board, document } = await store.set(loadBoardAtom, garage.id);

    expect(board.viewport).toEqual(viewport);
    expect(document).toEqual(createDocument([note]));
  });

  it('rejects for an unknown board id', async () => {
    const { store } = await startStoreWithBoards();

    await expect(store.set(loadBoardAtom, 'unknown')).rejects.toThrow('boardId "unknown"');
  });
});

describe('createBoardAtom', () => {
  it('stores an empty board at zoom 0.5', async () => {
    const { store, repository } = await startStoreWithBoards();

    const board = await store.set(createBoardAtom, 'Loft');

    expect(board.viewport.zoom).toBe(0.5);
    expect(await repository.loadBoard(board.id)).toEqual({ board, document: createDocument() });
  });

  it('lists the new board first', async () => {
    const { store, listNames } = await startStoreWithBoards();

    await store.set(createBoardAtom, 'Loft');

    expect(listNames()).toEqual(['Loft', 'House', 'Garage']);
  });

  it('rejects and lists no new board if the write fails', async () => {
    const { store, repository, listNames } = await startStoreWithBoards();
    repository.failWrites(1);

    await expect(store.set(createBoardAtom, 'Loft')).rejects.toThrow('Injected write failure');

    expect(listNames()).toEqual(['House', 'Garage']);
  });
});

describe('renameBoardAtom', () => {
  it('renames the board in the list and in storage', async () => {
    const { store, repository, listNames } = await startStoreWithBoards();

    await store.set(renameBoardAtom, garage.id, 'Workshop');

    expect(listNames()).toEqual(['House', 'Workshop']);
    expect(await repository.listBoards()).toEqual(store.get(boardsAtom));
  });
});

describe('duplicateBoardAtom', () => {
  it('lists each copy first, under an unused name', async () => {
    const { store, listNames } = await startStoreWithBoards();

    await store.set(duplicateBoardAtom, garage.id);
    await store.set(duplicateBoardAtom, garage.id);

    expect(listNames()).toEqual(['Garage copy 2', 'Garage copy', 'House', 'Garage']);
  });

  it('copies queued edits', async () => {
    const { store, editGarage } = await startStoreWithBoards();
    editGarage();

    const copy = await store.set(duplicateBoardAtom, garage.id);

    const { document } = await store.set(loadBoardAtom, copy.id);
    expect([...document.elements.values()]).toEqual([{ ...note, id: expect.any(String) }]);
  });

  it('is refused with a message if the queue cannot be flushed', async () => {
    const { store, repository, editGarage, listNames } = await startStoreWithBoards();
    editGarage();
    repository.failWrites(1);

    await expect(store.set(duplicateBoardAtom, garage.id)).rejects.toThrow("aren't saved yet");

    expect(listNames()).toEqual(['Garage', 'House']);
  });
});

describe('deleteBoardAtom', () => {
  it('removes the board from the list and from storage', async () => {
    const { store, repository } = await startStoreWithBoards();

    await store.set(deleteBoardAtom, house.id);

    expect(store.get(boardsAtom)).toEqual([garage]);
    expect(await repository.listBoards()).toEqual([garage]);
  });

  it('deletes the image files of the board', async () => {
    const { store, fileStore } = await startStoreWithBoards();

    await store.set(deleteBoardAtom, house.id);

    expect(fileStore.storedFiles.size).toBe(0);
  });

  it.each(['source', 'copy'])('keeps shared image files when it deletes the %s', async (target) => {
    const { store, repository, fileStore } = await startStoreWithBoards();
    const copy = await store.set(duplicateBoardAtom, house.id);

    await store.set(deleteBoardAtom, target === 'copy' ? copy.id : house.id);
    await startStore(repository, { fileStore });

    expect([...fileStore.storedFiles.keys()]).toEqual(HOUSE_IMAGE_PATHS);
  });

  it('keeps the queued edits if the deletion fails', async () => {
    const { store, repository, editGarage } = await startStoreWithBoards();
    editGarage();
    repository.failWrites(1);

    await expect(store.set(deleteBoardAtom, garage.id)).rejects.toThrow('Injected write failure');

    expect((await store.set(loadBoardAtom, garage.id)).document).toEqual(createDocument([note]));
  });
});

describe('saveThumbnailPathAtom', () => {
  // With the clock stopped, every edit happens in the same millisecond.
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  async function startCapture() {
    const context = await startStoreWithBoards();
    context.editGarage();
    const { board } = await context.store.set(loadBoardAtom, garage.id);
    await context.store.set(flushSaveQueueAtom);
    const saveCapture = () => context.store.set(saveThumbnailPathAtom, board, 'images/new.png');
    return { ...context, saveCapture };
  }

  it('lists a capture of the current revision', async () => {
    const { saveCapture, getListedGarage } = await startCapture();

    expect(await saveCapture()).toBe(true);
    expect(getListedGarage()?.thumbnailPath).toBe('images/new.png');
  });

  it('refuses a capture made before a queued edit', async () => {
    const { editGarage, saveCapture, getListedGarage } = await startCapture();
    editGarage();

    expect(await saveCapture()).toBe(false);
    expect(getListedGarage()?.thumbnailPath).toBeNull();
  });

  it('refuses a capture made before a written edit', async () => {
    const { store, editGarage, saveCapture, getListedGarage } = await startCapture();
    editGarage();
    await store.set(flushSaveQueueAtom);

    expect(await saveCapture()).toBe(false);
    expect(getListedGarage()?.thumbnailPath).toBeNull();
  });
});
