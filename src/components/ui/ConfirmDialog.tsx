import { StyleSheet } from 'react-native';

import { spacing } from '@/theme';

import { Dialog } from './Dialog';
import { DialogActions, type DialogActionsProps } from './DialogActions';
import { Text } from './Text';

interface ConfirmDialogProps extends Omit<DialogActionsProps, 'onCancel'> {
  isVisible: boolean;
  title: string;
  message: string;
  onClose: () => void;
}

export function ConfirmDialog({
  isVisible,
  title,
  message,
  onClose,
  ...actionsProps
}: ConfirmDialogProps) {
  return (
    <Dialog isVisible={isVisible} title={title} onClose={onClose}>
      <Text color="textSecondary" style={styles.message}>
        {message}
      </Text>
      <DialogActions onCancel={onClose} {...actionsProps} />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  message: { marginTop: -spacing.sm },
});
