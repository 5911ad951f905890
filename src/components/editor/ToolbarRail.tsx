import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, spacing } from '@/theme';

import { RailHistoryButtons } from './HistoryButtons';
import { Tools, type ToolHandlers } from './Tools';

const TOOL_WIDTH = 68;

interface ToolbarRailProps extends ToolHandlers {
  /** Two columns without Undo and Redo, for a phone in landscape. */
  isCompact: boolean;
  disabled: boolean;
}

/** The toolbar of a wide window. */
export function ToolbarRail({ isCompact, disabled, ...toolHandlers }: ToolbarRailProps) {
  const styles = useStyles();
  const { left, bottom } = useSafeAreaInsets();

  return (
    <View
      role="toolbar"
      aria-label="Tools"
      style={[styles.rail, { paddingLeft: left, paddingBottom: bottom }]}
    >
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={isCompact ? styles.twoColumns : styles.oneColumn}
      >
        <Tools {...toolHandlers} disabled={disabled} toolStyle={styles.tool}>
          {!isCompact && <RailHistoryButtons disabled={disabled} />}
        </Tools>
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  rail: { borderRightWidth: 1, borderRightColor: colors.border, backgroundColor: colors.surface },
  oneColumn: {
    flexGrow: 1,
    gap: spacing.md,
    paddingVertical: spacing.lg,
    paddingHorizontal: spacing.md,
  },
  twoColumns: {
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    rowGap: spacing.lg,
    width: 2 * (TOOL_WIDTH + spacing.sm) + 1,
    padding: spacing.sm,
  },
  tool: { width: TOOL_WIDTH },
}));
