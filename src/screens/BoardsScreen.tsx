import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BoardGrid } from '@/components/boards/BoardGrid';
import { BoardGridSkeleton } from '@/components/boards/BoardGridSkeleton';
import { BoardMenu, type BoardMenuStep } from '@/components/boards/BoardMenu';
import { BoardNameDialog } from '@/components/boards/BoardNameDialog';
import { BoardsHeader } from '@/components/boards/BoardsHeader';
import { PlanIllustration } from '@/components/illustrations/PlanIllustration';
import { NotSavedBanner } from '@/components/NotSavedBanner';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { Screen } from '@/components/ui/Screen';
import type { Board } from '@/domain/records';
import { useBoardGridLayout } from '@/hooks/useBoardGridLayout';
import { useBoardOperations } from '@/hooks/useBoardOperations';
import { useBoards } from '@/hooks/useBoards';
import { useIsWideLayout } from '@/hooks/useIsWideLayout';
import { radius, spacing } from '@/theme';

export function BoardsScreen() {
  const { boards, hasLoadFailed, refreshBoards } = useBoards();
  const { openBoard, createBoard } = useBoardOperations();
  const [isCreating, setIsCreating] = useState(false);
  const [menu, setMenu] = useState<{ board: Board; step: BoardMenuStep } | null>(null);
  const isWideLayout = useIsWideLayout();
  const { pageInset } = useBoardGridLayout();
  const hasBoards = boards !== null && boards.length > 0;
  const startCreating = () => setIsCreating(true);

  function renderContent() {
    if (!boards && hasLoadFailed) {
      return (
        <ErrorState
          title="Couldn't load your boards"
          message="Nothing has been deleted. Try again."
          onRetry={refreshBoards}
        />
      );
    }
    if (!boards) return <BoardGridSkeleton />;
    if (boards.length === 0) {
      return (
        <EmptyState
          illustration={<PlanIllustration />}
          title="No boards yet"
          message="Bring in a floor plan, try out furniture and see what it all costs."
          action={<Button label="Create board" icon={Plus} onPress={startCreating} />}
        />
      );
    }
    return (
      <BoardGrid
        boards={boards}
        onOpen={openBoard}
        onOpenMenu={(board) => setMenu({ board, step: 'options' })}
      />
    );
  }

  return (
    <Screen>
      <BoardsHeader
        action={
          hasBoards &&
          isWideLayout && (
            <Button label="Create board" icon={Plus} size="small" onPress={startCreating} />
          )
        }
      />
      <NotSavedBanner style={{ maxWidth: '100%', paddingHorizontal: pageInset }} />
      {renderContent()}
      {hasBoards && !isWideLayout && <FloatingCreateButton onPress={startCreating} />}
      <BoardNameDialog
        isVisible={isCreating}
        title="New board"
        initialName=""
        submitLabel="Create"
        onSubmit={createBoard}
        onClose={() => setIsCreating(false)}
      />
      {menu && <BoardMenu {...menu} onStepChange={(step) => setMenu({ ...menu, step })} />}
    </Screen>
  );
}

function FloatingCreateButton({ onPress }: { onPress: () => void }) {
  const insets = useSafeAreaInsets();
  const { pageInset } = useBoardGridLayout();
  const position = {
    right: insets.right + pageInset,
    bottom: Math.max(insets.bottom + spacing.sm, pageInset),
  };

  return (
    <Button
      label="Create board"
      icon={Plus}
      onPress={onPress}
      style={[styles.floatingButton, position]}
    />
  );
}

const styles = StyleSheet.create({
  floatingButton: { position: 'absolute', borderRadius: radius.pill },
});
