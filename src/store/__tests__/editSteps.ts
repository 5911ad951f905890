import * as fc from 'fast-check';

import {
  copyElement,
  deleteElement,
  reorderElement,
  setElementLocked,
  transformElement,
} from '@/domain/actions/element';
import { addFloorplan, replaceFloorplanImage } from '@/domain/actions/floorplan';
import { addLabel, deleteLabel, editLabel } from '@/domain/actions/label';
import { addNote, editNote } from '@/domain/actions/note';
import { addProduct, editProduct, setProductIncluded } from '@/domain/actions/product';
import { saveRoom } from '@/domain/actions/room';
import type { BoardAction } from '@/domain/actions/types';
import { UserFacingError } from '@/domain/errors';
import { MAX_ELEMENT_SIDE, MAX_PRICE_MAJOR, MAX_QUANTITY, MIN_ELEMENT_SIDE } from '@/domain/limits';
import type { BoardDocument } from '@/domain/records';
import { createRoomDraft } from '@/domain/roomDraft';

import { commitActionAtom, redoAtom, undoAtom } from '../history';
import { documentAtom } from '../openBoard';
import type { AppStore } from '../services';

const coordinate = fc.double({ min: -5000, max: 5000, noNaN: true });
const side = fc.double({ min: MIN_ELEMENT_SIDE, max: MAX_ELEMENT_SIDE, noNaN: true });
const pixelCount = fc.integer({ min: 1, max: 4096 });
const vertex = fc.record({ x: fc.nat(1000), y: fc.nat(1000) });
const text = fc.string({ unit: fc.constantFrom(...`a '"\\\n\0ソ🛋`, '\ud83d'), minLength: 1 });
const color = fc.constantFrom('#C9713F', '#4C88A8');
const imagePath = fc.constantFrom('images/a.png', 'images/b.jpg');
const labelName = fc.constantFrom('Living', 'living', 'Kitchen', 'Bedroom', 'Must buy');

/** Arguments for any action, of which each action uses a few. */
const inputArbitrary = fc.record({
  targetIndex: fc.nat(),
  isEnabled: fc.boolean(),
  point: fc.record({ x: coordinate, y: coordinate }),
  size: fc.record({ width: side, height: side }),
  rotation: fc.nat(359),
  vertices: fc.array(vertex, { minLength: 3, maxLength: 6 }),
  image: fc.record({ imagePath, naturalWidth: pixelCount, naturalHeight: pixelCount }),
  note: fc.record({ text, color, fontSize: fc.integer({ min: 10, max: 48 }) }),
  label: fc.record({ name: labelName, color }),
  product: fc.record({
    name: text,
    brand: fc.option(text),
    priceMinor: fc.option(fc.integer({ min: 0, max: MAX_PRICE_MAJOR * 1000 })),
    quantity: fc.integer({ min: 1, max: MAX_QUANTITY }),
    url: fc.option(fc.constant('https://shop.example/sofa')),
    imagePath: fc.option(imagePath),
    newPhotoAspectRatio: fc.constantFrom(null, 0.5, 4 / 3),
    symbolId: fc.constantFrom('sofa', 'rug', 'box'),
    labelNames: fc.array(labelName, { maxLength: 3 }),
  }),
});

type ActionInput = typeof inputArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

/** Picks one record of each type. An id is empty if there is no such record, which is a no-op. */
function selectTargets(document: BoardDocument, targetIndex: number) {
  const elements = [...document.elements.values()];
  const selectId = (records: { id: string }[]) => records[targetIndex % records.length]?.id ?? '';
  return {
    document,
    elementId: selectId(elements),
    floorplanId: selectId(elements.filter(({ kind }) => kind === 'floorplan')),
    roomId: selectId(elements.filter(({ kind }) => kind === 'room')),
    itemId: selectId(elements.filter(({ kind }) => kind === 'item')),
    noteId: selectId(elements.filter((element) => 'note' in element)),
    labelId: selectId([...document.labels.values()]),
  };
}

type ActionFactory = (input: ActionInput & ReturnType<typeof selectTargets>) => BoardAction;

const ACTION_FACTORIES: Record<string, ActionFactory> = {
  transform: ({ elementId, point, size, rotation }) =>
    transformElement(elementId, 'resize', { ...point, ...size, rotation }),
  lock: ({ elementId }) => setElementLocked(elementId, true),
  unlock: ({ elementId }) => setElementLocked(elementId, false),
  delete: ({ elementId }) => deleteElement(elementId),
  copy: ({ elementId }) => copyElement(elementId),
  bringForward: ({ elementId }) => reorderElement(elementId, 'forward'),
  sendBackward: ({ elementId }) => reorderElement(elementId, 'backward'),
  addFloorplan: ({ image, point }) => addFloorplan(image, point),
  replaceFloorplan: ({ floorplanId, image }) => replaceFloorplanImage(floorplanId, image),
  addRoom: ({ point, document }) => saveRoom(createRoomDraft('lshape', point, document)),
  editRoom: ({ roomId, point, document, vertices }) =>
    saveRoom({ ...createRoomDraft('polygon', point, document), elementId: roomId, vertices }),
  addNote: ({ note, size, point }) => addNote('note', note, size, point),
  addText: ({ note, size, point }) => addNote('text', note, size, point),
  editNote: ({ noteId, note, size }) => editNote(noteId, note, size),
  addProduct: ({ product, point }) => addProduct(product, point),
  editProduct: ({ itemId, product }) => editProduct(itemId, product),
  includeProduct: ({ itemId, isEnabled }) => setProductIncluded(itemId, isEnabled),
  addLabel: ({ label }) => addLabel(label),
  editLabel: ({ labelId, label }) => editLabel(labelId, label),
  deleteLabel: ({ labelId }) => deleteLabel(labelId),
};

export interface EditStep {
  readonly name: string;
  readonly input: ActionInput;
}

/** Any domain action, an undo or a redo. */
export const editStepArbitrary: fc.Arbitrary<EditStep> = fc.record({
  name: fc.oneof(
    { arbitrary: fc.constantFrom(...Object.keys(ACTION_FACTORIES)), weight: 3 },
    { arbitrary: fc.constantFrom('undo', 'redo'), weight: 1 },
  ),
  input: inputArbitrary,
});

export function runEditStep(store: AppStore, { name, input }: EditStep): void {
  const createAction = ACTION_FACTORIES[name];
  if (!createAction) {
    store.set(name === 'undo' ? undoAtom : redoAtom);
    return;
  }
  const targets = selectTargets(store.get(documentAtom), input.targetIndex);
  try {
    store.set(commitActionAtom, createAction({ ...input, ...targets }));
  } catch (error) {
    // A refusal, such as that of a duplicate label name, is a valid result.
    if (!(error instanceof UserFacingError)) throw error;
  }
}

/** The time limit ends shrinking, which can otherwise run for many minutes after a failure. */
export const RUN_PARAMETERS = {
  seed: 1,
  numRuns: 40,
  interruptAfterTimeLimit: 90_000,
  markInterruptAsFailure: true,
};
