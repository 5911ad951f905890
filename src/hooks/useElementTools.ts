import { useNavigation } from '@react-navigation/native';
import { useStore } from 'jotai';
import { useState } from 'react';

import { BOARD_FULL_MESSAGE, isBoardFull } from '@/domain/actions/addElement';
import type { BoardElement, ElementKind, RoomShape } from '@/domain/records';
import { showToast } from '@/services/toasts';
import { documentAtom } from '@/store/openBoard';

import type { useFloorplanImport } from './useFloorplanImport';
import { useRoomDrawing } from './useRoomDrawing';

/** Opens the picker, sheet or form that adds or edits each kind of element. */
export function useElementTools({
  importFloorplan,
  replaceFloorplan,
}: ReturnType<typeof useFloorplanImport>) {
  const navigation = useNavigation();
  const store = useStore();
  const { addRoom, editRoom } = useRoomDrawing();
  const [isChoosingShape, setIsChoosingShape] = useState(false);

  function openForm(kind: 'item' | 'note' | 'text', elementId?: string) {
    if (kind === 'item') navigation.navigate('ProductForm', { mode: 'edit', elementId });
    else navigation.navigate('NoteEditor', { kind, elementId });
  }

  function startAdding(kind: ElementKind) {
    if (isBoardFull(store.get(documentAtom))) showToast(BOARD_FULL_MESSAGE);
    else if (kind === 'floorplan') void importFloorplan();
    else if (kind === 'room') setIsChoosingShape(true);
    else openForm(kind);
  }

  function startEditing(element: BoardElement) {
    if (element.kind === 'floorplan') void replaceFloorplan(element.id);
    else if (element.kind === 'room') editRoom(element);
    else openForm(element.kind, element.id);
  }

  function chooseShape(shape: RoomShape) {
    setIsChoosingShape(false);
    addRoom(shape);
  }

  const cancelShapeChoice = () => setIsChoosingShape(false);

  return { startAdding, startEditing, isChoosingShape, chooseShape, cancelShapeChoice };
}
