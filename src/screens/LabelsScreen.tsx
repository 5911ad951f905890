import { useAtomValue } from 'jotai';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { LabelsIllustration } from '@/components/illustrations/LabelsIllustration';
import { DeleteLabelDialog } from '@/components/labels/DeleteLabelDialog';
import { LabelForm } from '@/components/labels/LabelForm';
import { LabelList } from '@/components/labels/LabelList';
import { NotSavedBanner } from '@/components/NotSavedBanner';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Text } from '@/components/ui/Text';
import { LABEL_LIMIT_MESSAGE } from '@/domain/labels';
import { MAX_LABEL_COUNT } from '@/domain/limits';
import type { Label } from '@/domain/records';
import { labelSummariesAtom, type LabelSummary } from '@/store/cart';
import { contentColumn, spacing } from '@/theme';

export function LabelsScreen() {
  const insets = useSafeAreaInsets();
  const summaries = useAtomValue(labelSummariesAtom);
  const [isCreating, setIsCreating] = useState(false);
  const [labelToEdit, setLabelToEdit] = useState<Label | null>(null);
  const [summaryToDelete, setSummaryToDelete] = useState<LabelSummary | null>(null);
  const isEmpty = summaries.length === 0;
  const isAtLimit = summaries.length >= MAX_LABEL_COUNT;

  const createButton = (
    <Button
      label={isEmpty ? 'Create label' : 'Create'}
      aria-label="Create label"
      icon={Plus}
      size={isEmpty ? 'large' : 'small'}
      disabled={isAtLimit}
      onPress={() => setIsCreating(true)}
    />
  );

  return (
    <Screen>
      <ScreenHeader title="Labels" action={!isEmpty && createButton} />
      <NotSavedBanner />
      {isEmpty ? (
        <EmptyState
          illustration={<LabelsIllustration />}
          title="No labels yet"
          message="Group items by room or priority, like Kitchen or Must buy, to see a subtotal for each."
          action={createButton}
        />
      ) : (
        <ScrollView
          contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.xxl }]}
        >
          <Text variant="caption" color="textSecondary" style={styles.limit}>
            {isAtLimit ? LABEL_LIMIT_MESSAGE : `${summaries.length} of ${MAX_LABEL_COUNT} labels`}
          </Text>
          <LabelList
            summaries={summaries}
            onEdit={({ label }) => setLabelToEdit(label)}
            onDelete={setSummaryToDelete}
          />
        </ScrollView>
      )}
      <Dialog isVisible={isCreating} title="New label" onClose={() => setIsCreating(false)}>
        <LabelForm label={null} onClose={() => setIsCreating(false)} />
      </Dialog>
      <Dialog
        isVisible={labelToEdit !== null}
        title="Edit label"
        onClose={() => setLabelToEdit(null)}
      >
        <LabelForm key={labelToEdit?.id} label={labelToEdit} onClose={() => setLabelToEdit(null)} />
      </Dialog>
      <DeleteLabelDialog summary={summaryToDelete} onClose={() => setSummaryToDelete(null)} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    ...contentColumn,
    gap: spacing.sm,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  limit: { paddingHorizontal: spacing.xs },
});
