import { useAtomValue } from 'jotai';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import type { PropsWithChildren } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { FadeInDown, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Toaster } from 'sonner-native';

import { useIsWideLayout } from '@/hooks/useIsWideLayout';
import { saveStatusAtom } from '@/store/saveQueue';
import { createThemedStyles, layout, motion, radius, spacing, typography, useTheme } from '@/theme';

import { Icon } from './Icon';

const HEADER_OFFSET = layout.headerHeight + spacing.md;
/** In a narrow window the editor's Undo and Redo buttons float below the header. */
const HISTORY_BUTTONS_OFFSET = layout.minTouchTarget + spacing.md;
/** The height of the not-saved banner. */
const BANNER_OFFSET = 70;

const ANIMATION = {
  enter: FadeInDown.duration(motion.standardMs),
  exit: FadeOut.duration(motion.fastMs),
};

export function ToastHost() {
  const styles = useStyles();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isBannerVisible = useAtomValue(saveStatusAtom) === 'failed';
  const isWideLayout = useIsWideLayout();
  const offset =
    HEADER_OFFSET +
    (isWideLayout ? 0 : HISTORY_BUTTONS_OFFSET) +
    (isBannerVisible ? BANNER_OFFSET : 0);

  return (
    <Toaster
      position="top-center"
      offset={insets.top + offset}
      // On iOS the full-window overlay would confine VoiceOver to the toast.
      fullWindowOverlay={false}
      animation={ANIMATION}
      ToastWrapper={ToastWrapper}
      icons={{
        info: <Icon icon={Info} size={18} color="onToast" />,
        loading: <ActivityIndicator color={colors.onToast} />,
        error: <Icon icon={CircleAlert} size={18} color="onToast" />,
      }}
      styles={{ toastContainer: styles.container }}
      toastOptions={{
        unstyled: true,
        style: styles.toast,
        error: styles.errorToast,
        toastContentStyle: styles.content,
        textContainerStyle: styles.textContainer,
        titleStyle: styles.message,
      }}
    />
  );
}

/** Lets touches reach the content under a toast. */
function ToastWrapper({ children }: PropsWithChildren) {
  const styles = useStyles();
  return <View style={styles.wrapper}>{children}</View>;
}

const useStyles = createThemedStyles(({ colors, shadows, isDark }) => ({
  wrapper: { width: '100%', maxWidth: 520, pointerEvents: 'none' },
  container: { paddingHorizontal: spacing.xl },
  toast: {
    alignSelf: 'center',
    maxWidth: '100%',
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.lg,
    // Separates the toast from the dark theme's surfaces, where its shadow is not visible.
    borderWidth: isDark ? 1 : 0,
    borderColor: colors.inputBorder,
    borderRadius: radius.sheet,
    backgroundColor: colors.toast,
    boxShadow: shadows.floating,
  },
  errorToast: { backgroundColor: colors.errorToast },
  content: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  // -1 sizes to the content and still shrinks, so the toast is as wide as its message.
  textContainer: { flex: -1 },
  message: { ...typography.label, color: colors.onToast },
}));
