import { useNavigation } from '@react-navigation/native';
import { useAtomValue } from 'jotai';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useCanvasValues } from '@/hooks/canvas/useCanvasValues';
import { useFitViewport } from '@/hooks/canvas/useFitViewport';
import { useCloseScreen } from '@/hooks/useCloseScreen';
import { useDrawingExit } from '@/hooks/useDrawingExit';
import { useElementTools } from '@/hooks/useElementTools';
import { useFloorplanImport } from '@/hooks/useFloorplanImport';
import { useIsWideLayout } from '@/hooks/useIsWideLayout';
import { isBoardEmptyAtom } from '@/store/openBoard';
import { isDrawingAtom } from '@/store/roomDraft';
import { spacing } from '@/theme';

import { Canvas } from '../canvas/Canvas';
import { ImportProgress } from '../images/ImportProgress';
import { PermissionSheet } from '../images/PermissionSheet';
import { NotSavedBanner } from '../NotSavedBanner';
import { RoomShapeSheet } from '../room/RoomShapeSheet';
import { DiscardDialog } from '../ui/DiscardDialog';
import { BoardSummary } from './BoardSummary';
import { DrawingPanel } from './DrawingPanel';
import { EditorHeader } from './EditorHeader';
import { EmptyBoardCard } from './EmptyBoardCard';
import { HistoryButtons } from './HistoryButtons';
import { SelectionMenu } from './SelectionMenu';
import { ToolbarRail } from './ToolbarRail';
import { ToolbarSheet } from './ToolbarSheet';
import { VisibleArea } from './VisibleArea';
import { ZoomButton } from './ZoomButton';

/** A shorter rail has no room for Undo and Redo, so they move to the header. */
const MIN_FULL_RAIL_WINDOW_HEIGHT = 700;

/** Lays out the canvas and the toolbars of the open board. */
export function BoardEditor({ boardName }: { boardName: string }) {
  const navigation = useNavigation();
  const closeScreen = useCloseScreen();
  const { right, bottom } = useSafeAreaInsets();
  const hasRail = useIsWideLayout();
  const isCompactHeight = useWindowDimensions().height < MIN_FULL_RAIL_WINDOW_HEIGHT;
  const isBoardEmpty = useAtomValue(isBoardEmptyAtom);
  const isDrawing = useAtomValue(isDrawingAtom);
  const canvasValues = useCanvasValues();
  const { fitContent, fitSelection } = useFitViewport(canvasValues.viewport);
  const drawingExit = useDrawingExit();
  const floorplanImport = useFloorplanImport(fitSelection);
  const tools = useElementTools(floorplanImport);
  const toolHandlers = {
    onAddElement: tools.startAdding,
    onOpenCart: () => navigation.navigate('Cart'),
  };

  return (
    <View style={styles.fill}>
      <EditorHeader
        title={boardName}
        subtitle={isDrawing ? 'Drawing a room' : <BoardSummary />}
        onBack={isDrawing ? drawingExit.requestExit : closeScreen}
      >
        {hasRail && isCompactHeight && !isDrawing && <HistoryButtons position="header" />}
        <ZoomButton onPress={fitContent} />
      </EditorHeader>
      <View style={styles.body}>
        {hasRail && (
          <ToolbarRail {...toolHandlers} isCompact={isCompactHeight} disabled={isDrawing} />
        )}
        <View style={styles.fill}>
          <Canvas values={canvasValues} />
          <View style={[styles.controls, hasRail && { right, bottom }]}>
            <NotSavedBanner style={styles.banner} />
            {!isDrawing && !hasRail && <HistoryButtons position="floating" />}
            <VisibleArea>
              {isBoardEmpty && !isDrawing && !floorplanImport.isProcessing && (
                <EmptyBoardCard onAddFloorplan={() => tools.startAdding('floorplan')} />
              )}
              {floorplanImport.isProcessing && <ImportProgress />}
            </VisibleArea>
            {isDrawing ? <DrawingPanel /> : <SelectionMenu onEdit={tools.startEditing} />}
            {!isDrawing && !hasRail && <ToolbarSheet {...toolHandlers} />}
          </View>
        </View>
      </View>
      <RoomShapeSheet
        isVisible={tools.isChoosingShape}
        onSelect={tools.chooseShape}
        onClose={tools.cancelShapeChoice}
      />
      <DiscardDialog
        isVisible={drawingExit.isConfirming}
        message="The corners you placed haven't been saved."
        onDiscard={drawingExit.confirmExit}
        onClose={drawingExit.cancelExit}
      />
      <PermissionSheet
        source={floorplanImport.deniedSource}
        purpose="floorplan"
        onClose={floorplanImport.dismissDenial}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  banner: { paddingHorizontal: spacing.md },
  body: { flex: 1, flexDirection: 'row' },
  controls: { ...StyleSheet.absoluteFill, pointerEvents: 'box-none' },
});
