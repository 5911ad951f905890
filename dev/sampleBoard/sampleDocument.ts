import { kebabCase } from 'es-toolkit';

import { createDocument } from '@/domain/document';
import { createRectAround, RELATIVE_CORNERS } from '@/domain/geometry/frame';
import type { BoardDocument, BoardElement, ImageFile, Product } from '@/domain/records';
import { SYMBOLS } from '@/domain/symbols';

import { SAMPLE_ITEMS, SAMPLE_LABELS, type SampleItem } from './items';
import { FLOOR_PLAN_RECT, SAMPLE_NOTES, SAMPLE_ROOMS } from './layout';

function createSampleId(description: string) {
  return `sample-${kebabCase(description)}`;
}

function createProduct(item: SampleItem, placementIndex: number): Product {
  const { name, symbolId, brand = null, priceMinor = null } = item;
  return {
    id: createSampleId(`product ${name} ${placementIndex}`),
    name,
    symbolId,
    brand,
    priceMinor,
    quantity: item.quantity ?? 1,
    includeInTotal: item.includeInTotal ?? true,
    url: brand === null ? null : `https://${kebabCase(brand)}.example/${kebabCase(name)}`,
    imagePath: null,
    labelIds: item.labelNames.map(createSampleId),
  };
}

function createItemContents(item: SampleItem) {
  return item.placements.map(([x, y, rotation], placementIndex) => ({
    kind: 'item' as const,
    ...createRectAround({ x, y }, item.size ?? SYMBOLS[item.symbolId]),
    rotation,
    product: createProduct(item, placementIndex),
  }));
}

export function createSampleDocument(image: ImageFile, now: number): BoardDocument {
  const contents = [
    { kind: 'floorplan' as const, ...FLOOR_PLAN_RECT, locked: true, image },
    ...SAMPLE_ROOMS.map(({ name, fillColor, ...rect }) => ({
      kind: 'room' as const,
      ...rect,
      room: { name, fillColor, shape: 'rect' as const, points: RELATIVE_CORNERS },
    })),
    ...SAMPLE_ITEMS.flatMap(createItemContents),
    ...SAMPLE_NOTES.map(({ kind, frame, note }) => ({ kind, ...frame, note })),
  ];
  const elements = contents.map((content, z): BoardElement => ({
    id: createSampleId(`element ${z}`),
    z,
    rotation: 0,
    locked: false,
    // The cart lists products in creation order.
    createdAt: now - contents.length + z,
    updatedAt: now,
    ...content,
  }));
  const labels = SAMPLE_LABELS.map((label, order) => ({
    id: createSampleId(label.name),
    ...label,
    order,
  }));

  return createDocument(elements, labels);
}
