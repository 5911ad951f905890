import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { contentColumn, spacing } from '@/theme';

import { Button } from './Button';
import { DiscardGuard } from './DiscardGuard';
import { DoubleTapGuard } from './DoubleTapGuard';
import { ModalHeader } from './ModalHeader';
import { Screen } from './Screen';

/** Keeps the focused field's error and hint above the keyboard too. */
const KEYBOARD_OFFSET = 72;

interface FormScreenProps extends PropsWithChildren {
  title: string;
  isDirty: boolean;
  /** After saving, close the screen with `navigation.goBack()`. */
  onSave: () => void;
}

/** The frame of a modal form: Cancel, title and Save above a keyboard-aware column of fields. */
export function FormScreen({ title, isDirty, onSave, children }: FormScreenProps) {
  const insets = useSafeAreaInsets();

  return (
    <Screen>
      <ModalHeader
        title={title}
        closeLabel="Cancel"
        action={<Button label="Save" size="small" onPress={() => onSave()} />}
      />
      <KeyboardAwareScrollView bottomOffset={KEYBOARD_OFFSET} keyboardShouldPersistTaps="handled">
        <View style={[styles.fields, { paddingBottom: insets.bottom + spacing.xxl }]}>
          {children}
        </View>
      </KeyboardAwareScrollView>
      <DoubleTapGuard />
      <DiscardGuard isDirty={isDirty} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  fields: {
    ...contentColumn,
    gap: spacing.lg,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.xl,
  },
});
