import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { Button } from './Button';

export interface DialogActionsProps {
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isLoading?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

/** A dialog's two buttons: side by side, or stacked when their labels need the width. */
export function DialogActions({
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive,
  isLoading,
  onConfirm,
  onCancel,
}: DialogActionsProps) {
  return (
    <View style={styles.actions}>
      <Button
        label={cancelLabel}
        variant="secondary"
        size="medium"
        onPress={() => onCancel()}
        style={styles.button}
      />
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        size="medium"
        isLoading={isLoading}
        onPress={() => onConfirm()}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    gap: spacing.md,
    marginTop: spacing.xs,
  },
  button: { flexGrow: 1, minWidth: '45%', maxWidth: '100%' },
});
