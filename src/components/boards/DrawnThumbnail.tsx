import { useIsFocused } from '@react-navigation/native';
import { useSetAtom } from 'jotai';
import { startTransition, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Size } from '@/domain/geometry/types';
import type { LoadedBoard } from '@/services/database/types';
import { loadBoardAtom } from '@/store/boards';
import { captureThumbnailAtom } from '@/store/thumbnails';
import { boardColors } from '@/theme';

import { BoardPreview } from '../canvas/BoardPreview';
import { EmptyThumbnail } from './EmptyThumbnail';
import { ThumbnailPlaceholder } from './ThumbnailPlaceholder';

/** Longer than the transition back from the editor, so that the view is painted and on screen. */
const CAPTURE_DELAY_MS = 500;

/** Does no work while another screen is focused, so that it never slows the editor. */
export function DrawnThumbnail({ boardId, size }: { boardId: string; size: Size }) {
  const isFocused = useIsFocused();
  const loadBoard = useSetAtom(loadBoardAtom);
  const [loadedBoard, setLoadedBoard] = useState<LoadedBoard | null>(null);
  const shouldLoad = isFocused && loadedBoard === null;

  useEffect(() => {
    if (!shouldLoad) return;
    // A transition, so that rendering a large board does not delay a tap.
    loadBoard(boardId).then(
      (board) => startTransition(() => setLoadedBoard(board)),
      (error: unknown) => {
        console.warn(`Failed to load board ${boardId} for its thumbnail`, error);
      },
    );
  }, [boardId, loadBoard, shouldLoad]);

  if (!loadedBoard) return <ThumbnailPlaceholder />;
  if (loadedBoard.document.elements.size === 0) return <EmptyThumbnail size={size} />;
  return isFocused && <CapturedPreview loadedBoard={loadedBoard} size={size} />;
}

function CapturedPreview({ loadedBoard, size }: { loadedBoard: LoadedBoard; size: Size }) {
  const captureThumbnail = useSetAtom(captureThumbnailAtom);
  const viewRef = useRef<View>(null);
  const [areImagesLoaded, setAreImagesLoaded] = useState(false);

  useEffect(() => {
    const view = viewRef.current;
    if (!areImagesLoaded || !view) return;
    const controller = new AbortController();
    const timeoutId = setTimeout(() => {
      captureThumbnail(loadedBoard, view, controller.signal).catch((error: unknown) => {
        console.warn(`Failed to store a thumbnail of board ${loadedBoard.board.id}`, error);
      });
    }, CAPTURE_DELAY_MS);
    return () => {
      clearTimeout(timeoutId);
      controller.abort();
    };
  }, [areImagesLoaded, captureThumbnail, loadedBoard]);

  return (
    <View ref={viewRef} testID="drawn-thumbnail" collapsable={false} style={[styles.canvas, size]}>
      <BoardPreview
        document={loadedBoard.document}
        size={size}
        onImagesLoad={() => setAreImagesLoaded(true)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { backgroundColor: boardColors.canvas },
});
