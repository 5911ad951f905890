import { range } from 'es-toolkit';
import { StyleSheet, View } from 'react-native';

import { useBoardGridLayout } from '@/hooks/useBoardGridLayout';
import { spacing } from '@/theme';

import { Card } from '../ui/Card';
import { Skeleton } from '../ui/Skeleton';

const ROW_COUNT = 2;

export function BoardGridSkeleton() {
  const { pageInset, gap, columnCount, cardWidth, thumbnailHeight } = useBoardGridLayout();

  return (
    <View
      accessible
      role="progressbar"
      aria-label="Loading boards"
      style={[styles.grid, { gap, paddingTop: gap, paddingHorizontal: pageInset }]}
    >
      {range(ROW_COUNT * columnCount).map((index) => (
        <Card key={index} style={[styles.card, { width: cardWidth }]}>
          <Skeleton style={[styles.thumbnail, { height: thumbnailHeight }]} />
          <View style={styles.details}>
            <Skeleton style={styles.name} />
            <Skeleton style={styles.editedTime} />
          </View>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', overflow: 'hidden' },
  card: { overflow: 'hidden' },
  thumbnail: { borderRadius: 0 },
  details: { gap: spacing.sm, paddingVertical: spacing.lg, paddingHorizontal: spacing.md },
  name: { width: '70%', height: 14 },
  editedTime: { width: '50%', height: 10 },
});
