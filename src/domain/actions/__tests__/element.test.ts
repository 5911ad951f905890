import {
  applyAction,
  createActionContext,
  createDocument,
  createItemElement,
  createNoteElement,
  createProduct,
} from '@test/records';

import { sortElementsByZ } from '../../layers';
import {
  copyElement,
  deleteElement,
  reorderElement,
  setElementLocked,
  transformElement,
} from '../element';

function runAction(action, ...elements) {
  return action(createActionContext(createDocument(elements)));
}

function getLayersAfter(action, ...elements) {
  return sortElementsByZ(applyAction(createDocument(elements), action));
}

describe('transformElement', () => {
  it('changes the frame and the timestamp', () => {
    const item = createItemElement();

    const layers = getLayersAfter(transformElement(item.id, 'move', { ...item, x: 40 }), item);

    expect(layers).toEqual([{ ...item, x: 40, updatedAt: 1000 }]);
  });

  it('names the action and the element', () => {
    const item = createItemElement();

    const entry = runAction(transformElement(item.id, 'rotate', { ...item, rotation: 15 }), item);

    expect(entry.label).toBe('Rotate Sofa');
  });

  it('creates no entry for a difference within floating-point error', () => {
    const item = createItemElement();

    expect(runAction(transformElement(item.id, 'resize', { ...item, x: 1e-12 }), item)).toBeNull();
  });
});

describe('a locked element', () => {
  const item = createItemElement({ locked: true });

  it.each([
    ['transformed', transformElement(item.id, 'move', { ...item, x: 40 })],
    ['deleted', deleteElement(item.id)],
  ])('cannot be %s', (_, action) => {
    expect(runAction(action, item)).toBeNull();
  });

  it('can be unlocked', () => {
    expect(getLayersAfter(setElementLocked(item.id, false), item)[0].locked).toBe(false);
  });

  it('has an unlocked copy', () => {
    expect(getLayersAfter(copyElement(item.id), item)[1].locked).toBe(false);
  });
});

describe('copyElement', () => {
  it('puts the copy on top, offset by 20 units', () => {
    const note = createNoteElement({ x: 3, y: 4 });

    const layers = getLayersAfter(copyElement(note.id), note, createItemElement());

    expect(layers[2]).toMatchObject({ x: 23, y: 24, note: note.note });
  });

  it('creates a new product with the same fields and labels', () => {
    const product = createProduct({ priceMinor: 89_000, labelIds: ['living'] });
    const item = createItemElement({ product });

    const [, copy] = getLayersAfter(copyElement(item.id), item);

    expect(copy.product).toEqual({ ...product, id: expect.not.stringMatching(`^${product.id}$`) });
  });
});

describe('reorderElement', () => {
  const [bottom, middle, top] = [1, 5, 9].map((z) => createNoteElement({ z }));

  it.each([
    ['forward', [bottom, top, middle]],
    ['backward', [middle, bottom, top]],
  ])('swaps z with the next element %s', (direction, expectedLayers) => {
    const layers = getLayersAfter(reorderElement(middle.id, direction), bottom, middle, top);

    expect(layers.map(({ id }) => id)).toEqual(expectedLayers.map(({ id }) => id));
  });

  it.each([
    ['forward', top],
    ['backward', bottom],
  ])('creates no entry without an element further %s', (direction, element) => {
    expect(runAction(reorderElement(element.id, direction), bottom, middle, top)).toBeNull();
  });
});

it('creates no entry for an element that is not in the document', () => {
  expect(runAction(deleteElement('unknown'))).toBeNull();
});
