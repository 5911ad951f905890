import { useIsFocused } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCloseScreen } from '@/hooks/useCloseScreen';
import { contentColumn, layout, spacing } from '@/theme';

import { DoubleTapGuard } from './DoubleTapGuard';
import { HeaderTitle } from './HeaderTitle';
import { IconButton } from './IconButton';

interface ScreenHeaderProps {
  title: string;
  action?: ReactNode;
}

export function ScreenHeader({ title, action }: ScreenHeaderProps) {
  const closeScreen = useCloseScreen();
  const isFocused = useIsFocused();

  return (
    <View style={styles.header}>
      <IconButton icon={ChevronLeft} label="Back" onPress={closeScreen} />
      <HeaderTitle variant="title" style={styles.title}>
        {title}
      </HeaderTitle>
      {action}
      {isFocused && <DoubleTapGuard />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    ...contentColumn,
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: layout.headerHeight,
    paddingLeft: spacing.xs,
    paddingRight: spacing.lg,
  },
  title: { flex: 1, marginRight: spacing.sm },
});
