import { createFurnishedDocument, createPatch } from '@test/documents';
import { createBoard, createDocument, createNoteElement } from '@test/records';

import { openRepositoryWithBoard, REPOSITORIES } from './repositories';

describe.each(REPOSITORIES)('%s', (_name, openRepository) => {
  describe('boards', () => {
    it('has no boards initially', async () => {
      const repository = await openRepository();

      expect(await repository.listBoards()).toEqual([]);
    });

    it('loads a created board and its document unchanged', async () => {
      const document = createFurnishedDocument();
      const { repository, board } = await openRepositoryWithBoard(openRepository, document);

      expect(await repository.loadBoard(board.id)).toEqual({ board, document });
    });

    it('returns null for an unknown board id', async () => {
      const { repository } = await openRepositoryWithBoard(openRepository);

      expect(await repository.loadBoard('unknown')).toBeNull();
    });

    it('lists boards by descending updatedAt, then the last created first', async () => {
      const repository = await openRepository();
      const boards = [20, 30, 20].map((updatedAt) => createBoard({ updatedAt }));
      for (const board of boards) await repository.createBoard(board, createDocument());

      expect(await repository.listBoards()).toEqual([boards[1], boards[2], boards[0]]);
    });

    it('changes only the name in a rename', async () => {
      const { repository, board, loadRecord } = await openRepositoryWithBoard(openRepository);

      await repository.renameBoard(board.id, 'Loft');

      expect(await loadRecord()).toEqual({ ...board, name: 'Loft' });
    });

    it('keeps updatedAt and the thumbnail when it saves a viewport', async () => {
      const { repository, board, loadRecord } = await openRepositoryWithBoard(openRepository);
      const viewport = { x: -12.5, y: 1 / 3, zoom: 0.05 };

      await repository.saveViewport(board.id, viewport);

      expect(await loadRecord()).toEqual({ ...board, viewport });
    });

    it('deletes one board and leaves another unchanged', async () => {
      const { repository, board } = await openRepositoryWithBoard(
        openRepository,
        createFurnishedDocument(),
      );
      const other = { board: createBoard(), document: createFurnishedDocument() };
      await repository.createBoard(other.board, other.document);

      await repository.deleteBoard(board.id);

      expect(await repository.listBoards()).toEqual([other.board]);
      expect(await repository.loadBoard(other.board.id)).toEqual(other);
    });

    it('ignores writes to a deleted board', async () => {
      const { repository, board } = await openRepositoryWithBoard(openRepository);
      await repository.deleteBoard(board.id);

      await repository.applyPatch(board.id, createFurnishedDocument(), 2);
      await repository.saveViewport(board.id, board.viewport);
      await repository.renameBoard(board.id, 'Loft');
      await repository.saveThumbnailPath(board, 'images/capture.png');

      expect(await repository.listBoards()).toEqual([]);
      expect(await repository.listImagePaths()).toEqual([]);
    });
  });

  describe('saveThumbnailPath', () => {
    it('stores a capture of the current revision and keeps updatedAt', async () => {
      const { repository, board, loadRecord } = await openRepositoryWithBoard(openRepository);

      const isStored = await repository.saveThumbnailPath(board, 'images/capture.png');

      expect(isStored).toBe(true);
      expect(await loadRecord()).toEqual({ ...board, thumbnailPath: 'images/capture.png' });
    });

    it('refuses a capture made before a later edit', async () => {
      const { repository, board, loadRecord } = await openRepositoryWithBoard(openRepository);
      await repository.applyPatch(board.id, createPatch([createNoteElement()]), 2);

      const isStored = await repository.saveThumbnailPath(board, 'images/capture.png');

      expect(isStored).toBe(false);
      expect(await loadRecord()).toMatchObject({ thumbnailPath: null });
    });
  });

  describe('listImagePaths', () => {
    it('lists floor plans, product photos and thumbnails once each', async () => {
      const { repository } = await openRepositoryWithBoard(
        openRepository,
        createFurnishedDocument(),
      );
      await repository.createBoard(createBoard(), createFurnishedDocument());

      const imagePaths = await repository.listImagePaths();

      expect(imagePaths.sort()).toEqual([
        'images/fridge.jpg',
        'images/plan.png',
        'images/thumbnail.png',
      ]);
    });

    it('omits the paths of a deleted board', async () => {
      const { repository, board } = await openRepositoryWithBoard(
        openRepository,
        createFurnishedDocument(),
      );

      await repository.deleteBoard(board.id);

      expect(await repository.listImagePaths()).toEqual([]);
    });
  });
});
