import { View } from 'react-native';

import { radius } from '@/theme';

interface ColorDotProps {
  color: string;
  size?: number;
}

export function ColorDot({ color, size = 10 }: ColorDotProps) {
  return (
    <View
      style={{ width: size, height: size, borderRadius: radius.pill, backgroundColor: color }}
    />
  );
}
