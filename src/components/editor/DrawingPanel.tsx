import { useAtomValue, useSetAtom } from 'jotai';
import Check from 'lucide-react-native/icons/check';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MIN_VERTEX_COUNT } from '@/domain/limits';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useIsWideLayout } from '@/hooks/useIsWideLayout';
import { useRoomDrawing } from '@/hooks/useRoomDrawing';
import {
  canUndoDrawingStepAtom,
  drawingVerticesAtom,
  undoDrawingStepAtom,
} from '@/store/roomDraft';
import {
  contentColumn,
  createSheetStyle,
  createThemedStyles,
  layout,
  radius,
  spacing,
} from '@/theme';

import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';

function formatHint(vertexCount: number): string {
  if (vertexCount === 0) return 'Pinch to zoom in for precision';
  if (vertexCount < MIN_VERTEX_COUNT) return `Tap at least ${MIN_VERTEX_COUNT - vertexCount} more`;
  return `${vertexCount} corners · drag to adjust`;
}

export function DrawingPanel() {
  const styles = useStyles();
  const isWideLayout = useIsWideLayout();
  const bottomInset = Math.max(useSafeAreaInsets().bottom, spacing.lg);
  const vertexCount = useAtomValue(drawingVerticesAtom)?.length ?? 0;
  const canUndoStep = useAtomValue(canUndoDrawingStepAtom);
  const undoStep = useSetAtom(undoDrawingStepAtom);
  const { finishDrawing, cancelDrawing } = useRoomDrawing();
  useAnnouncement(formatHint(vertexCount));

  return (
    <View
      style={isWideLayout ? styles.floatingPanel : [styles.sheet, { paddingBottom: bottomInset }]}
    >
      <View style={[styles.row, isWideLayout && styles.flexible]}>
        <View style={styles.flexible}>
          <Text role="heading" variant="heading" maxFontSizeMultiplier={layout.maxBarFontScale}>
            Tap each corner
          </Text>
          <Text
            variant="caption"
            color="textSecondary"
            maxFontSizeMultiplier={layout.maxBarFontScale}
          >
            {formatHint(vertexCount)}
          </Text>
        </View>
        <IconButton
          icon={Undo2}
          label="Undo corner"
          variant="filled"
          disabled={!canUndoStep}
          onPress={undoStep}
        />
      </View>
      <View style={styles.row}>
        <Button
          label="Cancel"
          variant="secondary"
          onPress={cancelDrawing}
          style={!isWideLayout && styles.flexible}
        />
        <Button
          label="Done"
          icon={Check}
          disabled={vertexCount < MIN_VERTEX_COUNT}
          onPress={finishDrawing}
          style={!isWideLayout && styles.flexible}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  sheet: {
    ...createSheetStyle(theme),
    gap: spacing.md,
    paddingTop: spacing.lg,
    paddingHorizontal: spacing.xl,
  },
  floatingPanel: {
    ...contentColumn,
    width: '96%',
    flexDirection: 'row',
    gap: spacing.md,
    marginBottom: spacing.md,
    padding: spacing.md,
    paddingLeft: spacing.xl,
    borderRadius: radius.sheet,
    backgroundColor: theme.colors.surface,
    boxShadow: theme.shadows.floating,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  flexible: { flex: 1 },
}));
