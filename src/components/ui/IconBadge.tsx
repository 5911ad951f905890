import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { createThemedStyles } from '@/theme';

import { Icon } from './Icon';

interface IconBadgeProps {
  icon: LucideIcon;
  size?: number;
}

/** A decorative icon on a tinted, rounded square. */
export function IconBadge({ icon, size = 56 }: IconBadgeProps) {
  const styles = useStyles();

  return (
    <View style={[styles.badge, { width: size, height: size, borderRadius: size * 0.3 }]}>
      <Icon icon={icon} size={size / 2} color="primary" />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  badge: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.primaryMuted },
}));
