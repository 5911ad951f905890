import ExternalLink from 'lucide-react-native/icons/external-link';
import { StyleSheet, View } from 'react-native';

import { getLinkHost } from '@/domain/product/link';
import { useServices } from '@/hooks/useServices';
import { reportFailure } from '@/services/toasts';
import { spacing } from '@/theme';

import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { SpringPressable } from '../ui/SpringPressable';
import { Text } from '../ui/Text';

export function ProductLink({ url }: { url: string }) {
  const { openLink } = useServices();
  const host = getLinkHost(url);

  function handlePress() {
    void reportFailure(openLink(url), "Couldn't open the link");
  }

  return (
    <SpringPressable
      role="link"
      aria-label={`Open ${host}`}
      pressedScale={0.98}
      onPress={handlePress}
    >
      <Card style={styles.card}>
        <View style={styles.text}>
          <Text variant="bodyStrong" color="link" numberOfLines={1}>
            {host}
          </Text>
          <Text variant="caption" color="textSecondary" numberOfLines={1}>
            {url}
          </Text>
        </View>
        <Icon icon={ExternalLink} size={20} color="link" />
      </Card>
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  text: { flex: 1 },
});
