import House from 'lucide-react-native/icons/house';
import { StyleSheet, View } from 'react-native';

import { boardColors } from '@/theme';

/** Fills a card's thumbnail while its board is loading, or after loading has failed. */
export function ThumbnailPlaceholder() {
  return (
    <View testID="thumbnail-placeholder" style={styles.placeholder}>
      <House size={40} color={boardColors.gridDot} strokeWidth={1.75} />
    </View>
  );
}

const styles = StyleSheet.create({
  placeholder: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
