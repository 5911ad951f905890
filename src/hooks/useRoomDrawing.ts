import { useNavigation } from '@react-navigation/native';
import { useStore } from 'jotai';

import type { Point } from '@/domain/geometry/types';
import { MAX_VERTEX_COUNT } from '@/domain/limits';
import type { RoomElement, RoomShape } from '@/domain/records';
import {
  convertElementToDraft,
  createRoomDraft,
  findVerticesError,
  type RoomDraft,
} from '@/domain/roomDraft';
import { triggerSelectionHaptic } from '@/services/haptics';
import { showToast } from '@/services/toasts';
import { documentAtom } from '@/store/openBoard';
import { drawingVerticesAtom, pushDrawingStepAtom, roomDraftAtom } from '@/store/roomDraft';
import { visibleCenterAtom } from '@/store/viewport';

/** The steps between the board and the Room editor. */
export function useRoomDrawing() {
  const store = useStore();
  const navigation = useNavigation();

  function openRoomEditor(draft: RoomDraft) {
    store.set(roomDraftAtom, draft);
    navigation.navigate('RoomEditor');
  }

  /** Tells the user why `vertices` cannot form a room, if they cannot. */
  function validateVertices(vertices: readonly Point[]): boolean {
    const message = findVerticesError(vertices, store.get(roomDraftAtom)?.rotation ?? 0);
    if (message !== null) showToast(message);
    return message === null;
  }

  function addRoom(shape: RoomShape) {
    const draft = createRoomDraft(shape, store.get(visibleCenterAtom), store.get(documentAtom));
    if (shape === 'polygon') {
      store.set(roomDraftAtom, draft);
      store.set(drawingVerticesAtom, []);
    } else {
      openRoomEditor(draft);
    }
  }

  function editRoom(element: RoomElement) {
    openRoomEditor(convertElementToDraft(element));
  }

  function changeVertices(vertices: readonly Point[]) {
    if (vertices.length > MAX_VERTEX_COUNT && !validateVertices(vertices)) return;
    store.set(pushDrawingStepAtom, vertices);
    triggerSelectionHaptic();
  }

  function finishDrawing() {
    const draft = store.get(roomDraftAtom);
    const vertices = store.get(drawingVerticesAtom);
    if (!draft || !vertices || !validateVertices(vertices)) return;
    store.set(drawingVerticesAtom, null);
    openRoomEditor({ ...draft, vertices });
  }

  /** A drawing that was started from the Room editor returns there, with what had been typed. */
  function cancelDrawing() {
    const draft = store.get(roomDraftAtom);
    store.set(drawingVerticesAtom, null);
    if (draft && draft.vertices.length > 0) openRoomEditor(draft);
  }

  return { addRoom, editRoom, changeVertices, finishDrawing, cancelDrawing };
}
