import { intersection } from 'es-toolkit';

import { createFurnishedDocument } from '@test/documents';
import { createBoard, createDocument, createId } from '@test/records';

import { duplicateBoard } from '../duplicateBoard';
import type { BoardDocument } from '../records';

const context = { now: 5000, createId, existingNames: [] };

function listIds({ elements, labels }: BoardDocument) {
  const items = [...elements.values()].filter((element) => element.kind === 'item');
  return [...elements.keys(), ...labels.keys(), ...items.map(({ product }) => product.id)];
}

/** Blanks the ids of the records, and replaces each label link with the label's name. */
function removeIds({ elements, labels }: BoardDocument) {
  return [...elements.values(), ...labels.values()].map((record) => {
    if (!('product' in record)) return { ...record, id: '' };
    const labelIds = record.product.labelIds.map((id) => labels.get(id)?.name);
    return { ...record, id: '', product: { ...record.product, id: '', labelIds } };
  });
}

describe('duplicateBoard', () => {
  it('creates a new board record with the viewport of the source', () => {
    const source = createBoard({
      thumbnailPath: 'images/a.png',
      viewport: { x: 1, y: 2, zoom: 3 },
    });

    const copy = duplicateBoard(source, createDocument(), { ...context, createId: () => 'copy' });

    expect(copy.board).toEqual({
      id: 'copy',
      name: 'New house copy',
      createdAt: 5000,
      updatedAt: 5000,
      thumbnailPath: null,
      viewport: source.viewport,
    });
  });

  it('gives every element, product and label a distinct new id', () => {
    const source = createFurnishedDocument();

    const { document } = duplicateBoard(createBoard(), source, context);

    expect(new Set(listIds(document)).size).toBe(listIds(source).length);
    expect(intersection(listIds(document), listIds(source))).toEqual([]);
  });

  it('keeps the data, the order and the label links of the records', () => {
    const source = createFurnishedDocument();

    const { document } = duplicateBoard(createBoard(), source, context);

    expect(removeIds(document)).toEqual(removeIds(source));
  });

  it.each([
    ['Flat', ['Flat'], 'Flat copy'],
    ['Flat', ['Flat', 'Flat copy', 'Flat copy 2'], 'Flat copy 3'],
    ['a'.repeat(60), [], `${'a'.repeat(55)} copy`],
    ['a'.repeat(60), [`${'a'.repeat(55)} copy`], `${'a'.repeat(53)} copy 2`],
    [`${'a'.repeat(54)} house`, [], `${'a'.repeat(54)} copy`],
    ['🏠'.repeat(60), [], `${'🏠'.repeat(55)} copy`],
  ])('names the copy of %s, given the names %j', (name, existingNames, expected) => {
    const source = createBoard({ name });

    const { board } = duplicateBoard(source, createDocument(), { ...context, existingNames });

    expect(board.name).toBe(expected);
  });
});
