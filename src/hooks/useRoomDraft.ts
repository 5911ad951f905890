import { isEqual } from 'es-toolkit';
import { useAtom, useAtomValue, useSetAtom } from 'jotai';
import { useState } from 'react';

import { saveRoom } from '@/domain/actions/room';
import { convertElementToDraft, findRoom } from '@/domain/roomDraft';
import type { RoomFormValues } from '@/domain/schemas/room';
import { documentAtom } from '@/store/openBoard';
import { drawingVerticesAtom, roomDraftAtom } from '@/store/roomDraft';

import { useCloseScreen } from './useCloseScreen';
import { useCommitAndClose } from './useCommitAndClose';

/** Gives the Room editor the draft that it opened with, and the two ways to leave with its values. */
export function useRoomDraft() {
  const closeScreen = useCloseScreen();
  const commitAndClose = useCommitAndClose();
  const document = useAtomValue(documentAtom);
  const setDrawingVertices = useSetAtom(drawingVerticesAtom);
  const [sharedDraft, setSharedDraft] = useAtom(roomDraftAtom);
  const [draft] = useState(sharedDraft);
  if (!draft) throw new Error('roomDraftAtom must be set before navigating to RoomEditor');
  const element = findRoom(document, draft);

  return {
    draft,
    isNew: !element,
    isLocked: element?.locked ?? false,
    hasChanges: (values: RoomFormValues) =>
      !element || !isEqual({ ...draft, ...values }, convertElementToDraft(element)),
    saveDraft: (values: RoomFormValues) => commitAndClose(saveRoom({ ...draft, ...values })),
    adjustOnBoard: (values: RoomFormValues) => {
      setSharedDraft({ ...draft, ...values });
      setDrawingVertices(values.vertices);
      closeScreen();
    },
  };
}
