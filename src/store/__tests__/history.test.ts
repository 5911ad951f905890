import { range } from 'es-toolkit';

import { copyElement, deleteElement, transformElement } from '@/domain/actions/element';
import { createMemoryRepository } from '@test/memoryRepository';
import {
  createBoard,
  createDocument,
  createItemElement,
  createLabel,
  createProduct,
} from '@test/records';
import { startStore } from '@test/startStore';

import { endBoardSessionAtom, startBoardSessionAtom } from '../boardSession';
import { canRedoAtom, canUndoAtom, commitActionAtom, redoAtom, undoAtom } from '../history';
import { documentAtom, productsAtom } from '../openBoard';
import { flushSaveQueueAtom } from '../saveQueue';
import { selectedElementAtom } from '../selection';
import { saveViewportAtom } from '../viewport';

const label = createLabel();
const item = createItemElement({ product: createProduct({ labelIds: [label.id] }) });
const document = createDocument([item], [label]);
const board = createBoard();

async function openBoard() {
  const repository = createMemoryRepository();
  await repository.createBoard(board, document);
  const store = await startStore(repository);
  store.set(startBoardSessionAtom, { board, document });

  async function loadSavedBoard() {
    await store.set(flushSaveQueueAtom);
    return repository.loadBoard(board.id);
  }

  return {
    store,
    repository,
    loadSavedBoard,
    moveItem: (x) => store.set(commitActionAtom, transformElement(item.id, 'move', { ...item, x })),
    getItemX: () => store.get(documentAtom).elements.get(item.id).x,
  };
}

it('restores a deleted item with its product and labels on undo', async () => {
  const { store } = await openBoard();
  store.set(commitActionAtom, deleteElement(item.id));

  store.set(undoAtom);

  expect(store.get(documentAtom)).toEqual(document);
});

it('applies an undone action again on redo', async () => {
  const { store, moveItem, getItemX } = await openBoard();
  moveItem(50);
  store.set(undoAtom);

  store.set(redoAtom);

  expect(getItemX()).toBe(50);
});

it('clears the redo stack on a new action', async () => {
  const { store, moveItem } = await openBoard();
  moveItem(50);
  store.set(undoAtom);

  moveItem(70);

  expect(store.get(canRedoAtom)).toBe(false);
});

it('undoes 100 of 101 actions', async () => {
  const { store, moveItem, getItemX } = await openBoard();
  range(1, 102).forEach((x) => moveItem(x));

  while (store.get(canUndoAtom)) store.set(undoAtom);

  expect(getItemX()).toBe(1);
});

it('records no entry for an action that changes nothing', async () => {
  const { store, moveItem } = await openBoard();

  moveItem(item.x);

  expect(store.get(canUndoAtom)).toBe(false);
});

it('saves an undo like any other change', async () => {
  const { store, moveItem, loadSavedBoard } = await openBoard();
  moveItem(50);
  await store.set(flushSaveQueueAtom);

  store.set(undoAtom);

  expect((await loadSavedBoard()).document).toEqual(document);
});

it('selects an added element', async () => {
  const { store } = await openBoard();

  store.set(commitActionAtom, copyElement(item.id));

  expect(store.get(selectedElementAtom)).toMatchObject({ x: 20, y: 20 });
});

it('keeps the identity of productsAtom when an item moves', async () => {
  const { store, moveItem } = await openBoard();
  const products = store.get(productsAtom);

  moveItem(50);

  expect(store.get(productsAtom)).toBe(products);
});

describe('a viewport change', () => {
  const viewport = { x: 5, y: 6, zoom: 2 };

  it('is saved without changing updatedAt', async () => {
    const { store, loadSavedBoard } = await openBoard();

    store.set(saveViewportAtom, viewport);

    expect((await loadSavedBoard()).board).toEqual({ ...board, viewport });
  });

  it('is not a history entry', async () => {
    const { store } = await openBoard();

    store.set(saveViewportAtom, viewport);

    expect(store.get(canUndoAtom)).toBe(false);
  });
});

describe('closing the board', () => {
  it('clears the history', async () => {
    const { store, moveItem } = await openBoard();
    moveItem(50);

    await store.set(endBoardSessionAtom);

    expect(store.get(canUndoAtom)).toBe(false);
  });

  it('writes the pending changes', async () => {
    const { store, repository, moveItem } = await openBoard();
    moveItem(50);

    await store.set(endBoardSessionAtom);

    expect((await repository.loadBoard(board.id)).document.elements.get(item.id).x).toBe(50);
  });
});
