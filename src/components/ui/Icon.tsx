import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { useTheme, type ColorToken } from '@/theme';

const STROKE_WIDTH = 1.75;

interface IconProps {
  icon: LucideIcon;
  size?: number;
  color?: ColorToken;
}

/** Hidden from screen readers: the control around an icon carries the accessible name. */
export function Icon({ icon: Glyph, size = 22, color = 'text' }: IconProps) {
  const { colors } = useTheme();

  return (
    <View aria-hidden>
      <Glyph size={size} color={colors[color]} strokeWidth={STROKE_WIDTH} />
    </View>
  );
}
