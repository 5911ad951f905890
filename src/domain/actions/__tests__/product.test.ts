import {
  applyAction,
  createActionContext,
  createDocument,
  createItemElement,
  createLabel,
  createProduct,
} from '@test/records';

import { getFrame } from '../../geometry/frame';
import { MAX_LABEL_COUNT } from '../../limits';
import type { ProductInput } from '../../product/productForm';
import type { ItemElement } from '../../records';
import { addProduct, editProduct, setProductIncluded } from '../product';

const CENTER = { x: 500, y: 300 };
const PORTRAIT_PHOTO = { imagePath: 'images/new.jpg', newPhotoAspectRatio: 0.5 };

function createInput(overrides: Partial<ProductInput> = {}): ProductInput {
  const { name, brand, priceMinor, quantity, url, imagePath, symbolId } = createProduct();
  const fields = { name, brand, priceMinor, quantity, url, imagePath, symbolId };
  return { ...fields, labelNames: [], newPhotoAspectRatio: null, ...overrides };
}

describe('addProduct', () => {
  function addItem(overrides: Partial<ProductInput>, document = createDocument()) {
    const { elements, labels } = applyAction(document, addProduct(createInput(overrides), CENTER));
    return { item: [...elements.values()].at(-1), labels: [...labels.values()] };
  }

  it('centres the item at the default size of its symbol', () => {
    const { item } = addItem({ symbolId: 'sofa' });

    expect(item).toMatchObject({ x: 400, y: 255, width: 200, height: 90 });
  });

  it.each([
    [0.5, { width: 100, height: 200 }],
    [2, { width: 200, height: 100 }],
    [400, { width: 200, height: 10 }],
  ])('sizes an item for a photo with the aspect ratio %d', (newPhotoAspectRatio, expected) => {
    const { item } = addItem({ imagePath: 'images/new.jpg', newPhotoAspectRatio });

    expect(item).toMatchObject(expected);
  });

  it('creates new labels in the same history entry', () => {
    const { item, labels } = addItem({ labelNames: ['Living', 'Must buy'] });

    expect(labels.map(({ name }) => name)).toEqual(['Living', 'Must buy']);
    expect(item).toMatchObject({ product: { labelIds: labels.map(({ id }) => id) } });
  });

  it('gives new labels distinct colours', () => {
    const { labels } = addItem({ labelNames: ['Living', 'Must buy'] });

    expect(new Set(labels.map(({ color }) => color)).size).toBe(2);
  });

  it('reuses a label whose name differs only in case', () => {
    const living = createLabel({ name: 'Living' });

    const { item } = addItem({ labelNames: ['living'] }, createDocument([], [living]));

    expect(item).toMatchObject({ product: { labelIds: [living.id] } });
  });

  it('throws if a new label exceeds the label limit', () => {
    const labels = Array.from({ length: MAX_LABEL_COUNT }, (_, index) =>
      createLabel({ name: `Label ${index}` }),
    );

    expect(() => addItem({ labelNames: ['Study'] }, createDocument([], labels))).toThrow(
      'up to 30 labels',
    );
  });
});

describe('editProduct', () => {
  const sofa = createItemElement({ x: 0, y: 0, width: 200, height: 90, rotation: 30 });
  const photoProduct = createProduct({ imagePath: 'images/old.jpg' });
  const photoSofa = createItemElement({ width: 200, height: 150, product: photoProduct });

  function editItem(item: ItemElement, overrides: Partial<ProductInput>) {
    const action = editProduct(item.id, createInput(overrides));
    return applyAction(createDocument([item]), action).elements.get(item.id);
  }

  it('keeps the product id and the include flag', () => {
    const product = createProduct({ includeInTotal: false });

    expect(editItem(createItemElement({ product }), { name: 'Couch' })).toMatchObject({
      product: { ...product, name: 'Couch' },
    });
  });

  it('resizes a default-sized symbol about its centre when the symbol changes', () => {
    const expectedFrame = { x: 60, y: 5, width: 80, height: 80, rotation: 30 };

    expect(editItem(sofa, { symbolId: 'armchair' })).toMatchObject(expectedFrame);
  });

  it.each([
    ['only text changes', sofa, { name: 'Armchair' }],
    ['the item is locked', { ...sofa, locked: true }, { symbolId: 'armchair' }],
    ['the user resized the item', { ...sofa, height: 95 }, { symbolId: 'armchair' }],
    ['a photo is added', sofa, PORTRAIT_PHOTO],
    ['the photo is replaced', photoSofa, PORTRAIT_PHOTO],
    ['the photo is removed', photoSofa, { imagePath: null }],
    ['a photo hides the new symbol', photoSofa, { imagePath: 'images/old.jpg', symbolId: 'rug' }],
  ] as const)('keeps the geometry if %s', (_, item, input) => {
    expect(editItem(item, input)).toMatchObject(getFrame(item));
  });

  it('returns no history entry if only the order of the labels differs', () => {
    const labels = [createLabel({ name: 'Living' }), createLabel({ name: 'Kitchen' })];
    const product = createProduct({ labelIds: labels.map(({ id }) => id) });
    const item = createItemElement({ product });

    const action = editProduct(item.id, createInput({ labelNames: ['Kitchen', 'Living'] }));

    expect(action(createActionContext(createDocument([item], labels)))).toBeNull();
  });
});

describe('setProductIncluded', () => {
  it('excludes the product of a locked item', () => {
    const item = createItemElement({ locked: true });

    const { elements } = applyAction(createDocument([item]), setProductIncluded(item.id, false));

    expect(elements.get(item.id)).toMatchObject({ product: { includeInTotal: false } });
  });

  it('names the product in the history entry', () => {
    const item = createItemElement();

    const entry = setProductIncluded(item.id, false)(createActionContext(createDocument([item])));

    expect(entry?.label).toBe('Exclude Sofa');
  });
});
