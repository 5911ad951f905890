import { useController, type Control } from 'react-hook-form';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';

import type { RoomFormValues } from '@/domain/schemas/room';
import { triggerSelectionHaptic } from '@/services/haptics';
import { spacing } from '@/theme';

import { Chip } from '../ui/Chip';
import { TextField } from '../ui/TextField';

const NAME_SUGGESTIONS = [
  'Living room',
  'Kitchen',
  'Bedroom',
  'Bathroom',
  'Dining room',
  'Hall',
  'Study',
  'Utility room',
  'Balcony',
  'Garage',
];

export function RoomNameField({ control }: { control: Control<RoomFormValues> }) {
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name: 'name' });

  function toggleSuggestion(suggestion: string) {
    triggerSelectionHaptic();
    Keyboard.dismiss();
    onChange(suggestion === value ? '' : suggestion);
  }

  return (
    <View style={styles.container}>
      <TextField
        ref={ref}
        label="Room name"
        placeholder="Optional"
        returnKeyType="done"
        value={value}
        error={error?.message}
        onChangeText={onChange}
      />
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        style={styles.suggestions}
        contentContainerStyle={styles.suggestionsContent}
      >
        {NAME_SUGGESTIONS.map((suggestion) => (
          <Chip
            key={suggestion}
            label={suggestion}
            isSelected={suggestion === value}
            onPress={() => toggleSuggestion(suggestion)}
          />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  // The row scrolls through the form's side padding, to the edges of the screen.
  suggestions: { marginHorizontal: -spacing.xl },
  suggestionsContent: { gap: spacing.sm, paddingHorizontal: spacing.xl },
});
