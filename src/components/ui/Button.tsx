import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator } from 'react-native';

import { createThemedStyles, layout, radius, spacing, useTheme, type ColorToken } from '@/theme';

import { Icon } from './Icon';
import { SpringPressable, type SpringPressableProps } from './SpringPressable';
import { Text } from './Text';

const CONTENT_COLORS = {
  primary: 'onPrimary',
  secondary: 'text',
  outline: 'text',
  ghost: 'primary',
  danger: 'onPrimary',
} satisfies Record<string, ColorToken>;

interface ButtonProps extends Omit<SpringPressableProps, 'children'> {
  label: string;
  icon?: LucideIcon;
  variant?: keyof typeof CONTENT_COLORS;
  /** `small` is the pill used in headers. */
  size?: 'small' | 'medium' | 'large';
  /** Replaces the icon with a spinner and ignores presses. */
  isLoading?: boolean;
}

export function Button({
  label,
  icon,
  variant = 'primary',
  size = 'large',
  isLoading = false,
  onPress,
  style,
  ...pressableProps
}: ButtonProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  const contentColor = CONTENT_COLORS[variant];

  return (
    <SpringPressable
      aria-label={label}
      aria-busy={isLoading}
      onPress={isLoading ? undefined : onPress}
      style={[styles.button, styles[variant], styles[size], style]}
      {...pressableProps}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[contentColor]} />}
      {!isLoading && icon && <Icon icon={icon} size={20} color={contentColor} />}
      <Text
        variant={size === 'large' ? 'button' : 'bodyStrong'}
        color={contentColor}
        maxFontSizeMultiplier={size === 'small' ? layout.maxBarFontScale : undefined}
        style={styles.label}
      >
        {label}
      </Text>
    </SpringPressable>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.button,
  },
  label: { flexShrink: 1, textAlign: 'center' },

  primary: { backgroundColor: colors.primary, boxShadow: shadows.primary },
  secondary: { backgroundColor: colors.surfaceMuted },
  outline: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
  ghost: { paddingHorizontal: spacing.md },
  danger: { backgroundColor: colors.danger },

  small: { minHeight: layout.minTouchTarget, borderRadius: radius.pill },
  medium: { minHeight: 48 },
  large: { minHeight: 52, paddingHorizontal: spacing.xxl },
}));
