import { useSetAtom } from 'jotai';
import { useEffect, useRef, useState } from 'react';

import type { ImageFile } from '@/domain/records';
import { importImageFile } from '@/services/images/importImageFile';
import { showErrorToast } from '@/services/toasts';
import type { ImageSource } from '@/services/types';
import { deleteUnreferencedImagesAtom, retainImageAtom } from '@/store/imageCleanup';
import { flushSaveQueueAtom } from '@/store/saveQueue';

import { useImageAccess } from './useImageAccess';
import { useServices } from './useServices';

/** Imports images into app storage. They are retained until the calling component unmounts. */
export function useImageImport() {
  const services = useServices();
  const flushSaveQueue = useSetAtom(flushSaveQueueAtom);
  const retainImage = useSetAtom(retainImageAtom);
  const deleteUnreferencedImages = useSetAtom(deleteUnreferencedImagesAtom);
  const { requestAccess, deniedSource, dismissDenial } = useImageAccess();
  const [phase, setPhase] = useState<'idle' | 'picking' | 'processing'>('idle');
  // Unlike `phase`, this is current for the second tap of a double tap, before React renders.
  const isRunningRef = useRef(false);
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
      onPick: () => setPhase('processing'),
      onBeforeStore: (imagePath) => releaseCallbacksRef.current?.push(retainImage(imagePath)),
    });
    if (isMounted()) return image;
    await deleteUnreferencedImages();
    return null;
  }

  /**
   * Never rejects. Resolves to `null` after a cancel, a refusal of access, a failure that has been
   * reported, an unmount, or a call during another import.
   */
  async function importImage(source: ImageSource): Promise<ImageFile | null> {
    if (isRunningRef.current) return null;
    isRunningRef.current = true;
    setPhase('picking');
    const image = await runImport(source).catch((error: unknown) => {
      showErrorToast(error, "Couldn't add the image. Try again.");
      return null;
    });
    isRunningRef.current = false;
    setPhase('idle');
    return image;
  }

  return {
    importImage,
    isImporting: phase !== 'idle',
    isProcessing: phase === 'processing',
    deniedSource,
    dismissDenial,
  };
}
