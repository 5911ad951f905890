import { fireEvent, screen } from '@testing-library/react-native';

import { MAX_LABEL_COUNT } from '@/domain/limits';
import { labelsAtom } from '@/store/openBoard';
import { enterText, pressButton } from '@test/interactions';
import { createDocument, createItemElement, createLabel, createProduct } from '@test/records';
import { renderComponent } from '@test/render';

import { LabelsScreen } from '../LabelsScreen';

const living = createLabel({ name: 'Living' });
const kitchen = createLabel({ name: 'Kitchen' });
const sofa = createItemElement({ product: createProduct({ labelIds: [living.id] }) });

async function renderLabels(document = createDocument([sofa], [living, kitchen])) {
  const { store } = await renderComponent(<LabelsScreen />, { document });
  return { getLabels: () => store.get(labelsAtom) };
}

describe('LabelsScreen', () => {
  it('shows the empty state for a board without labels', async () => {
    await renderLabels(createDocument());

    expect(screen.getByText('No labels yet')).toBeOnTheScreen();
  });

  it('shows the item count of each label', async () => {
    await renderLabels();

    expect(screen.getByRole('button', { name: 'Edit Living, 1 item' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Edit Kitchen, No items' })).toBeOnTheScreen();
  });

  it('creates a label', async () => {
    const { getLabels } = await renderLabels();
    await pressButton('Create label');

    await enterText('Label name', ' Study ');
    await pressButton('Create');

    expect(getLabels().map(({ name }) => name)).toEqual(['Living', 'Kitchen', 'Study']);
  });

  it('shows an error for a duplicate name', async () => {
    await renderLabels();
    await pressButton('Create label');

    await enterText('Label name', 'living ');
    await pressButton('Create');

    expect(screen.getByRole('alert')).toHaveTextContent('You already have a label with this name');
  });

  it('renames a label', async () => {
    const { getLabels } = await renderLabels();
    await pressButton('Edit Living, 1 item');

    await enterText('Label name', 'Lounge');
    await pressButton('Save');

    expect(getLabels()).toEqual([{ ...living, name: 'Lounge' }, kitchen]);
  });

  it('recolours a label', async () => {
    const { getLabels } = await renderLabels();
    await pressButton('Edit Living, 1 item');

    fireEvent.press(screen.getByRole('radio', { name: 'Teal' }));
    await pressButton('Save');

    expect(getLabels()).toEqual([{ ...living, color: '#36948B' }, kitchen]);
  });

  it('deletes a label after confirmation', async () => {
    const { getLabels } = await renderLabels();

    await pressButton('Delete Living');
    await pressButton('Delete');

    expect(getLabels()).toEqual([kitchen]);
  });

  it('keeps a label if the confirmation is cancelled', async () => {
    const { getLabels } = await renderLabels();

    await pressButton('Delete Living');
    await pressButton('Cancel');

    expect(getLabels()).toEqual([living, kitchen]);
  });

  it('disables Create label and names the limit once it is reached', async () => {
    const labels = Array.from({ length: MAX_LABEL_COUNT }, (_, index) =>
      createLabel({ name: `Label ${index}` }),
    );

    await renderLabels(createDocument([], labels));

    expect(screen.getByRole('button', { name: 'Create label' })).toBeDisabled();
    expect(screen.getByText(/up to 30 labels/)).toBeOnTheScreen();
  });
});
