import { View } from 'react-native';

import { createThemedStyles, radius, spacing } from '@/theme';

export function SheetHandle() {
  return <View style={useStyles().handle} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginVertical: spacing.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.sheetHandle,
  },
}));
