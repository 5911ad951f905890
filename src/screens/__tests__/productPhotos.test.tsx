import { screen } from '@testing-library/react-native';

import { pressButton, selectElement } from '@test/interactions';
import { createMemoryFileStore } from '@test/memoryFileStore';
import { createDocument, createItemElement, createProduct } from '@test/records';
import { renderEditor } from '@test/renderApp';
import { advanceTime } from '@test/timers';

const IMAGE_PATH = 'images/sofa.jpeg';
const item = createItemElement({ product: createProduct({ imagePath: IMAGE_PATH }) });

it.each(['Cart', 'Edit'])('shows the placeholder for a missing photo after %s', async (name) => {
  await renderEditor(createDocument([item]));
  selectElement(item);

  await pressButton(name);

  expect(screen.getByRole('img', { name: /be found/ })).toBeOnTheScreen();
});

it('restores a deleted item with its photo on Undo', async () => {
  const fileStore = createMemoryFileStore([IMAGE_PATH]);
  const editor = await renderEditor(createDocument([item]), { services: { fileStore } });
  selectElement(item);
  await pressButton('Delete');
  await advanceTime(2000);

  await pressButton('Undo');

  expect(await editor.loadSavedElements()).toEqual([item]);
  expect(fileStore.findFileUri(IMAGE_PATH)).not.toBeNull();
});
