import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { createThemedStyles, layout, radius, spacing, type ColorToken } from '@/theme';

import { Icon } from '../ui/Icon';
import { SpringPressable, type SpringPressableProps } from '../ui/SpringPressable';
import { Text } from '../ui/Text';

/** Six captions share a 320 pt row, which leaves no room for more. */
const MAX_CAPTION_FONT_SCALE = 1.1;

interface ToolButtonProps extends Pick<SpringPressableProps, 'disabled' | 'onPress' | 'style'> {
  icon: LucideIcon;
  caption: string;
  /** The accessible name, if it is longer than `caption`. */
  label?: string;
  /** The tile behind the icon. */
  tile?: 'none' | 'muted' | 'primary';
  color?: ColorToken;
}

export function ToolButton({
  icon,
  caption,
  label = caption,
  tile = 'none',
  color = 'text',
  style,
  ...pressableProps
}: ToolButtonProps) {
  const styles = useStyles();

  return (
    <SpringPressable
      aria-label={label}
      pressedScale={0.92}
      style={[styles.button, style]}
      {...pressableProps}
    >
      <View style={tile !== 'none' && [styles.tile, styles[tile]]}>
        <Icon icon={icon} color={tile === 'primary' ? 'onPrimary' : color} />
      </View>
      <Text
        variant="small"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_CAPTION_FONT_SCALE}
        style={styles.caption}
      >
        {caption}
      </Text>
    </SpringPressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    minWidth: layout.minTouchTarget,
    minHeight: layout.minTouchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
  tile: {
    width: '90%',
    maxWidth: 52,
    height: layout.minTouchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.button,
  },
  muted: { backgroundColor: colors.surfaceMuted },
  primary: { backgroundColor: colors.primary },
  // Buttons are evenly spaced, so a long caption overhangs its button beside a shorter one.
  caption: { minWidth: 70, textAlign: 'center', pointerEvents: 'none' },
}));
