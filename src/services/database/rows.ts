import type {
  Board,
  BoardElement,
  FloorplanElement,
  ImageFile,
  ItemElement,
  Label,
  Note,
  NoteElement,
  Product,
  Room,
  RoomElement,
  Settings,
} from '@/domain/records';

export type SettingsRow = ReturnType<typeof encodeSettings>;
export type BoardRow = ReturnType<typeof encodeBoard>;
export type ElementRow = ReturnType<typeof encodeElement>;
export type FloorplanRow = ReturnType<typeof encodeFloorplan>;
export type RoomRow = ReturnType<typeof encodeRoom>;
export type NoteRow = ReturnType<typeof encodeNote>;
export type ProductRow = ReturnType<typeof encodeProduct>;
export type ProductLabelRow = ReturnType<typeof encodeProductLabels>[number];
export type LabelRow = ReturnType<typeof encodeLabel>;

/**
 * Text that the user typed is stored as a JSON string. The native bindings pass C strings in
 * UTF-8, which end at a NUL character and cannot hold a lone surrogate; JSON escapes both.
 */
export function encodeText(text: string): string {
  return JSON.stringify(text);
}

function decodeText(json: string): string {
  return JSON.parse(json);
}

export function encodeSettings({ currency, snapToGrid }: Settings) {
  return { id: 1, currency, snapToGrid: Number(snapToGrid) };
}

export function decodeSettings({ currency, snapToGrid }: SettingsRow): Settings {
  return { currency, snapToGrid: Boolean(snapToGrid) };
}

export function encodeBoard({ id, name, createdAt, updatedAt, thumbnailPath, viewport }: Board) {
  return {
    id,
    name: encodeText(name),
    createdAt,
    updatedAt,
    thumbnailPath,
    viewportX: viewport.x,
    viewportY: viewport.y,
    viewportZoom: viewport.zoom,
  };
}

export function decodeBoard({ name, viewportX, viewportY, viewportZoom, ...row }: BoardRow): Board {
  const viewport = { x: viewportX, y: viewportY, zoom: viewportZoom };
  return { ...row, name: decodeText(name), viewport };
}

export function encodeElement(element: BoardElement, boardId: string) {
  const { id, kind, x, y, width, height, rotation, z, createdAt, updatedAt } = element;
  const locked = Number(element.locked);
  return { id, boardId, kind, x, y, width, height, rotation, z, locked, createdAt, updatedAt };
}

/** Returns the fields that all kinds of element share. */
export function decodeElementBase(row: ElementRow) {
  const { id, x, y, width, height, rotation, z, createdAt, updatedAt } = row;
  const locked = Boolean(row.locked);
  return { id, x, y, width, height, rotation, z, locked, createdAt, updatedAt };
}

export function encodeFloorplan({ id, image }: FloorplanElement) {
  const { imagePath, naturalWidth, naturalHeight } = image;
  return { elementId: id, imagePath, naturalWidth, naturalHeight };
}

export function decodeFloorplan(row: FloorplanRow): ImageFile {
  const { imagePath, naturalWidth, naturalHeight } = row;
  return { imagePath, naturalWidth, naturalHeight };
}

export function encodeRoom({ id, room }: RoomElement) {
  return {
    elementId: id,
    name: encodeText(room.name),
    shape: room.shape,
    points: JSON.stringify(room.points),
    fillColor: room.fillColor,
  };
}

export function decodeRoom({ name, shape, points, fillColor }: RoomRow): Room {
  return { name: decodeText(name), shape, points: JSON.parse(points), fillColor };
}

export function encodeNote({ id, kind, note }: NoteElement) {
  return {
    elementId: id,
    text: encodeText(note.text),
    style: kind === 'note' ? 'sticky' : 'text',
    color: note.color,
    fontSize: note.fontSize,
  };
}

export function decodeNote({ text, color, fontSize }: NoteRow): Note {
  return { text: decodeText(text), color, fontSize };
}

export function encodeProduct({ id, product }: ItemElement, boardId: string) {
  return {
    id: product.id,
    boardId,
    elementId: id,
    name: encodeText(product.name),
    brand: product.brand === null ? null : encodeText(product.brand),
    priceMinor: product.priceMinor,
    quantity: product.quantity,
    url: product.url === null ? null : encodeText(product.url),
    imagePath: product.imagePath,
    includeInTotal: Number(product.includeInTotal),
    symbolId: product.symbolId,
  };
}

export function encodeProductLabels({ product }: ItemElement) {
  return product.labelIds.map((labelId, labelIndex) => ({
    productId: product.id,
    labelId,
    labelIndex,
  }));
}

/** `labelRows` are sorted by `labelIndex`. */
export function decodeProduct(row: ProductRow, labelRows: readonly ProductLabelRow[]): Product {
  return {
    id: row.id,
    name: decodeText(row.name),
    brand: row.brand === null ? null : decodeText(row.brand),
    priceMinor: row.priceMinor,
    quantity: row.quantity,
    url: row.url === null ? null : decodeText(row.url),
    imagePath: row.imagePath,
    includeInTotal: Boolean(row.includeInTotal),
    symbolId: row.symbolId,
    labelIds: labelRows.map(({ labelId }) => labelId),
  };
}

export function encodeLabel({ id, name, color, order }: Label, boardId: string) {
  return { id, boardId, name: encodeText(name), color, order };
}

export function decodeLabel({ id, name, color, order }: LabelRow): Label {
  return { id, name: decodeText(name), color, order };
}
