import { uniq } from 'es-toolkit';
import * as fc from 'fast-check';

import { setElementLocked } from '@/domain/actions/element';
import { getFrame } from '@/domain/geometry/frame';
import type { BoardDocument, BoardElement } from '@/domain/records';
import { createFurnishedDocument } from '@test/documents';
import { createMemoryRepository } from '@test/memoryRepository';
import { createBoard } from '@test/records';
import { startStore } from '@test/startStore';

import { startBoardSessionAtom } from '../boardSession';
import { cartAtom } from '../cart';
import { canUndoAtom, commitActionAtom, redoAtom, undoAtom } from '../history';
import { documentAtom } from '../openBoard';
import type { AppStore } from '../services';
import { setSnapToGridAtom } from '../settings';
import { editStepArbitrary, RUN_PARAMETERS, runEditStep, type EditStep } from './editSteps';

/** Fewer steps than the history holds, so that every one can be undone. */
const stepsArbitrary = fc.array(editStepArbitrary, { maxLength: 60, size: 'max' });

/** Runs `checkProperty` for random steps on a furnished board, with grid snap on and off. */
function assertForAnySteps(checkProperty: (store: AppStore, steps: EditStep[]) => void) {
  const property = fc.asyncProperty(stepsArbitrary, fc.boolean(), async (steps, snapToGrid) => {
    const store = await startStore(createMemoryRepository());
    await store.set(setSnapToGridAtom, snapToGrid);
    store.set(startBoardSessionAtom, { board: createBoard(), document: createFurnishedDocument() });
    checkProperty(store, steps);
  });
  return fc.assert(property, RUN_PARAMETERS);
}

function undoAllSteps(store: AppStore) {
  let undoCount = 0;
  for (; store.get(canUndoAtom); undoCount += 1) store.set(undoAtom);
  return undoCount;
}

function getGeometry(element?: BoardElement) {
  return element && { ...getFrame(element), points: 'room' in element && element.room.points };
}

function sumIncludedPrices({ elements }: BoardDocument) {
  let total = 0n;
  for (const element of elements.values()) {
    if (element.kind !== 'item' || !element.product.includeInTotal) continue;
    total += BigInt(element.product.priceMinor ?? 0) * BigInt(element.product.quantity);
  }
  return total;
}

describe('for any sequence of actions, undos and redos', () => {
  it('undoing all restores the initial document', async () => {
    await assertForAnySteps((store, steps) => {
      const initialDocument = store.get(documentAtom);
      for (const step of steps) runEditStep(store, step);

      undoAllSteps(store);

      expect(store.get(documentAtom)).toEqual(initialDocument);
    });
  });

  it('redoing all restores the final document', async () => {
    await assertForAnySteps((store, steps) => {
      for (const step of steps) runEditStep(store, step);
      const finalDocument = store.get(documentAtom);
      const undoCount = undoAllSteps(store);

      for (let index = 0; index < undoCount; index += 1) store.set(redoAtom);

      expect(store.get(documentAtom)).toEqual(finalDocument);
    });
  });

  it('z values stay distinct', async () => {
    await assertForAnySteps((store, steps) => {
      for (const step of steps) {
        runEditStep(store, step);

        const zValues = [...store.get(documentAtom).elements.values()].map(({ z }) => z);
        expect(zValues).toEqual(uniq(zValues));
      }
    });
  });

  it('a locked element keeps its geometry and is not deleted', async () => {
    await assertForAnySteps((store, steps) => {
      for (const elementId of store.get(documentAtom).elements.keys()) {
        store.set(commitActionAtom, setElementLocked(elementId, true));
      }
      for (const step of steps) {
        const elements = [...store.get(documentAtom).elements.values()];
        const lockedElements = elements.filter(({ locked }) => locked);

        runEditStep(store, step);

        const results = lockedElements.map(({ id }) => store.get(documentAtom).elements.get(id));
        expect(results.map(getGeometry)).toEqual(lockedElements.map(getGeometry));
      }
    });
  });

  it('the grand total equals an independent sum', async () => {
    await assertForAnySteps((store, steps) => {
      for (const step of steps) {
        runEditStep(store, step);

        const expectedTotal = sumIncludedPrices(store.get(documentAtom));
        expect(store.get(cartAtom).grandTotalMinor).toBe(expectedTotal);
      }
    });
  });
});
