import { yupResolver } from '@hookform/resolvers/yup';
import { useAtomValue } from 'jotai';
import { useForm, useFormState, useWatch } from 'react-hook-form';

import { addNote, findNote, editNote } from '@/domain/actions/note';
import type { Size } from '@/domain/geometry/types';
import { DEFAULT_NOTES } from '@/domain/noteLayout';
import type { Note, NoteElement } from '@/domain/records';
import { noteSchema } from '@/domain/schemas/note';
import { documentAtom } from '@/store/openBoard';
import { visibleCenterAtom } from '@/store/viewport';

import { useCommitAndClose } from './useCommitAndClose';

/** The state of the Notes editor. Without `elementId` it adds an element of `kind`. */
export function useNoteForm(kind: NoteElement['kind'], elementId?: string) {
  const element = findNote(useAtomValue(documentAtom), elementId);
  const center = useAtomValue(visibleCenterAtom);
  const commitAndClose = useCommitAndClose();
  const { control, handleSubmit } = useForm<Note>({
    defaultValues: element?.note ?? DEFAULT_NOTES[kind],
    mode: 'onChange',
    resolver: yupResolver(noteSchema),
  });
  const { isDirty } = useFormState({ control });
  const [text, color, fontSize] = useWatch({ control, name: ['text', 'color', 'fontSize'] });

  const createSaveHandler = (size: Size) =>
    handleSubmit((note) =>
      commitAndClose(
        element ? editNote(element.id, note, size) : addNote(kind, note, size, center),
      ),
    );

  return { element, control, isDirty, note: { text, color, fontSize }, createSaveHandler };
}
