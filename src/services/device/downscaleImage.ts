import { Image, type ImageRef } from 'expo-image';
import { ImageManipulator, SaveFormat, type SaveOptions } from 'expo-image-manipulator';

import type { Size } from '@/domain/geometry/types';
import { calculateStoredImageSize, exceedsStoredImageSize } from '@/domain/imageSize';
import { MAX_STORED_IMAGE_SIDE_PIXELS } from '@/domain/limits';

import type { ImageEncoding, TemporaryImage } from '../types';

const SAVE_OPTIONS: Record<ImageEncoding, SaveOptions> = {
  jpeg: { format: SaveFormat.JPEG, compress: 0.92 },
  png: { format: SaveFormat.PNG },
};

/** The manipulator applies the EXIF orientation on both platforms. */
async function encodeImage(source: string | ImageRef, sourceSize: Size, encoding: ImageEncoding) {
  const context = ImageManipulator.manipulate(source);
  let renderedImage;
  try {
    if (exceedsStoredImageSize(sourceSize)) context.resize(calculateStoredImageSize(sourceSize));
    renderedImage = await context.renderAsync();
    const { uri, width, height } = await renderedImage.saveAsync(SAVE_OPTIONS[encoding]);
    return { uri, width, height };
  } finally {
    renderedImage?.release();
    context.release();
  }
}

export async function downscaleImage(
  image: TemporaryImage,
  encoding: ImageEncoding,
): Promise<TemporaryImage> {
  const isSizeKnown = image.width > 0 && image.height > 0;
  if (isSizeKnown && !exceedsStoredImageSize(image)) return encodeImage(image.uri, image, encoding);

  // The manipulator decodes a URI at full size, 432 MB for 108 megapixels. expo-image subsamples.
  const decodedImage = await Image.loadAsync(image.uri, {
    maxWidth: MAX_STORED_IMAGE_SIDE_PIXELS,
    maxHeight: MAX_STORED_IMAGE_SIDE_PIXELS,
  });
  try {
    // Android's manipulator rejects the reference to an animation, which is not a bitmap.
    if (decodedImage.isAnimated && isSizeKnown)
      return await encodeImage(image.uri, image, encoding);
    return await encodeImage(decodedImage, decodedImage, encoding);
  } finally {
    decodedImage.release();
    // `loadAsync` leaves a copy in the disk cache, which nothing else in the app uses.
    await Image.clearDiskCache().catch((error: unknown) => {
      console.warn('Failed to clear the image disk cache', error);
    });
  }
}
