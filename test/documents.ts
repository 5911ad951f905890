import { range } from 'es-toolkit';

import type { Patch } from '@/domain/patch';
import type { BoardDocument } from '@/domain/records';

import {
  createDocument,
  createFloorplanElement,
  createItemElement,
  createLabel,
  createNoteElement,
  createProduct,
  createRoomElement,
} from './records';

/** Returns a document with every kind of element, and each optional field both set and unset. */
export function createFurnishedDocument(): BoardDocument {
  const living = createLabel({ name: 'Living' });
  const kitchen = createLabel({ name: 'Kitchen', color: '#4C88A8' });
  const fridge = createProduct({
    name: 'Fridge',
    brand: 'Nordlund',
    priceMinor: 150_000,
    quantity: 2,
    url: 'https://shop.example/fridge?c[]=Grey',
    imagePath: 'images/fridge.jpg',
    includeInTotal: false,
    symbolId: 'fridge',
    labelIds: [kitchen.id, living.id],
  });
  const elements = [
    createFloorplanElement({ z: -1, locked: true }),
    createRoomElement({ x: -0.1 - 0.2, y: 1 / 3, rotation: 359.99 }),
    createItemElement({ product: fridge }),
    createItemElement(),
    createNoteElement({ updatedAt: 1_799_529_000_123 }),
    createNoteElement({ kind: 'text' }),
  ];
  return createDocument(elements, [living, kitchen]);
}

/** Returns a document with one item for each of `prices`, in minor units. */
export function createPricedDocument(prices: readonly (number | null)[]): BoardDocument {
  return createDocument(
    prices.map((priceMinor) => createItemElement({ product: createProduct({ priceMinor }) })),
  );
}

/** Returns a document of priced, labelled items, the kind of element that has the most rows. */
export function createLargeDocument(elementCount: number): BoardDocument {
  const label = createLabel();
  const items = range(elementCount).map((index) =>
    createItemElement({ product: createProduct({ priceMinor: index, labelIds: [label.id] }) }),
  );
  return createDocument(items, [label]);
}

export function createDeletionPatch(
  elementIds: readonly string[],
  labelIds: readonly string[] = [],
): Patch {
  return {
    elements: new Map(elementIds.map((id) => [id, null])),
    labels: new Map(labelIds.map((id) => [id, null])),
  };
}

/** Returns a patch that adds or replaces the given elements and labels. */
export function createPatch(...records: Parameters<typeof createDocument>): Patch {
  return createDocument(...records);
}
