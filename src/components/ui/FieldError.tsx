import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { typography } from '@/theme';

import { Icon } from './Icon';
import { Text } from './Text';

/** A validation message, announced to screen readers when it appears or changes. */
export function FieldError({ message }: { message: string }) {
  const lineHeight = typography.caption.lineHeight * useWindowDimensions().fontScale;
  useAnnouncement(message);

  return (
    <View style={styles.row}>
      <View style={[styles.icon, { height: lineHeight }]}>
        <Icon icon={TriangleAlert} size={15} color="danger" />
      </View>
      <Text role="alert" variant="caption" color="danger" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6 },
  icon: { justifyContent: 'center' },
  message: { flex: 1 },
});
