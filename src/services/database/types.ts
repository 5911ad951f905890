import type { Viewport } from '@/domain/geometry/types';
import type { Patch } from '@/domain/patch';
import type { Board, BoardDocument, Settings } from '@/domain/records';

export interface LoadedBoard {
  readonly board: Board;
  readonly document: BoardDocument;
}

/**
 * All stored records. Calls run one at a time, in the order in which they were made. A write is
 * stored whole or not at all, and does nothing if its board does not exist.
 */
export interface Repository {
  /** Returns `null` before the first `saveSettings`. */
  loadSettings(): Promise<Settings | null>;
  saveSettings(settings: Settings): Promise<void>;
  saveSnapToGrid(snapToGrid: boolean): Promise<void>;
  /** Returns the `priceMinor` of every product that has a price, on all boards. */
  listPrices(): Promise<number[]>;
  /** Stores `currency` and rescales every `priceMinor` to it from the stored currency. */
  changeCurrency(currency: string): Promise<void>;

  /** Returns the most recently edited board first. */
  listBoards(): Promise<Board[]>;
  /** Returns the elements in creation order, or `null` if the board does not exist. */
  loadBoard(boardId: string): Promise<LoadedBoard | null>;
  createBoard(board: Board, document: BoardDocument): Promise<void>;
  renameBoard(boardId: string, name: string): Promise<void>;
  deleteBoard(boardId: string): Promise<void>;
  /** Also sets the board's `updatedAt` and clears its `thumbnailPath`. No other write does. */
  applyPatch(boardId: string, patch: Patch, updatedAt: number): Promise<void>;
  saveViewport(boardId: string, viewport: Viewport): Promise<void>;
  /** Returns `false` and stores nothing if `capturedBoard.updatedAt` is not the stored value. */
  saveThumbnailPath(capturedBoard: Board, thumbnailPath: string): Promise<boolean>;

  /** Returns each path that a floor plan, product or thumbnail refers to, once. */
  listImagePaths(): Promise<string[]>;
}
