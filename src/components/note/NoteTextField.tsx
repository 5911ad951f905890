import { useWatch, type Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { MAX_NOTE_LENGTH } from '@/domain/limits';
import type { Note } from '@/domain/records';
import { countCharacters } from '@/domain/text';

import { FormTextField } from '../ui/FormTextField';
import { Text } from '../ui/Text';

interface NoteTextFieldProps {
  control: Control<Note>;
  placeholder: string;
}

/** Has no `maxLength`, which would silently cut pasted text. */
export function NoteTextField({ control, placeholder }: NoteTextFieldProps) {
  const characterCount = countCharacters(useWatch({ control, name: 'text' }));

  return (
    <View>
      <FormTextField
        control={control}
        name="text"
        label="Note text"
        placeholder={placeholder}
        autoFocus
        multiline
        style={styles.input}
      />
      <Text
        aria-label={`${characterCount} of ${MAX_NOTE_LENGTH} characters`}
        variant="caption"
        color={characterCount > MAX_NOTE_LENGTH ? 'danger' : 'textSecondary'}
        style={styles.counter}
      >
        {characterCount} / {MAX_NOTE_LENGTH}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  // Longer text scrolls inside, so the field stays above the keyboard on a 568 pt screen.
  input: { height: 120 },
  counter: { position: 'absolute', top: 0, right: 0, fontVariant: ['tabular-nums'] },
});
