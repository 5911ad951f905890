import { Dimensions } from 'react-native';

import { calculateFitViewport } from '@/domain/canvas/fitViewport';
import type { Rect } from '@/domain/geometry/types';
import { createNewBoard } from '@/domain/newBoard';
import type { Repository } from '@/services/database/types';
import { createImagePath } from '@/services/images/imagePaths';
import type { FileStore } from '@/services/types';
import { layout } from '@/theme';

import floorPlan from './floorPlan.png';
import { createSampleDocument } from './sampleDocument';

const SAMPLE_BOARD_ID = 'sample-board';

/** Approximate, in points. The editor measures it only after the board has been stored. */
const TOOLBAR_THICKNESS = 100;

function estimateVisibleArea(): Rect {
  const { width, height } = Dimensions.get('window');
  const canvas = { x: 0, y: 0, width, height: height - layout.headerHeight };
  return width >= layout.minWideWindowWidth
    ? { ...canvas, width: canvas.width - TOOLBAR_THICKNESS }
    : { ...canvas, height: canvas.height - TOOLBAR_THICKNESS };
}

/** Does nothing if the sample board exists, so a reload keeps the edits made to it. */
export async function addSampleBoard(repository: Repository, fileStore: FileStore): Promise<void> {
  if (await repository.loadBoard(SAMPLE_BOARD_ID)) return;

  const now = Date.now();
  const imagePath = createImagePath(`sample-${now}`, 'png');
  await fileStore.storeFile(floorPlan.uri, imagePath);

  const image = { imagePath, naturalWidth: floorPlan.width, naturalHeight: floorPlan.height };
  const document = createSampleDocument(image, now);
  const board = createNewBoard(SAMPLE_BOARD_ID, 'Garden flat', now);
  const viewport = calculateFitViewport([...document.elements.values()], estimateVisibleArea());
  await repository.createBoard({ ...board, viewport }, document);
}
