import { atom, type Getter } from 'jotai';

import { listImagePaths } from '@/domain/imageReferences';
import { IMAGE_DIRECTORY } from '@/services/images/imagePaths';

import { historyAtom } from './history';
import { pendingPatchesAtom } from './saveQueue';
import { repositoryAtom, servicesAtom } from './services';

/** The files of imports, open forms and captures, to which no record refers yet. */
const retainedPathsAtom = atom<readonly string[]>([]);

/** Protects `imagePath` from clean-up until the returned function is called. */
export const retainImageAtom = atom(null, (_get, set, imagePath: string) => {
  set(retainedPathsAtom, (paths) => [...paths, imagePath]);
  return () => set(retainedPathsAtom, (paths) => paths.filter((path) => path !== imagePath));
});

/** The open document is not read, because it equals the stored records plus the pending patches. */
function listPathsInMemory(get: Getter) {
  const { undoStack, redoStack } = get(historyAtom);
  const patches = [
    ...get(pendingPatchesAtom),
    ...undoStack.map((entry) => entry.before),
    ...redoStack.map((entry) => entry.after),
  ];
  return [...patches.flatMap(listImagePaths), ...get(retainedPathsAtom)];
}

/**
 * Never rejects, and deletes nothing if the references cannot be read. The order prevents races.
 * Files are listed first, and each is retained before it is created. Memory is then read in the
 * tick that queues the query, so a reference in a pending write is found in one of the two.
 */
export const deleteUnreferencedImagesAtom = atom(null, async (get) => {
  try {
    const { fileStore } = get(servicesAtom);
    const filePaths = await fileStore.listFiles(IMAGE_DIRECTORY);
    const pathsInMemory = listPathsInMemory(get);
    const pathsInRecords = await get(repositoryAtom).listImagePaths();
    const referencedPaths = new Set([...pathsInMemory, ...pathsInRecords]);
    const unreferencedPaths = filePaths.filter((path) => !referencedPaths.has(path));
    await Promise.all(unreferencedPaths.map((path) => fileStore.deleteFile(path)));
  } catch (error) {
    console.warn('Failed to delete unreferenced images; the next clean-up retries', error);
  }
});
