import type { ActionContext, BoardAction } from '@/domain/actions/types';
import { createDocument } from '@/domain/document';
import { applyPatch } from '@/domain/patch';
import type {
  Board,
  BoardDocument,
  FloorplanElement,
  ItemElement,
  Label,
  NoteElement,
  Product,
  RoomElement,
} from '@/domain/records';

let sequenceNumber = 0;

export function createId() {
  sequenceNumber += 1;
  return `id-${sequenceNumber}`;
}

/** Each element gets a higher z than those created before it. */
function createElementBase() {
  const frame = { x: 0, y: 0, width: 200, height: 100, rotation: 0 };
  return { id: createId(), ...frame, z: sequenceNumber, locked: false, createdAt: 1, updatedAt: 1 };
}

export function createBoard(overrides: Partial<Board> = {}): Board {
  return {
    id: createId(),
    name: 'New house',
    createdAt: 1,
    updatedAt: 1,
    thumbnailPath: null,
    viewport: { x: 0, y: 0, zoom: 1 },
    ...overrides,
  };
}

export function createProduct(overrides: Partial<Product> = {}): Product {
  return {
    id: createId(),
    name: 'Sofa',
    brand: null,
    priceMinor: null,
    quantity: 1,
    url: null,
    imagePath: null,
    includeInTotal: true,
    symbolId: 'sofa',
    labelIds: [],
    ...overrides,
  };
}

export function createLabel(overrides: Partial<Label> = {}): Label {
  return { id: createId(), name: 'Living', color: '#C9713F', order: sequenceNumber, ...overrides };
}

export function createFloorplanElement(
  overrides: Partial<FloorplanElement> = {},
): FloorplanElement {
  const image = { imagePath: 'images/plan.png', naturalWidth: 800, naturalHeight: 400 };
  return { ...createElementBase(), kind: 'floorplan', image, ...overrides };
}

export function createRoomElement(overrides: Partial<RoomElement> = {}): RoomElement {
  const points = [
    { x: 0, y: 0 },
    { x: 1, y: 0 },
    { x: 1, y: 1 },
    { x: 0, y: 1 },
  ];
  const room = { name: 'Kitchen', shape: 'rect', points, fillColor: '#EDB98A' } as const;
  return { ...createElementBase(), kind: 'room', room, ...overrides };
}

export function createItemElement(overrides: Partial<ItemElement> = {}): ItemElement {
  return { ...createElementBase(), kind: 'item', product: createProduct(), ...overrides };
}

export function createNoteElement(overrides: Partial<NoteElement> = {}): NoteElement {
  const note = { text: 'Measure the door', color: '#FBE7A1', fontSize: 24 };
  return { ...createElementBase(), kind: 'note', note, ...overrides };
}

export { createDocument };

export function createActionContext(
  document: BoardDocument,
  overrides: Partial<ActionContext> = {},
): ActionContext {
  return { document, now: 1000, createId, snapToGrid: false, ...overrides };
}

/** Returns `document` after `action`. */
export function applyAction(document: BoardDocument, action: BoardAction): BoardDocument {
  const entry = action(createActionContext(document));
  return entry ? applyPatch(document, entry.after) : document;
}
