import { deleteElement } from '@/domain/actions/element';
import { addFloorplan, replaceFloorplanImage } from '@/domain/actions/floorplan';
import { createMemoryFileStore } from '@test/memoryFileStore';
import { createMemoryRepository } from '@test/memoryRepository';
import {
  createBoard,
  createDocument,
  createFloorplanElement,
  createItemElement,
  createProduct,
} from '@test/records';
import { startStore } from '@test/startStore';

import { deleteBoardAtom, duplicateBoardAtom } from '../boards';
import { endBoardSessionAtom, startBoardSessionAtom } from '../boardSession';
import { commitActionAtom, undoAtom } from '../history';
import { deleteUnreferencedImagesAtom, retainImageAtom } from '../imageCleanup';
import { flushSaveQueueAtom } from '../saveQueue';

jest.mock('@/services/toasts');

const PLAN_PATH = 'images/plan.png';
const PHOTO_PATH = 'images/photo.jpeg';
const THUMBNAIL_PATH = 'images/thumbnail.png';
const NEW_IMAGE = { imagePath: 'images/new.png', naturalWidth: 800, naturalHeight: 400 };
const addNewFloorplan = addFloorplan(NEW_IMAGE, { x: 0, y: 0 });

/** Launches the app and opens a stored board that has a plan, a product photo and a thumbnail. */
async function openStoredBoard() {
  const floorplan = createFloorplanElement({ image: { ...NEW_IMAGE, imagePath: PLAN_PATH } });
  const item = createItemElement({ product: createProduct({ imagePath: PHOTO_PATH }) });
  const document = createDocument([floorplan, item]);
  const board = createBoard({ thumbnailPath: THUMBNAIL_PATH });
  const repository = createMemoryRepository();
  await repository.createBoard(board, document);
  const fileStore = createMemoryFileStore([PLAN_PATH, PHOTO_PATH, THUMBNAIL_PATH]);
  const store = await startStore(repository, { fileStore });
  store.set(startBoardSessionAtom, { board, document });

  return {
    store,
    repository,
    fileStore,
    board,
    floorplan,
    listFiles: () => [...fileStore.storedFiles.keys()],
    storeNewImage: () => fileStore.storedFiles.set(NEW_IMAGE.imagePath, new Uint8Array()),
  };
}

describe('image clean-up deletes', () => {
  it('only unreferenced files at startup', async () => {
    const { repository, fileStore, listFiles, storeNewImage } = await openStoredBoard();
    storeNewImage();

    await startStore(repository, { fileStore });

    expect(listFiles()).toEqual([PLAN_PATH, PHOTO_PATH, THUMBNAIL_PATH]);
  });

  it('a replaced plan and the outdated thumbnail when the board closes', async () => {
    const { store, floorplan, listFiles, storeNewImage } = await openStoredBoard();
    storeNewImage();
    store.set(commitActionAtom, replaceFloorplanImage(floorplan.id, NEW_IMAGE));

    await store.set(endBoardSessionAtom);

    expect(listFiles()).toEqual([PHOTO_PATH, NEW_IMAGE.imagePath]);
  });

  it('every file of a deleted board', async () => {
    const { store, board, listFiles } = await openStoredBoard();
    await store.set(endBoardSessionAtom);

    await store.set(deleteBoardAtom, board.id);

    expect(listFiles()).toEqual([]);
  });

  it('a retained file once it is released', async () => {
    const { store, listFiles, storeNewImage } = await openStoredBoard();
    const releaseImage = store.set(retainImageAtom, NEW_IMAGE.imagePath);
    storeNewImage();
    releaseImage();

    await store.set(deleteUnreferencedImagesAtom);

    expect(listFiles()).not.toContain(NEW_IMAGE.imagePath);
  });
});

describe('image clean-up keeps', () => {
  it.each(['original', 'copy'])(
    'the images of a duplicate when the %s is deleted',
    async (role) => {
      const { store, board, listFiles } = await openStoredBoard();
      await store.set(endBoardSessionAtom);
      const copy = await store.set(duplicateBoardAtom, board.id);

      await store.set(deleteBoardAtom, role === 'copy' ? copy.id : board.id);

      expect(listFiles()).toEqual(expect.arrayContaining([PLAN_PATH, PHOTO_PATH]));
    },
  );

  it('a file that only a failed write refers to', async () => {
    const { store, repository, listFiles, storeNewImage } = await openStoredBoard();
    storeNewImage();
    store.set(commitActionAtom, addNewFloorplan);
    repository.failWrites(Infinity);

    await store.set(endBoardSessionAtom);

    expect(listFiles()).toContain(NEW_IMAGE.imagePath);
  });

  it('a file that only Undo can restore', async () => {
    const { store, floorplan, listFiles } = await openStoredBoard();
    store.set(commitActionAtom, deleteElement(floorplan.id));
    await store.set(flushSaveQueueAtom);

    await store.set(deleteUnreferencedImagesAtom);

    expect(listFiles()).toContain(PLAN_PATH);
  });

  it('a file that only Redo can restore', async () => {
    const { store, listFiles, storeNewImage } = await openStoredBoard();
    storeNewImage();
    store.set(commitActionAtom, addNewFloorplan);
    store.set(undoAtom);
    await store.set(flushSaveQueueAtom);

    await store.set(deleteUnreferencedImagesAtom);

    expect(listFiles()).toContain(NEW_IMAGE.imagePath);
  });

  it('a retained file', async () => {
    const { store, listFiles, storeNewImage } = await openStoredBoard();
    store.set(retainImageAtom, NEW_IMAGE.imagePath);
    storeNewImage();

    await store.set(deleteUnreferencedImagesAtom);

    expect(listFiles()).toContain(NEW_IMAGE.imagePath);
  });

  it('every file when the references cannot be read', async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    const { store, repository, listFiles, storeNewImage } = await openStoredBoard();
    storeNewImage();
    jest.spyOn(repository, 'listImagePaths').mockRejectedValue(new Error('database is locked'));

    await store.set(deleteUnreferencedImagesAtom);

    expect(listFiles()).toEqual([PLAN_PATH, PHOTO_PATH, THUMBNAIL_PATH, NEW_IMAGE.imagePath]);
  });

  it('a file that is stored while the references are being read', async () => {
    const { store, repository, listFiles, storeNewImage } = await openStoredBoard();
    const pathsInRecords = await repository.listImagePaths();
    jest.spyOn(repository, 'listImagePaths').mockImplementation(async () => {
      storeNewImage();
      return pathsInRecords;
    });

    await store.set(deleteUnreferencedImagesAtom);

    expect(listFiles()).toContain(NEW_IMAGE.imagePath);
  });

  it('a file whose pending write completes while the references are being read', async () => {
    const { store, repository, listFiles, storeNewImage } = await openStoredBoard();
    storeNewImage();
    store.set(commitActionAtom, addNewFloorplan);
    const pathsBeforeWrite = await repository.listImagePaths();
    jest.spyOn(repository, 'listImagePaths').mockImplementation(async () => {
      await store.set(flushSaveQueueAtom);
      return pathsBeforeWrite;
    });

    await store.set(deleteUnreferencedImagesAtom);

    expect(listFiles()).toContain(NEW_IMAGE.imagePath);
  });
});
