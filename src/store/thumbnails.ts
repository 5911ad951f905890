import { atom } from 'jotai';
import type { View } from 'react-native';

import { listImagePaths } from '@/domain/imageReferences';
import type { LoadedBoard } from '@/services/database/types';
import { createImagePath } from '@/services/images/imagePaths';

import { saveThumbnailPathAtom } from './boards';
import { retainImageAtom } from './imageCleanup';
import { servicesAtom } from './services';

/**
 * Stores a capture of `view`, which shows the given board, as that board's thumbnail. `signal`
 * must abort when `view` unmounts, because the capture may then be blank.
 */
export const captureThumbnailAtom = atom(
  null,
  async (get, set, { board, document }: LoadedBoard, view: View, signal: AbortSignal) => {
    const { captureView, createId, fileStore } = get(servicesAtom);
    // A stored placeholder would stay on the card after the missing file had been restored.
    if (listImagePaths(document).some((path) => fileStore.findFileUri(path) === null)) return;

    const capture = await captureView(view);
    const thumbnailPath = createImagePath(createId(), 'png');
    const releaseImage = set(retainImageAtom, thumbnailPath);
    try {
      if (signal.aborted) return;
      await fileStore.storeFile(capture.uri, thumbnailPath);
      await set(saveThumbnailPathAtom, board, thumbnailPath);
    } finally {
      releaseImage();
      capture.release();
    }
  },
);
