import { screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';

import { createMemoryFileStore } from '@test/memoryFileStore';
import {
  createDocument,
  createFloorplanElement,
  createItemElement,
  createProduct,
} from '@test/records';
import { renderComponent } from '@test/render';

import { ElementContent } from '../elements/ElementContent';

// iOS downsamples an image to its size after its own transform.
it('puts no transform on a photo that is scaled to fill its box', async () => {
  const imagePath = 'images/sofa.jpg';
  const item = createItemElement({ product: createProduct({ imagePath }) });

  await renderComponent(
    <ElementContent
      element={item}
      rasterScale={2}
      captionZoom={null}
      boxWidth={100}
      boxHeight={100}
    />,
    {
      document: createDocument([item]),
      services: { fileStore: createMemoryFileStore([imagePath]) },
    },
  );

  expect(StyleSheet.flatten(screen.UNSAFE_getByType(Image).props.style)).not.toHaveProperty(
    'transform',
  );
});

it.each([true, false])('downsamples a plan only if isThumbnail (%s)', async (isThumbnail) => {
  const plan = createFloorplanElement();

  await renderComponent(
    <ElementContent
      element={plan}
      rasterScale={1}
      captionZoom={null}
      isThumbnail={isThumbnail}
      boxWidth={100}
      boxHeight={100}
    />,
    {
      document: createDocument([plan]),
      services: { fileStore: createMemoryFileStore([plan.image.imagePath]) },
    },
  );

  expect(screen.UNSAFE_getByType(Image).props.allowDownscaling).toBe(isThumbnail);
});
