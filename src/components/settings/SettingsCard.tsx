import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { Card } from '../ui/Card';
import { IconBadge } from '../ui/IconBadge';
import { Text } from '../ui/Text';

interface SettingsCardProps {
  icon: LucideIcon;
  title: string;
  description: string;
  accessory?: ReactNode;
}

export function SettingsCard({ icon, title, description, accessory }: SettingsCardProps) {
  return (
    <Card style={styles.card}>
      <IconBadge icon={icon} size={44} />
      <View style={styles.texts}>
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="caption" color="textSecondary">
          {description}
        </Text>
      </View>
      {accessory}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.lg },
  texts: { flex: 1 },
});
