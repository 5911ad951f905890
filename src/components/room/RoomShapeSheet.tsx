import { StyleSheet, View } from 'react-native';

import type { RoomShape } from '@/domain/records';
import { boardColors, layout, radius, spacing } from '@/theme';

import { Sheet } from '../ui/Sheet';
import { SpringPressable } from '../ui/SpringPressable';
import { Text } from '../ui/Text';
import { RoomShapePicture } from './RoomShapePicture';

const SHAPE_OPTIONS = [
  { shape: 'rect', label: 'Rectangle' },
  { shape: 'lshape', label: 'L-shape' },
  { shape: 'polygon', label: 'Free polygon' },
] as const;

interface RoomShapeSheetProps {
  isVisible: boolean;
  onSelect: (shape: RoomShape) => void;
  onClose: () => void;
}

export function RoomShapeSheet({ isVisible, onSelect, onClose }: RoomShapeSheetProps) {
  return (
    <Sheet isVisible={isVisible} title="Add a room" onClose={onClose}>
      <Text color="textSecondary" style={styles.description}>
        Start from a shape, or tap out the corners over your floor plan.
      </Text>
      <View style={styles.options}>
        {SHAPE_OPTIONS.map(({ shape, label }) => (
          <SpringPressable key={shape} onPress={() => onSelect(shape)} style={styles.option}>
            <View aria-hidden style={styles.picture}>
              <RoomShapePicture shape={shape} />
            </View>
            <Text
              variant="label"
              maxFontSizeMultiplier={layout.maxBarFontScale}
              style={styles.label}
            >
              {label}
            </Text>
          </SpringPressable>
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  description: { marginTop: -spacing.sm, marginBottom: spacing.xl },
  options: { flexDirection: 'row', gap: spacing.md },
  option: { flex: 1, gap: spacing.sm },
  picture: { aspectRatio: 1, borderRadius: radius.card, backgroundColor: boardColors.canvas },
  label: { textAlign: 'center' },
});
