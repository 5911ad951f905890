import { screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';

import { listImagePaths } from '@/domain/imageReferences';
import { createMemoryFileStore } from '@test/memoryFileStore';
import {
  createDocument,
  createFloorplanElement,
  createItemElement,
  createProduct,
} from '@test/records';
import { renderComponent } from '@test/render';

import { ElementContent } from '../elements/ElementContent';

/** Renders `element` in a box of 100 × 100 points, and returns the props of its image. */
async function renderImageElement(element, props) {
  const document = createDocument([element]);
  const fileStore = createMemoryFileStore(listImagePaths(document));
  await renderComponent(
    <ElementContent
      element={element}
      captionZoom={null}
      boxWidth={100}
      boxHeight={100}
      {...props}
    />,
    { document, services: { fileStore } },
  );
  return screen.UNSAFE_getByType(Image).props;
}

// iOS downsamples an image to its size after its own transform.
it('puts no transform on a photo that is scaled to fill its box', async () => {
  const item = createItemElement({ product: createProduct({ imagePath: 'images/sofa.jpg' }) });

  const { style } = await renderImageElement(item, { rasterScale: 2 });

  expect(StyleSheet.flatten(style)).not.toHaveProperty('transform');
});

it.each([true, false])('downsamples a plan only if isThumbnail (%s)', async (isThumbnail) => {
  const plan = createFloorplanElement();

  const { allowDownscaling } = await renderImageElement(plan, { rasterScale: 1, isThumbnail });

  expect(allowDownscaling).toBe(isThumbnail);
});
