import type { Frame, Point, Viewport } from './geometry/types';
import type { SymbolId } from './symbols';

export interface Board {
  readonly id: string;
  readonly name: string;
  /** Epoch milliseconds, like every timestamp. */
  readonly createdAt: number;
  readonly updatedAt: number;
  readonly thumbnailPath: string | null;
  readonly viewport: Viewport;
}

/** An image file in app storage, with its size in pixels. */
export interface ImageFile {
  /** Relative to the document directory, whose absolute path changes between launches on iOS. */
  readonly imagePath: string;
  readonly naturalWidth: number;
  readonly naturalHeight: number;
}

export type RoomShape = 'rect' | 'lshape' | 'polygon';

export interface Room {
  readonly name: string;
  readonly shape: RoomShape;
  /** Vertices as fractions (0 to 1) of the element's width and height. */
  readonly points: readonly Point[];
  readonly fillColor: string;
}

export interface Product {
  readonly id: string;
  readonly name: string;
  readonly brand: string | null;
  /** In minor units of the currency in `Settings`. */
  readonly priceMinor: number | null;
  readonly quantity: number;
  readonly url: string | null;
  readonly imagePath: string | null;
  readonly includeInTotal: boolean;
  readonly symbolId: SymbolId;
  readonly labelIds: readonly string[];
}

export interface Note {
  readonly text: string;
  /** The paper colour of a sticky note, or the text colour of a text memo. */
  readonly color: string;
  /** In board units. */
  readonly fontSize: number;
}

interface ElementBase extends Frame {
  readonly id: string;
  /** Distinct within a board. A higher value is drawn on top. */
  readonly z: number;
  readonly locked: boolean;
  readonly createdAt: number;
  readonly updatedAt: number;
}

export interface FloorplanElement extends ElementBase {
  readonly kind: 'floorplan';
  readonly image: ImageFile;
}

export interface RoomElement extends ElementBase {
  readonly kind: 'room';
  readonly room: Room;
}

export interface ItemElement extends ElementBase {
  readonly kind: 'item';
  readonly product: Product;
}

/** A sticky note (`note`) or a text memo (`text`). */
export interface NoteElement extends ElementBase {
  readonly kind: 'note' | 'text';
  readonly note: Note;
}

export type BoardElement = FloorplanElement | RoomElement | ItemElement | NoteElement;

export type ElementKind = BoardElement['kind'];

export interface Label {
  readonly id: string;
  readonly name: string;
  readonly color: string;
  readonly order: number;
}

/** The contents of one board, by id. */
export interface BoardDocument {
  readonly elements: ReadonlyMap<string, BoardElement>;
  readonly labels: ReadonlyMap<string, Label>;
}

export interface Settings {
  /** An ISO 4217 code. */
  readonly currency: string;
  readonly snapToGrid: boolean;
}
