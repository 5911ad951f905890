import { fireEvent, screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';

import { MAX_LABEL_COUNT } from '@/domain/limits';
import { createFakePermissions } from '@test/fakeServices';
import { enterText, pressButton } from '@test/interactions';
import { createDocument, createLabel } from '@test/records';
import { renderEditor } from '@test/renderApp';
import { advanceTime } from '@test/timers';

async function fillFields(textByLabel: Record<string, string>) {
  for (const [label, text] of Object.entries(textByLabel)) {
    await enterText(label, text);
  }
}

async function openNewItemForm(...args: Parameters<typeof renderEditor>) {
  const editor = await renderEditor(...args);
  await pressButton('Add item');
  return editor;
}

async function addLabel(name: string) {
  await pressButton('Add label');
  await enterText('Label name', name);
  await pressButton('Add');
}

function getLastFocusedLabel() {
  return jest.mocked(TextInput.prototype.focus).mock.contexts.at(-1)?.props['aria-label'];
}

describe('saving', () => {
  it('stores the parsed fields', async () => {
    const { loadSavedElements } = await openNewItemForm();
    await fillFields({
      Name: ' Sofa ',
      Brand: 'Nordlund',
      Price: '$1,299.5',
      Quantity: '２',
      Link: 'Sofa https://s.example/d/7Qx',
    });

    await pressButton('Save');

    const product = {
      name: 'Sofa',
      brand: 'Nordlund',
      priceMinor: 129_950,
      quantity: 2,
      url: 'https://s.example/d/7Qx',
    };
    expect(await loadSavedElements()).toMatchObject([{ product }]);
  });

  it('adds one item for a double tap on Save', async () => {
    const { loadSavedElements } = await openNewItemForm();
    await enterText('Name', 'Sofa');
    const saveButton = screen.getByRole('button', { name: 'Save' });

    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await advanceTime(0);

    expect(await loadSavedElements()).toHaveLength(1);
  });

  it('discards the item and its new label on Cancel', async () => {
    const { loadSavedDocument } = await openNewItemForm();
    await enterText('Name', 'Sofa');
    await addLabel('Living');

    await pressButton('Cancel');

    expect(await loadSavedDocument()).toEqual(createDocument());
  });
});

describe('validation', () => {
  it('shows the error of every invalid field', async () => {
    await openNewItemForm();
    await enterText('Link', 'abc');

    await pressButton('Save');

    expect(screen.getByText('Enter a name')).toBeOnTheScreen();
    expect(screen.getByText('Enter a valid link')).toBeOnTheScreen();
    expect(screen.getByText('Links start with https://')).toBeOnTheScreen();
  });

  it('focuses the first invalid field', async () => {
    await openNewItemForm();
    await fillFields({ Name: 'Sofa', Price: 'abc', Link: 'abc' });

    await pressButton('Save');

    expect(getLastFocusedLabel()).toBe('Price');
  });
});

describe('fields', () => {
  it.each([
    ['Name', 'Brand'],
    ['Brand', 'Price'],
    ['Price', 'Quantity'],
    ['Quantity', 'Link'],
  ])('moves the focus from %s to %s on Next', async (label, expectedLabel) => {
    await openNewItemForm();

    fireEvent(screen.getByLabelText(label), 'submitEditing');
    await advanceTime(0);

    expect(getLastFocusedLabel()).toBe(expectedLabel);
  });

  it.each([
    ['$1299.5', '1,299.50'],
    ['12.345', '12.345'],
  ])('shows the price %j as %j after blur', async (text, expected) => {
    await openNewItemForm();
    await enterText('Price', text);

    fireEvent(screen.getByLabelText('Price'), 'blur');

    expect(screen.getByLabelText('Price')).toHaveDisplayValue(expected);
  });

  it('steps a typed quantity', async () => {
    await openNewItemForm();
    await enterText('Quantity', '5');

    await pressButton('Increase quantity');

    expect(screen.getByLabelText('Quantity')).toHaveDisplayValue('6');
  });
});

describe('symbol', () => {
  it('follows the name', async () => {
    await openNewItemForm();

    await enterText('Name', 'Velvet couch');

    expect(screen.getByRole('radio', { name: 'Sofa' })).toBeChecked();
  });

  it('stops following the name once one is picked', async () => {
    await openNewItemForm();
    fireEvent.press(screen.getByRole('radio', { name: 'Armchair' }));

    await enterText('Name', 'Velvet couch');

    expect(screen.getByRole('radio', { name: 'Armchair' })).toBeChecked();
  });
});

describe('labels', () => {
  it('selects the existing label for a duplicate name', async () => {
    await openNewItemForm(createDocument([], [createLabel({ name: 'Living' })]));

    await addLabel('living ');

    expect(screen.getByRole('checkbox', { checked: true })).toHaveAccessibleName('Living');
  });

  it('saves a label that was typed but not confirmed', async () => {
    const { loadSavedDocument } = await openNewItemForm();
    await pressButton('Add label');
    await fillFields({ Name: 'Sofa', 'Label name': 'Living' });

    await pressButton('Save');

    const { labels } = await loadSavedDocument();
    expect([...labels.values()]).toMatchObject([{ name: 'Living' }]);
  });

  it('replaces Add label with the limit when a new label reaches it', async () => {
    const labels = Array.from({ length: MAX_LABEL_COUNT - 1 }, (_, index) =>
      createLabel({ name: `Label ${index}` }),
    );
    await openNewItemForm(createDocument([], labels));

    await addLabel('Study');

    expect(screen.queryByRole('button', { name: 'Add label' })).not.toBeOnTheScreen();
    expect(screen.getByText(/up to 30 labels/)).toBeOnTheScreen();
  });
});

describe('photo', () => {
  it.each([
    ['Choose photo', 'library'],
    ['Take photo', 'camera'],
  ])('opens the picker for %s', async (buttonName, expectedSource) => {
    const { services } = await openNewItemForm();

    await pressButton(buttonName);

    expect(services.pickImage).toHaveBeenCalledWith(expectedSource);
  });

  it('gives the item the aspect ratio of the photo', async () => {
    const { loadSavedElements } = await openNewItemForm();
    await enterText('Name', 'Sofa');
    await pressButton('Choose photo');

    await pressButton('Save');

    expect(await loadSavedElements()).toMatchObject([
      { width: 200, height: 100, product: { imagePath: expect.any(String) } },
    ]);
  });

  it('saves no photo after Remove photo', async () => {
    const { loadSavedElements } = await openNewItemForm();
    await enterText('Name', 'Sofa');
    await pressButton('Choose photo');

    await pressButton('Remove photo');
    await pressButton('Save');

    expect(await loadSavedElements()).toMatchObject([
      { width: 200, height: 90, product: { imagePath: null } },
    ]);
  });

  it('deletes the photo of a cancelled form when the board closes', async () => {
    const { services } = await openNewItemForm();
    await pressButton('Choose photo');
    expect(services.fileStore.storedFiles.size).toBe(1);

    await pressButton('Cancel');
    await pressButton('Back');

    expect(services.fileStore.storedFiles.size).toBe(0);
  });

  it('stays open on Save while a photo is being processed', async () => {
    const downscaleImage = () => new Promise<never>(() => {});
    await openNewItemForm(createDocument(), { services: { downscaleImage } });
    await enterText('Name', 'Sofa');
    await pressButton('Choose photo');

    await pressButton('Save');

    expect(screen.getByRole('heading', { name: 'New item' })).toBeOnTheScreen();
  });

  it.each([
    ['Choose photo', 'Allow access to your photos'],
    ['Take photo', 'Allow access to your camera'],
  ])('explains a denied permission for %s', async (buttonName, expectedTitle) => {
    const permissions = createFakePermissions({ isGranted: false });
    await openNewItemForm(createDocument(), { services: { permissions } });

    await pressButton(buttonName);

    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  });
});
