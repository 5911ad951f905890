import {
  applyAction,
  createActionContext,
  createDocument,
  createItemElement,
  createLabel,
  createProduct,
} from '@test/records';

import { MAX_LABEL_COUNT } from '../../limits';
import { addLabel, deleteLabel, editLabel } from '../label';

const color = '#4C88A8';
const living = createLabel({ name: 'Living', order: 0 });
const kitchen = createLabel({ name: 'Kitchen', order: 4 });
const fridge = createItemElement({ product: createProduct({ labelIds: [living.id, kitchen.id] }) });
const document = createDocument([fridge], [living, kitchen]);

describe('addLabel', () => {
  it('orders the new label last', () => {
    const { labels } = applyAction(document, addLabel({ name: 'Study', color }));

    expect([...labels.values()].at(-1)).toMatchObject({ name: 'Study', color, order: 5 });
  });

  it('throws for a duplicate name', () => {
    expect(() => applyAction(document, addLabel({ name: 'living', color }))).toThrow(
      'You already have a label with this name',
    );
  });

  it('throws at the label limit', () => {
    const labels = Array.from({ length: MAX_LABEL_COUNT }, (_, index) =>
      createLabel({ name: `Label ${index}` }),
    );

    expect(() =>
      applyAction(createDocument([], labels), addLabel({ name: 'Study', color })),
    ).toThrow('up to 30 labels');
  });
});

describe('editLabel', () => {
  it('accepts the same name in another case', () => {
    const { labels } = applyAction(document, editLabel(living.id, { name: 'LIVING', color }));

    expect(labels.get(living.id)).toEqual({ ...living, name: 'LIVING', color });
  });

  it('throws for the name of another label', () => {
    expect(() => applyAction(document, editLabel(living.id, { name: 'kitchen', color }))).toThrow(
      'You already have a label with this name',
    );
  });

  it('returns no history entry for unchanged input', () => {
    const action = editLabel(living.id, { name: living.name, color: living.color });

    expect(action(createActionContext(document))).toBeNull();
  });
});

describe('deleteLabel', () => {
  it('removes the label from the board', () => {
    const { labels } = applyAction(document, deleteLabel(living.id));

    expect([...labels.values()]).toEqual([kitchen]);
  });

  it('keeps the other labels of a product', () => {
    const { elements } = applyAction(document, deleteLabel(living.id));

    expect(elements.get(fridge.id)).toMatchObject({ product: { labelIds: [kitchen.id] } });
  });

  it('records the label and its products for undo', () => {
    const entry = deleteLabel(living.id)(createActionContext(document));

    expect(entry?.before).toEqual(createDocument([fridge], [living]));
  });
});
