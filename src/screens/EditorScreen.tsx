import { ActivityIndicator, StyleSheet } from 'react-native';

import { BoardEditor } from '@/components/editor/BoardEditor';
import { EditorHeader } from '@/components/editor/EditorHeader';
import { ErrorState } from '@/components/ui/ErrorState';
import { Screen } from '@/components/ui/Screen';
import { useBoardSession } from '@/hooks/useBoardSession';
import { useCloseScreen } from '@/hooks/useCloseScreen';
import type { ScreenProps } from '@/navigation/types';
import { boardColors } from '@/theme';

export function EditorScreen({ route }: ScreenProps<'Editor'>) {
  const { boardName, status, retryLoad } = useBoardSession(route.params.boardId);
  const closeScreen = useCloseScreen();

  if (status === 'ready') return <BoardEditor boardName={boardName} />;

  if (status === 'loading') {
    return (
      <>
        <EditorHeader title={boardName} subtitle="Opening…" onBack={closeScreen} />
        <ActivityIndicator
          aria-label="Opening board"
          size="large"
          color={boardColors.symbolOutline}
          style={styles.loading}
        />
      </>
    );
  }

  return (
    <Screen>
      <ErrorState
        title="Couldn't open this board"
        message="Nothing has been deleted. Try again."
        onRetry={retryLoad}
        onBack={closeScreen}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  loading: { flex: 1, backgroundColor: boardColors.canvas },
});
