import { StyleSheet, Text, View } from 'react-native';

import type { Point } from '@/domain/geometry/types';
import { boardColors, fontFamilies, radius } from '@/theme';

export const VERTEX_BADGE_SIZE = 24;

interface VertexBadgeProps {
  index: number;
  /** Positions the badge within its parent. Without it the badge is in normal flow. */
  center?: Point;
}

export function VertexBadge({ index, center }: VertexBadgeProps) {
  const position = center && { left: center.x, top: center.y };

  return (
    <View aria-hidden style={[styles.badge, center && styles.positioned, position]}>
      <Text allowFontScaling={false} style={styles.number}>
        {index + 1}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    width: VERTEX_BADGE_SIZE,
    height: VERTEX_BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: boardColors.selectionStrong,
  },
  positioned: { position: 'absolute', margin: -VERTEX_BADGE_SIZE / 2 },
  number: { color: boardColors.paper, fontFamily: fontFamilies.bold, fontSize: 12 },
});
