import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';

import { createThemedStyles, layout, radius, spacing } from '@/theme';

import { ColorDot } from './ColorDot';
import { Icon } from './Icon';
import { SpringPressable } from './SpringPressable';
import { Text } from './Text';

const ICON_SIZE = 16;

interface ChipProps {
  label: string;
  /** When defined the chip is a checkbox. Otherwise it is a button with a dashed outline. */
  isSelected?: boolean;
  dotColor?: string;
  icon?: LucideIcon;
  onPress: () => void;
}

export function Chip({ label, isSelected, dotColor, icon, onPress }: ChipProps) {
  const styles = useStyles();
  const isCheckbox = isSelected !== undefined;
  const leadingIcon = isSelected ? Check : icon;
  const contentColor = isSelected ? 'primary' : 'text';

  return (
    <SpringPressable
      role={isCheckbox ? 'checkbox' : 'button'}
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[
        styles.chip,
        isCheckbox ? styles.checkbox : styles.button,
        isSelected && styles.selected,
      ]}
    >
      {leadingIcon && <Icon icon={leadingIcon} size={ICON_SIZE} color={contentColor} />}
      {!leadingIcon && dotColor !== undefined && (
        <View style={styles.dot}>
          <ColorDot color={dotColor} />
        </View>
      )}
      <Text variant="bodyStrong" color={contentColor} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
    </SpringPressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: '100%',
    minHeight: layout.minTouchTarget,
    paddingVertical: spacing.xs,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderRadius: radius.pill,
  },
  checkbox: { borderColor: colors.border, backgroundColor: colors.surface },
  button: { borderColor: colors.inputBorder, borderStyle: 'dashed' },
  selected: { borderColor: colors.primary, backgroundColor: colors.primaryMuted },
  // As wide as the check mark, so that selecting a chip does not rewrap its row.
  dot: { width: ICON_SIZE, alignItems: 'center' },
  label: { flexShrink: 1 },
}));
