import { useAtomValue, useSetAtom } from 'jotai';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTransition } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { showErrorToast, showToast } from '@/services/toasts';
import { requireSavedChangesAtom, saveStatusAtom } from '@/store/saveQueue';
import { contentColumn, createThemedStyles, layout, spacing } from '@/theme';

import { Button } from './ui/Button';
import { Icon } from './ui/Icon';
import { Text } from './ui/Text';

const TITLE = 'Changes not saved';

/** Shown from the last automatic retry until a write succeeds. */
export function NotSavedBanner() {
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
    <View style={styles.banner}>
      <View style={styles.row}>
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

const useStyles = createThemedStyles(({ colors }) => ({
  banner: {
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.primaryMuted,
  },
  row: {
    ...contentColumn,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.xl,
  },
  message: { flex: 1 },
}));
