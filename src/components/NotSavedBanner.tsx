import { useAtomValue, useSetAtom } from 'jotai';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, useTransition } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { showToast } from '@/services/toasts';
import { flushSaveQueueAtom, saveStatusAtom } from '@/store/saveQueue';
import { createThemedStyles, layout, spacing } from '@/theme';

import { Button } from './ui/Button';
import { Icon } from './ui/Icon';
import { Text } from './ui/Text';

const TITLE = 'Changes not saved';

/** Shown from the last automatic retry until a write succeeds. */
export function NotSavedBanner() {
  const styles = useStyles();
  const isVisible = useAtomValue(saveStatusAtom) === 'failed';
  const flushSaveQueue = useSetAtom(flushSaveQueueAtom);
  const [isRetrying, startRetry] = useTransition();

  useEffect(() => {
    if (isVisible) AccessibilityInfo.announceForAccessibility(TITLE);
  }, [isVisible]);

  async function retrySave() {
    const isSaved = await flushSaveQueue();
    showToast(isSaved ? 'All changes saved' : 'Still not saved. Is this device out of space?');
  }

  if (!isVisible) return null;
  return (
    <View style={styles.banner}>
      <Icon icon={TriangleAlert} color="danger" />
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
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.primaryMuted,
  },
  message: { flex: 1 },
}));
