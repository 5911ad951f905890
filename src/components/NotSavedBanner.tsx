import { useAtomValue, useSetAtom } from 'jotai';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTransition } from 'react';
import { View, type ViewProps } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { showErrorToast, showToast } from '@/services/toasts';
import { requireSavedChangesAtom, saveStatusAtom } from '@/store/saveQueue';
import { contentColumn, createThemedStyles, layout, radius, spacing } from '@/theme';

import { Button } from './ui/Button';
import { Icon } from './ui/Icon';
import { Text } from './ui/Text';

const TITLE = 'Changes not saved';

/** Shown from the last automatic retry until a write succeeds. */
export function NotSavedBanner({ style }: Pick<ViewProps, 'style'>) {
  const styles = useStyles();
  const isVisible = useAtomValue(saveStatusAtom) === 'failed';
  const requireSavedChanges = useSetAtom(requireSavedChangesAtom);
  const [isRetrying, startRetry] = useTransition();
  useAnnouncement(isVisible ? TITLE : undefined);

  async function retrySave() {
    try {
      await requireSavedChanges();
      showToast('All changes saved');
    } catch (error) {
      showErrorToast(error, TITLE);
    }
  }

  if (!isVisible) return null;
  return (
    <View style={[styles.container, style]}>
      <View style={styles.banner}>
        <Icon icon={TriangleAlert} size={20} color="danger" />
        <View style={styles.message}>
          <Text role="alert" variant="bodyStrong" maxFontSizeMultiplier={layout.maxBarFontScale}>
            {TITLE}
          </Text>
          <Text
            variant="caption"
            color="textSecondary"
            maxFontSizeMultiplier={layout.maxBarFontScale}
          >
            Keep Planstead open.
          </Text>
        </View>
        <Button
          label="Retry"
          size="small"
          isLoading={isRetrying}
          onPress={() => startRetry(retrySave)}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  container: { ...contentColumn, paddingTop: spacing.sm, paddingHorizontal: spacing.lg },
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    paddingLeft: spacing.md,
    borderWidth: 1,
    borderColor: colors.primary,
    borderRadius: radius.card,
    backgroundColor: colors.primaryMuted,
    boxShadow: shadows.card,
  },
  message: { flex: 1 },
}));
