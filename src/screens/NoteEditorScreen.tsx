import { useState } from 'react';
import { Controller } from 'react-hook-form';

import { FontSizeField } from '@/components/note/FontSizeField';
import { NoteMeasurer } from '@/components/note/NoteMeasurer';
import { NotePreview } from '@/components/note/NotePreview';
import { NoteTextField } from '@/components/note/NoteTextField';
import { ColorPicker } from '@/components/ui/ColorPicker';
import { Field } from '@/components/ui/Field';
import { FormScreen } from '@/components/ui/FormScreen';
import { NOTE_COLORS } from '@/domain/colors';
import { MAX_NOTE_LENGTH } from '@/domain/limits';
import { calculateNoteSize } from '@/domain/noteLayout';
import { useNoteForm } from '@/hooks/useNoteForm';
import type { ScreenProps } from '@/navigation/types';

const STRINGS_BY_KIND = {
  note: { name: 'note', placeholder: 'A size, a colour or a question to come back to' },
  text: { name: 'text', placeholder: 'A heading or a measurement' },
};

const LOCKED_HINT = 'It keeps its size until you unlock it on the board.';

const INITIAL_MEASUREMENTS = { textWidth: 0, originalTextWidth: 0, contentHeight: 0 };

/** Bounds the text that is laid out, since a paste can be of any length. */
function getPreviewText(text: string): string {
  return [...text.trim()].slice(0, MAX_NOTE_LENGTH).join('');
}

export function NoteEditorScreen({ route }: ScreenProps<'NoteEditor'>) {
  const { kind, elementId } = route.params;
  const { name, placeholder } = STRINGS_BY_KIND[kind];
  const { element, control, isDirty, note, createSaveHandler } = useNoteForm(kind, elementId);
  const previewNote = { ...note, text: getPreviewText(note.text) || `Your ${name}` };
  const [measurements, setMeasurements] = useState(INITIAL_MEASUREMENTS);
  const size = calculateNoteSize({ kind, text: note.text, element }, measurements);

  return (
    <FormScreen
      title={`${element ? 'Edit' : 'New'} ${name}`}
      isDirty={isDirty}
      onSave={createSaveHandler(size)}
    >
      <NoteTextField control={control} placeholder={placeholder} />
      {kind === 'note' ? (
        <Controller
          control={control}
          name="color"
          render={({ field: { value, onChange } }) => (
            <ColorPicker label="Colour" colors={NOTE_COLORS} value={value} onChange={onChange} />
          )}
        />
      ) : (
        <Controller
          control={control}
          name="fontSize"
          render={({ field: { value, onChange } }) => (
            <FontSizeField value={value} onChange={onChange} />
          )}
        />
      )}
      <Field label="On the board" hint={element?.locked ? LOCKED_HINT : undefined}>
        <NotePreview kind={kind} note={previewNote} size={size} />
      </Field>
      <NoteMeasurer
        kind={kind}
        note={previewNote}
        originalNote={element?.note}
        width={size.width}
        onMeasure={(changes) => setMeasurements((previous) => ({ ...previous, ...changes }))}
      />
    </FormScreen>
  );
}
