import { UserFacingError } from '@/domain/errors';
import {
  MAX_SOURCE_IMAGE_MEGABYTES,
  MAX_SOURCE_IMAGE_MEGAPIXELS,
  MAX_STORED_IMAGE_SIDE_PIXELS,
} from '@/domain/limits';
import type { ImageFile } from '@/domain/records';

import type { FileStore, ImageSource, Services, TemporaryImage } from '../types';
import { createImagePath } from './imagePaths';
import { IMPORT_MESSAGES } from './importMessages';
import { inspectImageFile } from './inspectImageFile';

/** The size of the largest stored image if it does not compress, at 4 bytes per pixel. */
const MAX_STORED_IMAGE_BYTES = MAX_STORED_IMAGE_SIDE_PIXELS ** 2 * 4;

interface ImportCallbacks {
  /** Called when the picker has returned an image and processing starts. */
  readonly onPick: () => void;
  /** Called before a file exists at `imagePath`, so that it can be protected from clean-up. */
  readonly onBeforeStore: (imagePath: string) => void;
}

/** A leftover file must not fail the import: clean-up or the system deletes it later. */
function logDeletionFailure(error: unknown) {
  console.warn('Failed to delete a file left by an image import', error);
}

/** Converts a failure of `step`, which writes a file, into an error that names its cause. */
async function runWriteStep<Result>(
  fileStore: FileStore,
  failureMessage: string,
  step: () => Promise<Result>,
) {
  try {
    return await step();
  } catch (cause) {
    if (cause instanceof UserFacingError) throw cause;
    // The native modules have no error code for a full disk, and iOS localises the message.
    const isStorageFull = (await fileStore.getAvailableByteCount()) < MAX_STORED_IMAGE_BYTES;
    const message = isStorageFull ? IMPORT_MESSAGES.storageFull : failureMessage;
    throw new UserFacingError(message, { cause });
  }
}

/** Throws if `image` is past a limit or truncated. Decodes nothing. */
async function validatePickedImage(fileStore: FileStore, image: TemporaryImage) {
  const file = await fileStore.openTemporaryFile(image.uri);
  if (file.byteLength > MAX_SOURCE_IMAGE_MEGABYTES * 1e6) {
    throw new UserFacingError(IMPORT_MESSAGES.tooManyBytes);
  }
  const fileInfo = await inspectImageFile(file);
  const pixelCount = fileInfo?.pixelCount ?? image.width * image.height;
  if (pixelCount > MAX_SOURCE_IMAGE_MEGAPIXELS * 1e6) {
    throw new UserFacingError(IMPORT_MESSAGES.tooManyPixels);
  }
  if (fileInfo?.isComplete === false) throw new UserFacingError(IMPORT_MESSAGES.truncated);
  return fileInfo;
}

async function storeEncodedImage(fileStore: FileStore, uri: string, imagePath: string) {
  // Android's encoder reports success even when the disk fills up while it writes.
  const fileInfo = await inspectImageFile(await fileStore.openTemporaryFile(uri));
  if (!fileInfo?.isComplete) throw new Error(`the encoded image at ${uri} is truncated`);
  try {
    await fileStore.storeFile(uri, imagePath);
  } catch (error) {
    await fileStore.deleteFile(imagePath).catch(logDeletionFailure);
    throw error;
  }
}

/**
 * Picks, validates, downscales and stores an image. Returns `null` if the user cancels. Leaves no
 * temporary file, and no stored file if it throws.
 */
export async function importImageFile(
  { fileStore, pickImage, downscaleImage, createId }: Services,
  source: ImageSource,
  { onPick, onBeforeStore }: ImportCallbacks,
): Promise<ImageFile | null> {
  const pickMessage = IMPORT_MESSAGES[`${source}Failure`];
  const pickedImage = await runWriteStep(fileStore, pickMessage, () => pickImage(source));
  if (!pickedImage) return null;
  onPick();

  const temporaryUris = [pickedImage.uri];
  try {
    const fileInfo = await validatePickedImage(fileStore, pickedImage);
    const encoding = fileInfo?.encoding ?? 'png';
    const decodeMessage = fileInfo ? IMPORT_MESSAGES.damaged : IMPORT_MESSAGES.notAnImage;
    const encodedImage = await runWriteStep(fileStore, decodeMessage, () =>
      downscaleImage(pickedImage, encoding),
    );
    temporaryUris.push(encodedImage.uri);

    const imagePath = createImagePath(createId(), encoding);
    onBeforeStore(imagePath);
    await runWriteStep(fileStore, IMPORT_MESSAGES.storeFailure, () =>
      storeEncodedImage(fileStore, encodedImage.uri, imagePath),
    );
    return { imagePath, naturalWidth: encodedImage.width, naturalHeight: encodedImage.height };
  } finally {
    await Promise.all(
      temporaryUris.map((uri) => fileStore.deleteTemporaryFile(uri).catch(logDeletionFailure)),
    );
  }
}
