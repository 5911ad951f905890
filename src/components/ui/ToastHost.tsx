import { useAtomValue } from 'jotai';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import type { PropsWithChildren } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { FadeInDown, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Toaster } from 'sonner-native';

import { saveStatusAtom } from '@/store/saveQueue';
import { createThemedStyles, layout, motion, radius, spacing, typography, useTheme } from '@/theme';

import { Icon } from './Icon';

/** Clears a screen's header and the editor's Undo and Redo buttons below it. */
const TOP_OFFSET = layout.headerHeight + layout.minTouchTarget + spacing.xxl;
/** The not-saved banner pushes those buttons down by its height. */
const BANNER_OFFSET = 60;

const ANIMATION = {
  enter: FadeInDown.duration(motion.standardMs),
  exit: FadeOut.duration(motion.fastMs),
};

export function ToastHost() {
  const styles = useStyles();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isBannerVisible = useAtomValue(saveStatusAtom) === 'failed';

  return (
    <Toaster
      position="top-center"
      offset={insets.top + TOP_OFFSET + (isBannerVisible ? BANNER_OFFSET : 0)}
      // On iOS the full-window overlay would confine VoiceOver to the toast.
      fullWindowOverlay={false}
      animation={ANIMATION}
      ToastWrapper={ToastWrapper}
      icons={{
        info: <Icon icon={Info} size={18} color="background" />,
        loading: <ActivityIndicator color={colors.background} />,
        error: <Icon icon={CircleAlert} size={18} color="background" />,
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

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  wrapper: { width: '100%', maxWidth: 520, pointerEvents: 'none' },
  container: { paddingHorizontal: spacing.xl },
  toast: {
    alignSelf: 'center',
    maxWidth: '100%',
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.sheet,
    backgroundColor: colors.text,
    boxShadow: shadows.floating,
  },
  errorToast: { backgroundColor: colors.danger },
  content: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  // -1 sizes to the content and still shrinks, so the toast is as wide as its message.
  textContainer: { flex: -1 },
  message: { ...typography.label, color: colors.background },
}));
