import Redo2 from 'lucide-react-native/icons/redo-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { View } from 'react-native';

import { useHistory } from '@/hooks/useHistory';
import { createThemedStyles, radius, spacing } from '@/theme';

import { IconButton } from '../ui/IconButton';
import { ToolButton } from './ToolButton';

export function HistoryButtons({ position }: { position: 'floating' | 'header' }) {
  const styles = useStyles();
  const { canUndo, canRedo, undoAction, redoAction } = useHistory();

  return (
    <View style={styles[position]}>
      <IconButton icon={Undo2} label="Undo" disabled={!canUndo} onPress={undoAction} />
      <IconButton icon={Redo2} label="Redo" disabled={!canRedo} onPress={redoAction} />
    </View>
  );
}

export function RailHistoryButtons({ disabled }: { disabled: boolean }) {
  const styles = useStyles();
  const { canUndo, canRedo, undoAction, redoAction } = useHistory();

  return (
    <View style={styles.rail}>
      <ToolButton
        icon={Undo2}
        caption="Undo"
        disabled={disabled || !canUndo}
        onPress={undoAction}
      />
      <ToolButton
        icon={Redo2}
        caption="Redo"
        disabled={disabled || !canRedo}
        onPress={redoAction}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  floating: {
    alignSelf: 'flex-end',
    flexDirection: 'row',
    marginTop: spacing.md,
    marginRight: spacing.md,
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  header: { flexDirection: 'row', marginRight: spacing.sm },
  rail: { flexGrow: 1, justifyContent: 'flex-end', gap: spacing.xl, paddingVertical: spacing.sm },
}));
