import { useSetAtom } from 'jotai';
import { useEffect, useRef, useState } from 'react';

import { importImageFile } from '@/services/images/importImageFile';
import { showErrorToast } from '@/services/toasts';
import type { ImageSource } from '@/services/types';
import { deleteUnreferencedImagesAtom, retainImageAtom } from '@/store/imageCleanup';
import { flushSaveQueueAtom } from '@/store/saveQueue';

import { useExclusiveTask } from './useExclusiveTask';
import { useImageAccess } from './useImageAccess';
import { useServices } from './useServices';

/**
 * Imports images into app storage, and retains them until the calling component unmounts.
 * `importImage` never rejects. It resolves to `null` after a cancel, a refusal of access, a failure
 * that it has reported, an unmount, or a call during another import.
 */
export function useImageImport() {
  const services = useServices();
  const flushSaveQueue = useSetAtom(flushSaveQueueAtom);
  const retainImage = useSetAtom(retainImageAtom);
  const deleteUnreferencedImages = useSetAtom(deleteUnreferencedImagesAtom);
  const { requestAccess, deniedSource, dismissDenial } = useImageAccess();
  const [isProcessing, setIsProcessing] = useState(false);
  /** One callback for each retained file. `null` while the component is not mounted. */
  const releaseCallbacksRef = useRef<(() => void)[] | null>(null);

  useEffect(() => {
    const releaseCallbacks: (() => void)[] = [];
    releaseCallbacksRef.current = releaseCallbacks;
    return () => {
      releaseCallbacksRef.current = null;
      releaseCallbacks.forEach((releaseImage) => releaseImage());
    };
  }, []);

  async function runImport(source: ImageSource) {
    const isMounted = () => releaseCallbacksRef.current !== null;
    if (!(await requestAccess(source))) return null;
    // Android may destroy the app's activity while the picker is open.
    await flushSaveQueue();
    if (!isMounted()) return null;

    const image = await importImageFile(services, source, {
      onPick: () => setIsProcessing(true),
      onBeforeStore: (imagePath) => releaseCallbacksRef.current?.push(retainImage(imagePath)),
    });
    if (isMounted()) return image;
    await deleteUnreferencedImages();
    return null;
  }

  const { runTask } = useExclusiveTask(async (source: ImageSource) => {
    const image = await runImport(source).catch((error: unknown) => {
      showErrorToast(error, "Couldn't add the image. Try again.");
      return null;
    });
    setIsProcessing(false);
    return image;
  });

  return {
    importImage: runTask,
    isProcessing,
    deniedSource,
    dismissDenial,
  };
}
