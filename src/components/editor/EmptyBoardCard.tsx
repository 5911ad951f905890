import ImagePlus from 'lucide-react-native/icons/image-plus';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { layout, spacing } from '@/theme';

import { PlanIllustration } from '../illustrations/PlanIllustration';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';

/** A shorter window has no room for the illustration between the toolbars. */
const MIN_ILLUSTRATED_WINDOW_HEIGHT = 740;

export function EmptyBoardCard({ onAddFloorplan }: { onAddFloorplan: () => void }) {
  const { height, fontScale } = useWindowDimensions();
  const isCompact = height < MIN_ILLUSTRATED_WINDOW_HEIGHT * Math.max(1, fontScale);

  return (
    <Card style={[styles.card, isCompact && styles.compactCard]}>
      {!isCompact && <PlanIllustration />}
      <Text
        role="heading"
        variant={isCompact ? 'heading' : 'title'}
        maxFontSizeMultiplier={layout.maxBarFontScale}
        style={styles.text}
      >
        Start with a floor plan
      </Text>
      <Text
        color="textSecondary"
        maxFontSizeMultiplier={layout.maxBarFontScale}
        style={styles.text}
      >
        A photo or a screenshot is fine. You can also just draw a room.
      </Text>
      <Button
        label="Add floor plan"
        icon={ImagePlus}
        size={isCompact ? 'small' : 'large'}
        onPress={onAddFloorplan}
        style={styles.button}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    maxWidth: 324,
    alignItems: 'center',
    gap: spacing.sm,
    marginHorizontal: spacing.lg,
    paddingVertical: spacing.xxl,
    paddingHorizontal: spacing.xl,
  },
  compactCard: { paddingVertical: spacing.lg, paddingHorizontal: spacing.md },
  text: { textAlign: 'center' },
  button: { marginTop: spacing.sm },
});
