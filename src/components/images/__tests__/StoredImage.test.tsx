import { fireEvent, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import type { ComponentProps } from 'react';
import Svg from 'react-native-svg';

import { createMemoryFileStore } from '@test/memoryFileStore';
import { createDocument, createItemElement, createProduct } from '@test/records';
import { renderComponent } from '@test/render';

import { StoredImage } from '../StoredImage';

type Props = Partial<ComponentProps<typeof StoredImage>>;

const CAPTION = "Image can't be found";
const STORED_PATHS = ['images/plan.png', 'images/replacement.png'];
const MISSING_PATH = 'images/missing.png';

function createImage(props: Props) {
  return <StoredImage imagePath="images/plan.png" contentFit="fill" style={null} {...props} />;
}

function renderImage(props: Props = {}) {
  // Startup deletes files to which no record refers.
  const items = STORED_PATHS.map((imagePath) =>
    createItemElement({ product: createProduct({ imagePath }) }),
  );
  return renderComponent(createImage(props), {
    document: createDocument(items),
    services: { fileStore: createMemoryFileStore(STORED_PATHS) },
  });
}

const getImage = () => screen.UNSAFE_getByType(Image);
const getPlaceholder = () => screen.getByRole('img', { name: CAPTION });

function layOutPlaceholder(side: number) {
  fireEvent(getPlaceholder(), 'layout', { nativeEvent: { layout: { width: side, height: side } } });
}

describe('StoredImage', () => {
  it('loads the file from the document directory without the disk cache', async () => {
    await renderImage();

    expect(getImage().props).toMatchObject({
      source: { uri: 'file:///documents/images/plan.png' },
      cachePolicy: 'memory',
    });
  });

  it.each([true, false])('downscales unless isFullResolution (%s)', async (isFullResolution) => {
    await renderImage({ isFullResolution });

    expect(getImage().props.allowDownscaling).toBe(!isFullResolution);
  });

  it('shows the placeholder for a missing file', async () => {
    await renderImage({ imagePath: MISSING_PATH });

    expect(getPlaceholder()).toBeOnTheScreen();
  });

  it('shows the placeholder for an unreadable file', async () => {
    await renderImage();

    fireEvent(getImage(), 'error');

    expect(getPlaceholder()).toBeOnTheScreen();
  });

  it('shows the file that replaces an unreadable one', async () => {
    await renderImage();
    fireEvent(getImage(), 'error');

    screen.rerender(createImage({ imagePath: 'images/replacement.png' }));

    expect(getImage().props.source.uri).toBe('file:///documents/images/replacement.png');
  });

  it.each(['load', 'error'])('calls onLoadEnd once after the %s event', async (eventName) => {
    const onLoadEnd = jest.fn();
    await renderImage({ onLoadEnd });

    fireEvent(getImage(), eventName);

    expect(onLoadEnd).toHaveBeenCalledTimes(1);
  });

  it('calls onLoadEnd once for a missing file', async () => {
    const onLoadEnd = jest.fn();

    await renderImage({ imagePath: MISSING_PATH, onLoadEnd });

    expect(onLoadEnd).toHaveBeenCalledTimes(1);
  });

  it.each([
    { side: 300, placeholderScale: 1, captionCount: 1 },
    { side: 56, placeholderScale: 1, captionCount: 0 },
    { side: 1000, placeholderScale: 20, captionCount: 0 },
    { side: 56, placeholderScale: 0.25, captionCount: 1 },
  ])(
    'shows $captionCount caption(s) at side $side and scale $placeholderScale',
    async ({ side, placeholderScale, captionCount }) => {
      await renderImage({ imagePath: MISSING_PATH, placeholderScale });

      layOutPlaceholder(side);

      expect(screen.queryAllByText(CAPTION)).toHaveLength(captionCount);
    },
  );

  it('lays out the icon at screen size on the largest element at the lowest zoom', async () => {
    await renderImage({ imagePath: MISSING_PATH, placeholderScale: 20 });

    layOutPlaceholder(10_000);

    expect(screen.UNSAFE_getByType(Svg).props.width).toBe(44);
  });
});
