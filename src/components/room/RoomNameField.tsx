import { useController, type Control } from 'react-hook-form';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';

import type { RoomFormValues } from '@/domain/schemas/room';
import { useIsWideLayout } from '@/hooks/useIsWideLayout';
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
  const isWideLayout = useIsWideLayout();
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name: 'name' });

  function toggleSuggestion(suggestion: string) {
    triggerSelectionHaptic();
    Keyboard.dismiss();
    onChange(suggestion === value ? '' : suggestion);
  }

  const chips = NAME_SUGGESTIONS.map((suggestion) => (
    <Chip
      key={suggestion}
      label={suggestion}
      isSelected={suggestion === value}
      onPress={() => toggleSuggestion(suggestion)}
    />
  ));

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
      {isWideLayout ? (
        <View style={styles.wrappingRow}>{chips}</View>
      ) : (
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="handled"
          showsHorizontalScrollIndicator={false}
          style={styles.scrollingRow}
          contentContainerStyle={styles.scrollingRowContent}
        >
          {chips}
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  wrappingRow: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  // The row scrolls through the form's side padding, to the edges of the screen.
  scrollingRow: { marginHorizontal: -spacing.xl },
  scrollingRowContent: { gap: spacing.sm, paddingHorizontal: spacing.xl },
});
