import { mergePatches } from '@/domain/patch';
import { createDeletionPatch, createFurnishedDocument, createPatch } from '@test/documents';
import {
  createDocument,
  createFloorplanElement,
  createItemElement,
  createLabel,
  createNoteElement,
  createProduct,
  createRoomElement,
} from '@test/records';

import { openRepositoryWithBoard, REPOSITORIES } from './repositories';

const living = createLabel({ name: 'Living' });
const kitchen = createLabel({ name: 'Kitchen' });
const floorplan = createFloorplanElement();
const room = createRoomElement();
const note = createNoteElement();
const item = createItemElement({ product: createProduct({ labelIds: [living.id, kitchen.id] }) });
const itemDocument = createDocument([item], [living, kitchen]);

function relabelItem(labelIds: string[]) {
  return { ...item, product: { ...item.product, labelIds } };
}

describe.each(REPOSITORIES)('%s', (_name, openRepository) => {
  describe('applyPatch', () => {
    it('adds every kind of record', async () => {
      const { repository, board, loadDocument } = await openRepositoryWithBoard(openRepository);
      const document = createFurnishedDocument();

      await repository.applyPatch(board.id, document, 2);

      expect(await loadDocument()).toEqual(document);
    });

    it('sets updatedAt and clears the thumbnail', async () => {
      const { repository, board, loadRecord } = await openRepositoryWithBoard(openRepository);

      await repository.applyPatch(board.id, createPatch([note]), 2);

      expect(await loadRecord()).toEqual({ ...board, updatedAt: 2, thumbnailPath: null });
    });

    it('replaces the data of every kind of element', async () => {
      const document = createDocument([floorplan, room, note, item], [living, kitchen]);
      const { repository, board, loadDocument } = await openRepositoryWithBoard(
        openRepository,
        document,
      );
      const editedElements = [
        { ...floorplan, image: { imagePath: 'images/b.png', naturalWidth: 1, naturalHeight: 2 } },
        { ...room, room: { ...room.room, name: '', points: room.room.points.slice(1) } },
        { ...note, note: { text: 'Line 1\nLine 2', color: '#CFE5C3', fontSize: 48 } },
        { ...item, product: { ...item.product, priceMinor: 99_999_999_000, brand: 'Oakly' } },
      ];

      await repository.applyPatch(board.id, createPatch(editedElements), 2);

      expect(await loadDocument()).toEqual(createDocument(editedElements, [living, kitchen]));
    });

    it('keeps the product and labels of a moved item', async () => {
      const { repository, board, loadDocument } = await openRepositoryWithBoard(
        openRepository,
        itemDocument,
      );
      const movedItem = { ...item, x: 50 };

      await repository.applyPatch(board.id, createPatch([movedItem]), 2);

      expect(await loadDocument()).toEqual(createDocument([movedItem], [living, kitchen]));
    });

    it.each([
      ['reordered', [kitchen.id, living.id]],
      ['reduced', [kitchen.id]],
      ['empty', []],
    ])('stores %s labelIds', async (_description, labelIds) => {
      const { repository, board, loadDocument } = await openRepositoryWithBoard(
        openRepository,
        itemDocument,
      );
      const editedItem = relabelItem(labelIds);

      await repository.applyPatch(board.id, createPatch([editedItem]), 2);

      expect(await loadDocument()).toEqual(createDocument([editedItem], [living, kitchen]));
    });

    it('deletes a label and keeps the other label of its product', async () => {
      const { repository, board, loadDocument } = await openRepositoryWithBoard(
        openRepository,
        itemDocument,
      );
      const editedItem = relabelItem([kitchen.id]);
      const patch = mergePatches(createDeletionPatch([], [living.id]), createPatch([editedItem]));

      await repository.applyPatch(board.id, patch, 2);

      expect(await loadDocument()).toEqual(createDocument([editedItem], [kitchen]));
    });

    it('deletes an item and keeps its labels', async () => {
      const { repository, board, loadDocument } = await openRepositoryWithBoard(
        openRepository,
        itemDocument,
      );

      await repository.applyPatch(board.id, createDeletionPatch([item.id]), 2);

      expect(await loadDocument()).toEqual(createDocument([], [living, kitchen]));
    });

    it('restores a deleted item with its product and label links', async () => {
      const { repository, board, loadDocument } = await openRepositoryWithBoard(
        openRepository,
        itemDocument,
      );
      await repository.applyPatch(board.id, createDeletionPatch([item.id]), 2);

      await repository.applyPatch(board.id, createPatch([item]), 3);

      expect(await loadDocument()).toEqual(itemDocument);
    });

    it('ignores the deletion of records that were never stored', async () => {
      const { repository, board, loadDocument } = await openRepositoryWithBoard(
        openRepository,
        itemDocument,
      );

      await repository.applyPatch(board.id, createDeletionPatch(['unknown'], ['unknown']), 2);

      expect(await loadDocument()).toEqual(itemDocument);
    });

    it('swaps the names of two labels in one patch', async () => {
      const { repository, board, loadDocument } = await openRepositoryWithBoard(
        openRepository,
        itemDocument,
      );
      const swappedLabels = [
        { ...living, name: kitchen.name },
        { ...kitchen, name: living.name },
      ];

      await repository.applyPatch(board.id, createPatch([], swappedLabels), 2);

      expect(await loadDocument()).toEqual(createDocument([item], swappedLabels));
    });

    it('swaps the z of two elements in one patch', async () => {
      const document = createDocument([room, note]);
      const { repository, board, loadDocument } = await openRepositoryWithBoard(
        openRepository,
        document,
      );
      const swappedElements = [
        { ...room, z: note.z },
        { ...note, z: room.z },
      ];

      await repository.applyPatch(board.id, createPatch(swappedElements), 2);

      expect(await loadDocument()).toEqual(createDocument(swappedElements));
    });

    it('runs overlapping calls in the order in which they were made', async () => {
      const { repository, board, loadDocument } = await openRepositoryWithBoard(openRepository);
      const movedNote = { ...note, x: 50 };

      const [, firstDocument, , secondDocument] = await Promise.all([
        repository.applyPatch(board.id, createPatch([note]), 2),
        loadDocument(),
        repository.applyPatch(board.id, createPatch([movedNote]), 3),
        loadDocument(),
      ]);

      expect(firstDocument).toEqual(createDocument([note]));
      expect(secondDocument).toEqual(createDocument([movedNote]));
    });
  });

  describe('loadBoard', () => {
    it('orders elements by createdAt, then by insertion, whatever was edited last', async () => {
      const first = createNoteElement({ id: 'b', createdAt: 10, z: 3 });
      const second = createNoteElement({ id: 'c', createdAt: 20, z: 2 });
      const third = createNoteElement({ id: 'a', createdAt: 20, z: 1 });
      const document = createDocument([second, third]);
      const { repository, board, loadDocument } = await openRepositoryWithBoard(
        openRepository,
        document,
      );
      await repository.applyPatch(board.id, createPatch([{ ...second, x: 50 }, first]), 2);

      const { elements } = await loadDocument();

      expect([...elements.keys()]).toEqual([first.id, second.id, third.id]);
    });

    it.each([
      ['SQL', `O'Brien "); DROP TABLE--`],
      ['markup', '<b>x</b>'],
      ['Japanese and emoji', 'ソファ 🛋️'],
      ['a NUL character', 'before\0after'],
      ['lone surrogates', '\udc00 and \ud83d'],
      ['a byte order mark', '\ufeffSofa'],
      ['backslashes and line breaks', 'C:\\u0000\\n\r\n'],
      ['a numeral', '007.0'],
      ['the word null', 'null'],
    ])('returns %s as typed in every text field', async (_description, text) => {
      const product = createProduct({ name: text, brand: text, url: text });
      const document = createDocument(
        [
          { ...room, room: { ...room.room, name: text } },
          { ...note, note: { ...note.note, text } },
          { ...item, product },
        ],
        [{ ...living, name: text }],
      );
      const { repository, board } = await openRepositoryWithBoard(openRepository, document);
      await repository.renameBoard(board.id, text);

      const loadedBoard = await repository.loadBoard(board.id);

      expect(loadedBoard).toEqual({ board: { ...board, name: text }, document });
    });
  });
});
