import { invariant, isNotNil, orderBy, sortBy, uniq } from 'es-toolkit';

import { listImagePaths } from '@/domain/imageReferences';
import { rescalePrice } from '@/domain/money/rescalePrice';
import { applyPatch } from '@/domain/patch';
import type { Board, BoardDocument, BoardElement, Settings } from '@/domain/records';
import type { Repository } from '@/services/database/types';

import { createDocument } from './records';

export interface MemoryRepository extends Repository {
  /** Makes the next `failureCount` writes reject. `Infinity` fails all of them; 0 recovers. */
  failWrites(failureCount: number): void;
}

function rescaleElementPrice(element: BoardElement, fromCurrency: string, toCurrency: string) {
  if (element.kind !== 'item' || element.product.priceMinor === null) return element;
  const priceMinor = rescalePrice(element.product.priceMinor, fromCurrency, toCurrency);
  return { ...element, product: { ...element.product, priceMinor } };
}

export function createMemoryRepository(): MemoryRepository {
  const boards = new Map<string, Board>();
  const documents = new Map<string, BoardDocument>();
  let storedSettings: Settings | null = null;
  let remainingFailureCount = 0;

  async function runWrite<Result>(write: () => Result) {
    if (remainingFailureCount === 0) return write();
    remainingFailureCount -= 1;
    throw new Error('Injected write failure');
  }

  function updateBoard(boardId: string, changes: Partial<Board>) {
    const board = boards.get(boardId);
    if (board) boards.set(boardId, { ...board, ...changes });
  }

  return {
    failWrites: (failureCount) => {
      remainingFailureCount = failureCount;
    },

    loadSettings: async () => storedSettings,

    saveSettings: (settings) =>
      runWrite(() => {
        storedSettings = settings;
      }),

    saveSnapToGrid: (snapToGrid) =>
      runWrite(() => {
        storedSettings &&= { ...storedSettings, snapToGrid };
      }),

    listPrices: async () =>
      [...documents.values()]
        .flatMap(({ elements }) => [...elements.values()])
        .map((element) => (element.kind === 'item' ? element.product.priceMinor : null))
        .filter(isNotNil),

    changeCurrency: (currency) =>
      runWrite(() => {
        const settings = storedSettings;
        invariant(settings, `Cannot change currency to ${currency}: no settings are stored`);
        for (const [boardId, { elements, labels }] of documents) {
          const rescaledElements = [...elements.values()].map((element) =>
            rescaleElementPrice(element, settings.currency, currency),
          );
          documents.set(boardId, createDocument(rescaledElements, [...labels.values()]));
        }
        storedSettings = { ...settings, currency };
      }),

    listBoards: async () => orderBy([...boards.values()].reverse(), ['updatedAt'], ['desc']),

    loadBoard: async (boardId) => {
      const board = boards.get(boardId);
      const document = documents.get(boardId);
      if (!board || !document) return null;
      const elements = sortBy([...document.elements.values()], ['createdAt']);
      return { board, document: createDocument(elements, [...document.labels.values()]) };
    },

    createBoard: (board, document) =>
      runWrite(() => {
        boards.set(board.id, board);
        documents.set(board.id, document);
      }),

    renameBoard: (boardId, name) => runWrite(() => updateBoard(boardId, { name })),

    deleteBoard: (boardId) =>
      runWrite(() => {
        boards.delete(boardId);
        documents.delete(boardId);
      }),

    applyPatch: (boardId, patch, updatedAt) =>
      runWrite(() => {
        const document = documents.get(boardId);
        if (document) documents.set(boardId, applyPatch(document, patch));
        updateBoard(boardId, { updatedAt, thumbnailPath: null });
      }),

    saveViewport: (boardId, viewport) => runWrite(() => updateBoard(boardId, { viewport })),

    saveThumbnailPath: ({ id, updatedAt }, thumbnailPath) =>
      runWrite(() => {
        const isCurrent = boards.get(id)?.updatedAt === updatedAt;
        if (isCurrent) updateBoard(id, { thumbnailPath });
        return isCurrent;
      }),

    listImagePaths: async () => {
      const thumbnailPaths = [...boards.values()].map(({ thumbnailPath }) => thumbnailPath);
      const elementPaths = [...documents.values()].flatMap(listImagePaths);
      return uniq([...elementPaths, ...thumbnailPaths.filter(isNotNil)]);
    },
  };
}
