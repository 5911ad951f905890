import type { LucideIcon } from 'lucide-react-native';

import { createThemedStyles, layout, radius, type ColorToken } from '@/theme';

import { Icon } from './Icon';
import { SpringPressable, type SpringPressableProps } from './SpringPressable';

interface IconButtonProps extends Omit<SpringPressableProps, 'children'> {
  icon: LucideIcon;
  /** The accessible name. */
  label: string;
  color?: ColorToken;
  variant?: 'plain' | 'filled';
}

export function IconButton({
  icon,
  label,
  color,
  variant = 'plain',
  style,
  ...pressableProps
}: IconButtonProps) {
  const styles = useStyles();

  return (
    <SpringPressable
      aria-label={label}
      pressedScale={0.88}
      style={[styles.button, variant === 'filled' && styles.filled, style]}
      {...pressableProps}
    >
      <Icon icon={icon} color={color} />
    </SpringPressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    width: layout.minTouchTarget,
    height: layout.minTouchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  filled: { backgroundColor: colors.surfaceMuted },
}));
