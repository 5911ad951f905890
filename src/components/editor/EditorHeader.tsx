import { useIsFocused } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, layout, spacing } from '@/theme';

import { DoubleTapGuard } from '../ui/DoubleTapGuard';
import { HeaderTitle } from '../ui/HeaderTitle';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';

interface EditorHeaderProps {
  title: string;
  subtitle: ReactNode;
  children?: ReactNode;
  onBack: () => void;
}

export function EditorHeader({ title, subtitle, children, onBack }: EditorHeaderProps) {
  const styles = useStyles();
  const isFocused = useIsFocused();
  const { top, left, right } = useSafeAreaInsets();

  return (
    <View style={[styles.header, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
      <View style={styles.row}>
        <IconButton icon={ChevronLeft} label="Back" onPress={onBack} />
        <View style={styles.titles}>
          <HeaderTitle>{title}</HeaderTitle>
          <Text
            variant="caption"
            color="textSecondary"
            maxFontSizeMultiplier={layout.maxBarFontScale}
          >
            {subtitle}
          </Text>
        </View>
        {children}
      </View>
      {isFocused && <DoubleTapGuard />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: {
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.surface,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: layout.headerHeight,
    paddingLeft: spacing.xs,
    paddingRight: spacing.md,
  },
  titles: { flex: 1, marginRight: spacing.sm, paddingVertical: 2 },
}));
