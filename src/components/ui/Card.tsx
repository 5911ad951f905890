import { View, type ViewProps } from 'react-native';

import { createThemedStyles, radius } from '@/theme';

export const CARD_BORDER_WIDTH = 1;

/** A raised surface without padding. */
export function Card({ style, ...viewProps }: ViewProps) {
  const styles = useStyles();
  return <View style={[styles.card, style]} {...viewProps} />;
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  card: {
    borderWidth: CARD_BORDER_WIDTH,
    borderColor: colors.border,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
}));
