import type { PropsWithChildren } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { FieldError } from './FieldError';
import { Text } from './Text';

interface FieldProps extends PropsWithChildren {
  label: string;
  error?: string;
  hint?: string;
  style?: StyleProp<ViewStyle>;
}

/** Puts a label above a form control, and its error and hint below. */
export function Field({ label, error, hint, style, children }: FieldProps) {
  return (
    <View style={[styles.field, style]}>
      <Text variant="label" color="textSecondary">
        {label}
      </Text>
      {children}
      {error !== undefined && <FieldError message={error} />}
      {hint !== undefined && (
        <Text variant="caption" color="textSecondary">
          {hint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
});
