import { useStore } from 'jotai';

import { addFloorplan, replaceFloorplanImage } from '@/domain/actions/floorplan';
import { visibleCenterAtom } from '@/store/viewport';

import { useCommitAction } from './useCommitAction';
import { useImageImport } from './useImageImport';

/** `onAdd` runs once a new plan is on the board and selected. */
export function useFloorplanImport(onAdd: () => void) {
  const store = useStore();
  const commitAction = useCommitAction();
  const { importImage, isProcessing, deniedSource, dismissDenial } = useImageImport();

  async function importFloorplan() {
    const image = await importImage('library');
    if (image && commitAction(addFloorplan(image, store.get(visibleCenterAtom)))) onAdd();
  }

  async function replaceFloorplan(elementId: string) {
    const image = await importImage('library');
    if (image) commitAction(replaceFloorplanImage(elementId, image));
  }

  return { importFloorplan, replaceFloorplan, isProcessing, deniedSource, dismissDenial };
}
